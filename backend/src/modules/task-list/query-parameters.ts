/** Collects the values of a statement whose conditions vary. */
export class QueryParameters {
  readonly values: unknown[] = [];

  /** Returns the placeholder of `value`, such as `$3`. */
  addValue(value: unknown): string {
    this.values.push(value);
    return `$${this.values.length}`;
  }
}
