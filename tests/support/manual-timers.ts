/** A StartTimer service whose timers run only when the test triggers them. */
export class ManualTimers {
  private readonly timers = new Set<{ callback: () => void; delayMs: number }>();

  startTimer = (callback: () => void, delayMs: number) => {
    const timer = { callback, delayMs };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  listDelays() {
    return [...this.timers].map(({ delayMs }) => delayMs);
  }

  runTimers() {
    for (const timer of [...this.timers]) {
      if (this.timers.delete(timer)) timer.callback();
    }
  }
}
