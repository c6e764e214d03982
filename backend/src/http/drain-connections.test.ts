import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { drainConnections } from './drain-connections';

const REQUEST_TEXT = 'GET / HTTP/1.1\r\nHost: localhost\r\n\r\n';

/** The server never closes an idle connection on its own, and `receivedText` resolves only after a close. */
async function startUnansweredRequest() {
  const httpServer = http.createServer({ keepAliveTimeout: 0 });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const socket = net.connect(httpServer.address().port, '127.0.0.1');
  socket.write(REQUEST_TEXT);
  const [, response] = await once(httpServer, 'request');
  return { httpServer, socket, response, receivedText: text(socket) };
}

test('answers a request in progress, then closes its keep-alive connection', async () => {
  const { httpServer, response, receivedText } = await startUnansweredRequest();
  const drain = drainConnections(httpServer, 2 ** 30);
  response.end();
  await drain;
  expect(await receivedText).toContain('200 OK');
});

test('tells a client that sends another request to close the connection', async () => {
  const { httpServer, socket, response, receivedText } = await startUnansweredRequest();
  const drain = drainConnections(httpServer);
  socket.write(REQUEST_TEXT);
  const [, secondResponse] = await once(httpServer, 'request');
  response.end();
  secondResponse.end();
  await drain;
  expect(await receivedText).toContain('Connection: close');
});

test('aborts a request that exceeds the timeout', async () => {
  const { httpServer, receivedText } = await startUnansweredRequest();
  await drainConnections(httpServer, 0);
  expect(await receivedText).toBe('');
});
