import { describe, expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestCompany } from '../support/test-company';
import { buildVisitTimes, createTestVisit, parseCsv } from '../support/test-reports';
import { createTestTask, postComment, postReplacement } from '../support/test-tasks';

const DATE = '2026-01-13';
const WINDOW = { windowStart: `${DATE}T14:00:00Z`, windowEnd: `${DATE}T15:00:00Z` };

function fetchCsv({ dispatcher }, name, query = {}) {
  const queryString = new URLSearchParams({ startDate: DATE, endDate: DATE, ...query });
  return requireSuccess(dispatcher.api.get(`/reports/${name}.csv?${queryString}`));
}

describe('tasks.csv', () => {
  test('starts with a UTF-8 byte order mark and the header, also without tasks', async ({ team }) => {
    expect((await fetchCsv(team, 'tasks')).toString()).toMatch(/^\ufeffNumber,Title,.*\r\n$/);
  });

  test('describes a completed visit', async ({ server, team }) => {
    await createTestVisit(server, team, buildVisitTimes(DATE, '10:05', '10:50'));
    expect(parseCsv(await fetchCsv(team, 'tasks'))).toMatchObject([
      {
        Assignee: 'Maya Okafor',
        Status: 'Completed',
        'Checked in at': '2026-01-13 10:05',
        'Completed at': '2026-01-13 10:50',
        'On time': 'No',
        'Duration (min)': '45',
      },
    ]);
  });

  test("writes times in the company's timezone", async ({ server }) => {
    const team = await createTestCompany(server, { timezone: 'Asia/Kolkata' });
    await createTestTask(team, WINDOW);
    expect(parseCsv(await fetchCsv(team, 'tasks'))).toMatchObject([
      { 'Window start': '2026-01-13 19:30', Timezone: 'Asia/Kolkata' },
    ]);
  });

  test('marks a rescheduled failed visit as replaced, not cancelled', async ({ team }) => {
    const task = await createTestTask(team, { status: 'accepted', ...WINDOW });
    await postComment(team.employee, task, { failedVisitReason: 'client_absent' });
    await postReplacement(team.dispatcher, task);
    expect(parseCsv(await fetchCsv(team, 'tasks'))).toMatchObject([
      { Status: 'Replaced', 'Failed visit': 'Yes' },
      { Status: 'Assigned', 'Failed visit': 'No' },
    ]);
  });

  test.for(['Café "Zoë", Şişli; Москва', 'First line\nSecond line'])(
    'preserves the title %j',
    async (title, { team }) => {
      await createTestTask(team, { title, ...WINDOW });
      const rows = parseCsv(await fetchCsv(team, 'tasks'), { record_delimiter: ['\r\n', '\n'] });
      expect(rows).toMatchObject([{ Title: title }]);
    },
  );

  test.for(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])(
    'keeps the title %s from being a formula',
    async (title, { team }) => {
      await createTestTask(team, { title, ...WINDOW });
      expect(parseCsv(await fetchCsv(team, 'tasks'))).toMatchObject([{ Title: `'${title}` }]);
    },
  );
});

describe('summary.csv', () => {
  test('has a row per employee, then the unassigned tasks and the total', async ({ server, team }) => {
    await createTestVisit(server, team, buildVisitTimes(DATE));
    await createTestTask(team, { status: 'draft', ...WINDOW });
    expect(parseCsv(await fetchCsv(team, 'summary'))).toMatchObject([
      { Employee: 'Diego Ramos', Tasks: '0', 'On time (%)': '' },
      { Employee: 'Maya Okafor', Completed: '1', 'On time (%)': '100' },
      { Employee: 'Unassigned', Draft: '1' },
      { Employee: 'Total', Tasks: '2', 'Average duration (min)': '30' },
    ]);
  });

  test('uses semicolons with a decimal comma', async ({ server, team }) => {
    await createTestVisit(server, team, buildVisitTimes(DATE, '09:00', '09:30'));
    await createTestVisit(server, team, buildVisitTimes(DATE, '09:00', '09:31'));
    expect((await fetchCsv(team, 'summary', { decimalSeparator: 'comma' })).toString()).toMatch(
      /;100;"30,5"\r\n$/,
    );
  });
});
