import { expect } from '@playwright/test';
import { test } from '../support/browser/browser-test';
import { readSharedFile } from '../support/browser/shared-file';
import { confirmPickerValue, getButton, getSheet, getText, openTab } from '../support/browser/preview-page';
import { createTestCompany } from '../support/test-company';
import { buildVisitTimes, createTestVisit, parseCsv } from '../support/test-reports';
import { createTestTask, postComment, postReplacement } from '../support/test-tasks';

const DATE = '2026-01-13';
const WINDOW = { windowStart: `${DATE}T20:00:00Z`, windowEnd: `${DATE}T21:00:00Z` };

async function openReports(openApp, user, options = {}) {
  const page = await openApp(user, options);
  await openTab(page, 'Reports');
  return page;
}

async function listBoardTitles(page) {
  const labels = await getButton(page, / priority, /).evaluateAll((rows) => rows.map((row) => row.ariaLabel));
  return labels.map((label) => label.split(',')[0]).sort();
}

test('each figure opens exactly the tasks that it counts', async ({ server, team, openApp }) => {
  await createTestVisit(server, team, { title: 'Last week', ...buildVisitTimes('2026-01-11') });
  await createTestVisit(server, team, {
    title: 'Punctual',
    ...buildVisitTimes('2026-01-12', '09:10', '09:40'),
  });
  await createTestVisit(server, team, { title: 'Delayed', ...buildVisitTimes(DATE, '10:30', '11:30') });
  await createTestTask(team, { title: 'Withdrawn', status: 'cancelled', ...WINDOW });
  const failedTask = await createTestTask(team, { title: 'Locked out', status: 'accepted', ...WINDOW });
  await postComment(team.employee, failedTask, { failedVisitReason: 'no_access' });
  await postReplacement(team.dispatcher, failedTask, { title: 'Second attempt' });
  const page = await openReports(openApp, team.dispatcher);
  await getButton(page, /^Tasks by status/).click();

  const expectedTitlesByFigure = {
    'Arrived on time: 50%': ['Punctual'],
    'Average on site: 45 min': ['Delayed', 'Punctual'],
    'Tue, Jan 13: 1 completed': ['Delayed'],
    'Replaced: 1': ['Locked out'],
    'Cancelled: 1': ['Withdrawn'],
    'Assigned: 1': ['Second attempt'],
    'Arrived late: 1': ['Delayed'],
    'Failed visits: 1': ['Locked out'],
  };
  for (const [figure, expectedTitles] of Object.entries(expectedTitlesByFigure)) {
    await openTab(page, 'Reports');
    await getButton(page, figure).click();
    await expect.poll(() => listBoardTitles(page), figure).toEqual(expectedTitles);
  }
});

test("an employee's figure opens only their tasks", async ({ team, openApp }) => {
  await createTestTask(team, { title: 'Air filter', status: 'completed' });
  await createTestTask(
    { ...team, employee: team.otherEmployee },
    { title: 'Flush boiler', status: 'completed' },
  );
  const page = await openReports(openApp, team.dispatcher);
  await getButton(page, /^Diego Ramos, 1\scompleted/).click();
  await getButton(getSheet(page), 'Completed: 1').click();
  await expect.poll(() => listBoardTitles(page)).toEqual(['Flush boiler']);
});

test('"Today" is the date in Kolkata on a phone in Los Angeles', async ({ server, openApp }) => {
  const team = await createTestCompany(server, { timezone: 'Asia/Kolkata' });
  // Both visits are on 12 January in Los Angeles and in UTC. The clock stays at the end of the second.
  await createTestVisit(server, team, {
    windowStart: '2026-01-12T23:00:00+05:30',
    windowEnd: '2026-01-12T23:15:00+05:30',
    checkedInAt: '2026-01-12T23:20:00+05:30',
    completedAt: '2026-01-12T23:30:00+05:30',
  });
  await createTestVisit(server, team, {
    windowStart: '2026-01-13T00:00:00+05:30',
    windowEnd: '2026-01-13T01:00:00+05:30',
    checkedInAt: '2026-01-13T00:10:00+05:30',
    completedAt: '2026-01-13T00:50:00+05:30',
  });
  const page = await openReports(openApp, team.dispatcher, { timezoneId: 'America/Los_Angeles' });
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(getButton(page, 'Arrived on time: 100%')).toBeVisible();
  await expect(getButton(page, 'Average on site: 40 min')).toBeVisible();
});

test('exports the tasks of a custom range', async ({ server, team, openApp }) => {
  await createTestVisit(server, team, { title: 'Café Zoë', ...buildVisitTimes('2025-12-30') });
  await createTestVisit(server, team, { title: '=1+1', ...buildVisitTimes(DATE) });
  const page = await openReports(openApp, team.dispatcher);
  await getButton(page, 'Custom').click();
  await getButton(page, /^From/).click();
  await confirmPickerValue(page, '2025-12-30');
  await getButton(page, 'Show report').click();
  await getButton(page, 'Export').click();

  const file = await readSharedFile(page, getButton(getSheet(page), /^Tasks/));
  expect(parseCsv(file.content)).toMatchObject([{ Title: 'Café Zoë' }, { Title: "'=1+1" }]);
});

test('says so when an export fails', async ({ team, openApp }) => {
  const page = await openReports(openApp, team.dispatcher);
  await page.route(/summary\.csv/, (route) => route.abort());
  await getButton(page, 'Export').click();
  await getButton(getSheet(page), /^Summary/).click();
  await expect(getText(page, /^Couldn't get the file/)).toBeVisible();
});

test('shows new work after a return to the tab', async ({ team, openApp }) => {
  const page = await openReports(openApp, team.dispatcher);
  await getText(page, 'No tasks on these dates').waitFor();
  await openTab(page, 'Board');
  await createTestTask(team, { status: 'completed' });
  await openTab(page, 'Reports');
  await expect(getButton(page, 'Tasks by status: 1 in all')).toBeVisible();
});
