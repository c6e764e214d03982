import { addMilliseconds, DAY_MS, HOUR_MS } from '@waypost/domain/time';
import { describe, expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestCompany } from '../support/test-company';
import {
  createTestTask,
  patchTask,
  postCheckIn,
  postComment,
  postReplacement,
  postStatus,
} from '../support/test-tasks';

const buildWindow = (windowStart) => ({ windowStart, windowEnd: addMilliseconds(windowStart, HOUR_MS) });
const buildPastWindow = () => buildWindow(addMilliseconds(new Date(), -3 * DAY_MS));

function fetchPage({ dispatcher }, query = {}) {
  return requireSuccess(dispatcher.api.get(`/tasks?${new URLSearchParams(query)}`));
}

/** Follows nextCursor to the last page. */
async function fetchTitles(team, query = {}) {
  const { tasks, nextCursor } = await fetchPage(team, query);
  const laterTitles = nextCursor ? await fetchTitles(team, { ...query, cursor: nextCursor }) : [];
  return [...tasks.map((task) => task.title), ...laterTitles];
}

/** Creates one task for each state that a filter selects or must leave out. The title names the state. */
async function createTasksInEveryState(team) {
  const { dispatcher, employee } = team;
  const createTask = (title, status, fields = {}) => createTestTask(team, { title, status, ...fields });
  const reportFailedVisit = (task) => postComment(employee, task, { failedVisitReason: 'no_access' });

  await createTask('draft', 'draft', buildPastWindow());
  await createTask('declined', 'declined', buildPastWindow());
  await createTask('overdue', 'accepted', buildPastWindow());
  await createTask('on site', 'in_progress', buildPastWindow());
  await createTask('completed late', 'completed', buildPastWindow());
  await createTask('completed on time', 'completed');
  await createTask('cancelled', 'cancelled');
  await reportFailedVisit(await createTask('failed', 'accepted'));
  await postComment(employee, await createTask('conflicting', 'assigned'), { attemptedAction: 'complete' });

  const { body } = await postCheckIn(employee, await createTask('unreviewed', 'accepted'), {
    distanceM: 400,
  });
  await reportFailedVisit(body.task);
  await postStatus(employee, body.task, 'completed');

  const replacedTask = await createTask('replaced', 'accepted');
  await reportFailedVisit(replacedTask);
  await postReplacement(dispatcher, replacedTask, { title: 'replacement' });
}

describe('filters', () => {
  test.for([
    [{ status: 'declined' }, ['declined']],
    [{ status: 'draft,in_progress' }, ['draft', 'on site']],
    [{ attention: 'to_review' }, ['unreviewed']],
    [{ attention: 'late' }, ['overdue']],
    [{ attention: 'declined' }, ['declined']],
    [{ attention: 'unassigned' }, ['draft']],
    [{ attention: 'failed_visit' }, ['failed']],
    [{ attention: 'conflicting_work' }, ['conflicting']],
    [{ outcome: 'on_time' }, ['completed on time']],
    [{ outcome: 'arrived_late' }, ['completed late']],
    [{ outcome: 'measured' }, ['completed late', 'completed on time']],
    [{ outcome: 'replaced' }, ['replaced']],
    [{ outcome: 'cancelled' }, ['cancelled']],
    [{ outcome: 'failed_visit' }, ['failed', 'unreviewed', 'replaced']],
  ])('%j selects %j', async ([query, expectedTitles], { team }) => {
    await createTasksInEveryState(team);
    expect(await fetchTitles(team, query)).toEqual(expectedTitles);
  });

  test("selects by windowStart in the company's timezone", async ({ team }) => {
    await createTestTask(team, { title: 'before', ...buildWindow('2030-03-09T23:59:00-05:00') });
    await createTestTask(team, { title: 'first', ...buildWindow('2030-03-10T00:00:00-05:00') });
    await createTestTask(team, { title: 'last', ...buildWindow('2030-03-10T23:59:00-04:00') });
    await createTestTask(team, { title: 'after', ...buildWindow('2030-03-11T00:00:00-04:00') });
    const titles = await fetchTitles(team, { startDate: '2030-03-10', endDate: '2030-03-10' });
    expect(titles).toEqual(['first', 'last']);
  });

  test('selects by assignee', async ({ team }) => {
    await createTestTask(team, { title: 'Maya' });
    await createTestTask(team, { title: 'Diego', assigneeId: team.otherEmployee.id });
    expect(await fetchTitles(team, { assigneeId: team.otherEmployee.id })).toEqual(['Diego']);
  });
});

describe('search', () => {
  const fields = {
    title: 'Réparer 50% of C:\\unit_7',
    clientName: 'Søren Müller Иванов',
    address: '12 Hauptstraße',
    reference: 'PO-8841',
  };

  test.for([
    'REPARER',
    'soren',
    'mÜller',
    'иванов',
    'hauptstrasse',
    'po-88',
    'MU',
    '88',
    'ан',
    '1002',
    '#1002',
    'muller reparer',
    '%',
    '％',
    '_',
    '\\',
  ])('finds only the matching task by %s', async (search, { team }) => {
    await createTestTask(team);
    await createTestTask(team, fields);
    expect(await fetchTitles(team, { search })).toEqual([fields.title]);
  });

  test('does not match two letters inside a word', async ({ team }) => {
    await createTestTask(team, fields);
    expect(await fetchTitles(team, { search: 'll' })).toEqual([]);
  });

  test('requires every word', async ({ team }) => {
    await createTestTask(team, fields);
    expect(await fetchTitles(team, { search: 'muller boiler' })).toEqual([]);
  });

  test('finds a task by its edited title', async ({ team }) => {
    await patchTask(team.dispatcher, await createTestTask(team), { title: 'Flush boiler' });
    expect(await fetchTitles(team, { search: 'boiler' })).toEqual(['Flush boiler']);
  });
});

