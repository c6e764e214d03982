import { SECOND_MS } from '@waypost/domain/time';

/** Allows a burst of `capacity` operations, and `refillPerSecond` operations a second after that. */
export class TokenBucket {
  private tokenCount: number;
  private refilledAtMs = 0;

  constructor(
    private readonly capacity: number,
    private readonly refillPerSecond: number,
  ) {
    this.tokenCount = capacity;
  }

  /** Returns false when the bucket is empty. */
  takeToken(nowMs: number): boolean {
    const elapsedSeconds = Math.max(0, nowMs - this.refilledAtMs) / SECOND_MS;
    this.tokenCount = Math.min(this.capacity, this.tokenCount + elapsedSeconds * this.refillPerSecond);
    this.refilledAtMs = nowMs;
    if (this.tokenCount < 1) return false;
    this.tokenCount -= 1;
    return true;
  }
}
