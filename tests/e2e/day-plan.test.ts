import { expect } from '@playwright/test';
import { offsetPoint } from '@waypost/domain/geo';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/browser/browser-test';
import {
  chooseStopAction,
  getRouteCard,
  getStopCard,
  openPlanSetup,
  planRoutes,
} from '../support/browser/day-plan-page';
import {
  chooseExactAddress,
  getRadio,
  importTestAddress,
  fetchTasks,
  openNewTask,
  saveTask,
} from '../support/browser/editor-page';
import { getButton, getDialog, getInput, getSheet, openTab } from '../support/browser/preview-page';
import { getTaskCard } from '../support/browser/task-page';
import { createPlannableTask, getPlanTime, PLAN_DATE } from '../support/test-day-plans';
import { fetchTaskDetail, patchTask, TEST_SITE } from '../support/test-tasks';

/** A drive of 10 minutes from TEST_SITE. */
const OTHER_SITE = offsetPoint(TEST_SITE, 4320, 0);

/** The windows allow one order only: the boiler at 8:00, and then the filter at 8:40. */
async function createOrderedTasks(team) {
  return {
    filterTask: await createPlannableTask(team, { title: 'Change filter', ...OTHER_SITE }),
    boilerTask: await createPlannableTask(team, { title: 'Fix boiler', windowEnd: getPlanTime('08:15') }),
  };
}

async function openSetupForMaya(openApp, team) {
  const page = await openApp(team.dispatcher);
  await openPlanSetup(page, PLAN_DATE);
  await getButton(page, /^Employees: /).click();
  await page.getByRole('checkbox', { name: 'Diego Ramos' }).click();
  await getButton(page, 'Done').click();
  return page;
}

async function openPlanForAllEmployees(openApp, team) {
  const page = await openApp(team.dispatcher);
  await openPlanSetup(page, PLAN_DATE);
  await planRoutes(page);
  return page;
}

async function applyPlan(page) {
  await getButton(page, 'Apply plan').click();
  await getButton(page, 'Show on the Board').waitFor();
}

test("an applied plan reaches the Board and the employee's phone", async ({ team, openApp }) => {
  const { filterTask } = await createOrderedTasks(team);
  const employeePage = await openApp(team.employee);
  const page = await openSetupForMaya(openApp, team);
  await planRoutes(page);
  await applyPlan(page);

  await getButton(page, 'Show on the Board').click();
  await expect(getButton(page, /Maya Okafor, Assigned/)).toHaveCount(2);
  await expect(getTaskCard(employeePage, filterTask)).toContainText('Planned 8:40');
  await openTab(employeePage, 'Map');
  await expect(getButton(employeePage, 'Stop 1, Fix boiler, Assigned')).toHaveText('1');
  await expect(getButton(employeePage, 'Stop 2, Change filter, Assigned')).toHaveText('2');
});

test('shows the missed window of a reordered stop, and asks before applying it', async ({
  team,
  openApp,
}) => {
  await createOrderedTasks(team);
  const page = await openSetupForMaya(openApp, team);
  await planRoutes(page);
  await getRouteCard(page, team.employee).click();
  await chooseStopAction(page, 'Fix boiler', 'Visit later');
  await expect(getStopCard(page, 'Fix boiler')).toHaveAccessibleName(/^Stop 2, .* 8:40.*Time window missed$/);
  await getButton(page, 'Apply plan').click();
  await expect(getDialog(page)).toContainText('Apply with problems?');
});

test('assigns a moved task to the chosen employee', async ({ team, openApp }) => {
  await createPlannableTask(team, { title: 'Change filter', status: 'assigned' });
  await createPlannableTask({ ...team, employee: team.otherEmployee }, { status: 'assigned', ...OTHER_SITE });
  const task = await createPlannableTask(team, { title: 'Fix boiler' });
  const page = await openPlanForAllEmployees(openApp, team);
  await getRouteCard(page, team.employee).click();
  await chooseStopAction(page, 'Fix boiler', 'Move to another employee');
  await getButton(getSheet(page), /^Diego Ramos/).click();
  await applyPlan(page);
  expect((await fetchTaskDetail(team.dispatcher, task)).task.assigneeId).toBe(team.otherEmployee.id);
});

test('does not offer a task to the employee who declined it', async ({ team, openApp }) => {
  await createPlannableTask(team, { title: 'Fix boiler', status: 'declined' });
  const page = await openPlanForAllEmployees(openApp, team);
  await getRouteCard(page, team.otherEmployee).click();
  await chooseStopAction(page, 'Fix boiler', 'Move to another employee');
  await expect(getButton(page, 'Maya Okafor, Declined this task')).toBeDisabled();
});

test('leaves a dropped task unassigned', async ({ team, openApp }) => {
  const { boilerTask } = await createOrderedTasks(team);
  const page = await openSetupForMaya(openApp, team);
  await planRoutes(page);
  await getButton(page, 'Pin 1 for Maya Okafor, Fix boiler').click();
  await getButton(page, /^Drop from the plan/).click();
  await applyPlan(page);
  expect((await fetchTaskDetail(team.dispatcher, boilerTask)).task.status).toBe('draft');
});

test('explains a task that cannot be reached on foot from the start point', async ({
  server,
  team,
  openApp,
}) => {
  await importTestAddress(server);
  await createPlannableTask(team, {
    title: 'Fix boiler',
    windowEnd: getPlanTime('08:15'),
    address: '4800 14th Street NW',
    ...OTHER_SITE,
  });
  const page = await openSetupForMaya(openApp, team);
  await getRadio(page, 'Walking').click();
  await getButton(page, /^Start point: /).click();
  await getInput(page, 'Search for an address').fill('1420 p st nw');
  await getButton(page, /Exact match$/).click();
  await planRoutes(page);
  await getButton(page, /^1 task left out/).click();
  await expect(getButton(page, 'Fix boiler, Nobody can get there in time.')).toBeVisible();
});

test('reports a task that changed after the preview', async ({ team, openApp }) => {
  const { boilerTask } = await createOrderedTasks(team);
  const page = await openPlanForAllEmployees(openApp, team);
  await requireSuccess(patchTask(team.admin, boilerTask, { priority: 'urgent' }));
  await applyPlan(page);
  await expect(getButton(page, 'Fix boiler, Someone changed it while you were planning.')).toBeVisible();
});

test('asks before an unapplied plan is left', async ({ team, openApp }) => {
  await createPlannableTask(team);
  const page = await openPlanForAllEmployees(openApp, team);
  await getButton(page, 'Back').click();
  await expect(getDialog(page)).toContainText('Discard this plan?');
});

test('starts with the travel mode of the previous plan', async ({ team, openApp }) => {
  await createPlannableTask(team);
  const page = await openSetupForMaya(openApp, team);
  await getRadio(page, 'Cycling').click();
  await planRoutes(page);
  await getButton(page, 'Back').click();
  await getButton(getDialog(page), 'Discard').click();
  await openPlanSetup(page);
  await expect(getRadio(page, 'Cycling')).toBeChecked();
});

test('a task added after planning starts on the date that the Board shows', async ({ team, openApp }) => {
  const { address } = await createPlannableTask(team);
  const page = await openPlanForAllEmployees(openApp, team);
  await applyPlan(page);
  await getButton(page, 'Show on the Board').click();
  await openNewTask(page, 'Fix boiler');
  await chooseExactAddress(page, address);
  await saveTask(page);
  expect((await fetchTasks(team)).at(-1).windowStart).toBe(getPlanTime('09:00'));
});
