import { offsetPoint } from '@waypost/domain/geo';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@waypost/domain/time';
import { requireSuccess } from '../support/api-client';
import { getButton, getDialog, getText, updateDeviceSettings } from '../support/browser/preview-page';
import { captureScreen, test } from '../support/browser/screenshot-test';
import {
  addComment,
  fillNote,
  getTaskCard,
  getTimelineEntries,
  waitForToastToClose,
} from '../support/browser/task-page';
import { createTestTask, patchTask, postCheckIn, postReview, postStatus } from '../support/test-tasks';

async function openNearTask(openApp, user, title) {
  const { tasks } = await requireSuccess(user.api.get('/me/tasks'));
  const task = tasks.find((candidate) => candidate.title === title);
  const page = await openApp(user, { deviceSettings: { position: offsetPoint(task, 0, 80) } });
  await getTaskCard(page, task).waitFor();
  return { page, task };
}

test('a visit', async ({ demo, openApp }) => {
  const { page, task } = await openNearTask(openApp, demo.maya, 'Repair walk-in cooler');
  await captureScreen(page, 'tasks');

  await getTaskCard(page, task).click();
  await getText(page, 'You are 80 m from the site').waitFor();
  await captureScreen(page, 'task-detail');

  await updateDeviceSettings(page, { position: offsetPoint(task, 0, 400) });
  await getButton(page, 'Check in').click();
  await getDialog(page).waitFor();
  await captureScreen(page, 'task-check-in-far');

  await getButton(page, 'Check in anyway').click();
  await waitForToastToClose(page);
  await captureScreen(page, 'task-in-progress');

  await getButton(page, 'Complete').click();
  await captureScreen(page, 'task-complete-blocked');
  await getButton(page, 'Close').click();

  await getButton(page, "Can't complete").click();
  await page.getByRole('radio', { name: 'No access' }).click();
  await fillNote(page, { text: 'The dock gate is locked and nobody answers.', photoCount: 2 });
  await captureScreen(page, 'task-failed-visit');

  await getButton(page, 'Tell the dispatcher').click();
  await getText(page, 'pending').waitFor({ state: 'hidden' });
  await updateDeviceSettings(page, { isOffline: true });
  await addComment(page, { text: 'The manager is on her way.' });
  await waitForToastToClose(page);
  await getTimelineEntries(page)
    .last()
    .evaluate((entry) => {
      entry.scrollIntoView();
      window.addEventListener('resize', () => entry.scrollIntoView());
    });
  await captureScreen(page, 'task-timeline');
});

test('answering an assignment', async ({ demo, openApp }) => {
  const { page, task } = await openNearTask(openApp, demo.maya, 'No heating at the clinic');
  await getTaskCard(page, task).click();
  await captureScreen(page, 'task-assigned');

  await getButton(page, 'Decline').click();
  await getButton(page, 'Save and decline').click();
  await captureScreen(page, 'task-decline');
  await getButton(page, 'Close').click();

  await requireSuccess(patchTask(demo.alex, task, { assigneeId: demo.diego.id }));
  await getButton(page, 'Back to tasks').waitFor();
  await captureScreen(page, 'task-reassigned');
});

test('location access denied', async ({ demo, openApp }) => {
  const page = await openApp(demo.maya, { deviceSettings: { locationAccess: 'background_denied' } });
  await getText(page, 'Repair walk-in cooler').waitFor();
  await captureScreen(page, 'tasks-location-denied');

  await getText(page, 'Repair walk-in cooler').click();
  await captureScreen(page, 'task-location-denied');
});

test("the dispatcher's decisions", async ({ demo, openApp }) => {
  const { page, task } = await openNearTask(openApp, demo.maya, 'Repair walk-in cooler');
  await getTaskCard(page, task).click();
  const { checkIn } = await requireSuccess(postCheckIn(demo.maya, task, { distanceM: 400 }));
  const review = await requireSuccess(postReview(demo.alex, checkIn, 'rejected'));
  await getText(page, 'Your check-in was rejected').waitFor();
  await captureScreen(page, 'task-check-in-rejected');

  await requireSuccess(
    postStatus(demo.alex, review.task, 'cancelled', { text: 'The client fixed it herself.' }),
  );
  await getText(page, 'This task was cancelled').waitFor();
  await captureScreen(page, 'task-cancelled');
});

test('loading, error and empty', async ({ team, openApp }) => {
  const page = await openApp(team.employee, { deviceSettings: { isOffline: true } });
  await getText(page, "Couldn't load your tasks").waitFor();
  await captureScreen(page, 'tasks-error');

  await page.route('**/me/tasks', () => undefined);
  await updateDeviceSettings(page, { isOffline: false });
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'tasks-loading');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await getText(page, 'No tasks assigned').waitFor();
  await captureScreen(page, 'tasks-empty');
});

test('long text, overdue and several new tasks', async ({ team, openApp }) => {
  const windowStart = addMilliseconds(new Date(), -DAY_MS);
  await createTestTask(team, {
    windowStart,
    windowEnd: addMilliseconds(windowStart, HOUR_MS),
    priority: 'high',
  });
  const task = await createTestTask(team, {
    title: 'Ежеквартальное обслуживание холодильных камер и морозильников',
    address: 'Большой Николоворобинский переулок, дом 9, корпус 1, подъезд 4, Москва',
    clientName: 'Işıkoğlu Soğutma ve İklimlendirme Sanayi Ticaret Limited Şirketi',
    clientPhone: '+7 495 555-01-42',
    reference: 'ЗН-2027-000418',
    priority: 'urgent',
  });
  const page = await openApp(team.employee);
  await getTaskCard(page, task).waitFor();
  await captureScreen(page, 'tasks-long-text');

  await getTaskCard(page, task).click();
  await captureScreen(page, 'task-long-text');
});
