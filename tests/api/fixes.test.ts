import { DAY_MS, HOUR_MS, MINUTE_MS } from '@waypost/domain/time';
import { isPositionStale } from '@waypost/domain/tracking';
import { describe, expect } from 'vitest';
import { buildErrorResponse } from '../support/api-client';
import { test as apiTest } from '../support/api-test';
import { connectTestSocket } from '../support/test-socket';
import {
  buildFix,
  fetchOwnUser,
  getTimeMinutesAgo,
  listStoredFixes,
  postFixes,
  putShift,
} from '../support/test-tracking';

/** `employee` started a shift 60 minutes ago, and the clock is stopped. */
const test = apiTest.extend('employee', async ({ server, team }) => {
  server.clock.setTime(new Date());
  await putShift(team.employee, true, getTimeMinutesAgo(server, 60));
  return team.employee;
});

function buildPastFix(server, ageMinutes, fields = {}) {
  return buildFix({ at: getTimeMinutesAgo(server, ageMinutes), ...fields });
}

describe('storing a batch', () => {
  test('stores each fix with its accuracy and battery', async ({ server, employee }) => {
    const fix = buildPastFix(server, 1, { accuracyM: 12, battery: 0.4 });
    const { body } = await postFixes(employee, [fix]);
    expect(body).toEqual({ storedCount: 1, discardedCount: 0, shiftOn: true });
    expect(await listStoredFixes(server, employee)).toMatchObject([
      { at: fix.at, lat: fix.lat, lng: fix.lng, accuracy_m: 12, battery: 0.4 },
    ]);
  });

  test('stores unknown accuracy and battery as null', async ({ server, employee }) => {
    await postFixes(employee, [buildPastFix(server, 1, { accuracyM: -1, battery: -1 })]);
    expect(await listStoredFixes(server, employee)).toMatchObject([{ accuracy_m: null, battery: null }]);
  });

  test.for([
    { fixCount: 0, status: 200 },
    { fixCount: 50, status: 200 },
    { fixCount: 51, status: 400 },
  ])('returns $status for $fixCount fixes', async ({ fixCount, status }, { server, employee }) => {
    const fixes = Array.from({ length: fixCount }, (_, index) => buildPastFix(server, index));
    expect(await postFixes(employee, fixes)).toMatchObject({ status });
  });

  test('stores each fix once when a batch is sent in parallel', async ({ server, employee }) => {
    const fixes = Array.from({ length: 50 }, (_, index) => buildPastFix(server, index));
    const batches = [fixes, fixes.toReversed(), fixes, fixes.toReversed()];
    const responses = await Promise.all(batches.map((batch) => postFixes(employee, batch)));
    expect(responses.map(({ body }) => body.storedCount).toSorted()).toEqual([0, 0, 0, 50]);
  });

  test('returns 403 to a dispatcher', async ({ team }) => {
    expect(await postFixes(team.dispatcher, [buildFix()])).toMatchObject(
      buildErrorResponse(403, 'role_forbidden'),
    );
  });
});

describe('discarding', () => {
  test.for([
    { lat: 90.1 },
    { lng: -180.1 },
    { lat: 0, lng: 0 },
    { at: '0000-01-01T00:00:00Z' },
    { at: '9999-12-31T23:59:59Z' },
  ])('discards a fix with %j and stores the rest', async (fields, { server, employee }) => {
    const { body } = await postFixes(employee, [buildPastFix(server, 2, fields), buildPastFix(server, 1)]);
    expect(body).toMatchObject({ storedCount: 1, discardedCount: 1 });
  });

  test('discards a duplicate within the batch', async ({ server, employee }) => {
    const { body } = await postFixes(employee, [buildPastFix(server, 1), buildPastFix(server, 1)]);
    expect(body).toMatchObject({ storedCount: 1, discardedCount: 1 });
  });

  test('discards a fix over 5 minutes in the future', async ({ server, employee }) => {
    const { body } = await postFixes(employee, [buildPastFix(server, -5), buildPastFix(server, -6)]);
    expect(body).toMatchObject({ storedCount: 1, discardedCount: 1 });
  });

  test('discards a fix older than the retention period', async ({ server, team }) => {
    const ageMinutes = (91 * DAY_MS) / MINUTE_MS;
    await putShift(team.employee, true, getTimeMinutesAgo(server, ageMinutes + 1));
    const { body } = await postFixes(team.employee, [buildPastFix(server, ageMinutes)]);
    expect(body).toMatchObject({ storedCount: 0, discardedCount: 1 });
  });
});

