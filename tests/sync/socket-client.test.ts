import { randomUUID } from 'node:crypto';
import {
  PING_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
  SocketClient,
} from '@waypost/mobile/sync/realtime/socket-client';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

/** A WebSocket whose server side is the test. */
class ScriptedSocket {
  OPEN = 1;
  readyState = 0;
  sentFrames = [];
  isClosed = false;
  createdAtMs = Date.now();

  send(text) {
    this.sentFrames.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  emitFrame(frame) {
    this.onmessage({ data: JSON.stringify(frame) });
  }

  completeAuthentication() {
    this.readyState = this.OPEN;
    this.onopen();
    this.emitFrame({ type: 'authenticated' });
  }
}

const REQUEST = { clientId: randomUUID(), text: 'Hello' };

let client, sockets, createSocket, onAccessRefused;

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  createSocket = vi.fn(() => {
    sockets.push(new ScriptedSocket());
    return sockets.at(-1);
  });
  onAccessRefused = vi.fn();
  client = new SocketClient(
    { apiUrl: 'https://api.example.com', createSocket },
    { token: 'token', onAccessRefused },
  );
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function connectClient() {
  client.start();
  sockets[0].completeAuthentication();
  return sockets[0];
}

function failAttempts(attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    sockets.at(-1).onclose({});
    vi.advanceTimersToNextTimer();
  }
}

test('sends the token in the first frame, not in the URL', () => {
  expect(connectClient().sentFrames).toEqual([{ type: 'auth', token: 'token' }]);
  expect(createSocket).toHaveBeenCalledWith('wss://api.example.com/socket');
});

test('ignores a frame of an unknown type', () => {
  const socket = connectClient();
  const listener = vi.fn();
  client.subscribeToFrames(listener);
  socket.emitFrame({ type: 'typing' });
  expect(listener).not.toHaveBeenCalled();
});

test('reports a close that refuses access', () => {
  connectClient().onclose({ code: 4401, reason: 'user_deactivated' });
  expect(onAccessRefused).toHaveBeenCalledOnce();
});

describe('reconnecting', () => {
  test('doubles the delay up to 30 s', () => {
    client.start();
    failAttempts(7);
    expect(sockets.map((socket) => socket.createdAtMs / 1000)).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  test('applies jitter to the delay', () => {
    Math.random.mockReturnValue(0.25);
    client.start();
    failAttempts(1);
    expect(sockets[1].createdAtMs).toBe(250);
  });

  test('resets the delay after a successful connection', () => {
    client.start();
    failAttempts(3);
    sockets[3].completeAuthentication();
    failAttempts(1);
    expect(sockets[4].createdAtMs - sockets[3].createdAtMs).toBe(1000);
  });

  test('skips the delay when started again', () => {
    connectClient().onclose({});
    client.start();
    expect(sockets).toHaveLength(2);
  });

  test('replaces an unfinished attempt when started again', () => {
    client.start();
    client.start();
    expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });

  test.for(['pause', 'stop'])('stays closed after %s', (methodName) => {
    connectClient();
    client[methodName]();
    vi.runAllTimers();
    expect(sockets).toMatchObject([{ isClosed: true }]);
  });
});

describe('heartbeat', () => {
  test('replaces a half-open socket, which answers no ping', () => {
    connectClient();
    vi.advanceTimersByTime(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS);
    vi.advanceTimersToNextTimer();
    expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });

  test('keeps a socket that answers', () => {
    const socket = connectClient();
    vi.advanceTimersByTime(PING_INTERVAL_MS);
    socket.emitFrame({ type: 'pong' });
    vi.advanceTimersByTime(RESPONSE_TIMEOUT_MS);
    expect(socket.isClosed).toBe(false);
  });

  test('closes a socket that never opens', () => {
    client.start();
    vi.advanceTimersByTime(RESPONSE_TIMEOUT_MS);
    expect(sockets[0].isClosed).toBe(true);
  });
});

describe('sendMessage', () => {
  const refusalFrame = {
    type: 'error',
    clientId: REQUEST.clientId,
    error: { code: 'not_found', message: '' },
  };

  test('rejects when no acknowledgement arrives in time', async () => {
    connectClient();
    const result = client.sendMessage(REQUEST);
    vi.advanceTimersByTime(RESPONSE_TIMEOUT_MS);
    await expect(result).rejects.toMatchObject({ code: 'connection_failed' });
  });

  test("rejects with the backend's refusal", async () => {
    const socket = connectClient();
    const result = client.sendMessage(REQUEST);
    socket.emitFrame(refusalFrame);
    await expect(result).rejects.toMatchObject({ code: 'not_found' });
  });

  test('opens a socket while paused', () => {
    void client.sendMessage(REQUEST);
    sockets[0].completeAuthentication();
    expect(sockets[0].sentFrames.at(-1)).toEqual({ type: 'message', ...REQUEST });
  });

  test('defers a pause until the response arrives', async () => {
    const socket = connectClient();
    const result = client.sendMessage(REQUEST);
    client.pause();
    socket.emitFrame(refusalFrame);
    await expect(result).rejects.toMatchObject({ code: 'not_found' });
    expect(socket.isClosed).toBe(true);
  });
});
