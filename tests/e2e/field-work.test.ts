import { expect } from '@playwright/test';
import { offsetPoint } from '@waypost/domain/geo';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/browser/browser-test';
import {
  getButton,
  getDialog,
  getInput,
  getText,
  updateDeviceSettings,
} from '../support/browser/preview-page';
import { completeTask, fillNote, getTaskCard, submitNote } from '../support/browser/task-page';
import {
  createTestTask,
  fetchTaskDetail,
  patchTask,
  postCheckIn,
  postReview,
  TEST_SITE,
} from '../support/test-tasks';

const NEAR_SITE = { deviceSettings: { position: offsetPoint(TEST_SITE, 80, 0) } };

async function openNewTask(openApp, team, fields) {
  const task = await createTestTask(team, fields);
  const page = await openApp(team.employee, NEAR_SITE);
  await getTaskCard(page, task).click();
  return { page, task };
}

function pollLastEvent({ dispatcher }, task) {
  return expect.poll(async () => (await fetchTaskDetail(dispatcher, task)).events.at(-1));
}

test('acceptance check 3: declining needs a reason, and then shows on the Board', async ({
  team,
  openApp,
}) => {
  const boardPage = await openApp(team.dispatcher);
  const { page, task } = await openNewTask(openApp, team);

  await getButton(page, 'Decline').click();
  await getButton(page, 'Save and decline').click();
  await expect(getText(page, 'Enter a reason to decline the task')).toBeVisible();
  expect((await fetchTaskDetail(team.dispatcher, task)).task.status).toBe('assigned');

  await getInput(page, 'Reason').fill('My van is in the shop');
  await getButton(page, 'Save and decline').click();
  await expect(boardPage.getByRole('button', { name: task.title })).toHaveAccessibleName(/Declined/);
});

test('acceptance check 4: a check-in from 80 m is confirmed and starts the task', async ({
  team,
  openApp,
}) => {
  const { page, task } = await openNewTask(openApp, team, { status: 'accepted', checkInRadiusM: 150 });
  await expect(getText(page, 'You are 80 m from the site')).toBeVisible();

  await getButton(page, 'Check in').click();
  await getButton(getDialog(page), 'Not now').click();

  await expect(getText(page, 'In progress')).toBeVisible();
  await expect(getText(page, 'Confirmed')).toBeVisible();
  expect((await fetchTaskDetail(team.dispatcher, task)).task).toMatchObject({
    status: 'in_progress',
    checkInState: 'confirmed',
  });
});

test('an off-shift check-in offers to start the shift', async ({ team, openApp }) => {
  const { page } = await openNewTask(openApp, team, { status: 'accepted' });

  await getButton(page, 'Check in').click();
  await getButton(getDialog(page), 'Start shift').click();
  await getButton(page, 'Back').click();

  await expect(getText(page, /^On shift since/)).toBeVisible();
});

test('the shift starts from Tasks', async ({ team, openApp }) => {
  const page = await openApp(team.employee);

  await getButton(page, 'Start my shift').click();

  await expect(getText(page, /^On shift since/)).toBeVisible();
});

test('a check-in carries its photos', async ({ team, openApp }) => {
  const { page, task } = await openNewTask(openApp, team, { status: 'accepted' });

  await submitNote(page, 'Check in with photos', 'Check in now', { photoCount: 2 });

  await pollLastEvent(team, task).toMatchObject({
    type: 'checkin',
    mediaIds: [expect.any(String), expect.any(String)],
  });
});

test('"Accept all" accepts every new task', async ({ team, openApp }) => {
  const tasks = [
    await createTestTask(team, { title: 'First stop' }),
    await createTestTask(team, { title: 'Second stop' }),
  ];
  const page = await openApp(team.employee);

  await getButton(page, /Accept all$/).click();
  await getButton(getDialog(page), 'Accept 2 tasks').click();

  for (const task of tasks) await pollLastEvent(team, task).toMatchObject({ toStatus: 'accepted' });
});

test('a failed visit recorded offline reaches history, and the task can still be completed', async ({
  team,
  openApp,
}) => {
  const { page, task } = await openNewTask(openApp, team, { status: 'in_progress' });
  await updateDeviceSettings(page, { isOffline: true });
  await getButton(page, "Can't complete").click();
  await page.getByRole('radio', { name: 'Client not there' }).click();
  await fillNote(page, { photoCount: 1 });
  await getButton(page, 'Tell the dispatcher').click();

  await updateDeviceSettings(page, { isOffline: false });
  await pollLastEvent(team, task).toMatchObject({
    ...NEAR_SITE.deviceSettings.position,
    toStatus: null,
    details: { failedVisitReason: 'client_absent' },
    mediaIds: [expect.any(String)],
  });

  await completeTask(page);
  await pollLastEvent(team, task).toMatchObject({ toStatus: 'completed' });
});

test('Task Detail says that the check-in was rejected', async ({ team, openApp }) => {
  const { page, task } = await openNewTask(openApp, team, { status: 'accepted' });
  const { checkIn } = await requireSuccess(postCheckIn(team.employee, task, { distanceM: 400 }));

  await requireSuccess(postReview(team.dispatcher, checkIn, 'rejected'));

  await expect(getText(page, 'Your check-in was rejected')).toBeVisible();
});

test('a comment being typed survives the task being reassigned', async ({ team, openApp }) => {
  const { page, task } = await openNewTask(openApp, team);
  await getButton(page, 'Add comment').click();
  await fillNote(page, { text: 'Gate code is 4412' });

  await requireSuccess(patchTask(team.dispatcher, task, { assigneeId: team.otherEmployee.id }));
  await getText(page, 'This task is no longer assigned to you').waitFor();
  await getButton(page, 'Save comment').click();

  await pollLastEvent(team, task).toMatchObject({ text: 'Gate code is 4412' });
});
