import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import * as messageBubble from '@waypost/mobile/components/chat/MessageBubble.tsx';
import { createTestTeam, renderApp, SERVER_URL } from '../support/jest/render-app';
import { NodeWebSocket, sendTestMessages } from '../support/test-socket';

const MESSAGE_COUNT = 5000;

// A row renders MessageBubble once per render.
const renderBubble = jest.spyOn(messageBubble, 'MessageBubble');

/** The server holds the first message. The last arrives as a frame, and copies fill the gap between them. */
async function renderLongThread() {
  const { dispatcher, employee } = await createTestTeam();
  const [firstMessage] = await sendTestMessages(SERVER_URL, dispatcher, employee.id, ['Update 1']);
  const buildMessage = (sequenceNumber: number) => ({
    ...firstMessage,
    clientId: randomUUID(),
    sequenceNumber,
    text: `Update ${sequenceNumber}`,
  });

  let socket;
  const { services } = await renderApp(employee, {
    createSocket: (url) => (socket = new NodeWebSocket(url)),
  });
  services.httpClient.interceptors.response.use((response) => {
    response.data?.messages?.push(
      ...Array.from({ length: MESSAGE_COUNT }, (_, index) => buildMessage(index + 1)),
    );
    return response;
  });
  function receiveMessage(sequenceNumber: number) {
    socket.emit('message', JSON.stringify({ type: 'message', message: buildMessage(sequenceNumber) }));
  }

  await fireEvent.press(await screen.findByRole('tab', { name: /^Chat/ }));
  await screen.findByText('Update 1');
  receiveMessage(MESSAGE_COUNT);
  await screen.findByText(`Update ${MESSAGE_COUNT - 1}`);
  return { receiveMessage };
}

test('mounts only the newest rows of 5,000 messages', async () => {
  await renderLongThread();

  expect(screen.getAllByText(/^Update \d+$/).length).toBeLessThan(30);
});

test('renders only the row of a new message', async () => {
  const { receiveMessage } = await renderLongThread();
  renderBubble.mockClear();

  receiveMessage(5001);
  await screen.findByText('Update 5001');

  expect(renderBubble.mock.calls.map(([{ entry }]) => entry.text)).toEqual(['Update 5001']);
});
