/** Follows the system clock until a test sets or advances it. */
export class FakeClock {
  private fixedTimeMs: number | null = null;

  getNow() {
    return new Date(this.fixedTimeMs ?? Date.now());
  }

  setTime(instant: Date | string) {
    this.fixedTimeMs = new Date(instant).getTime();
  }

  advanceTime(durationMs: number) {
    this.fixedTimeMs = this.getNow().getTime() + durationMs;
  }

  resetTime() {
    this.fixedTimeMs = null;
  }
}
