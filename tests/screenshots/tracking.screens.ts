import { offsetPoint } from '@waypost/domain/geo';
import { SECOND_MS } from '@waypost/domain/time';
import { DEFAULT_DEVICE_SETTINGS } from '@waypost/preview/fake-device';
import {
  getButton,
  getText,
  openTab,
  signInWithCode,
  updateDeviceSettings,
} from '../support/browser/preview-page';
import { captureScreen, test } from '../support/browser/screenshot-test';

test('first sign-in during a shift', async ({ server, demo, openApp }) => {
  const page = await openApp(null);
  await signInWithCode(page, server, demo.maya.email);
  await getText(page, 'Share your location while you work').waitFor();
  await captureScreen(page, 'location-consent');

  await getButton(page, 'Continue').click();
  await openTab(page, 'Profile');
  await getText(page, 'Not sharing from this phone').waitFor();
  await captureScreen(page, 'profile-other-phone');

  await getButton(page, /^Not sharing from this phone/).click();
  await getText(page, 'Sharing').waitFor();
});

test('profile', async ({ demo, openApp }) => {
  const page = await openApp(demo.maya);
  await openTab(page, 'Profile');
  await getText(page, 'Sharing').waitFor();
  await getText(page, 'Up to date').waitFor();
  await captureScreen(page, 'profile');

  await updateDeviceSettings(page, { isOffline: true });
  for (const northM of [200, 400, 600]) {
    await updateDeviceSettings(page, { position: offsetPoint(DEFAULT_DEVICE_SETTINGS.position, northM, 0) });
  }
  await page.getByRole('switch', { name: 'Work shift' }).click();
  await getText(page, 'Not sharing').waitFor();
  await captureScreen(page, 'profile-offline');

  await updateDeviceSettings(page, { isOffline: false });
  await getText(page, 'Up to date').waitFor();
  await captureScreen(page, 'profile-off-shift');

  // Each captured size has its own scroll range, so the scroll is repeated.
  await getButton(page, 'Sign out').evaluate((button) => setInterval(() => button.scrollIntoView(), 20));
  await captureScreen(page, 'profile-account');
});

test('location problems', async ({ demo, openApp }) => {
  const page = await openApp(demo.tess, { deviceSettings: { position: null } });
  await openTab(page, 'Profile');
  await getText(page, 'Interrupted').waitFor();
  await captureScreen(page, 'profile-interrupted');

  for (const locationAccess of [
    'services_disabled',
    'foreground_denied',
    'background_denied',
    'approximate',
  ]) {
    await updateDeviceSettings(page, { ...DEFAULT_DEVICE_SETTINGS, locationAccess });
    await captureScreen(page, `profile-location-${locationAccess.replace('_', '-')}`);
  }
});

test('check-in without a fresh position', async ({ demo, openApp }) => {
  const page = await openApp(demo.maya);
  await getButton(page, /^Repair walk-in cooler/)
    .first()
    .click();
  await getText(page, /^You are .* from the site$/).waitFor();
  await updateDeviceSettings(page, { position: null });
  await page.clock.install();
  await getButton(page, 'Check in').click();
  await page.clock.fastForward(15 * SECOND_MS);
  await getText(page, 'No GPS signal').waitFor();
  await captureScreen(page, 'check-in-last-position');
});
