import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS, SECOND_MS } from '@waypost/domain/time';
import { retryPendingSignOut, startSignOutRetries } from '@waypost/mobile/session/pending-sign-out';
import { SessionManager } from '@waypost/mobile/session/session-manager';
import { addShiftTracker } from '@waypost/mobile/tracking/shift-tracker';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { signInTestUser } from '../support/test-company';
import { createTestPhone } from '../support/test-phone';
import { TEST_SITE } from '../support/test-tasks';
import { fetchOwnUser, getTimeMinutesAgo, listStoredFixes, putShift } from '../support/test-tracking';

/** The phone shares the server's stopped clock, and gets only the samples that the test delivers. */
function createPhone(server, clockErrorMs = 0) {
  server.clock.setTime(new Date());
  const deviceClock = { getNow: () => new Date(addMilliseconds(server.clock.getNow(), clockErrorMs)) };
  return { server, ...createTestPhone(server.url, { deviceSettings: { position: null }, deviceClock }) };
}

async function signIn(phone, user) {
  const sessionManager = new SessionManager(phone.services);
  onTestFinished(() => sessionManager.stopSession());
  await sessionManager.signIn({ token: user.token, ...(await requireSuccess(user.api.get('/me'))) });
  return { ...phone, sessionManager, session: sessionManager.state.getValue().session };
}

function waitForUpdates({ services }, areStarted) {
  return expect.poll(() => services.location.areUpdatesStarted).toBe(areStarted);
}

/** Resolves when location updates follow the change and the upload attempt has ended. */
async function setShiftOn(phone, shiftOn) {
  const { buffer, uploader } = phone.services.shiftTracker.getUserTracking(phone.session.userId);
  await buffer.appendShiftChange({
    clientId: randomUUID(),
    shiftOn,
    at: phone.session.clock.getNow().toISOString(),
  });
  await waitForUpdates(phone, shiftOn);
  await expect.poll(() => uploader.isUploading()).toBe(false);
}

async function startShift(server, employee, clockErrorMs = 0) {
  const phone = await signIn(createPhone(server, clockErrorMs), employee);
  await setShiftOn(phone, true);
  return phone;
}

/** Ends the app's process, and loads the bundle again without a session, as Android does for a task event. */
async function startHeadlessShift(server, employee, clockErrorMs = 0) {
  const phone = await startShift(server, employee, clockErrorMs);
  phone.sessionManager.stopSession();
  return { ...phone, services: addShiftTracker(phone.services) };
}

async function deliverSamples({ server, services }, sampleCount, intervalSeconds = 60) {
  for (let index = 0; index < sampleCount; index++) {
    server.clock.advanceTime(intervalSeconds * SECOND_MS);
    const at = services.deviceClock.getNow().toISOString();
    await services.location.deliverSamples([{ at, ...TEST_SITE, accuracyM: 8, isMocked: false }]);
  }
}

