export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index must be below ${items.length}, received ${index}`);
  return item;
}
