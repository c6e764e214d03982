import { expect } from '@playwright/test';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/browser/browser-test';
import { openTaskHistory } from '../support/browser/map-page';
import { getButton, getInput, getSheet, getText } from '../support/browser/preview-page';
import { createTaskWithTrackGap } from '../support/test-maps';
import { createTestTask, postCheckIn, postComment } from '../support/test-tasks';

async function openTask(openApp, team, task) {
  const page = await openApp(team.dispatcher);
  await openTaskHistory(page, task.title);
  return page;
}

async function assignToDiego(page) {
  await getSheet(page).getByRole('radio', { name: 'Diego Ramos' }).click();
  await getButton(page, 'Assign to Diego').click();
}

test('draws the track with its gap, and leaves the gap out of the distance', async ({
  server,
  team,
  openApp,
}) => {
  const page = await openTask(openApp, team, await createTaskWithTrackGap(server, team));
  await expect(page.getByLabel('Travelled: 1.6 km')).toBeVisible();
  await expect(page.getByLabel('Route map').locator('polyline')).toHaveCount(2);
});

test('shows an event of the timeline on the map', async ({ team, openApp }) => {
  const page = await openTask(openApp, team, await createTestTask(team, { status: 'in_progress' }));
  await getButton(page, 'Show on map: Checked in').click();
  await expect(getSheet(page).getByRole('img', { name: 'Checked in' })).toBeInViewport();
  await expect(getText(getSheet(page), /80\sm from the site/)).toBeVisible();
});

test('assigns a draft', async ({ team, openApp }) => {
  const page = await openTask(openApp, team, await createTestTask(team, { status: 'draft' }));
  await getButton(page, 'Assign').click();
  await assignToDiego(page);
  await expect(getText(page, 'Assigned to Diego Ramos')).toBeVisible();
});

test('reassigning a declined task removes its notice', async ({ team, openApp }) => {
  const page = await openTask(openApp, team, await createTestTask(team, { status: 'declined' }));
  await getText(page, 'Declined by Maya Okafor').waitFor();
  await getButton(page, 'Reassign').click();
  await assignToDiego(page);
  await expect(getText(page, 'Declined by Maya Okafor')).toBeHidden();
});

test('gives started work to someone else as a linked replacement', async ({ team, openApp }) => {
  const task = await createTestTask(team, { status: 'in_progress' });
  const page = await openTask(openApp, team, task);
  await getButton(page, 'Task actions').click();
  await getButton(page, /^Give to someone else/).click();
  await assignToDiego(page);
  await expect(getButton(page, `Replaced by task #${task.number + 1}`)).toBeVisible();
});

test('cancels a task with a reason', async ({ team, openApp }) => {
  const page = await openTask(openApp, team, await createTestTask(team));
  await getButton(page, 'Task actions').click();
  await getButton(page, 'Cancel task').click();
  await getInput(page, 'Reason (optional)').fill('The client fixed it');
  await getButton(getSheet(page), /^Cancel/).click();
  await expect(page.getByRole('listitem').last()).toHaveText(/Cancelled.*The client fixed it/);
});

test('reschedules a failed visit as a linked replacement', async ({ team, openApp }) => {
  const task = await createTestTask(team, { status: 'in_progress' });
  await requireSuccess(postComment(team.employee, task, { failedVisitReason: 'client_absent' }));
  const page = await openTask(openApp, team, task);
  await getButton(page, 'Reschedule').click();
  await getButton(page, /^Move to/).click();
  await getButton(page, 'Open the replacement').click();
  await expect(getButton(page, `Replaces task #${task.number}`)).toBeVisible();
});

test('warns of a mock location', async ({ team, openApp }) => {
  const task = await createTestTask(team, { status: 'accepted' });
  await requireSuccess(postCheckIn(team.employee, task, { isMocked: true }));
  const page = await openTask(openApp, team, task);
  await expect(getText(page, 'Check-in from a mock location')).toBeVisible();
});

test('calls the client', async ({ team, openApp }) => {
  const page = await openTask(openApp, team, await createTestTask(team, { clientPhone: '(202) 555-0142' }));
  await getButton(page, 'Call the client').click();
  expect(await page.evaluate(() => globalThis.fakeDevice.openedUrls)).toEqual(['tel:2025550142']);
});
