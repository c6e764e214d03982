import { offsetPoint } from '@waypost/domain/geo';
import { addDays } from '@waypost/domain/time';
import {
  choosePlanDate,
  chooseStopAction,
  getRouteCard,
  getStopCard,
  openPlanSetup,
  planRoutes,
} from '../support/browser/day-plan-page';
import { getRadio, openBoardTool } from '../support/browser/editor-page';
import { getButton, getDialog, getInput, getSheet, getText } from '../support/browser/preview-page';
import { captureScreen, test } from '../support/browser/screenshot-test';
import { createTestUser } from '../support/test-company';
import { createPlannableTask, insertTaskCopies, PLAN_DATE } from '../support/test-day-plans';
import { patchTask, TEST_SITE } from '../support/test-tasks';

const LONG_TITLE = 'Замена циркуляционного насоса в котельной второго корпуса №2';

test('set-up', async ({ demo, openApp }) => {
  const page = await openApp(demo.sam);
  await openPlanSetup(page);
  await captureScreen(page, 'day-plan-setup');

  await getButton(page, /^Employees: /).click();
  await getButton(page, /^On shift/).click();
  await captureScreen(page, 'day-plan-employees');
  await getButton(page, 'Done').click();

  await getInput(page, 'Task limit per employee').fill('0');
  await getButton(page, 'Plan routes').click();
  await getText(page, /or leave it empty$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'day-plan-invalid');
  await getInput(page, 'Task limit per employee').fill('');

  const pendingRequest = new Promise((resolve) => page.route('**/day-plans/preview', resolve, { times: 1 }));
  await choosePlanDate(page, addDays(PLAN_DATE, 200));
  await getButton(page, 'Plan routes').click();
  await getText(page, 'Finding the best routes…').waitFor();
  await captureScreen(page, 'day-plan-planning');
  await (await pendingRequest).abort();
  await getText(page, /reach Waypost/).waitFor();
  await captureScreen(page, 'day-plan-error');

  await getButton(page, 'Plan routes').click();
  await getText(page, 'Nothing to plan').waitFor();
  await captureScreen(page, 'day-plan-empty');
});

test('set-up without employees', async ({ server, team, openApp }) => {
  await createPlannableTask(team);
  for (const { id } of [team.employee, team.otherEmployee]) {
    await team.admin.api.patch(`/users/${id}`, { active: false });
  }
  const page = await openApp(team.admin);
  await getButton(page, 'More').waitFor();
  let abortRequests;
  const abortTrigger = new Promise((resolve) => (abortRequests = resolve));
  await page.route(`${server.url}/users`, (route) => abortTrigger.then(() => route.abort()));
  await page.reload();
  await openBoardTool(page, 'Plan the day');
  await getText(page, /^Times are in/).waitFor();
  await captureScreen(page, 'day-plan-loading');

  abortRequests();
  await getText(page, /load the employees$/).waitFor();
  await captureScreen(page, 'day-plan-load-error');

  await page.unroute(`${server.url}/users`);
  await getButton(page, 'Retry').click();
  await getText(page, 'No employees to plan for').waitFor();
  await captureScreen(page, 'day-plan-no-employees');
});

test('preview and apply', async ({ demo, openApp }) => {
  const page = await openApp(demo.sam);
  await openPlanSetup(page);
  await planRoutes(page);
  await captureScreen(page, 'day-plan');

  await getButton(page, /, \d+ new tasks? /)
    .first()
    .click();
  await getButton(page, /^Stop \d+, /)
    .getByText('New', { exact: true })
    .first()
    .click();
  await captureScreen(page, 'day-plan-menu');
  await getButton(page, 'Move to another employee').click();
  await captureScreen(page, 'day-plan-move');
  await getButton(getSheet(page), 'Close').last().click();

  await getButton(page, 'Back to all routes').click();
  await getRouteCard(page, demo.maya).click();
  await captureScreen(page, 'day-plan-route');
  await chooseStopAction(page, 'Repair walk-in cooler', 'Visit later');
  await getStopCard(page, 'Repair walk-in cooler').scrollIntoViewIfNeeded();
  await captureScreen(page, 'day-plan-violation');

  await getButton(page, 'Apply plan').click();
  await getButton(getDialog(page), 'Apply anyway').click();
  await getText(page, 'Plan applied').waitFor();
  await captureScreen(page, 'day-plan-applied');
});

test('300 tasks for 25 employees', async ({ server, team, openApp }) => {
  for (let index = 1; index <= 23; index++) {
    await createTestUser(server, team.company, {
      displayName: `Alexandra Montgomery-Featherstonehaugh ${index}`,
    });
  }
  const task = await createPlannableTask(team, { title: LONG_TITLE, priority: 'urgent' });
  const gridPoints = Array.from({ length: 299 }, (_, index) =>
    offsetPoint(TEST_SITE, 700 * (index % 13), 700 * (index % 23)),
  );
  await insertTaskCopies(
    server.pool,
    task,
    gridPoints.map((point) => ({ ...point, priority: 'low' })),
  );

  const page = await openApp(team.dispatcher);
  await openPlanSetup(page, PLAN_DATE);
  await getRadio(page, 'Even workload').click();
  await getInput(page, 'Task limit per employee').fill('11');
  await planRoutes(page);
  await captureScreen(page, 'day-plan-large');
  await getButton(page, 'Enlarge the map').click();
  await captureScreen(page, 'day-plan-large-map');
  await getButton(page, 'Shrink the map').click();

  await getButton(page, /^25 tasks left out/).click();
  await captureScreen(page, 'day-plan-left-out');
  await getButton(page, /The task limit leaves/)
    .first()
    .click();
  await getButton(page, 'Add to a route').click();
  await captureScreen(page, 'day-plan-large-move');
  await getButton(getSheet(page), 'Close').last().click();

  await page.route('**/day-plans', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Apply plan').click();
  await getText(page, /reach Waypost/).waitFor();
  await captureScreen(page, 'day-plan-apply-error');

  await patchTask(team.admin, task, { priority: 'high' });
  await getButton(page, 'Apply plan').click();
  await getButton(page, 'Plan again').waitFor();
  await captureScreen(page, 'day-plan-skipped');
});
