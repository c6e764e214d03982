import { expect } from '@playwright/test';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/browser/browser-test';
import {
  getButton,
  getInput,
  getSheet,
  getText,
  openTab,
  signInWithCode,
  updateDeviceSettings,
} from '../support/browser/preview-page';
import { createEmptyTestCompany, createTestUser, createUniqueEmail } from '../support/test-company';
import { createTestTask, fetchTaskDetail } from '../support/test-tasks';

async function openMember(openApp, admin, displayName) {
  const page = await openApp(admin);
  await openTab(page, 'Team');
  await getButton(page, new RegExp(`^${displayName}`)).click();
  return page;
}

async function openInvitation(openApp, admin) {
  const page = await openApp(admin);
  await openTab(page, 'Team');
  await getButton(page, 'Invite').click();
  return page;
}

async function fillInvitation(page, email) {
  await getInput(page, 'Name').fill('Priya Nair');
  await getInput(page, 'Work e-mail').fill(email);
}

test('an employee whom a new admin invites can sign in', async ({ server, openApp }) => {
  const { admin } = await createEmptyTestCompany(server);
  const email = createUniqueEmail();
  const adminPage = await openApp(admin);
  await getButton(adminPage, 'Invite your team').click();
  await fillInvitation(adminPage, email);
  await getButton(adminPage, 'Send invitation').click();
  await getButton(adminPage, 'Priya Nair, Employee, Invited').waitFor();

  const employeePage = await openApp(null);
  await signInWithCode(employeePage, server, email);
  await getButton(employeePage, 'Not now').click();
  await expect(getText(employeePage, 'No tasks assigned')).toBeVisible();
});

test('shows an address in use beside its field', async ({ team, openApp }) => {
  const page = await openInvitation(openApp, team.admin);
  await fillInvitation(page, team.employee.email);
  await getButton(page, 'Send invitation').click();
  await expect(getSheet(page).getByRole('alert')).toContainText('Someone already uses this e-mail address.');
});

test('keeps the input of an invitation that fails offline', async ({ team, openApp }) => {
  const page = await openInvitation(openApp, team.admin);
  await fillInvitation(page, createUniqueEmail());
  await updateDeviceSettings(page, { isOffline: true });
  await getButton(page, 'Send invitation').click();
  await getText(getSheet(page), /^Can't reach Waypost/).waitFor();

  await updateDeviceSettings(page, { isOffline: false });
  await getButton(page, 'Send invitation').click();
  await expect(getButton(page, 'Priya Nair, Employee, Invited')).toBeVisible();
});

test('resends an invitation', async ({ server, team, openApp }) => {
  const email = createUniqueEmail();
  await team.admin.api.post('/users', { email, displayName: 'Priya Nair', role: 'employee' });
  const page = await openMember(openApp, team.admin, 'Priya Nair');
  await getButton(page, 'Resend invitation').click();
  await expect.poll(() => server.mailer.messages.map((message) => message.to)).toEqual([email, email]);
});

test('a new role reaches a signed-in employee without a restart', async ({ team, openApp }) => {
  const employeePage = await openApp(team.employee);
  await getText(employeePage, 'No tasks assigned').waitFor();
  const adminPage = await openMember(openApp, team.admin, 'Maya Okafor');
  await getButton(adminPage, 'Edit').click();
  await adminPage.getByRole('radio', { name: 'Dispatcher' }).click();
  await adminPage.getByRole('switch', { name: 'Admin' }).click();
  await getButton(adminPage, 'Save').click();

  await openTab(employeePage, 'Team');
  await expect(getButton(employeePage, 'Maya Okafor (you), Dispatcher and admin, Active')).toBeVisible();
});

test('correcting a name keeps a role that was changed meanwhile', async ({ team, openApp }) => {
  const page = await openMember(openApp, team.admin, 'Sam Rivera');
  await getButton(page, 'Edit').click();
  await getInput(page, 'Name').fill('Samuel Rivera');
  await requireSuccess(team.admin.api.patch(`/users/${team.dispatcher.id}`, { role: 'employee' }));
  await getButton(page, 'Save').click();
  await getText(page, 'Changes saved').waitFor();
  const { users } = await requireSuccess(team.admin.api.get('/users'));
  expect(users).toContainEqual(expect.objectContaining({ displayName: 'Samuel Rivera', role: 'employee' }));
});

test('an admin who demotes themselves loses the Team tab', async ({ team, openApp }) => {
  await team.admin.api.patch(`/users/${team.dispatcher.id}`, { isAdmin: true });
  const page = await openMember(openApp, team.admin, 'Alex Kim');
  await getButton(page, 'Edit').click();
  await page.getByRole('switch', { name: 'Admin' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Step down').click();
  await expect(page.getByRole('tab')).toHaveCount(4);
});

test('the last admin cannot deactivate themselves', async ({ team, openApp }) => {
  const page = await openMember(openApp, team.admin, 'Alex Kim');
  await expect(getButton(page, 'Deactivate')).toBeDisabled();
  await expect(getText(page, /^You are the only admin/)).toBeVisible();
});

test("offers to move an employee's open tasks, future ones too, before deactivation", async ({
  team,
  openApp,
}) => {
  const task = await createTestTask(team, {
    windowStart: '2999-01-01T09:00:00Z',
    windowEnd: '2999-01-01T10:00:00Z',
  });
  const page = await openMember(openApp, team.admin, 'Maya Okafor');
  await getButton(page, 'Deactivate').click();
  await getButton(page, /Move tasks$/).click();
  await page.getByRole('radio', { name: /^Diego Ramos/ }).click();
  await getButton(page, 'Move to Diego').click();
  await getText(getSheet(page), 'No open tasks').waitFor();
  await expect
    .poll(async () => (await fetchTaskDetail(team.admin, task)).task.assigneeId)
    .toBe(team.otherEmployee.id);
});

test('deactivation signs the employee out', async ({ team, openApp }) => {
  const employeePage = await openApp(team.employee);
  await getText(employeePage, 'No tasks assigned').waitFor();
  const adminPage = await openMember(openApp, team.admin, 'Maya Okafor');
  await getButton(adminPage, 'Deactivate').click();
  await getButton(adminPage, 'Deactivate and clear phone').click();
  await expect(getInput(employeePage, 'Work e-mail')).toBeVisible();
});

test('reactivates a deactivated user', async ({ team, openApp }) => {
  await team.admin.api.patch(`/users/${team.employee.id}`, { active: false });
  const page = await openMember(openApp, team.admin, 'Maya Okafor');
  await getButton(page, 'Reactivate').click();
  await expect(getText(getSheet(page), 'Active')).toBeVisible();
});

test('finds a name typed without its accents', async ({ server, team, openApp }) => {
  await createTestUser(server, team.company, { displayName: 'José Núñez' });
  const page = await openApp(team.admin);
  await openTab(page, 'Team');
  await getInput(page, 'Search by name or e-mail').fill('nunez');
  await expect(getButton(page, /, Active$/)).toHaveText([/José Núñez/]);
});
