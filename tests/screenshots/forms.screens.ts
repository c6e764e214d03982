import {
  attachPdf,
  chooseOption,
  drawSignature,
  openTaskForm,
  takePhotos,
  waitForImages,
} from '../support/browser/form-page';
import {
  getButton,
  getDialog,
  getInput,
  getSheet,
  getText,
  updateDeviceSettings,
} from '../support/browser/preview-page';
import { captureScreen, test } from '../support/browser/screenshot-test';
import { createTestTaskWithForm, createTestTemplate, LONG_TEXT_TEMPLATE } from '../support/test-forms';
import { patchTask } from '../support/test-tasks';

test('form', async ({ demo, openApp }) => {
  const page = await openApp(demo.maya);
  await openTaskForm(page);
  await captureScreen(page, 'form-empty');

  await chooseOption(page, 'Work done', 'Part replaced');
  await getButton(page, /^Work done/).click();
  await getButton(getSheet(page), 'Repaired').hover();
  await captureScreen(page, 'form-options');

  await getButton(getSheet(page), 'Close').click();
  await takePhotos(page, 3);
  await page.getByRole('checkbox').click();
  await attachPdf(page, Buffer.alloc(1_250_000));
  await getButton(page, 'Done').click();
  await getText(page, 'Enter a number to complete the task').waitFor();
  await captureScreen(page, 'form-missing-field');

  await getInput(page, /^Temperature/).fill('37.5');
  await getInput(page, 'Notes').fill('Replaced the evaporator fan motor.');
  await getButton(page, 'Add signature').click();
  await drawSignature(page);
  await captureScreen(page, 'form-signature');

  await getButton(page, 'Save signature').click();
  await page.getByRole('img', { name: 'Signature' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-signed');

  await getText(page, 'Work done *').scrollIntoViewIfNeeded();
  await captureScreen(page, 'form');

  await getButton(page, 'Open photo 2 of 3').click();
  await waitForImages(page, 6);
  await captureScreen(page, 'photo-viewer');
});

test('form with a file that is uploading', async ({ demo, openApp }) => {
  const page = await openApp(demo.maya);
  await openTaskForm(page);
  await attachPdf(page, Buffer.alloc(8_000_000));
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.enable');
  await devtools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 100_000,
  });
  await getButton(page, 'Done').click();
  await getButton(page, 'Finish later').click();

  await getButton(page, /fields filled$/).click();
  await getText(page, /^Uploading · \d\d%/).waitFor();
  await getButton(page, 'Add signature').scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-uploading');
});

test('form that the dispatcher changes', async ({ team, openApp }) => {
  const { task } = await createTestTaskWithForm(team);
  const page = await openApp(team.employee, { deviceSettings: { isCameraAllowed: false } });
  await openTaskForm(page);
  await getButton(page, 'Add photo with camera').click();
  await getDialog(page).waitFor();
  await captureScreen(page, 'form-camera-denied');

  await getButton(getDialog(page), 'Cancel').click();
  await getInput(page, 'Notes').fill('Half done');
  const template = await createTestTemplate(team.admin, LONG_TEXT_TEMPLATE);
  const { body } = await patchTask(team.dispatcher, task, { templateId: template.id });
  await getText(page, 'The dispatcher changed this form').waitFor();
  await updateDeviceSettings(page, { isOffline: true });
  await captureScreen(page, 'form-replaced');

  await patchTask(team.dispatcher, body.task, { templateId: null });
  await updateDeviceSettings(page, { isOffline: false });
  await getText(page, 'This form is no longer needed').waitFor();
  await captureScreen(page, 'form-removed');
});

test('form answers', async ({ demo, openApp }) => {
  const page = await openApp(demo.sam);
  await getText(page, 'Replace door seal').click();
  await page.getByRole('img', { name: 'Signature' }).scrollIntoViewIfNeeded();
  await waitForImages(page, 2);
  await captureScreen(page, 'form-answers');

  await page.route('**/media/*/content', (route) => route.abort());
  await getButton(page, 'Open photo 1 of 2').click();
  await getText(page, /^Couldn't load this photo/)
    .first()
    .waitFor();
  await captureScreen(page, 'photo-viewer-failed');
});