describe('background task without the app', () => {
  test('stores 10 fixes for 600 stationary samples at 1 Hz', async ({ server, team: { employee } }) => {
    await deliverSamples(await startHeadlessShift(server, employee), 600, 1);
    expect(await listStoredFixes(server, employee)).toHaveLength(10);
  });

  test('uploads a fix with the battery level before the task ends', async ({
    server,
    team: { employee },
  }) => {
    await deliverSamples(await startHeadlessShift(server, employee), 1);
    expect(await listStoredFixes(server, employee)).toMatchObject([
      { ...TEST_SITE, accuracy_m: 8, battery: 0.82 },
    ]);
  });

  test('corrects fix times when the device clock is 2 hours fast', async ({ server, team: { employee } }) => {
    await deliverSamples(await startHeadlessShift(server, employee, 2 * HOUR_MS), 1);
    expect(await listStoredFixes(server, employee)).toMatchObject([
      { at: server.clock.getNow().toISOString() },
    ]);
  });

  test('uploads the backlog with the first fix after an outage', async ({ server, team: { employee } }) => {
    const phone = await startHeadlessShift(server, employee);
    phone.device.updateSettings({ isOffline: true });
    await deliverSamples(phone, 120);
    phone.device.updateSettings({ isOffline: false });
    await deliverSamples(phone, 1);
    expect(await listStoredFixes(server, employee)).toHaveLength(121);
  });

  test('starts no request later than 5 s into an upload', async ({ server, team: { employee } }) => {
    const phone = await startHeadlessShift(server, employee);
    phone.device.updateSettings({ isOffline: true });
    await deliverSamples(phone, 120);
    phone.device.updateSettings({ isOffline: false });
    phone.services.httpClient.interceptors.response.use((response) => {
      server.clock.advanceTime(6 * SECOND_MS);
      return response;
    });
    await deliverSamples(phone, 1);
    expect(await listStoredFixes(server, employee)).toHaveLength(50);
  });

  test('buffers a fix while the token cannot be read', async ({ server, team: { employee } }) => {
    const phone = await startHeadlessShift(server, employee);
    vi.spyOn(phone.services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));
    await deliverSamples(phone, 2);
    expect(await listStoredFixes(server, employee)).toHaveLength(2);
  });

  test('stops after 16 hours, even offline', async ({ server, team: { employee } }) => {
    const phone = await startHeadlessShift(server, employee);
    phone.device.updateSettings({ isOffline: true });
    server.clock.advanceTime(16 * HOUR_MS);
    await deliverSamples(phone, 1);
    expect(phone.services.location.areUpdatesStarted).toBe(false);
  });

  test('stops when the server answers shiftOn false', async ({ server, team: { employee } }) => {
    const phone = await startHeadlessShift(server, employee);
    await putShift(employee, false);
    await deliverSamples(phone, 1);
    expect(phone.services.location.areUpdatesStarted).toBe(false);
  });

  test.for([{ active: false }, { role: 'dispatcher' }])(
    'stops after the edit %j',
    async (fields, { server, team }) => {
      const phone = await startHeadlessShift(server, team.employee);
      await requireSuccess(team.admin.api.patch(`/users/${team.employee.id}`, fields));
      await deliverSamples(phone, 1);
      expect(phone.services.location.areUpdatesStarted).toBe(false);
    },
  );
});

describe('shift', () => {
  test('delivers a whole offline shift after reconnecting', async ({ server, team: { employee } }) => {
    const phone = await signIn(createPhone(server), employee);
    phone.device.updateSettings({ isOffline: true });
    await setShiftOn(phone, true);
    await deliverSamples(phone, 60);
    await setShiftOn(phone, false);
    phone.device.updateSettings({ isOffline: false });
    await expect.poll(() => listStoredFixes(server, employee)).toHaveLength(60);
    expect(await fetchOwnUser(employee)).toMatchObject({ shiftOn: false });
  });

  test('records no fix for a task event that arrives after the shift', async ({
    server,
    team: { employee },
  }) => {
    const phone = await startShift(server, employee);
    await setShiftOn(phone, false);
    phone.services.location.areUpdatesStarted = true;
    await deliverSamples(phone, 1);
    const { buffer } = phone.services.shiftTracker.getUserTracking(employee.id);
    expect(await buffer.readState()).toMatchObject({ lastFix: null });
  });

  test('restarts updates on each return to the foreground', async ({ server, team: { employee } }) => {
    const phone = await startShift(server, employee);
    phone.device.isForeground.setValue(false);
    phone.services.location.areUpdatesStarted = false;
    phone.device.isForeground.setValue(true);
    await waitForUpdates(phone, true);
  });

  test('stops updates when background permission is withdrawn', async ({ server, team: { employee } }) => {
    const phone = await startShift(server, employee);
    phone.device.updateSettings({ locationAccess: 'background_denied' });
    await waitForUpdates(phone, false);
  });
});

