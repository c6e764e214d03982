import { saveStoredSession } from '@waypost/mobile/session/stored-session';
import { createUserStorage } from '@waypost/mobile/session/user-storage';
import { FixBuffer } from '@waypost/mobile/tracking/fix-buffer';
import { markConsentAnswered } from '@waypost/mobile/tracking/location-consent';
import { DEVICE_SETTINGS_STORAGE_KEY } from '@waypost/preview/browser-device';
import { requireSuccess } from '../api-client';
import { InMemoryStorage } from '../in-memory-storage';

async function markShiftStartedLocally(storage, { id, shiftStartedAt }) {
  const buffer = new FixBuffer(createUserStorage(storage, id));
  await buffer.appendShiftChange({ shiftOn: true, at: shiftStartedAt });
  await buffer.acknowledgeOldestShiftChange(shiftStartedAt);
}

/** The browser storage of a phone on which `user` is signed in, or nobody when that is null. */
export async function buildStorageState(user, { deviceSettings = {}, storedValues = {} }) {
  const storage = new InMemoryStorage();
  if (user) {
    const account = await requireSuccess(user.api.get('/me'));
    await saveStoredSession({ storage, secureStorage: storage }, { token: user.token, ...account });
    await markConsentAnswered(storage, user.id);
    if (account.user.shiftOn) await markShiftStartedLocally(storage, account.user);
  }
  await storage.setItem(DEVICE_SETTINGS_STORAGE_KEY, JSON.stringify(deviceSettings));
  const localStorage = [...storage.values, ...Object.entries(storedValues)].map(([name, value]) => ({
    name,
    value,
  }));
  return { cookies: [], origins: [{ origin: process.env.PREVIEW_URL, localStorage }] };
}

export function updateDeviceSettings(page, changes) {
  return page.evaluate((settings) => globalThis.fakeDevice.updateSettings(settings), changes);
}

/** `scope` is a page or a locator. Screens below the current one stay mounted, so hidden matches are skipped. */
export function getText(scope, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(scope, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getInput(scope, name: string | RegExp) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** The topmost sheet. */
export function getSheet(page) {
  return page.getByRole('dialog').last();
}

export function getDialog(page) {
  return page.getByRole('alertdialog');
}

export function openTab(page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Fills the open date or time picker with YYYY-MM-DD or HH:mm. */
export async function confirmPickerValue(page, value: string) {
  await getSheet(page).locator('input').fill(value);
  await getButton(getSheet(page), 'Done').click();
}

export async function signInWithCode(page, server, email: string) {
  await getInput(page, 'Work e-mail').fill(email);
  await getButton(page, 'Send code').click();
  await getText(page, 'Enter your code').waitFor();
  await getInput(page, 'Sign-in code').fill(server.mailer.getLastCode(email));
}

export function closeSheet(page) {
  return getButton(getSheet(page), 'Close').last().click();
}

/** Scrolls until the element of `locator` is at the top of its container. */
export function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}
