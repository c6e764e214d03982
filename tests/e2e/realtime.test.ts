import { expect } from '@playwright/test';
import { addMilliseconds } from '@waypost/domain/time';
import { test } from '../support/browser/browser-test';
import {
  chooseExactAddress,
  getRadio,
  importTestAddress,
  fetchTasks,
  openNewTask,
  saveTask,
} from '../support/browser/editor-page';
import { getButton, getInput, getText, openTab, updateDeviceSettings } from '../support/browser/preview-page';
import { createTestCompany } from '../support/test-company';
import { createTestJpeg } from '../support/test-media';
import { sendTestMessages } from '../support/test-socket';
import { createTestTask, patchTask, postCheckIn, postComment, postStatus } from '../support/test-tasks';

async function openEmployeeChat(openApp, team) {
  const page = await openApp(team.employee);
  await openTab(page, 'Chat');
  await getInput(page, 'Message').waitFor();
  return page;
}

async function openDispatcherThread(openApp, team) {
  const page = await openApp(team.dispatcher);
  await openTab(page, 'Chat');
  await getButton(page, /^Maya Okafor/).click();
  return page;
}

async function sendMessage(page, text) {
  await getInput(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
  await expect(getInput(page, 'Message')).toBeEmpty();
}

function tapNotification(page, data) {
  return page.evaluate((pushData) => globalThis.fakeDevice.notifications.tapNotification(pushData), data);
}

test('acceptance check 2: a new high-priority task is pushed and tops the list', async ({
  server,
  openApp,
}) => {
  const windowStart = '2027-03-10T15:00:00.000Z';
  server.clock.setTime(windowStart);
  const team = await createTestCompany(server);
  await importTestAddress(server);
  await createTestTask(team, { title: 'Service boiler', windowStart, windowEnd: '2027-03-10T16:00:00.000Z' });
  const page = await openApp(team.employee);
  await getText(page, 'Service boiler').waitFor();

  const dispatcherPage = await openApp(team.dispatcher);
  await openNewTask(dispatcherPage, 'Service freezer');
  await chooseExactAddress(dispatcherPage);
  await getRadio(dispatcherPage, 'High').click();
  await getRadio(dispatcherPage, 'Maya Okafor').click();
  await saveTask(dispatcherPage);

  await expect(async () => {
    const newTaskBox = await getText(page, 'Service freezer').boundingBox();
    const earlierTaskBox = await getText(page, 'Service boiler').boundingBox();
    expect(newTaskBox.y).toBeLessThan(earlierTaskBox.y);
  }).toPass({ timeout: 20_000 });
  await expect(getText(page, 'Service freezer')).toBeInViewport();
  const [, task] = await fetchTasks(team);
  await expect
    .poll(() => server.pushSender.pushes)
    .toContainEqual(
      expect.objectContaining({ userId: team.employee.id, data: { type: 'task', taskId: task.id } }),
    );
});

test('acceptance check 9: a message reaches the employee within 2 s and counts as unread', async ({
  team,
  openApp,
}) => {
  const employeePage = await openApp(team.employee);
  await getText(employeePage, 'No tasks assigned').waitFor();
  const dispatcherPage = await openDispatcherThread(openApp, team);

  await sendMessage(dispatcherPage, 'Can you go to the clinic?');

  await expect(employeePage.getByRole('tab', { name: 'Chat, 1 unread' })).toBeVisible({ timeout: 2000 });
  await openTab(employeePage, 'Chat');
  await expect(getText(employeePage, 'Can you go to the clinic?')).toBeVisible();
  await expect(employeePage.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
});

test('a sent message is marked read when the other side opens it', async ({ team, openApp }) => {
  const page = await openEmployeeChat(openApp, team);
  await sendMessage(page, 'On my way');
  await page.getByRole('img', { name: 'Sent' }).waitFor();
  await openDispatcherThread(openApp, team);
  await expect(page.getByRole('img', { name: 'Read' })).toBeVisible();
});

test('messages written offline survive a restart and arrive once, in order', async ({ team, openApp }) => {
  const dispatcherPage = await openDispatcherThread(openApp, team);
  const page = await openEmployeeChat(openApp, team);
  await updateDeviceSettings(page, { isOffline: true });
  await sendMessage(page, 'Note one');
  await sendMessage(page, 'Note two');
  await expect(getText(page, 'pending')).toHaveCount(2);

  await page.reload();
  await openTab(page, 'Chat');
  await expect(getText(page, 'pending')).toHaveCount(2);
  await updateDeviceSettings(page, { isOffline: false });

  await expect(getText(page, 'pending')).toHaveCount(0);
  // The list is inverted, so the document holds the newest message first.
  await expect(getText(dispatcherPage, /^Note /)).toHaveText(['Note two', 'Note one']);
});

test('a photo reaches the dispatcher', async ({ team, openApp }) => {
  const page = await openEmployeeChat(openApp, team);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  await (
    await fileChooser
  ).setFiles({ name: 'gate.jpg', mimeType: 'image/jpeg', buffer: await createTestJpeg() });
  await getButton(page, 'Send').click();

  const dispatcherPage = await openDispatcherThread(openApp, team);
  await expect(getButton(dispatcherPage, 'Open photo').locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('an incoming message leaves the typed text alone', async ({ server, team, openApp }) => {
  const page = await openEmployeeChat(openApp, team);
  await getInput(page, 'Message').fill('I am at the');
  await sendTestMessages(server.url, team.dispatcher, team.employee.id, ['Where are you?']);
  await getText(page, 'Where are you?').waitFor();
  await expect(getInput(page, 'Message')).toHaveValue('I am at the');
});

test('scrolling back loads older pages', async ({ server, team, openApp }) => {
  const texts = Array.from({ length: 120 }, (_, index) => `Message ${index + 1}`);
  await sendTestMessages(server.url, team.dispatcher, team.employee.id, texts);
  const page = await openEmployeeChat(openApp, team);
  await expect(async () => {
    await getText(page, /^Message \d+$/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await getText(page, 'Message 1').count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test('an open task says so when it is reassigned, and leaves the list', async ({ team, openApp }) => {
  const task = await createTestTask(team);
  const page = await openApp(team.employee);
  await getButton(page, /^Repair walk-in cooler/).click();
  await patchTask(team.dispatcher, task, { assigneeId: team.otherEmployee.id });
  await expect(getText(page, /no longer/).first()).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'No tasks assigned')).toBeVisible();
});

test('the Board keeps its scroll position when a task changes', async ({ team, openApp }) => {
  const { windowStart } = await createTestTask(team);
  const tasks = [];
  for (let number = 1; number <= 20; number++) {
    tasks.push(
      await createTestTask(team, {
        title: `Visit ${number}`,
        windowStart: addMilliseconds(windowStart, number),
      }),
    );
  }
  const page = await openApp(team.dispatcher);
  await getText(page, 'Visit 1').hover();
  await page.mouse.wheel(0, 2000);
  await expect(getText(page, 'Visit 19')).toBeInViewport();

  await postStatus(team.employee, tasks[18], 'accepted');
  await expect(getText(page, 'Accepted')).toBeInViewport();
});

test('Check-in Review shows a new check-in by itself', async ({ team, openApp }) => {
  const task = await createTestTask(team, { status: 'accepted' });
  const page = await openApp(team.dispatcher);
  await getText(page, 'Accepted').waitFor();
  const listResponse = page.waitForResponse(/\/check-ins/);
  await tapNotification(page, { type: 'check_in_review', taskId: task.id });
  await listResponse;
  await postCheckIn(team.employee, task, { distanceM: 400 });
  await expect(getButton(page, /^Reject/)).toBeVisible();
});

test('Task History shows a new comment by itself', async ({ team, openApp }) => {
  const task = await createTestTask(team, { status: 'in_progress' });
  await postComment(team.employee, task, { text: 'Opened the unit' });
  const page = await openApp(team.dispatcher);
  await tapNotification(page, { type: 'task', taskId: task.id });
  await getText(page, 'Opened the unit').waitFor();
  await postComment(team.employee, task, { text: 'The fan has seized' });
  await expect(getText(page, 'The fan has seized')).toBeVisible();
});

test('a role change swaps the tabs without a restart', async ({ team, openApp }) => {
  const page = await openApp(team.employee);
  await getText(page, 'No tasks assigned').waitFor();
  await team.admin.api.patch(`/users/${team.employee.id}`, { role: 'dispatcher' });
  await expect(page.getByRole('tab', { name: 'Board' })).toBeVisible();
});
