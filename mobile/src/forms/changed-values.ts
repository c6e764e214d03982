/** The members of `next` that differ from those of `previous`. Objects are compared whole, as JSON. */
export function pickChangedValues<Values extends object>(
  previous: NoInfer<Values>,
  next: Values,
): Partial<Values> {
  const names = Object.keys(next) as (keyof Values)[];
  const changedNames = names.filter((name) => JSON.stringify(previous[name]) !== JSON.stringify(next[name]));
  return Object.fromEntries(changedNames.map((name) => [name, next[name]])) as Partial<Values>;
}
