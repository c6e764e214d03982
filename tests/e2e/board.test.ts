import { expect } from '@playwright/test';
import { offsetPoint } from '@waypost/domain/geo';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@waypost/domain/time';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/browser/browser-test';
import {
  getButton,
  getInput,
  getSheet,
  getText,
  updateDeviceSettings,
} from '../support/browser/preview-page';
import { createEmptyTestCompany } from '../support/test-company';
import { createTestTask, patchTask, postComment, postStatus, TEST_SITE } from '../support/test-tasks';

function buildWindow(dayOffset) {
  const windowStart = addMilliseconds(new Date(), dayOffset * DAY_MS);
  return { windowStart, windowEnd: addMilliseconds(windowStart, HOUR_MS) };
}

async function selectRows(page, titles) {
  await getButton(page, 'More').click();
  await getButton(page, /^Select tasks/).click();
  for (const title of titles) await page.getByRole('checkbox', { name: title }).click();
}

function scrollToRow(page, title, stepPx) {
  return expect(async () => {
    await page.mouse.wheel(0, stepPx);
    await expect(getText(page, title)).toBeInViewport({ timeout: 500 });
  }).toPass();
}

async function openSecondPage(openApp, team) {
  const window = buildWindow(0);
  for (let index = 1; index <= 130; index++)
    await createTestTask(team, { title: `Stop ${index}`, ...window });
  const page = await openApp(team.dispatcher);
  await getText(page, 'Stop 1').hover();
  await scrollToRow(page, 'Stop 130', 2000);
  return page;
}

test('acceptance check 1: a new company sees "No tasks" and a New task button', async ({
  server,
  openApp,
}) => {
  const { admin } = await createEmptyTestCompany(server);
  const page = await openApp(admin);
  await expect(getText(page, 'No tasks')).toBeVisible();
  await expect(getButton(page, 'New task')).toBeVisible();
});

test("shows an employee's status change without a refresh", async ({ team, openApp }) => {
  const task = await createTestTask(team);
  const page = await openApp(team.dispatcher);
  await getText(page, 'Assigned').waitFor();
  await postStatus(team.employee, task, 'accepted');
  await expect(getText(page, 'Accepted')).toBeVisible();
});

test('keeps the title in place while the other columns scroll', async ({ team, openApp }) => {
  const task = await createTestTask(team, { status: 'in_progress' });
  const page = await openApp(team.dispatcher);
  const initialBox = await getText(page, task.title).boundingBox();
  await getText(page, 'Confirmed').scrollIntoViewIfNeeded();
  await expect(getText(page, 'Check-in')).toBeInViewport();
  await expect.poll(() => getText(page, task.title).boundingBox()).toMatchObject({ x: initialBox.x });
});

test('loads the next page on scroll and unmounts the rows above', async ({ team, openApp }) => {
  const page = await openSecondPage(openApp, team);
  await expect(getText(page, 'Stop 1')).toHaveCount(0);
});

test('refetches only the first page after a return to the top', async ({ team, openApp }) => {
  const page = await openSecondPage(openApp, team);
  await scrollToRow(page, 'Stop 1', -20_000);
  const laterPageRequests = [];
  page.on('request', (request) => {
    if (request.url().includes('cursor=')) laterPageRequests.push(request.url());
  });
  const { tasks } = await requireSuccess(team.admin.api.get('/tasks'));
  await postStatus(team.employee, tasks[0], 'accepted');
  await getText(page, 'Accepted').waitFor();
  expect(laterPageRequests).toEqual([]);
});

test('sorts by a column when its header is tapped', async ({ team, openApp }) => {
  await createTestTask(team, { title: 'Zone valve' });
  await createTestTask(team, { title: 'Air filter' });
  const page = await openApp(team.dispatcher);
  await getButton(page, 'Sort by Title').click();
  const getTopOffset = async (title) => (await getText(page, title).boundingBox()).y;
  await expect
    .poll(async () => (await getTopOffset('Air filter')) < (await getTopOffset('Zone valve')))
    .toBe(true);
});

test('searches all dates', async ({ team, openApp }) => {
  await createTestTask(team, { title: 'Flush boiler', clientName: 'Café Müller', ...buildWindow(-30) });
  const page = await openApp(team.dispatcher);
  await getButton(page, 'Search').click();
  await getInput(page, 'Search tasks').fill('muller');
  await expect(getText(page, 'Flush boiler')).toBeVisible();
});

