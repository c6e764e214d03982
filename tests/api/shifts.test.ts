import { randomUUID } from 'node:crypto';
import {
  endExpiredShiftsJob,
  remindStaleEmployeesJob,
} from '@waypost/backend/modules/tracking/tracking.jobs';
import { HOUR_MS, MINUTE_MS } from '@waypost/domain/time';
import { describe, expect } from 'vitest';
import { test } from '../support/api-test';
import { signInTestUser } from '../support/test-company';
import { capturePushes } from '../support/test-pushes';
import { connectTestSocket } from '../support/test-socket';
import { buildFix, fetchOwnUser, getTimeMinutesAgo, postFixes, putShift } from '../support/test-tracking';

test.beforeEach(({ server }) => server.clock.setTime(new Date()));

describe('PUT /me/shift', () => {
  test('starts the shift at the time of the action', async ({ server, team }) => {
    const at = getTimeMinutesAgo(server, 30);
    const { body } = await putShift(team.employee, true, at);
    expect(body.user).toMatchObject({ shiftOn: true, shiftStartedAt: at });
  });

  test('clamps a start in the future to the time received', async ({ server, team }) => {
    const { body } = await putShift(team.employee, true, getTimeMinutesAgo(server, -30));
    expect(body.user.shiftStartedAt).toBe(getTimeMinutesAgo(server, 0));
  });

  test('keeps the start of a shift that is already open', async ({ server, team }) => {
    await putShift(team.employee, true, getTimeMinutesAgo(server, 30));
    const { body } = await putShift(team.employee, true, getTimeMinutesAgo(server, 10));
    expect(body.user.shiftStartedAt).toBe(getTimeMinutesAgo(server, 30));
  });

  test('starts a new shift after the open one has expired', async ({ server, team }) => {
    await putShift(team.employee, true);
    server.clock.advanceTime(17 * HOUR_MS);
    const { body } = await putShift(team.employee, true, getTimeMinutesAgo(server, 0));
    expect(body.user.shiftStartedAt).toBe(getTimeMinutesAgo(server, 0));
  });

  test('admits the fixes of a shift that expired before its start was received', async ({ server, team }) => {
    const at = getTimeMinutesAgo(server, 20 * 60);
    await putShift(team.employee, true, at);
    const { body } = await postFixes(team.employee, [buildFix({ at })]);
    expect(body).toMatchObject({ storedCount: 1, shiftOn: false });
  });

  test('ends the shift when the end is dated before its start', async ({ server, team }) => {
    await putShift(team.employee, true);
    const { body } = await putShift(team.employee, false, getTimeMinutesAgo(server, 30));
    expect(body.user).toMatchObject({ shiftOn: false, shiftStartedAt: null });
  });

  test("sends the change to a dispatcher's socket", async ({ server, team }) => {
    const socket = await connectTestSocket(server.url, team.dispatcher.token);
    await putShift(team.employee, true);
    expect(await socket.waitForFrame('user_changed')).toMatchObject({
      user: { id: team.employee.id, shiftOn: true },
    });
  });

  test('ignores a repeated start after the shift has ended', async ({ server, team }) => {
    const start = { clientId: randomUUID(), shiftOn: true, at: getTimeMinutesAgo(server, 30) };
    await team.employee.api.put('/me/shift', start);
    await putShift(team.employee, false);
    await team.employee.api.put('/me/shift', start);
    expect(await fetchOwnUser(team.employee)).toMatchObject({ shiftOn: false });
  });
});

