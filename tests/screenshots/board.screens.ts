import { addMilliseconds, convertLocalTime, getLocalDate, MINUTE_MS } from '@waypost/domain/time';
import {
  closeSheet,
  getButton,
  getInput,
  getText,
  updateDeviceSettings,
} from '../support/browser/preview-page';
import { captureScreen, captureSheet, test } from '../support/browser/screenshot-test';
import { createEmptyTestCompany } from '../support/test-company';
import { createTestTask, patchTask, postCheckIn, postComment } from '../support/test-tasks';

const ROW_NAME_PATTERN = / priority, /;

const waitForRows = (page) => getButton(page, ROW_NAME_PATTERN).first().waitFor();

test('board', async ({ demo, openApp }) => {
  const page = await openApp(demo.alex);
  await waitForRows(page);
  await captureScreen(page, 'board');

  await getButton(page, 'Sort by Status').hover();
  await page.mouse.wheel(200, 0);
  await captureScreen(page, 'board-scrolled');
  await page.mouse.wheel(-200, 0);

  await captureSheet(page, 'Today', 'board-date-filter');
  await captureSheet(page, 'Status', 'board-status-filter');
  await captureSheet(page, 'Employee', 'board-employee-filter');
  await captureSheet(page, 'More', 'board-menu');

  await getButton(page, 'Search').click();
  await getInput(page, 'Search tasks').fill('elevator');
  await getText(page, 'Nothing matches these filters').waitFor();
  await captureScreen(page, 'board-no-matches');

  await getInput(page, 'Search tasks').fill('boiler');
  await waitForRows(page);
  await captureScreen(page, 'board-search');

  await updateDeviceSettings(page, { isOffline: true });
  await captureScreen(page, 'board-offline');

  await getInput(page, 'Search tasks').fill('pump');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'board-error');
});

test('board bulk actions', async ({ demo, openApp }) => {
  const page = await openApp(demo.sam);
  await getButton(page, 'More').click();
  await getButton(page, /^Move an employee/).click();
  await page.getByRole('radio', { name: demo.maya.displayName }).click();
  await captureScreen(page, 'board-transfer');
  await closeSheet(page);

  await getButton(page, 'More').click();
  await getButton(page, /^Select tasks/).click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Assign').waitFor();
  await captureScreen(page, 'board-selection');

  await captureSheet(page, 'Reschedule', 'board-reschedule');
  await captureSheet(page, 'Cancel tasks', 'board-cancel');
  await getButton(page, 'Assign').click();
  await page.getByRole('radio', { name: demo.maya.displayName }).click();
  await captureScreen(page, 'board-assign');

  const { body } = await demo.alex.api.get('/tasks?status=draft&limit=1');
  await patchTask(demo.alex, body.tasks[0], { comments: 'Call ahead' });
  await getButton(page, 'Assign to Maya').click();
  await getButton(page, 'OK').waitFor();
  await captureScreen(page, 'board-skipped-tasks');
});

test('board flags', async ({ server, team, openApp }) => {
  const { timezone } = team.company;
  server.clock.setTime(convertLocalTime(getLocalDate(new Date(), timezone), '09:41', timezone));
  const createTask = (title, startMinutes, fields) => {
    const windowStart = addMilliseconds(server.clock.getNow(), startMinutes * MINUTE_MS);
    return createTestTask(team, {
      title,
      windowStart,
      windowEnd: addMilliseconds(windowStart, 60 * MINUTE_MS),
      ...fields,
    });
  };
  await createTask('Проверить и заменить фильтры приточной вентиляции на крыше', -131);
  await postComment(team.employee, await createTask('Inspect gas line', -101, { status: 'in_progress' }), {
    failedVisitReason: 'no_access',
  });
  await postCheckIn(team.employee, await createTask('Replace rooftop fan', -71, { status: 'accepted' }), {
    isMocked: true,
  });
  await createTask('Repair walk-in cooler', -41, { status: 'accepted' });
  await postComment(team.employee, await createTask('Clean air ducts', 79), { attemptedAction: 'complete' });
  await server.pool.query(
    'UPDATE users SET last_lat = 39.1, last_lng = -77, last_fix_at = $2 WHERE id = $1',
    [team.employee.id, server.clock.getNow()],
  );

  const page = await openApp(team.dispatcher);
  await getText(page, 'At risk').waitFor();
  await captureScreen(page, 'board-flags');

  await getButton(page, '1 failed visit').click();
  await getText(page, 'At risk').waitFor({ state: 'hidden' });
  await captureScreen(page, 'board-failed-visits');
});

test('board without data', async ({ server, openApp }) => {
  const { admin } = await createEmptyTestCompany(server);
  const page = await openApp(admin);
  await getText(page, 'No tasks').waitFor();
  await captureScreen(page, 'board-empty');

  await page.route(`${server.url}/task*`, () => undefined);
  await page.reload();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'board-loading');
});