test('says that nothing matches when a filter excludes every task', async ({ team, openApp }) => {
  await createTestTask(team);
  const page = await openApp(team.dispatcher);
  await getButton(page, 'Employee').click();
  await page.getByRole('radio', { name: 'Diego Ramos' }).click();
  await expect(getText(page, 'Nothing matches these filters')).toBeVisible();
});

test('opens the late tasks of earlier days from their count', async ({ team, openApp }) => {
  await createTestTask(team, { title: 'Flush boiler', ...buildWindow(-2) });
  const page = await openApp(team.dispatcher);
  await getButton(page, 'Late: 1').click();
  await expect(getButton(page, /^Flush boiler.*Late$/)).toBeVisible();
});

test("flags a task as at risk when the assignee's position is too far", async ({ server, team, openApp }) => {
  await createTestTask(team);
  const { lat, lng } = offsetPoint(TEST_SITE, 60_000, 0);
  await server.pool.query(
    'UPDATE users SET last_lat = $2, last_lng = $3, last_fix_at = now() WHERE id = $1',
    [team.employee.id, lat, lng],
  );
  const page = await openApp(team.dispatcher);
  await expect(getText(page, 'At risk')).toBeVisible();
});

test('assigns all tasks in one action', async ({ team, openApp }) => {
  for (const status of ['draft', 'declined', 'accepted', 'completed']) await createTestTask(team, { status });
  const page = await openApp(team.dispatcher);
  await selectRows(page, []);
  await getButton(page, 'Select all').click();
  await getButton(page, 'Assign').click();
  await page.getByRole('radio', { name: 'Diego Ramos' }).click();
  await getButton(page, 'Assign to Diego').click();
  await expect(getButton(page, /Diego Ramos, Assigned/)).toHaveCount(3);
});

test('reports a task that changed after it was selected', async ({ team, openApp }) => {
  const task = await createTestTask(team, { title: 'Flush boiler' });
  await createTestTask(team, { title: 'Air filter' });
  const page = await openApp(team.dispatcher);
  await selectRows(page, ['Flush boiler', 'Air filter']);
  await patchTask(team.admin, task, { priority: 'urgent' });
  await getButton(page, 'Cancel tasks').click();
  await getButton(page, 'Cancel 2 tasks').click();
  await expect(getSheet(page)).toContainText(/1 task cancelled.*Flush boilerChanged after you selected it/);
});

test('keeps the typed reason when a bulk cancellation fails', async ({ team, openApp }) => {
  const task = await createTestTask(team);
  const page = await openApp(team.dispatcher);
  await selectRows(page, [task.title]);
  await getButton(page, 'Cancel tasks').click();
  await getInput(page, /^Reason/).fill('Snow storm');
  await updateDeviceSettings(page, { isOffline: true });
  await getButton(page, 'Cancel task').click();
  await getText(getSheet(page), /reach Waypost/).waitFor();
  await expect(getInput(page, /^Reason/)).toHaveValue('Snow storm');
});

test("moves an employee's open tasks to a colleague", async ({ team, openApp }) => {
  for (const status of ['assigned', 'in_progress']) await createTestTask(team, { status });
  const page = await openApp(team.dispatcher);
  await getButton(page, 'More').click();
  await getButton(page, /^Move an employee/).click();
  await page.getByRole('radio', { name: 'Maya Okafor' }).click();
  await page.getByRole('radio', { name: 'Diego Ramos' }).click();
  await getButton(page, 'Move to Diego').click();
  await expect(getButton(page, /Diego Ramos, Assigned/)).toHaveCount(2);
});

test('reschedules a failed visit to tomorrow from its row', async ({ team, openApp }) => {
  const task = await createTestTask(team, { status: 'in_progress' });
  await postComment(team.employee, task, { failedVisitReason: 'client_absent' });
  const page = await openApp(team.dispatcher);
  await getButton(page, /^Reschedule failed visit/).click();
  await getButton(page, /^Move to/).click();
  await getButton(page, 'Today').click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(getButton(page, /Maya Okafor, Assigned.*Tomorrow/)).toBeVisible();
});
