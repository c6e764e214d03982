import type { Message, MessageRequest } from '@waypost/domain/chat';
import { ApiError, isSessionErrorCode } from '@waypost/domain/errors';
import {
  serverFrameSchema,
  SOCKET_PATH,
  type ClientFrame,
  type ServerFrame,
} from '@waypost/domain/socket-frames';
import { SECOND_MS } from '@waypost/domain/time';
import { ConnectionError } from '../../api/request-errors';
import { ObservableValue, type Unsubscribe } from '../../services/observable-value';
import type { DeviceServices } from '../../services/services';

export const PING_INTERVAL_MS = 30 * SECOND_MS;
export const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;
const FIRST_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

interface SocketClientOptions {
  token: string;
  /** Called when the backend closes the socket because of the session, the user or the subscription. */
  onAccessRefused: () => void;
}

interface UnacknowledgedMessage {
  request: MessageRequest;
  resolve: (message: Message) => void;
  reject: (error: Error) => void;
}

/** Returns undefined for a frame that this version of the app cannot parse. */
function parseFrame(data: unknown): ServerFrame | undefined {
  try {
    return serverFrameSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** `send` throws unless the socket is open. */
function writeFrame(socket: WebSocket | null, frame: ClientFrame): void {
  if (socket && socket.readyState === socket.OPEN) socket.send(JSON.stringify(frame));
}

/** Keeps one authenticated socket open between `start` and `pause`, and reopens it when it fails. */
export class SocketClient {
  readonly isConnected = new ObservableValue(false);

  private readonly services: Pick<DeviceServices, 'apiUrl' | 'createSocket'>;
  private readonly options: SocketClientOptions;
  private readonly frameListeners = new Set<(frame: ServerFrame) => void>();
  private readonly unacknowledgedMessages = new Map<string, UnacknowledgedMessage>();
  private socket: WebSocket | null = null;
  private mode: 'started' | 'paused' | 'stopped' = 'paused';
  private failedAttemptCount = 0;
  /** The next step of the connection: a reconnect, a ping, or the timeout of a response. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(services: SocketClient['services'], options: SocketClientOptions) {
    this.services = services;
    this.options = options;
  }

  /** Connects without waiting for the backoff, or checks that the open socket still works. */
  start(): void {
    this.mode = 'started';
    if (this.isConnected.getValue()) {
      this.sendPing();
      return;
    }
    // An attempt that began on the previous network would hang until its timeout.
    this.discardSocket();
    this.openSocket();
  }

  /** Closes the socket once no message is in flight. sendMessage still opens one for its own use. */
  pause(): void {
    this.mode = 'paused';
    this.closeSocketIfUnused();
  }

  stop(): void {
    this.mode = 'stopped';
    this.closeSocket();
  }

  subscribeToFrames(listener: (frame: ServerFrame) => void): Unsubscribe {
    this.frameListeners.add(listener);
    return () => this.frameListeners.delete(listener);
  }

  /** Does nothing while disconnected. */
  sendFrame(frame: ClientFrame): void {
    if (this.isConnected.getValue()) writeFrame(this.socket, frame);
  }

  /**
   * Resolves with the stored message. Rejects with an ApiError when the backend refuses it, and with a
   * ConnectionError when no acknowledgement arrives; repeating the request is then safe.
   */
  async sendMessage(request: MessageRequest): Promise<Message> {
    if (this.mode === 'stopped') throw new ConnectionError('Socket client is stopped');
    const timeoutTimer = setTimeout(() => this.closeSocket(), RESPONSE_TIMEOUT_MS);
    try {
      return await new Promise<Message>((resolve, reject) => {
        this.unacknowledgedMessages.set(request.clientId, { request, resolve, reject });
        if (this.isConnected.getValue()) this.sendFrame({ ...request, type: 'message' });
        else this.openSocket();
      });
    } finally {
      clearTimeout(timeoutTimer);
      this.unacknowledgedMessages.delete(request.clientId);
      this.closeSocketIfUnused();
    }
  }

  private scheduleStep(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }

  /** React Native reports no pong event, and can leave a dead socket open for minutes. */
  private sendPing(): void {
    this.sendFrame({ type: 'ping' });
    this.scheduleStep(() => this.closeSocket(), RESPONSE_TIMEOUT_MS);
  }

  private openSocket(): void {
    if (this.socket) return;
    const socket = this.services.createSocket(this.services.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    this.socket = socket;
    this.scheduleStep(() => this.closeSocket(), RESPONSE_TIMEOUT_MS);

    socket.onopen = () => writeFrame(socket, { type: 'auth', token: this.options.token });
    // A discarded socket can still emit events.
    socket.onmessage = ({ data }) => {
      const frame = parseFrame(data);
      if (frame && socket === this.socket) this.handleFrame(frame);
    };
    socket.onerror = () => {
      if (socket === this.socket) this.closeSocket();
    };
    socket.onclose = ({ reason }) => {
      if (socket !== this.socket) return;
      this.closeSocket();
      if (reason && isSessionErrorCode(reason)) this.options.onAccessRefused();
    };
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'authenticated') this.handleAuthenticated();
    if (frame.type === 'pong') this.scheduleStep(() => this.sendPing(), PING_INTERVAL_MS);
    if (frame.type === 'ack') this.unacknowledgedMessages.get(frame.clientId)?.resolve(frame.message);
    if (frame.type === 'error' && frame.clientId) {
      const { code, message, details } = frame.error;
      this.unacknowledgedMessages.get(frame.clientId)?.reject(new ApiError(code, message, details));
    }
    this.frameListeners.forEach((listener) => listener(frame));
  }

  private handleAuthenticated(): void {
    this.failedAttemptCount = 0;
    this.scheduleStep(() => this.sendPing(), PING_INTERVAL_MS);
    this.isConnected.setValue(true);
    this.unacknowledgedMessages.forEach(({ request }) => this.sendFrame({ ...request, type: 'message' }));
  }

  private closeSocketIfUnused(): void {
    if (this.mode === 'paused' && this.unacknowledgedMessages.size === 0) this.closeSocket();
  }

  private discardSocket(): void {
    const { socket } = this;
    this.socket = null;
    socket?.close();
  }

  private closeSocket(): void {
    this.discardSocket();
    clearTimeout(this.timer);
    this.isConnected.setValue(false);
    this.unacknowledgedMessages.forEach(({ reject }) =>
      reject(new ConnectionError('Socket closed before the acknowledgement')),
    );
    if (this.mode === 'started') this.scheduleReconnect();
  }

  private scheduleReconnect(): void {
    const maxDelayMs = Math.min(
      MAX_RECONNECT_DELAY_MS,
      FIRST_RECONNECT_DELAY_MS * 2 ** this.failedAttemptCount,
    );
    this.failedAttemptCount += 1;
    // Jitter spreads out the phones that lost the same server at the same moment.
    this.scheduleStep(() => this.openSocket(), maxDelayMs * Math.random());
  }
}
