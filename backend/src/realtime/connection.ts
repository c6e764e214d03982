import { ApiError } from '@waypost/domain/errors';
import { ERROR_CLOSE_CODE_OFFSET, type ServerFrame } from '@waypost/domain/socket-frames';
import { SECOND_MS, type Clock } from '@waypost/domain/time';
import { WebSocket } from 'ws';
import { TokenBucket } from './token-bucket';

export const AUTH_TIMEOUT_MS = 5 * SECOND_MS;
export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
export const MAX_FRAME_BURST_COUNT = 300;
const MAX_FRAMES_PER_SECOND = 50;
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** Must not reject. */
export type FrameHandler = (connection: Connection, frameText: string) => Promise<void>;

/** The transport side of one socket: frame order, rate limit, heartbeat and backpressure. */
export class Connection {
  /** The session token, once the auth frame has been accepted. */
  token: string | null = null;

  private readonly rateLimit = new TokenBucket(MAX_FRAME_BURST_COUNT, MAX_FRAMES_PER_SECOND);
  private readonly openedAtMs: number;
  private pingedAtMs: number;
  private isAwaitingPong = false;
  private hasReceivedFrame = false;
  /** Frames that precede a close by the client are still handled. */
  private isClosedByServer = false;
  private lastOperation = Promise.resolve();

  constructor(
    private readonly socket: WebSocket,
    private readonly clock: Clock,
    private readonly handleFrame: FrameHandler,
  ) {
    this.openedAtMs = clock.getNow().getTime();
    this.pingedAtMs = this.openedAtMs;
    socket.on('message', (data: Buffer) => this.receiveFrame(data.toString()));
    socket.on('pong', () => {
      this.isAwaitingPong = false;
    });
  }

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  sendFrame(frame: ServerFrame): void {
    this.sendText(JSON.stringify(frame));
  }

  /** Drops a client that does not keep up. It fetches what it missed when it reconnects. */
  sendText(frameText: string): void {
    if (!this.isOpen) return;
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(frameText);
  }

  close(closeCode: number, reason?: string): void {
    this.isClosedByServer = true;
    this.socket.close(closeCode, reason);
  }

  closeWithError(error: ApiError): void {
    this.sendFrame({ type: 'error', error: error.toJSON() });
    this.close(ERROR_CLOSE_CODE_OFFSET + error.httpStatus, error.code);
  }

  /** Resolves when the frame in progress has been handled, without waiting for the client's close frame. */
  async terminateWhenIdle(): Promise<void> {
    await this.lastOperation;
    this.socket.terminate();
  }

  enforceTimeouts(nowMs: number): void {
    if (!this.hasReceivedFrame && nowMs - this.openedAtMs >= AUTH_TIMEOUT_MS) {
      this.closeWithError(new ApiError('session_invalid', `auth frame is due within ${AUTH_TIMEOUT_MS} ms`));
    }
    // A paused socket reads no pong, so a client that waits for an overloaded server would look half-open.
    if (this.socket.isPaused || nowMs - this.pingedAtMs < HEARTBEAT_INTERVAL_MS) return;
    if (this.isAwaitingPong) {
      this.socket.terminate();
      return;
    }
    this.isAwaitingPong = true;
    this.pingedAtMs = nowMs;
    this.socket.ping();
  }

  private receiveFrame(frameText: string): void {
    this.hasReceivedFrame = true;
    const isWithinRateLimit = this.rateLimit.takeToken(this.clock.getNow().getTime());
    // Reading pauses until the received frames are handled, which bounds the memory that a client can fill.
    this.socket.pause();
    const operation = this.lastOperation.then(async () => {
      // Refusing one frame and accepting the next would reorder messages, so the socket is closed instead.
      if (!isWithinRateLimit) {
        this.closeWithError(
          new ApiError('rate_limited', `Socket accepts at most ${MAX_FRAMES_PER_SECOND} frames a second`),
        );
      }
      if (!this.isClosedByServer) await this.handleFrame(this, frameText);
      if (operation === this.lastOperation) this.socket.resume();
    });
    this.lastOperation = operation;
  }
}