describe('shift that was started on another phone', () => {
  function waitForShiftStart({ services, session }, expectedStart) {
    const { buffer } = services.shiftTracker.getUserTracking(session.userId);
    return expect.poll(() => buffer.readState()).toMatchObject({ shiftStartedAt: expectedStart });
  }

  async function signInDuringShift(server, employee) {
    const phone = createPhone(server);
    const startedAt = getTimeMinutesAgo(server, 30);
    await putShift(employee, true, startedAt);
    const signedInPhone = await signIn(phone, employee);
    await waitForShiftStart(signedInPhone, startedAt);
    return signedInPhone;
  }

  test('is not tracked after sign-in', async ({ server, team: { employee } }) => {
    await deliverSamples(await signInDuringShift(server, employee), 2);
    expect(await listStoredFixes(server, employee)).toEqual([]);
  });

  test('is tracked after the user switches it on', async ({ server, team: { employee } }) => {
    const phone = await signInDuringShift(server, employee);
    await setShiftOn(phone, true);
    await deliverSamples(phone, 2);
    expect(await listStoredFixes(server, employee)).toHaveLength(2);
  });

  test("stops updates when it has replaced this phone's shift", async ({ server, team: { employee } }) => {
    const phone = await startShift(server, employee);
    phone.device.updateSettings({ isOffline: true });
    server.clock.advanceTime(HOUR_MS);
    await putShift(employee, false, getTimeMinutesAgo(server, 20));
    await putShift(employee, true, getTimeMinutesAgo(server, 10));
    phone.device.updateSettings({ isOffline: false });
    await waitForShiftStart(phone, getTimeMinutesAgo(server, 10));
    await waitForUpdates(phone, false);
  });
});

describe('offline sign-out', () => {
  async function signOutOffline(server, employee) {
    const phone = await startShift(server, await signInTestUser(server, employee));
    phone.device.updateSettings({ isOffline: true });
    await phone.sessionManager.signOut();
    return phone;
  }

  test('ends the shift on the server after reconnecting', async ({ server, team: { employee } }) => {
    const phone = await signOutOffline(server, employee);
    onTestFinished(startSignOutRetries(phone.services));
    phone.device.updateSettings({ isOffline: false });
    await expect.poll(() => fetchOwnUser(employee)).toMatchObject({ shiftOn: false });
  });

  test('ends the shift before the next sign-in', async ({ server, team: { employee } }) => {
    const phone = await signOutOffline(server, employee);
    phone.device.updateSettings({ isOffline: false });
    await signIn(phone, employee);
    expect(await fetchOwnUser(employee)).toMatchObject({ shiftOn: false });
  });

  test('revokes the token after reconnecting', async ({ server, team: { employee } }) => {
    const phone = await startShift(server, employee);
    phone.device.updateSettings({ isOffline: true });
    await phone.sessionManager.signOut();
    phone.device.updateSettings({ isOffline: false });
    await retryPendingSignOut(phone.services);
    expect((await employee.api.get('/me')).status).toBe(401);
  });

  test('deletes the token once the server has answered', async ({ server, team: { employee } }) => {
    const phone = await signOutOffline(server, employee);
    phone.device.updateSettings({ isOffline: false });
    await retryPendingSignOut(phone.services);
    expect(await phone.services.secureStorage.getAllKeys()).toEqual([]);
  });
});

describe('end of the session', () => {
  test('sign-out stops updates', async ({ server, team: { employee } }) => {
    const phone = await startShift(server, employee);
    await phone.sessionManager.signOut();
    expect(phone.services.location.areUpdatesStarted).toBe(false);
  });

  test('sign-out leaves no position on the phone', async ({ server, team: { employee } }) => {
    const phone = await startShift(server, employee);
    await deliverSamples(phone, 3);
    await phone.sessionManager.signOut();
    expect([...phone.services.storage.values.values()].join()).not.toContain(TEST_SITE.lat);
  });

  test('an invalid session keeps unsent fixes for the next sign-in', async ({
    server,
    team: { employee },
  }) => {
    const phone = await startShift(server, employee);
    phone.device.updateSettings({ isOffline: true });
    await deliverSamples(phone, 3);
    await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [employee.id]);
    phone.device.updateSettings({ isOffline: false });
    await expect.poll(() => phone.sessionManager.state.getValue().status).toBe('signed_out');

    await signIn(phone, await signInTestUser(server, employee));
    await expect.poll(() => listStoredFixes(server, employee)).toHaveLength(3);
  });
});
