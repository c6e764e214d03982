import { expect } from '@playwright/test';
import { offsetPoint } from '@waypost/domain/geo';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@waypost/domain/time';
import { test } from '../support/browser/browser-test';
import { openMapTab } from '../support/browser/map-page';
import { getButton } from '../support/browser/preview-page';
import { createTestTask, TEST_SITE } from '../support/test-tasks';

const OTHER_SITE = offsetPoint(TEST_SITE, 900, 600);

test('a pin opens Task Detail', async ({ team, openApp }) => {
  await createTestTask(team);
  const page = await openMapTab(openApp, team.employee);
  await getButton(page, 'Repair walk-in cooler, Assigned').click();
  await expect(getButton(page, 'Accept')).toBeVisible();
});

test("shows the employee's position", async ({ team, openApp }) => {
  await createTestTask(team);
  const page = await openMapTab(openApp, team.employee, { deviceSettings: { position: OTHER_SITE } });
  await expect(page.getByRole('img', { name: 'Your position' })).toBeInViewport();
});

test('numbers the stops by planned arrival', async ({ server, team, openApp }) => {
  const laterTask = await createTestTask(team);
  const earlierTask = await createTestTask(team, { title: 'Fix boiler', ...OTHER_SITE });
  for (const [index, task] of [earlierTask, laterTask].entries()) {
    const plannedArrival = addMilliseconds(task.windowStart, index * 30 * MINUTE_MS);
    await server.pool.query('UPDATE tasks SET planned_arrival = $2 WHERE id = $1', [task.id, plannedArrival]);
  }
  const page = await openMapTab(openApp, team.employee);
  await expect(getButton(page, 'Stop 1, Fix boiler, Assigned')).toHaveText('1');
  await expect(getButton(page, 'Stop 2, Repair walk-in cooler, Assigned')).toHaveText('2');
});

test("the Today filter hides later days' tasks", async ({ team, openApp }) => {
  const windowStart = addMilliseconds(new Date(), 2 * DAY_MS);
  await createTestTask(team);
  await createTestTask(team, {
    title: 'Fix boiler',
    ...OTHER_SITE,
    windowStart,
    windowEnd: addMilliseconds(windowStart, HOUR_MS),
  });
  const page = await openMapTab(openApp, team.employee);
  await getButton(page, 'Fix boiler, Assigned').waitFor();
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(getButton(page, 'Fix boiler, Assigned')).toBeHidden();
});
