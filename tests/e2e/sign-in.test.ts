import { expect } from '@playwright/test';
import { setSubscription } from '@waypost/backend/modules/companies/companies.service';
import { test } from '../support/browser/browser-test';
import { getButton, getDialog, getInput, getText, signInWithCode } from '../support/browser/preview-page';

test('acceptance check 11: a user without a subscription lands on Not Eligible', async ({
  server,
  team,
  openApp,
}) => {
  await setSubscription(server.pool, team.company.id, false);
  const page = await openApp(null);
  await signInWithCode(page, server, team.employee.email);
  await expect(getText(page, 'Subscription needed')).toBeVisible();
});

test('a signed-in user stays signed in after a restart', async ({ server, team, openApp }) => {
  const page = await openApp(null);
  await signInWithCode(page, server, team.dispatcher.email);
  await page.getByRole('tab', { name: 'Board' }).waitFor();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Board' })).toBeVisible();
});

test('a deactivated user is signed out and told why', async ({ team, openApp }) => {
  const page = await openApp(team.dispatcher);
  await page.getByRole('tab', { name: 'Board' }).waitFor();
  await team.admin.api.patch(`/users/${team.dispatcher.id}`, { active: false });
  await expect(getText(page, 'Your account was deactivated')).toBeVisible();
});

test('a dispatcher signs out through the header avatar', async ({ team, openApp }) => {
  const page = await openApp(team.dispatcher);
  await getButton(page, 'Your account').click();
  await getButton(page, 'Sign out').click();
  await getButton(getDialog(page), 'Sign out').click();
  await expect(getInput(page, 'Work e-mail')).toBeVisible();
});
