import { expect } from '@playwright/test';
import { offsetPoint } from '@waypost/domain/geo';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/browser/browser-test';
import { openCheckInReview } from '../support/browser/map-page';
import { getButton, getInput, getText, updateDeviceSettings } from '../support/browser/preview-page';
import { createTestTask, fetchTaskDetail, postCheckIn } from '../support/test-tasks';
import { putShift } from '../support/test-tracking';

async function openPendingCheckIn(team, openApp, checkInFields = { distanceM: 400 }) {
  const acceptedTask = await createTestTask(team, { status: 'accepted' });
  const { task } = await requireSuccess(postCheckIn(team.employee, acceptedTask, checkInFields));
  const page = await openApp(team.dispatcher);
  await openCheckInReview(page);
  return { page, task };
}

test('acceptance check 5: a check-in 400 m away is pending, and Reject returns the task to accepted', async ({
  team,
  openApp,
}) => {
  const task = await createTestTask(team, { status: 'accepted' });
  await putShift(team.employee, true);
  const dispatcherPage = await openApp(team.dispatcher);
  await openCheckInReview(dispatcherPage);

  const employeePage = await openApp(team.employee, {
    deviceSettings: { position: offsetPoint(task, 400, 0) },
  });
  await getButton(employeePage, /^Repair walk-in cooler/).click();
  await getButton(employeePage, 'Check in').click();
  await getButton(employeePage, 'Check in anyway').click();

  await expect(getText(dispatcherPage, '400 m from the site (limit 150 m)')).toBeVisible();
  await getButton(dispatcherPage, 'Reject').click();
  await getInput(dispatcherPage, 'Reason (optional)').fill('Check in at the door');
  await getButton(dispatcherPage, 'Reject check-in').click();

  await expect(getText(dispatcherPage, 'Nothing to review')).toBeVisible();
  await expect(getText(employeePage, /Check in at the door/).first()).toBeVisible();
  await expect(getButton(employeePage, 'Check in')).toBeVisible();
  expect((await fetchTaskDetail(team.dispatcher, task)).task).toMatchObject({
    status: 'accepted',
    checkInState: 'rejected',
  });
});

test('Confirm keeps the task in progress', async ({ team, openApp }) => {
  const { page, task } = await openPendingCheckIn(team, openApp);
  await getButton(page, 'Confirm').click();
  await expect(getText(page, 'Nothing to review')).toBeVisible();
  expect((await fetchTaskDetail(team.dispatcher, task)).task).toMatchObject({
    status: 'in_progress',
    checkInState: 'confirmed',
  });
});

test('names a weak signal and a mock location', async ({ team, openApp }) => {
  const { page } = await openPendingCheckIn(team, openApp, { accuracyM: 180, isMocked: true });
  await expect(getText(page, 'Weak GPS signal (±180 m)')).toBeVisible();
  await expect(getText(page, 'The phone reported a mock location')).toBeVisible();
});

test('keeps the reason when the rejection cannot be sent', async ({ team, openApp }) => {
  const { page } = await openPendingCheckIn(team, openApp);
  await getButton(page, 'Reject').click();
  await getInput(page, 'Reason (optional)').fill('Wrong building');
  await updateDeviceSettings(page, { isOffline: true });
  await getButton(page, 'Reject check-in').click();
  await expect(getText(page, /Can't reach Waypost/)).toBeVisible();
  await expect(getInput(page, 'Reason (optional)')).toHaveValue('Wrong building');
});
