import { expect } from '@playwright/test';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/browser/browser-test';
import { openTaskForm, takePhotos } from '../support/browser/form-page';
import {
  getButton,
  getDialog,
  getInput,
  getSheet,
  getText,
  openTab,
  updateDeviceSettings,
} from '../support/browser/preview-page';
import {
  addComment,
  completeTask,
  fillNote,
  getTaskCard,
  getTimelineEntries,
} from '../support/browser/task-page';
import { createTestTaskWithForm } from '../support/test-forms';
import { createTestTask, fetchTaskDetail, patchTask, postStatus } from '../support/test-tasks';

async function openTaskOffline(openApp, team) {
  const task = await createTestTask(team, { status: 'in_progress' });
  const page = await openApp(team.employee);
  await getTaskCard(page, task).click();
  await updateDeviceSettings(page, { isOffline: true });
  return { page, task };
}

async function openHistory(openApp, team, task) {
  const page = await openApp(team.dispatcher);
  await getText(page, task.title).click();
  return page;
}

test('acceptance check 7: an offline comment and completion show as pending, then reach history in order', async ({
  team,
  openApp,
}) => {
  const { page, task } = await openTaskOffline(openApp, team);
  const pendingEntries = getTimelineEntries(page).filter({ hasText: 'pending' });

  await addComment(page, { text: 'The fan motor was burnt out' });
  await completeTask(page);
  await expect(pendingEntries).toContainText(['The fan motor was burnt out', 'Completed']);

  await updateDeviceSettings(page, { isOffline: false });
  await expect(pendingEntries).toHaveCount(0);
  const historyPage = await openHistory(openApp, team, task);
  await expect(getTimelineEntries(historyPage)).toContainText(['The fan motor was burnt out', 'Completed']);
});

test('acceptance check 8: a task cancelled during an offline completion shows the conflict, as cancelled', async ({
  team,
  openApp,
}) => {
  const { page, task } = await openTaskOffline(openApp, team);
  await completeTask(page, { text: 'Fan replaced', photoCount: 2 });
  await requireSuccess(postStatus(team.dispatcher, task, 'cancelled'));

  await updateDeviceSettings(page, { isOffline: false });

  await expect(getText(getSheet(page), 'Task changed by dispatcher')).toBeVisible();
  await expect(getSheet(page)).toContainText('The dispatcher can see your 2 photos and comment');
  await getButton(page, 'OK').click();
  await getButton(page, 'Back').click();
  await expect(getTaskCard(page, task)).toHaveAccessibleName(/, Cancelled,/);
  const historyPage = await openHistory(openApp, team, task);
  await expect(getTimelineEntries(historyPage).filter({ hasText: 'Tried to complete' })).toContainText(
    'Fan replaced',
  );
});

test('"Message dispatcher" on a conflict opens Chat', async ({ team, openApp }) => {
  const { page, task } = await openTaskOffline(openApp, team);
  await completeTask(page);
  await requireSuccess(postStatus(team.dispatcher, task, 'cancelled'));
  await updateDeviceSettings(page, { isOffline: false });

  await getButton(getSheet(page), 'Message dispatcher').click();

  await expect(page.getByRole('tab', { name: 'Chat', selected: true })).toBeVisible();
});

test('a postponed conflict can be sent again from Unsent Changes', async ({ team, openApp }) => {
  const { page, task } = await openTaskOffline(openApp, team);
  await completeTask(page);
  await requireSuccess(patchTask(team.dispatcher, task, { clientPhone: '555-0142' }));
  await updateDeviceSettings(page, { isOffline: false });
  await getText(getSheet(page), 'Phone: 555-0142').waitFor();
  await getButton(getSheet(page), 'Close').click();

  await getButton(page, '1 change needs your attention').click();
  await getButton(page, /Review$/).click();
  await getButton(page, 'Send again').click();

  await expect(getText(page, 'Everything is sent')).toBeVisible();
  expect((await fetchTaskDetail(team.dispatcher, task)).task.status).toBe('completed');
});

test('a failing upload shows "Upload failed — retry", and the retry sends it', async ({ team, openApp }) => {
  const { page } = await openTaskOffline(openApp, team);
  await addComment(page, { photoCount: 1 });
  await page.route('**/media/*/content', (route) => route.abort());
  await updateDeviceSettings(page, { isOffline: false });
  await getButton(page, 'Upload failed — retry').click();
  await getText(page, 'Unsent changes').waitFor();

  await page.unroute('**/media/*/content');
  await getButton(page, 'Upload failed — retry').click();

  await expect(getText(page, 'Everything is sent')).toBeVisible();
});

test('a refused comment can be corrected', async ({ team, openApp }) => {
  const { page, task } = await openTaskOffline(openApp, team);
  await addComment(page, { text: 'Pasted \0 text' });
  await updateDeviceSettings(page, { isOffline: false });

  await getButton(page, '1 change needs your attention').click();
  await getButton(page, 'Correct the text').click();
  await getInput(page, 'Text').fill('Pasted text');
  await getButton(page, 'Send again').click();

  await expect(getText(page, 'Everything is sent')).toBeVisible();
  expect((await fetchTaskDetail(team.dispatcher, task)).events.at(-1).text).toBe('Pasted text');
});

test('a completion whose required photo is refused is sent once the photo is retaken', async ({
  team,
  openApp,
}) => {
  const { task } = await createTestTaskWithForm(team, {
    fields: [{ key: 'photos', label: 'Photos', type: 'image', required: true }],
  });
  const page = await openApp(team.employee);
  // The server refuses an upload without a multipart body.
  await page.route('**/media/*/content', (route) => route.continue({ postData: 'damaged' }), { times: 1 });
  await openTaskForm(page);
  await takePhotos(page, 1);
  await getButton(page, 'Done').click();
  await completeTask(page);

  await getButton(page, '1 change needs your attention').click();
  await getButton(page, 'Send without this file').click();
  await getButton(page, 'Correct the form').click();
  await takePhotos(page, 1);
  await getButton(page, 'Done').click();

  await expect(getText(page, 'Everything is sent')).toBeVisible();
  expect((await fetchTaskDetail(team.dispatcher, task)).task.status).toBe('completed');
});

test('the text and photos of an open sheet survive a restart', async ({ team, openApp }) => {
  const { page, task } = await openTaskOffline(openApp, team);
  await getButton(page, 'Complete').click();
  await fillNote(page, { text: 'Fan replaced', photoCount: 2 });

  await page.reload();
  await getTaskCard(page, task).click();
  await getButton(page, 'Unsent draft: comment and 2 photos Review').click();

  await expect(getInput(getSheet(page), 'Comment')).toHaveValue('Fan replaced');
});

test('the app starts offline with its pending work', async ({ team, openApp }) => {
  const { page, task } = await openTaskOffline(openApp, team);
  await completeTask(page);

  await page.reload();

  await expect(getTaskCard(page, task)).toHaveAccessibleName(/, Completed, pending,/);
  await expect(getButton(page, '1 change will send when you are online')).toBeVisible();
});

test('signing out with unsent work asks first and names the count', async ({ team, openApp }) => {
  const { page } = await openTaskOffline(openApp, team);
  await completeTask(page);
  await getButton(page, 'Back').click();

  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();

  await expect(getDialog(page)).toContainText('Discard 1 unsent change?');
});
