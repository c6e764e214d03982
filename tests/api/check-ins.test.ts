import { describe, expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestTask, postCheckIn, postReview, postStatus } from '../support/test-tasks';

async function createCheckIn(team, fields) {
  const task = await createTestTask(team, { status: 'accepted' });
  return requireSuccess(postCheckIn(team.employee, task, fields));
}

const createPendingCheckIn = (team) => createCheckIn(team, { distanceM: 400 });

describe('check-in', () => {
  test.for([
    { distanceM: 80, accuracyM: 10, state: 'confirmed' },
    { distanceM: 149, accuracyM: 100, state: 'confirmed' },
    { distanceM: 151, accuracyM: 10, state: 'pending' },
    { distanceM: 80, accuracyM: 101, state: 'pending' },
    { distanceM: 80, accuracyM: null, state: 'pending' },
    { distanceM: 80, accuracyM: 0, state: 'pending' },
    { distanceM: 80, accuracyM: -1, state: 'pending' },
  ])('is $state at $distanceM m with accuracyM $accuracyM', async ({ state, ...fields }, { team }) => {
    expect(await createCheckIn(team, fields)).toMatchObject({
      checkIn: { state },
      task: { status: 'in_progress', checkInState: state },
    });
  });

  test('has its distance computed by the server', async ({ team }) => {
    const { checkIn } = await createCheckIn(team, { distanceM: 400 });
    expect(checkIn.distanceM).toBeCloseTo(400);
  });

  test("uses the task's own radius", async ({ team }) => {
    const task = await createTestTask(team, { status: 'accepted', checkInRadiusM: 500 });
    const { body } = await postCheckIn(team.employee, task, { distanceM: 400 });
    expect(body.checkIn.state).toBe('confirmed');
  });

  test('flags the task when the location is mocked', async ({ team }) => {
    const { task } = await createCheckIn(team, { isMocked: true });
    expect(task.hasMockedCheckIn).toBe(true);
  });

  test.for(['assigned', 'declined', 'in_progress', 'completed', 'cancelled'])(
    'returns 422 in status %s',
    async (status, { team }) => {
      const response = await postCheckIn(team.employee, await createTestTask(team, { status }));
      expect(response).toMatchObject(buildErrorResponse(422, 'transition_invalid'));
    },
  );

  test('returns 403 to a dispatcher', async ({ team }) => {
    const response = await postCheckIn(team.dispatcher, await createTestTask(team, { status: 'accepted' }));
    expect(response).toMatchObject(buildErrorResponse(403, 'role_forbidden'));
  });
});

describe('review', () => {
  test('lists only pending check-ins, with their tasks', async ({ team }) => {
    await createCheckIn(team, { distanceM: 80 });
    const { checkIn, task } = await createPendingCheckIn(team);
    const { body } = await team.dispatcher.api.get('/check-ins?state=pending');
    expect(body).toMatchObject({ checkIns: [checkIn], tasks: [task] });
  });

  test('records the reviewer', async ({ team }) => {
    const { checkIn } = await createPendingCheckIn(team);
    const { body } = await postReview(team.dispatcher, checkIn, 'confirmed');
    expect(body.checkIn).toMatchObject({ state: 'confirmed', reviewedBy: team.dispatcher.id });
  });

  test('keeps the status and the version on confirmation', async ({ team }) => {
    const { checkIn, task } = await createPendingCheckIn(team);
    const { body } = await postReview(team.dispatcher, checkIn, 'confirmed');
    expect(body.task).toMatchObject({ status: 'in_progress', version: task.version });
  });

  test('returns the task to accepted on rejection', async ({ team }) => {
    const { checkIn, task } = await createPendingCheckIn(team);
    const { body } = await postReview(team.dispatcher, checkIn, 'rejected');
    expect(body.task).toMatchObject({ status: 'accepted', version: task.version + 1 });
  });

  test('allows another check-in after a rejection', async ({ team }) => {
    const { checkIn } = await createPendingCheckIn(team);
    const { body } = await postReview(team.dispatcher, checkIn, 'rejected');
    expect((await postCheckIn(team.employee, body.task)).body.task.checkInState).toBe('confirmed');
  });

  test.for([
    { status: 'completed', role: 'employee' },
    { status: 'cancelled', role: 'dispatcher' },
  ])('keeps the status $status on rejection', async ({ status, role }, { team }) => {
    const { checkIn, task } = await createPendingCheckIn(team);
    await postStatus(team[role], task, status);
    const { body } = await postReview(team.dispatcher, checkIn, 'rejected');
    expect(body).toMatchObject({ task: { status }, checkIn: { state: 'rejected' } });
  });

  test('accepts exactly one of two concurrent reviews', async ({ team }) => {
    const { checkIn } = await createPendingCheckIn(team);
    const responses = await Promise.all([
      postReview(team.dispatcher, checkIn, 'confirmed'),
      postReview(team.admin, checkIn, 'rejected'),
    ]);
    expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual(['already_reviewed']);
  });

  test('returns 403 to the employee', async ({ team }) => {
    const { checkIn } = await createPendingCheckIn(team);
    const response = await postReview(team.employee, checkIn, 'confirmed');
    expect(response).toMatchObject(buildErrorResponse(403, 'role_forbidden'));
  });
});