describe.for([
  { sortBy: 'title', titles: ['air', 'Évier', 'Fan', 'gas'] },
  { sortBy: 'assignee', titles: ['Fan', 'air', 'gas', 'Évier'] },
  { sortBy: 'status', titles: ['Fan', 'air', 'Évier', 'gas'] },
  { sortBy: 'priority', titles: ['Évier', 'gas', 'Fan', 'air'] },
  { sortBy: 'window', titles: ['air', 'gas', 'Fan', 'Évier'] },
  { sortBy: 'unfinished', titles: ['air', 'Fan', 'Évier', 'gas'] },
  { sortBy: 'checkIn', titles: ['gas', 'air', 'Fan', 'Évier'] },
])('sorting by $sortBy', ({ sortBy, titles }) => {
  async function createSortableTasks(team) {
    await createTestTask(team, { title: 'air', priority: 'low', assigneeId: team.otherEmployee.id });
    await createTestTask(team, { title: 'gas', status: 'completed' });
    await createTestTask(team, { title: 'Fan', status: 'draft' });
    await createTestTask(team, { title: 'Évier', priority: 'urgent', status: 'accepted' });
  }

  test('pages in ascending order', async ({ team }) => {
    await createSortableTasks(team);
    expect(await fetchTitles(team, { sortBy, limit: 1 })).toEqual(titles);
  });

  test('pages in descending order', async ({ team }) => {
    await createSortableTasks(team);
    expect(await fetchTitles(team, { sortBy, sortDirection: 'desc', limit: 1 })).toEqual(titles.toReversed());
  });
});

describe('cursor', () => {
  async function fetchFirstOfTwoPages(team) {
    const window = buildWindow('2030-01-02T12:00:00Z');
    for (const title of ['A', 'B', 'C', 'D']) await createTestTask(team, { title, ...window });
    return fetchPage(team, { limit: 2 });
  }

  test('is null on a full last page', async ({ team }) => {
    const { nextCursor } = await fetchFirstOfTwoPages(team);
    expect((await fetchPage(team, { limit: 2, cursor: nextCursor })).nextCursor).toBeNull();
  });

  test('repeats no task after an insertion before it', async ({ team }) => {
    const { nextCursor } = await fetchFirstOfTwoPages(team);
    await createTestTask(team, buildWindow('2030-01-01T12:00:00Z'));
    expect(await fetchTitles(team, { cursor: nextCursor })).toEqual(['C', 'D']);
  });

  test("keeps its position when the page's last task moves", async ({ team }) => {
    const { tasks, nextCursor } = await fetchFirstOfTwoPages(team);
    await patchTask(team.dispatcher, tasks[1], buildWindow('2030-01-01T12:00:00Z'));
    expect(await fetchTitles(team, { cursor: nextCursor })).toEqual(['C', 'D']);
  });

  test('returns 400 when it is malformed', async ({ team }) => {
    const response = await team.dispatcher.api.get('/tasks?cursor=abc');
    expect(response).toMatchObject(buildErrorResponse(400, 'validation_failed'));
  });

  test('returns 400 when its key does not fit sortBy', async ({ team }) => {
    const { nextCursor } = await fetchFirstOfTwoPages(team);
    const response = await team.dispatcher.api.get(`/tasks?sortBy=status&cursor=${nextCursor}`);
    expect(response).toMatchObject(buildErrorResponse(400, 'validation_failed'));
  });
});

describe('GET /task-counts', () => {
  const fetchCounts = ({ dispatcher }) => requireSuccess(dispatcher.api.get('/task-counts'));

  test('reports no tasks when only another company has some', async ({ server, team }) => {
    await createTestTask(await createTestCompany(server), { status: 'draft' });
    expect(await fetchCounts(team)).toMatchObject({ hasTasks: false, attentionCounts: { unassigned: 0 } });
  });

  test('reports that tasks exist when none is for today', async ({ team }) => {
    await createTestTask(team, buildPastWindow());
    expect(await fetchCounts(team)).toMatchObject({ hasTasks: true, todayCount: 0 });
  });

  test("counts today's tasks without the cancelled ones", async ({ server, team }) => {
    server.clock.setTime(new Date());
    const window = buildWindow(server.clock.getNow().toISOString());
    for (const status of ['draft', 'completed', 'cancelled'])
      await createTestTask(team, { status, ...window });
    expect(await fetchCounts(team)).toMatchObject({ todayCount: 2, todayCompletedCount: 1 });
  });

  test('counts each reason for attention over all dates', async ({ team }) => {
    await createTasksInEveryState(team);
    await createTestTask(team, { status: 'draft' });
    expect((await fetchCounts(team)).attentionCounts).toEqual({
      to_review: 1,
      late: 1,
      declined: 1,
      unassigned: 2,
      failed_visit: 1,
      conflicting_work: 1,
    });
  });
});
