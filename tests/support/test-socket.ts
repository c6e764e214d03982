import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SOCKET_PATH } from '@waypost/domain/socket-frames';
import { requireInNode } from './require-in-node';

export const NodeWebSocket = requireInNode('ws');

/** Opens a socket without authenticating. `options` are those of the `ws` client. */
export async function openTestSocket(serverUrl: string, options = {}) {
  const webSocket = new NodeWebSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH, options);
  const frames = [];
  const waiters = new Set();

  webSocket.on('message', (data) => {
    const frame = JSON.parse(String(data));
    const waiter = [...waiters].find(({ isMatch }) => isMatch(frame));
    waiters.delete(waiter);
    if (waiter) waiter.resolve(frame);
    else frames.push(frame);
  });
  const closed = new Promise((resolve) => {
    webSocket.on('error', (error) => resolve({ code: 1006, reason: error.message }));
    webSocket.on('close', (code, reason) => resolve({ code, reason: String(reason) }));
  });
  await once(webSocket, 'open');

  function sendFrame(frame) {
    webSocket.send(JSON.stringify(frame));
  }

  function takeFrame(isMatch) {
    const index = frames.findIndex(isMatch);
    if (index >= 0) return Promise.resolve(frames.splice(index, 1)[0]);
    return new Promise((resolve, reject) => {
      waiters.add({ isMatch, resolve });
      closed.then(({ code, reason }) =>
        reject(new Error(`Expected a frame, received close ${code} ${reason}`)),
      );
    });
  }

  return {
    webSocket,
    /** The received frames that no call has returned yet. */
    frames,
    /** Resolves with `{ code, reason }`. */
    closed,
    sendFrame,
    /** Returns the oldest matching frame, each frame once, and waits if there is none. */
    waitForFrame: (type: string, isMatch = (_frame) => true) =>
      takeFrame((frame) => frame.type === type && isMatch(frame)),
    /** Resolves with the `ack` or `error` frame. */
    sendMessage({ clientId = randomUUID(), ...fields }) {
      sendFrame({ type: 'message', clientId, ...fields });
      return takeFrame((frame) => frame.clientId === clientId);
    },
    close() {
      webSocket.terminate();
      return closed;
    },
  };
}

/** Opens an authenticated socket. Closing the test server closes it too. */
export async function connectTestSocket(serverUrl: string, token: string, options = {}) {
  const socket = await openTestSocket(serverUrl, options);
  socket.sendFrame({ type: 'auth', token });
  await socket.waitForFrame('authenticated');
  return socket;
}

/** Stores one message from `sender` for each of `texts`, and returns the messages. */
export async function sendTestMessages(serverUrl: string, sender, threadId: string, texts: string[]) {
  const socket = await connectTestSocket(serverUrl, sender.token);
  const responses = await Promise.all(texts.map((text) => socket.sendMessage({ threadId, text })));
  await socket.close();
  const refusal = responses.find((response) => response.type === 'error');
  if (refusal) throw new Error(`Expected an ack frame, received ${JSON.stringify(refusal)}`);
  return responses.map((response) => response.message);
}
