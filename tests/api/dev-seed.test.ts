import { seedDatabase } from '@waypost/dev-server/seed/seed-database';
import { recordSimulatedFixes, startSimulatedShifts } from '@waypost/dev-server/simulated-phones';
import { TASK_STATUSES } from '@waypost/domain/task-status';
import { HOUR_MS } from '@waypost/domain/time';
import { isPositionStale } from '@waypost/domain/tracking';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createTestCompany, signInTestUser } from '../support/test-company';
import { startTestServer } from '../support/test-server';

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

async function seedAndListTasks(date, timeOfDay) {
  server.clock.setTime(`${date}T${timeOfDay}:00-05:00`);
  const { users } = await seedDatabase(server.context);
  const admin = await signInTestUser(server, users.alex);
  const { body } = await admin.api.get(`/tasks?startDate=${date}&endDate=${date}&limit=200`);
  return body.tasks;
}

function collectStatuses(tasks) {
  return new Set(tasks.map((task) => task.status));
}

test.for(['00:05', '23:55'])('seeds work in every status at %s', async (timeOfDay) => {
  expect(collectStatuses(await seedAndListTasks('2027-01-08', timeOfDay))).toEqual(new Set(TASK_STATUSES));
});

test('adds no tasks on a second start on the same day', async () => {
  const firstTasks = await seedAndListTasks('2027-01-08', '09:00');
  expect(await seedAndListTasks('2027-01-08', '11:00')).toEqual(firstTasks);
});

test('seeds work in every status again on a later day', async () => {
  await seedAndListTasks('2027-01-08', '09:00');
  expect(collectStatuses(await seedAndListTasks('2027-01-12', '09:00'))).toEqual(new Set(TASK_STATUSES));
});

test('simulated phones report after a restart, except for Tess and a signed-in employee', async () => {
  const { company, users } = await seedDatabase(server.context);
  await signInTestUser(server, users.maya);
  server.clock.advanceTime(17 * HOUR_MS);

  await startSimulatedShifts(server.context, company);
  await recordSimulatedFixes(server.context, company);

  const admin = await signInTestUser(server, users.alex);
  const { body } = await admin.api.get('/users');
  const liveUsers = body.users.filter(({ lastFixAt }) => !isPositionStale(lastFixAt, server.clock.getNow()));
  expect(liveUsers.map(({ displayName }) => displayName)).toEqual([
    'Diego Ramos',
    'Jonas Lind',
    'Priya Nair',
  ]);
});

test('does not seed a database that holds another company', async () => {
  await createTestCompany(server, { name: 'Real Couriers' });
  expect(await seedDatabase(server.context)).toBeNull();
});