describe('shift intervals', () => {
  test("discards a fix during another employee's shift", async ({ server, team }) => {
    await putShift(team.employee, true, getTimeMinutesAgo(server, 60));
    const { body } = await postFixes(team.otherEmployee, [buildPastFix(server, 1)]);
    expect(body).toEqual({ storedCount: 0, discardedCount: 1, shiftOn: false });
  });

  test('accepts a fix captured on shift after the shift has ended', async ({ server, employee }) => {
    await putShift(employee, false, getTimeMinutesAgo(server, 10));
    const { body } = await postFixes(employee, [buildPastFix(server, 11)]);
    expect(body).toEqual({ storedCount: 1, discardedCount: 0, shiftOn: false });
  });

  test('discards a fix captured between two shifts', async ({ server, employee }) => {
    await putShift(employee, false, getTimeMinutesAgo(server, 40));
    await putShift(employee, true, getTimeMinutesAgo(server, 20));
    const fixes = [50, 30, 10].map((ageMinutes) => buildPastFix(server, ageMinutes));
    await postFixes(employee, fixes);
    expect(await listStoredFixes(server, employee)).toMatchObject([{ at: fixes[0].at }, { at: fixes[2].at }]);
  });

  test('discards a fix captured over 16 hours into a shift', async ({ server, employee }) => {
    server.clock.advanceTime(15 * HOUR_MS + MINUTE_MS);
    const { body } = await postFixes(employee, [buildPastFix(server, 2), buildPastFix(server, 0)]);
    expect(body).toEqual({ storedCount: 1, discardedCount: 1, shiftOn: false });
  });
});

describe('last position', () => {
  test('is the newest fix of the batch, in any order', async ({ server, employee }) => {
    const newestFix = buildPastFix(server, 1, { lat: 38.91, lng: -77.04, battery: 0.3 });
    await postFixes(employee, [newestFix, buildPastFix(server, 2)]);
    expect(await fetchOwnUser(employee)).toMatchObject({
      lastFixAt: newestFix.at,
      lastLat: 38.91,
      lastLng: -77.04,
      lastBattery: 0.3,
    });
  });

  test("is sent to a dispatcher's socket", async ({ server, team, employee }) => {
    const socket = await connectTestSocket(server.url, team.dispatcher.token);
    const { accuracyM, ...position } = buildPastFix(server, 1);
    await postFixes(employee, [{ accuracyM, ...position }]);
    expect(await socket.waitForFrame('positions')).toMatchObject({
      positions: [{ userId: employee.id, ...position }],
    });
  });

  test('is not replaced by an older fix', async ({ server, employee }) => {
    await postFixes(employee, [buildPastFix(server, 1, { lat: 38.91 })]);
    await postFixes(employee, [buildPastFix(server, 2, { lat: 38.92 })]);
    expect(await fetchOwnUser(employee)).toMatchObject({ lastLat: 38.91 });
  });

  test.for([4, 600])(
    'is updated after a fix dated %i minutes ahead',
    async (minuteCount, { server, employee }) => {
      await postFixes(employee, [buildPastFix(server, -minuteCount)]);
      server.clock.advanceTime(MINUTE_MS);
      const laterFix = buildPastFix(server, 0, { lat: 38.92 });
      await postFixes(employee, [laterFix]);
      expect(await fetchOwnUser(employee)).toMatchObject({ lastFixAt: laterFix.at, lastLat: 38.92 });
    },
  );

  test('stays stale after an upload of 40-minute-old fixes', async ({ server, employee }) => {
    await postFixes(employee, [buildPastFix(server, 41), buildPastFix(server, 40)]);
    const { lastFixAt } = await fetchOwnUser(employee);
    expect(lastFixAt).toBe(getTimeMinutesAgo(server, 40));
    expect(isPositionStale(lastFixAt, server.clock.getNow())).toBe(true);
  });
});
