import { EventEmitter } from 'node:events';
import { expect, test, vi } from 'vitest';
import { Connection, HEARTBEAT_INTERVAL_MS } from './connection';

class FakeSocket extends EventEmitter {
  isPaused = false;
  ping = vi.fn();
  terminate = vi.fn();

  pause() {
    this.isPaused = true;
  }
}

test('keeps a socket whose frame is still being handled after two heartbeat intervals', () => {
  const socket = new FakeSocket();
  const handleFrameForever = () => new Promise(() => undefined);
  const connection = new Connection(socket, { getNow: () => new Date(0) }, handleFrameForever);
  socket.emit('message', '{}');

  connection.enforceTimeouts(HEARTBEAT_INTERVAL_MS);
  connection.enforceTimeouts(2 * HEARTBEAT_INTERVAL_MS);

  expect(socket.terminate).not.toHaveBeenCalled();
});
