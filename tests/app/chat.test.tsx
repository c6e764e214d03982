import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MESSAGE_PAGE_SIZE } from '@waypost/domain/chat';
import { FakeNotificationService } from '@waypost/preview/fake-notification-service';
import { SETTINGS_URL } from '@waypost/preview/fake-device-services';
import { createTestTeam, enterText, pressButton, renderApp, SERVER_URL } from '../support/jest/render-app';
import { sendTestMessages } from '../support/test-socket';
import { createTestTask } from '../support/test-tasks';

async function openChatTab() {
  await fireEvent.press(await screen.findByRole('tab', { name: /^Chat/ }));
}

function launchAppByTap(user, pushData) {
  const notifications = new FakeNotificationService();
  notifications.tapNotification(pushData);
  return renderApp(user, { notifications });
}

test('shows a message as pending until the phone is online', async () => {
  const { employee } = await createTestTeam();
  const { device } = await renderApp(employee, { deviceSettings: { isOffline: true } });
  await openChatTab();
  await enterText('Message', 'The gate is locked');
  await pressButton('Send');
  await screen.findByText('pending');
  await act(() => device.updateSettings({ isOffline: false }));
  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
});

test('filters the chat list by name, ignoring accents', async () => {
  await renderApp((await createTestTeam()).dispatcher);
  await openChatTab();
  await enterText('Search chats', 'dié');
  expect(screen.getByText('Diego Ramos')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Okafor')).toBeNull();
});

test('does not request a failed older page again when the list reports its end', async () => {
  const { employee, dispatcher } = await createTestTeam();
  await sendTestMessages(SERVER_URL, dispatcher, employee.id, [
    ...Array(MESSAGE_PAGE_SIZE + 10).fill('Earlier message'),
    'Call me',
  ]);
  const { device, services } = await renderApp(employee);
  await openChatTab();
  await screen.findAllByText('Earlier message');
  await act(() => device.updateSettings({ isOffline: true }));
  // The event is ignored while the screen's request for the first page is still in flight.
  await waitFor(async () => {
    await fireEvent(screen.getByText('Call me'), 'endReached');
    expect(screen.getByText("Couldn't load earlier messages")).toBeOnTheScreen();
  });

  const request = jest.spyOn(services.httpClient, 'request');
  await fireEvent(screen.getByText('Call me'), 'endReached');
  expect(request).not.toHaveBeenCalledWith(
    expect.objectContaining({ url: `/threads/${employee.id}/messages` }),
  );
});

test('links to Settings when notifications are denied', async () => {
  const { device } = await renderApp((await createTestTeam()).employee);
  await act(() => device.notifications.isPermissionDenied.setValue(true));
  await openChatTab();
  await pressButton(/^Notifications are off/);
  expect(device.openedUrls).toEqual([SETTINGS_URL]);
});

test.each([
  ['employee', 'dispatcher'],
  ['dispatcher', 'employee'],
])("opens the thread when a tap launches the %s's app", async (recipient, sender) => {
  const team = await createTestTeam();
  await sendTestMessages(SERVER_URL, team[sender], team.employee.id, ['Call me']);
  await launchAppByTap(team[recipient], { type: 'thread', threadId: team.employee.id });
  await screen.findByLabelText('Message');
  expect(await screen.findByText('Call me')).toBeOnTheScreen();
});

test('opens the task when a tap launches the app', async () => {
  const team = await createTestTeam();
  const task = await createTestTask(team, { comments: 'Use the loading dock' });
  await launchAppByTap(team.employee, { type: 'task', taskId: task.id });
  expect(await screen.findByText('Use the loading dock')).toBeOnTheScreen();
});

describe('a sheet that is open when a tap opens another screen', () => {
  async function tapNotificationOverSheet() {
    const { dispatcher, employee } = await createTestTeam();
    const { device } = await renderApp(dispatcher);
    await pressButton('More');
    await screen.findByRole('button', { name: 'Close' });
    await act(() => device.notifications.tapNotification({ type: 'thread', threadId: employee.id }));
    await screen.findByLabelText('Message');
  }

  test('does not cover that screen', async () => {
    await tapNotificationOverSheet();
    expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).toBeNull();
  });

  test('is shown again after going back', async () => {
    await tapNotificationOverSheet();
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });
});

describe('render error', () => {
  const error = new Error('Simulated render failure');

  async function renderFailingApp() {
    const phone = await renderApp((await createTestTeam()).dispatcher);
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(phone.device.notifications.isPermissionDenied, 'getValue').mockImplementation(() => {
      throw error;
    });
    await openChatTab();
    await screen.findByText('Something went wrong');
    return phone;
  }

  afterEach(() => console.error.mockRestore());

  test('goes to the crash reporter', async () => {
    expect((await renderFailingApp()).recordedErrors).toEqual([error]);
  });

  test('is followed by a working app after Reload', async () => {
    await renderFailingApp();
    await pressButton('Reload');
    expect(await screen.findByRole('tab', { name: 'Board' })).toBeOnTheScreen();
  });
});