describe('automatic end', () => {
  test('sign-out closes the interval', async ({ server, team }) => {
    await putShift(team.employee, true, getTimeMinutesAgo(server, 30));
    await team.employee.api.post('/auth/sign-out');
    server.clock.advanceTime(10 * MINUTE_MS);
    const fixes = [11, 9].map((ageMinutes) => buildFix({ at: getTimeMinutesAgo(server, ageMinutes) }));
    const { body } = await postFixes(await signInTestUser(server, team.employee), fixes);
    expect(body).toEqual({ storedCount: 1, discardedCount: 1, shiftOn: false });
  });

  test('a delayed sign-out closes the interval at its own time', async ({ server, team }) => {
    await putShift(team.employee, true, getTimeMinutesAgo(server, 30));
    await team.employee.api.post('/auth/sign-out', { at: getTimeMinutesAgo(server, 10) });
    const fixes = [11, 9].map((ageMinutes) => buildFix({ at: getTimeMinutesAgo(server, ageMinutes) }));
    const { body } = await postFixes(await signInTestUser(server, team.employee), fixes);
    expect(body).toEqual({ storedCount: 1, discardedCount: 1, shiftOn: false });
  });

  test('a delayed sign-out leaves a later shift open', async ({ server, team }) => {
    const otherSession = await signInTestUser(server, team.employee);
    await putShift(otherSession, true, getTimeMinutesAgo(server, 5));
    await team.employee.api.post('/auth/sign-out', { at: getTimeMinutesAgo(server, 10) });
    expect(await fetchOwnUser(otherSession)).toMatchObject({ shiftOn: true });
  });

  test.for([{ role: 'dispatcher' }, { active: false }])(
    'the edit %j ends the shift',
    async (fields, { team }) => {
      await putShift(team.employee, true);
      const { body } = await team.admin.api.patch(`/users/${team.employee.id}`, fields);
      expect(body.user.shiftOn).toBe(false);
    },
  );

  test.for([
    { hourCount: 15, shiftOn: true },
    { hourCount: 16, shiftOn: false },
  ])(
    'the job leaves shiftOn $shiftOn after $hourCount hours',
    async ({ hourCount, shiftOn }, { server, team }) => {
      await putShift(team.employee, true);
      server.clock.advanceTime(hourCount * HOUR_MS);
      await endExpiredShiftsJob.run(server.context, {});
      expect(await fetchOwnUser(team.employee)).toMatchObject({ shiftOn });
    },
  );
});

describe('stale position reminder', () => {
  async function captureRemindersAfterMinutes(server, user, minuteCount) {
    server.clock.advanceTime(minuteCount * MINUTE_MS);
    const pushes = await capturePushes(server, () => remindStaleEmployeesJob.run(server.context, {}));
    return pushes.filter((push) => push.userId === user.id);
  }

  test('is pushed after 10 minutes on shift without a fix', async ({ server, team: { employee } }) => {
    await putShift(employee, true);
    expect(await captureRemindersAfterMinutes(server, employee, 11)).toMatchObject([
      { title: 'Your location is not updating', data: { type: 'shift' } },
    ]);
  });

  test('is not sent while fixes arrive', async ({ server, team: { employee } }) => {
    await putShift(employee, true, getTimeMinutesAgo(server, 60));
    await postFixes(employee, [buildFix()]);
    expect(await captureRemindersAfterMinutes(server, employee, 9)).toEqual([]);
  });

  test('is not sent off shift', async ({ server, team: { employee } }) => {
    await putShift(employee, true);
    await putShift(employee, false);
    expect(await captureRemindersAfterMinutes(server, employee, 11)).toEqual([]);
  });

  test('is not repeated during one interruption', async ({ server, team: { employee } }) => {
    await putShift(employee, true);
    await captureRemindersAfterMinutes(server, employee, 11);
    expect(await captureRemindersAfterMinutes(server, employee, 11)).toEqual([]);
  });

  test('is sent again for a new interruption', async ({ server, team: { employee } }) => {
    await putShift(employee, true);
    await captureRemindersAfterMinutes(server, employee, 11);
    server.clock.advanceTime(MINUTE_MS);
    await postFixes(employee, [buildFix({ at: getTimeMinutesAgo(server, 0) })]);
    expect(await captureRemindersAfterMinutes(server, employee, 11)).toHaveLength(1);
  });
});
