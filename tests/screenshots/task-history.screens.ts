import { openTaskHistory } from '../support/browser/map-page';
import { getButton, getText, scrollToTop } from '../support/browser/preview-page';
import { captureScreen, test } from '../support/browser/screenshot-test';
import { createTaskWithTrackGap } from '../support/test-maps';
import { createTestTask, postComment } from '../support/test-tasks';

function scrollToHeading(page, name) {
  return scrollToTop(page.getByRole('heading', { name }));
}

test('completed task', async ({ demo, openApp }) => {
  const page = await openApp(demo.sam);
  await openTaskHistory(page, 'Install thermostat');
  await page.getByLabel('Start of the route').waitFor();
  await captureScreen(page, 'task-history');

  await scrollToHeading(page, 'Timeline');
  await captureScreen(page, 'task-history-timeline');

  await scrollToHeading(page, 'Details');
  await captureScreen(page, 'task-history-details');

  await getButton(page, 'Show on map: Checked in').click();
  await captureScreen(page, 'task-history-event-map');
});

test('route that fails to load', async ({ server, demo, openApp }) => {
  const page = await openApp(demo.sam);
  await page.route(`${server.url}/tasks/*/track`, (route) => route.abort());
  await openTaskHistory(page, 'Install thermostat');
  await getText(page, "Couldn't load the route.").waitFor();
  await captureScreen(page, 'task-history-route-error');
});

test('declined task', async ({ team, openApp }) => {
  const task = await createTestTask(team, { status: 'declined', clientPhone: '(202) 555-0142' });
  const page = await openApp(team.dispatcher);
  await openTaskHistory(page, task.title);
  await captureScreen(page, 'task-history-declined');

  await getButton(page, 'Task actions').click();
  await captureScreen(page, 'task-history-actions');
});

test('failed visit with a gap in the route', async ({ server, team, openApp }) => {
  const title = 'Ежеквартальное техническое обслуживание холодильных камер склада';
  const task = await createTaskWithTrackGap(server, team, { title, priority: 'urgent' });
  await postComment(team.employee, task, { failedVisitReason: 'no_access' });
  const page = await openApp(team.dispatcher);
  await openTaskHistory(page, title);
  await getText(page, /^1 gap/).waitFor();
  await captureScreen(page, 'task-history-failed-visit');

  const keylessPage = await openApp(team.dispatcher, { deviceSettings: { hasMapsKey: false } });
  await openTaskHistory(keylessPage, title);
  await getText(keylessPage, /^1 gap/).waitFor();
  await captureScreen(keylessPage, 'task-history-no-key');
});
