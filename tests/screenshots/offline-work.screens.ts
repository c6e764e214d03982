import { offsetPoint } from '@waypost/domain/geo';
import { addMilliseconds, MINUTE_MS } from '@waypost/domain/time';
import { requireSuccess } from '../support/api-client';
import {
  getButton,
  getDialog,
  getText,
  openTab,
  updateDeviceSettings,
} from '../support/browser/preview-page';
import { captureScreen, test } from '../support/browser/screenshot-test';
import {
  addComment,
  completeTask,
  fillNote,
  getTaskCard,
  waitForToastToClose,
} from '../support/browser/task-page';
import { createTestTask, patchTask, postStatus } from '../support/test-tasks';

async function openTaskOffline(server, demo, openApp) {
  const now = server.clock.getNow();
  const task = await createTestTask(
    { dispatcher: demo.alex, employee: demo.maya },
    {
      title: 'Replace evaporator fan',
      status: 'in_progress',
      clientPhone: '(202) 555-0124',
      windowStart: addMilliseconds(now, -41 * MINUTE_MS),
      windowEnd: addMilliseconds(now, 19 * MINUTE_MS),
    },
  );
  const page = await openApp(demo.maya, { deviceSettings: { position: offsetPoint(task, 0, 80) } });
  await getTaskCard(page, task).click();
  await updateDeviceSettings(page, { isOffline: true });
  return { page, task };
}

test('offline work that meets a cancellation', async ({ server, demo, openApp }) => {
  const { page, task } = await openTaskOffline(server, demo, openApp);
  await addComment(page, { text: 'The old motor had seized.' });
  await waitForToastToClose(page);
  await getButton(page, 'Complete').click();
  await fillNote(page, { text: 'New fan fitted. Holding 38 °F.', photoCount: 3 });
  await captureScreen(page, 'task-complete');

  await getButton(page, 'Complete task').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Accept No heating at the clinic').click();
  await waitForToastToClose(page);
  await page.getByTestId('task-list').evaluate((list) => (list.scrollTop = 0));
  await captureScreen(page, 'tasks-offline');

  await getButton(page, '3 changes will send when you are online').click();
  await captureScreen(page, 'unsent-changes');
  await getButton(page, 'Back').click();

  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await getDialog(page).waitFor();
  await captureScreen(page, 'sign-out-unsent');
  await getButton(page, 'Stay signed in').click();
  await openTab(page, 'Tasks');

  await requireSuccess(postStatus(demo.alex, task, 'cancelled'));
  await updateDeviceSettings(page, { isOffline: false });
  await getText(page, /^The dispatcher can see/).waitFor();
  await captureScreen(page, 'conflict-cancelled');
});

test('offline work that meets an edit', async ({ server, demo, openApp }) => {
  const { page, task } = await openTaskOffline(server, demo, openApp);
  await completeTask(page, { photoCount: 1 });
  await getButton(page, '1 change will send when you are online').click();
  await waitForToastToClose(page);
  await requireSuccess(patchTask(demo.alex, task, { clientPhone: '(202) 555-0142', priority: 'high' }));
  await updateDeviceSettings(page, { isOffline: false });
  await getButton(page, 'Send again').waitFor();
  await captureScreen(page, 'conflict-edited');

  await getButton(page, 'Send again').click();
  await getText(page, 'Everything is sent').waitFor();
  await captureScreen(page, 'unsent-changes-empty');
});

test('a failed upload and a refusal', async ({ server, demo, openApp }) => {
  const { page } = await openTaskOffline(server, demo, openApp);
  await addComment(page, { photoCount: 3 });
  await addComment(page, { text: 'Serial number EF-2291\0' });
  await getButton(page, '2 changes will send when you are online').click();
  await waitForToastToClose(page);

  let uploadCount = 0;
  await page.route('**/media/*/content', (route) => (++uploadCount > 1 ? route.abort() : route.continue()));
  await updateDeviceSettings(page, { isOffline: false });
  await getText(page, '1 of 3 uploaded').waitFor();
  await captureScreen(page, 'unsent-changes-uploading');

  await getButton(page, 'Upload failed — retry').waitFor();
  await captureScreen(page, 'unsent-changes-failed');

  await page.unroute('**/media/*/content');
  await getButton(page, 'Upload failed — retry').click();
  await getButton(page, 'Correct the text').waitFor();
  await captureScreen(page, 'unsent-changes-refused');
});

test('a sheet that was open when the app was killed', async ({ server, demo, openApp }) => {
  const { page, task } = await openTaskOffline(server, demo, openApp);
  await getButton(page, 'Complete').click();
  await fillNote(page, { text: 'New fan fitted.', photoCount: 2 });
  await page.reload();
  await getText(page, 'Unsent draft').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tasks-unsent-draft');

  await getTaskCard(page, task).click();
  await captureScreen(page, 'task-unsent-draft');
});
