import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '@waypost/domain/time';
import { requireSuccess } from './api-client';
import type { TestServer } from './test-server';
import { TEST_SITE } from './test-tasks';

export function getTimeMinutesAgo(server: TestServer, minuteCount: number) {
  return addMilliseconds(server.clock.getNow(), -minuteCount * MINUTE_MS);
}

export function buildFix(fields = {}) {
  return { at: new Date().toISOString(), ...TEST_SITE, accuracyM: 10, battery: 0.8, ...fields };
}

export function putShift(user, shiftOn: boolean, at = new Date().toISOString()) {
  return user.api.put('/me/shift', { clientId: randomUUID(), shiftOn, at });
}

export function postFixes(user, fixes) {
  return user.api.post('/fixes', { fixes });
}

/** Starts a shift if necessary, and uploads one fix. */
export async function reportPosition(user, fields = {}) {
  const fix = buildFix(fields);
  await requireSuccess(putShift(user, true, fix.at));
  await requireSuccess(postFixes(user, [fix]));
}

export async function fetchOwnUser(user) {
  return (await requireSuccess(user.api.get('/me'))).user;
}

export async function listStoredFixes(server: TestServer, user) {
  const { rows } = await server.pool.query('SELECT * FROM location_fixes WHERE user_id = $1 ORDER BY at', [
    user.id,
  ]);
  return rows;
}
