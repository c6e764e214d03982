/** Passes the first ids on at once, and later ones at most once per interval. */
export class IdBatcher {
  private readonly intervalMs: number;
  private readonly handleBatch: (ids: string[]) => void;
  private readonly waitingIds = new Set<string>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(intervalMs: number, handleBatch: (ids: string[]) => void) {
    this.intervalMs = intervalMs;
    this.handleBatch = handleBatch;
  }

  addIds(ids: string[]): void {
    ids.forEach((id) => this.waitingIds.add(id));
    if (this.timer === undefined) this.flushIds();
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  private flushIds(): void {
    this.timer = undefined;
    if (this.waitingIds.size === 0) return;
    const ids = [...this.waitingIds];
    this.waitingIds.clear();
    this.timer = setTimeout(() => this.flushIds(), this.intervalMs);
    this.handleBatch(ids);
  }
}
