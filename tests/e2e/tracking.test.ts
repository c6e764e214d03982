import { expect } from '@playwright/test';
import { offsetPoint } from '@waypost/domain/geo';
import { MINUTE_MS, SECOND_MS } from '@waypost/domain/time';
import { LOCATION_SETTINGS_URL } from '@waypost/preview/fake-location-service';
import { test } from '../support/browser/browser-test';
import {
  getButton,
  getText,
  openTab,
  signInWithCode,
  updateDeviceSettings,
} from '../support/browser/preview-page';
import { createTestTask, fetchTaskDetail, TEST_SITE } from '../support/test-tasks';
import { fetchOwnUser, listStoredFixes } from '../support/test-tracking';

const BANNER_NAME = /^Background location is off.*Settings$/;

async function openAcceptedTask(openApp, team, deviceSettings) {
  const task = await createTestTask(team, { status: 'accepted' });
  const page = await openApp(team.employee, { deviceSettings });
  await getButton(page, new RegExp(`^${task.title}`)).click();
  return { page, task };
}

test('acceptance check 10: off shift no fix is recorded, and the Live Map greys out after 10 min', async ({
  server,
  team,
  openApp,
}) => {
  const { employee, dispatcher } = team;
  const employeePage = await openApp(employee, { deviceSettings: { position: TEST_SITE } });
  const shiftSwitch = employeePage.getByRole('switch', { name: 'Work shift' });
  await openTab(employeePage, 'Profile');
  await shiftSwitch.click();
  await expect.poll(() => listStoredFixes(server, employee)).toHaveLength(1);
  await shiftSwitch.click();
  await expect.poll(() => fetchOwnUser(employee)).toMatchObject({ shiftOn: false });

  const dispatcherPage = await openApp(dispatcher);
  await dispatcherPage.clock.install();
  await openTab(dispatcherPage, 'Map');
  await expect(getButton(dispatcherPage, 'Maya Okafor')).toBeVisible();

  await updateDeviceSettings(employeePage, { position: offsetPoint(TEST_SITE, 500, 0) });
  server.clock.advanceTime(11 * MINUTE_MS);
  await dispatcherPage.clock.fastForward(11 * MINUTE_MS);

  await expect(getButton(dispatcherPage, /^Maya Okafor, last seen 1\d min ago$/)).toBeVisible();
  await expect(getText(employeePage, 'No positions waiting to send')).toBeVisible();
  expect(await listStoredFixes(server, employee)).toHaveLength(1);
});

test('acceptance check 12: without background permission a banner shows and Check in is disabled', async ({
  team,
  openApp,
}) => {
  const { page } = await openAcceptedTask(openApp, team, { locationAccess: 'background_denied' });
  await expect(getButton(page, 'Check in')).toBeDisabled();
  await expect(getText(page, 'Allow background location to check in')).toBeVisible();
  await expect(getButton(page, BANNER_NAME)).toBeVisible();
});

test('the banner on Tasks opens Settings', async ({ team, openApp }) => {
  const page = await openApp(team.employee, { deviceSettings: { locationAccess: 'background_denied' } });
  await getButton(page, BANNER_NAME).click();
  await expect
    .poll(() => page.evaluate(() => globalThis.fakeDevice.openedUrls))
    .toEqual([LOCATION_SETTINGS_URL]);
});

test('Check in is enabled after permission is granted in Settings', async ({ team, openApp }) => {
  const { page } = await openAcceptedTask(openApp, team, { locationAccess: 'foreground_denied' });
  await expect(getButton(page, 'Check in')).toBeDisabled();
  await updateDeviceSettings(page, { locationAccess: 'granted' });
  await expect(getButton(page, 'Check in')).toBeEnabled();
});

test('a check-in with the last known position goes to review', async ({ team, openApp }) => {
  const { page, task } = await openAcceptedTask(openApp, team, { position: TEST_SITE });
  await expect(getButton(page, 'Check in')).toBeEnabled();
  await updateDeviceSettings(page, { position: null });
  await page.clock.install();
  await getButton(page, 'Check in').click();
  await page.clock.fastForward(15 * SECOND_MS);
  await getButton(page, 'Use last position').click();
  await expect
    .poll(() => fetchTaskDetail(team.dispatcher, task))
    .toMatchObject({ checkIns: [{ accuracyM: null, state: 'pending' }] });
});

test('Location Consent is not shown again after a restart', async ({ server, team, openApp }) => {
  const page = await openApp(null);
  await signInWithCode(page, server, team.employee.email);
  await getButton(page, 'Not now').click();
  await page.getByRole('tab', { name: 'Tasks' }).waitFor();
  await page.evaluate(() => document.fonts.ready);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Tasks' })).toBeVisible();
});
