import {
  createFixPartitionsJob,
  deleteExpiredFixesJob,
} from '@waypost/backend/modules/tracking/tracking.jobs';
import { addMilliseconds, DAY_MS } from '@waypost/domain/time';
import { describe, expect } from 'vitest';
import { test } from '../support/api-test';
import { signInTestUser } from '../support/test-company';
import { buildFix, fetchOwnUser, listStoredFixes, postFixes, reportPosition } from '../support/test-tracking';

// Partitions are shared by the tests of this file, so each test uses its own year.
async function storeFixAt(server, user, at) {
  server.clock.setTime(at);
  await reportPosition(await signInTestUser(server, user), { at });
}

async function listFixPartitions(server, user) {
  const { rows } = await server.pool.query(
    'SELECT tableoid::regclass AS name FROM location_fixes WHERE user_id = $1',
    [user.id],
  );
  return rows.map((row) => row.name);
}

async function runDeletionAfterDays(server, dayCount) {
  server.clock.advanceTime(dayCount * DAY_MS);
  await deleteExpiredFixesJob.run(server.context, {});
}

describe('partitions', () => {
  test('stores a fix on a day that has no partition', async ({ server, team }) => {
    await storeFixAt(server, team.employee, '2101-03-01T12:00:00Z');
    expect(await listFixPartitions(server, team.employee)).toEqual(['location_fixes_default']);
  });

  test('moves stored fixes into the new partition of their day', async ({ server, team }) => {
    await storeFixAt(server, team.employee, '2102-03-01T23:59:59.999Z');
    await createFixPartitionsJob.run(server.context, {});
    expect(await listFixPartitions(server, team.employee)).toEqual(['location_fixes_21020301']);
  });

  test('stores every fix that arrives while its partition is created', async ({ server, team }) => {
    await storeFixAt(server, team.employee, '2108-03-01T12:00:00Z');
    const employee = await signInTestUser(server, team.employee);
    const uploads = Array.from({ length: 100 }, (_, index) =>
      postFixes(employee, [buildFix({ at: addMilliseconds(server.clock.getNow(), index + 1) })]),
    );
    await Promise.race(uploads);
    await Promise.all([createFixPartitionsJob.run(server.context, {}), ...uploads]);
    expect(await listStoredFixes(server, employee)).toHaveLength(101);
  });

  test('extends the partitions on each day that the job runs', async ({ server, team }) => {
    for (const time of ['2103-03-01T12:00:00Z', '2103-03-02T12:00:00Z']) {
      server.clock.setTime(time);
      await createFixPartitionsJob.run(server.context, {});
    }
    await storeFixAt(server, team.employee, '2103-03-08T00:00:00Z');
    expect(await listFixPartitions(server, team.employee)).toEqual(['location_fixes_21030308']);
  });
});

describe('retention', () => {
  test('keeps a fix for 90 days', async ({ server, team }) => {
    await storeFixAt(server, team.employee, '2104-03-01T12:00:00Z');
    await createFixPartitionsJob.run(server.context, {});
    await runDeletionAfterDays(server, 90);
    expect(await listStoredFixes(server, team.employee)).toHaveLength(1);
  });

  test('drops an expired partition', async ({ server, team }) => {
    await storeFixAt(server, team.employee, '2105-03-01T12:00:00Z');
    await createFixPartitionsJob.run(server.context, {});
    await runDeletionAfterDays(server, 91);
    expect(await listStoredFixes(server, team.employee)).toEqual([]);
  });

  test('deletes expired fixes from the default partition', async ({ server, team }) => {
    await storeFixAt(server, team.employee, '2106-03-01T12:00:00Z');
    await runDeletionAfterDays(server, 91);
    expect(await listStoredFixes(server, team.employee)).toEqual([]);
  });

  test('clears an expired last position', async ({ server, team }) => {
    await storeFixAt(server, team.employee, '2107-03-01T12:00:00Z');
    await runDeletionAfterDays(server, 91);
    const user = await fetchOwnUser(await signInTestUser(server, team.employee));
    expect(user).toMatchObject({ lastFixAt: null, lastLat: null, lastLng: null });
  });
});
