import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as addresses from '@waypost/mobile/components/tasks/split-address';
import * as Haptics from 'expo-haptics';
import { createTestTeam, enterText, pressButton, renderApp } from '../support/jest/render-app';
import { createTestTask, postStatus, TEST_SITE } from '../support/test-tasks';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

/** A socket that never opens, so that only a refresh brings changes. */
const WITHOUT_SOCKET = {
  createSocket: () => ({ addEventListener: () => undefined, close: () => undefined }),
};

async function pullToRefresh() {
  const [scrollView] = screen.container.queryAll((element) => Boolean(element.props.refreshControl));
  const [refreshControl] = scrollView.queryAll((element) => element.type === 'RCTRefreshControl');
  await fireEvent(refreshControl, 'refresh');
}

async function openNewTask(fields = {}) {
  const team = await createTestTeam();
  const task = await createTestTask(team, fields);
  const { device } = await renderApp(team.employee, { deviceSettings: { position: TEST_SITE } });
  await pressButton(new RegExp(`^${task.title}`));
  return { team, task, device };
}

test.each([0, 1])('pull-to-refresh adds a new task to a list of %i', async (taskCount) => {
  const team = await createTestTeam();
  if (taskCount > 0) await createTestTask(team, { title: 'Air filter' });
  await renderApp(team.employee, WITHOUT_SOCKET);
  await screen.findByText(taskCount > 0 ? 'Air filter' : 'No tasks assigned');
  await createTestTask(team, { title: 'Flush boiler' });

  await pullToRefresh();

  expect(await screen.findByText('Flush boiler')).toBeOnTheScreen();
});

describe('with 2,000 tasks', () => {
  /** The server holds the first task. Copies of it are added to each response. */
  async function renderLongList() {
    const team = await createTestTeam();
    const task = await createTestTask(team, { title: 'Stop 0', address: '1 First Street' });
    const copies = Array.from({ length: 1999 }, (_, index) => ({
      ...task,
      id: randomUUID(),
      number: task.number + index + 1,
      title: `Stop ${index + 1}`,
      address: '2 Second Street',
    }));
    const { device, services } = await renderApp(team.employee, { deviceSettings: { isOffline: true } });
    await screen.findByText("Couldn't load your tasks");
    services.httpClient.interceptors.response.use((response) => {
      response.data?.tasks?.push(...copies);
      return response;
    });
    await act(() => device.updateSettings({ isOffline: false }));
    await screen.findByText('2000 new tasks');
    await screen.findByRole('button', { name: /^Stop 0,.* m$/ });
    return { team, task };
  }

  test('mounts only the rows near the viewport', async () => {
    await renderLongList();

    expect(screen.getAllByText(/^Stop \d+$/).length).toBeLessThan(30);
  });

  test('renders only the row of the task that changed', async () => {
    const { team, task } = await renderLongList();
    // A row calls splitAddress once per render.
    const splitAddress = jest.spyOn(addresses, 'splitAddress');

    await postStatus(team.employee, task, 'accepted');
    await screen.findByText('Accepted');

    expect(splitAddress.mock.calls).toEqual([['1 First Street']]);
  });
});

test('an employee accepts, checks in and completes a task', async () => {
  await openNewTask();

  for (const label of ['Accept', 'Check in', 'Not now', 'Complete']) await pressButton(label);
  await enterText('Comment (optional)', 'Fan replaced');
  await pressButton('Complete task');

  expect(await screen.findByText('Task completed')).toBeOnTheScreen();
});

test('an action is confirmed with a haptic', async () => {
  await openNewTask();

  await pressButton('Accept');
  await screen.findByText('Task accepted');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

test.each([
  ['Call Logan Corner Grocery', 'tel:2025550142'],
  ['Navigate', `${TEST_SITE.lat},${TEST_SITE.lng}`],
])('"%s" opens a URL with %s', async (label, expectedUrlPart) => {
  const { device } = await openNewTask({ clientPhone: '(202) 555-0142' });

  await pressButton(label);

  expect(device.openedUrls).toEqual([expect.stringContaining(expectedUrlPart)]);
});

test('a conflict opens over Unsent Changes', async () => {
  const { team, task, device } = await openNewTask();
  await act(() => device.updateSettings({ isOffline: true }));
  await pressButton('Accept');
  await pressButton('1 change will send when you are online');
  await screen.findByText('Acceptance');
  await postStatus(team.dispatcher, task, 'cancelled');

  await act(() => device.updateSettings({ isOffline: false }));

  expect(await screen.findByText('Task changed by dispatcher')).toBeOnTheScreen();
});
