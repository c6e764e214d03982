import { expect } from '@playwright/test';
import { offsetPoint } from '@waypost/domain/geo';
import { test } from '../support/browser/browser-test';
import { openMapTab } from '../support/browser/map-page';
import { getButton, getInput, getSheet, getText, openTab } from '../support/browser/preview-page';
import { createTestTask, postStatus, TEST_SITE } from '../support/test-tasks';
import { reportPosition } from '../support/test-tracking';

const DISTANT_POINT = offsetPoint(TEST_SITE, 8000, 3000);

function getMarker(page, name) {
  return getButton(page.getByRole('group', { name: 'Live Map' }), name);
}

test('shows a position that arrives while the map is open', async ({ team, openApp }) => {
  const page = await openMapTab(openApp, team.dispatcher);
  await expect(getText(page, 'Nothing on the map yet')).toBeVisible();
  await reportPosition(team.employee);
  await expect(getMarker(page, 'Maya Okafor')).toBeInViewport();
});

test("an employee's card shows the current task, the position's age and the battery", async ({
  team,
  openApp,
}) => {
  await createTestTask(team, { status: 'in_progress' });
  await reportPosition(team.employee, { battery: 0.64 });
  const page = await openMapTab(openApp, team.dispatcher);
  await getMarker(page, 'Maya Okafor').click();
  await expect(getButton(page, 'Current task: Repair walk-in cooler')).toBeVisible();
  await expect(getText(page, 'On shift · seen just now')).toBeVisible();
  await expect(page.getByLabel('Battery 64%')).toBeVisible();
});

test("Message opens the employee's thread", async ({ team, openApp }) => {
  await reportPosition(team.employee);
  const page = await openMapTab(openApp, team.dispatcher);
  await getMarker(page, 'Maya Okafor').click();
  await getButton(page, 'Message').click();
  await expect(getInput(page, 'Message')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Maya Okafor' })).toBeVisible();
});

test('a status change requests only the changed task', async ({ team, openApp }) => {
  const task = await createTestTask(team);
  const page = await openMapTab(openApp, team.dispatcher);
  await getMarker(page, 'Repair walk-in cooler, Assigned').waitFor();

  const nextRequest = page.waitForRequest(/map-tasks/);
  await postStatus(team.employee, task, 'accepted');
  await expect(getMarker(page, 'Repair walk-in cooler, Accepted')).toBeVisible();
  expect((await nextRequest).url()).toContain(`taskIds=${task.id}`);
});

test('a cancelled task leaves the map', async ({ team, openApp }) => {
  const task = await createTestTask(team);
  const page = await openMapTab(openApp, team.dispatcher);
  await getMarker(page, /^Repair walk-in cooler/).waitFor();
  await postStatus(team.admin, task, 'cancelled');
  await expect(getMarker(page, /^Repair walk-in cooler/)).toBeHidden();
});

test('shows a change that was made while another tab was open', async ({ team, openApp }) => {
  const task = await createTestTask(team);
  const page = await openMapTab(openApp, team.dispatcher);
  await getMarker(page, 'Repair walk-in cooler, Assigned').waitFor();
  await openTab(page, 'Board');
  await postStatus(team.employee, task, 'accepted');
  await getText(page, 'Accepted').waitFor();
  await openTab(page, 'Map');
  await expect(getMarker(page, 'Repair walk-in cooler, Accepted')).toBeVisible();
});

test('pressing a cluster zooms in until it splits', async ({ team, openApp }) => {
  await createTestTask(team, { title: 'Fix boiler' });
  await createTestTask(team, offsetPoint(TEST_SITE, 60, 0));
  await createTestTask(team, DISTANT_POINT);
  const page = await openMapTab(openApp, team.dispatcher);
  await getMarker(page, '2 tasks').click();
  await expect(getMarker(page, 'Fix boiler, Assigned')).toBeInViewport();
});

test('opens one of several tasks at the same address', async ({ team, openApp }) => {
  await createTestTask(team, { title: 'Fix boiler' });
  await createTestTask(team);
  const page = await openMapTab(openApp, team.dispatcher);
  await getMarker(page, '2 tasks').click();
  await getButton(getSheet(page), /^Fix boiler/).click();
  await getButton(page, 'Open task').click();
  await expect(getText(page, 'Task History')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Fix boiler' })).toBeVisible();
});

test('search moves the map to an employee', async ({ team, openApp }) => {
  await reportPosition(team.employee);
  await reportPosition(team.otherEmployee, DISTANT_POINT);
  const page = await openMapTab(openApp, team.dispatcher);
  await getButton(page, 'Find on the map').click();
  await getInput(page, 'Search employees').fill('ramos');
  await getButton(getSheet(page), /On shift/).click();
  await expect(getMarker(page, 'Diego Ramos')).toBeInViewport();
  await expect(getMarker(page, 'Maya Okafor')).toBeHidden();
});

test('zooming out merges pins into a cluster', async ({ team, openApp }) => {
  await createTestTask(team, { title: 'Fix boiler' });
  await createTestTask(team, DISTANT_POINT);
  const page = await openMapTab(openApp, team.dispatcher);
  await getMarker(page, 'Fix boiler, Assigned').hover();
  await page.mouse.wheel(0, 3000);
  await expect(getMarker(page, '2 tasks')).toBeVisible();
});

test('a task change does not undo panning', async ({ team, openApp }) => {
  const task = await createTestTask(team);
  const page = await openMapTab(openApp, team.dispatcher);
  const initialBox = await getMarker(page, 'Repair walk-in cooler, Assigned').boundingBox();
  const map = page.getByRole('group', { name: 'Live Map' });
  await map.dragTo(map, { sourcePosition: { x: 50, y: 250 }, targetPosition: { x: 150, y: 250 } });
  await postStatus(team.employee, task, 'accepted');
  const box = await getMarker(page, 'Repair walk-in cooler, Accepted').boundingBox();
  expect(box.x - initialBox.x).toBeCloseTo(100, 0);
});
