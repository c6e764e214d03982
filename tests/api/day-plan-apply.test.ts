import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestCompany } from '../support/test-company';
import { createPlannableTask, fetchPlanPreview, getPlanTime, postPlan } from '../support/test-day-plans';
import { fetchTaskDetail, patchTask, postStatus } from '../support/test-tasks';

const PLANNED_ARRIVAL = getPlanTime('11:00');

function buildPlan(employee, tasks) {
  const stops = tasks.map((task) => ({ taskId: task.id, plannedArrival: PLANNED_ARRIVAL }));
  return { tasks, routes: [{ userId: employee.id, stops }] };
}

async function fetchTask({ dispatcher }, task) {
  return (await fetchTaskDetail(dispatcher, task)).task;
}

test('assigns a previewed draft and stores its plannedArrival', async ({ team }) => {
  const task = await createPlannableTask(team, { windowStart: getPlanTime('09:15') });
  await postPlan(team, await fetchPlanPreview(team));
  expect(await fetchTask(team, task)).toMatchObject({
    status: 'assigned',
    assigneeId: team.employee.id,
    plannedArrival: getPlanTime('09:15'),
    version: task.version + 1,
  });
});

test('reassigns a declined task', async ({ team }) => {
  const task = await createPlannableTask(team, { status: 'declined' });
  await postPlan(team, buildPlan(team.otherEmployee, [task]));
  expect(await fetchTask(team, task)).toMatchObject({
    status: 'assigned',
    assigneeId: team.otherEmployee.id,
    declineReason: null,
  });
});

test('records the assignment in history', async ({ team }) => {
  const task = await createPlannableTask(team);
  await postPlan(team, buildPlan(team.employee, [task]));
  const { events } = await fetchTaskDetail(team.dispatcher, task);
  expect(events.at(-1)).toMatchObject({ userId: team.dispatcher.id, toStatus: 'assigned' });
});

test.for(['assigned', 'accepted', 'in_progress'])(
  'keeps the version of a task that is already %s',
  async (status, { team }) => {
    const task = await createPlannableTask(team, { status });
    await postPlan(team, buildPlan(team.employee, [task]));
    expect(await fetchTask(team, task)).toMatchObject({
      status,
      plannedArrival: PLANNED_ARRIVAL,
      version: task.version,
    });
  },
);

test('reports a changed task and applies the others', async ({ team }) => {
  const changedTask = await createPlannableTask(team);
  const otherTask = await createPlannableTask(team);
  await requireSuccess(postStatus(team.admin, changedTask, 'cancelled'));
  const { body } = await postPlan(team, buildPlan(team.employee, [changedTask, otherTask]));
  expect(body).toEqual({
    appliedTaskIds: [otherTask.id],
    skippedTasks: [{ taskId: changedTask.id, reason: 'task_changed' }],
  });
});

test('does not overwrite an assignment made since the preview', async ({ team }) => {
  const draft = await createPlannableTask(team);
  const { task } = await requireSuccess(patchTask(team.admin, draft, { assigneeId: team.otherEmployee.id }));
  await requireSuccess(postPlan(team, buildPlan(team.employee, [draft])));
  expect(await fetchTask(team, task)).toEqual(task);
});

test('gives a task to only one of two concurrent plans', async ({ team }) => {
  const task = await createPlannableTask(team);
  const responses = await Promise.all(
    [team.employee, team.otherEmployee].map((employee) => postPlan(team, buildPlan(employee, [task]))),
  );
  expect(responses.flatMap(({ body }) => body.appliedTaskIds)).toEqual([task.id]);
});

test('returns the first response for a repeated clientId', async ({ team }) => {
  const task = await createPlannableTask(team);
  const clientId = randomUUID();
  await postPlan(team, buildPlan(team.employee, [task]), clientId);
  const { body } = await postPlan(team, buildPlan(team.employee, [task]), clientId);
  expect(body).toEqual({ appliedTaskIds: [task.id], skippedTasks: [] });
});

test.for([
  { status: 'declined', recipient: 'employee', reason: 'declined_by_employee' },
  { status: 'assigned', recipient: 'otherEmployee', reason: 'fixed_to_other_employee' },
  { status: 'completed', recipient: 'employee', reason: 'task_changed' },
])('skips a task in status $status as $reason', async ({ status, recipient, reason }, { team }) => {
  const task = await createPlannableTask(team, { status });
  const { body } = await postPlan(team, buildPlan(team[recipient], [task]));
  expect(body.skippedTasks).toEqual([{ taskId: task.id, reason }]);
});

test('skips the tasks of an employee who has been deactivated', async ({ team }) => {
  const task = await createPlannableTask(team);
  await requireSuccess(team.admin.api.patch(`/users/${team.employee.id}`, { active: false }));
  const { body } = await postPlan(team, buildPlan(team.employee, [task]));
  expect(body.skippedTasks).toEqual([{ taskId: task.id, reason: 'employee_unavailable' }]);
});

test("skips another company's task as not_found", async ({ server, team }) => {
  const foreignTask = await createPlannableTask(await createTestCompany(server));
  const { body } = await postPlan(team, buildPlan(team.employee, [foreignTask]));
  expect(body.skippedTasks).toEqual([{ taskId: foreignTask.id, reason: 'not_found' }]);
});

test("returns 404 for another company's employee", async ({ server, team }) => {
  const otherTeam = await createTestCompany(server);
  const plan = buildPlan(otherTeam.employee, [await createPlannableTask(team)]);
  expect(await postPlan(team, plan)).toMatchObject(buildErrorResponse(404, 'not_found'));
});

test('returns 400 when a task appears twice', async ({ team }) => {
  const task = await createPlannableTask(team);
  expect(await postPlan(team, buildPlan(team.employee, [task, task]))).toMatchObject(
    buildErrorResponse(400, 'validation_failed'),
  );
});
