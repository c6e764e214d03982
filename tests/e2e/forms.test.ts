import { text } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { MAX_FILE_SIZE_BYTES } from '@waypost/domain/limits';
import { test } from '../support/browser/browser-test';
import {
  attachPdf,
  chooseFiles,
  chooseOption,
  drawSignature,
  openTaskForm,
  takePhotos,
} from '../support/browser/form-page';
import {
  getButton,
  getDialog,
  getInput,
  getSheet,
  getText,
  updateDeviceSettings,
} from '../support/browser/preview-page';
import { createTestTaskWithForm, putFormResponse, TEST_SIGNATURE } from '../support/test-forms';
import { createTestJpeg, uploadTestFile, uploadTestPhoto } from '../support/test-media';
import { fetchTaskDetail } from '../support/test-tasks';

const PHOTOS_FIELD = { key: 'photos', label: 'Photos of the unit', type: 'image', required: true };

async function openForm(team, openApp, { fields = undefined, ...appOptions } = {}) {
  const { task } = await createTestTaskWithForm(team, { fields });
  const page = await openApp(team.employee, appOptions);
  await openTaskForm(page);
  return { task, page };
}

async function fetchLatestValues(team, task) {
  return (await fetchTaskDetail(team.dispatcher, task)).formResponses.at(-1)?.values;
}

/** Opens the dispatcher's history of a task whose form has `values`. */
async function openAnswers(team, openApp, values) {
  const { task } = await createTestTaskWithForm(team);
  await putFormResponse(team.employee, task, values);
  const page = await openApp(team.dispatcher);
  await getText(page, task.title).click();
  return page;
}

async function openPhotoViewer(team, openApp) {
  const photos = await Promise.all([uploadTestPhoto(team.employee), uploadTestPhoto(team.employee)]);
  const page = await openAnswers(team, openApp, { photos: photos.map(({ id }) => id) });
  await getButton(page, 'Open photo 1 of 2').click();
  await getSheet(page).locator('img').first().waitFor();
  return page;
}

test('acceptance check 6: a required image field blocks Complete until photos are added', async ({
  team,
  openApp,
}) => {
  const { task } = await createTestTaskWithForm(team, { fields: [PHOTOS_FIELD] });
  const page = await openApp(team.employee);
  await getButton(page, /^Repair walk-in cooler/).click();
  await getButton(page, 'Complete').click();
  await expect(getText(getSheet(page), 'Photos of the unit')).toBeVisible();
  await expect(getButton(page, 'Complete task')).toBeHidden();

  await getButton(page, 'Fill in the form').click();
  await expect(getText(page, 'Add a photo to complete the task')).toBeVisible();
  await takePhotos(page, 3);
  await getButton(page, 'Done').click();
  await getButton(page, 'Complete').click();
  await getButton(page, 'Complete task').click();

  const uploadedPhoto = { kind: 'photo', uploaded: true };
  await expect
    .poll(() => fetchTaskDetail(team.dispatcher, task))
    .toMatchObject({
      task: { status: 'completed' },
      media: [uploadedPhoto, uploadedPhoto, uploadedPhoto],
    });
});

test('every field type is filled in offline and arrives after reconnecting', async ({ team, openApp }) => {
  const { task, page } = await openForm(team, openApp);
  await updateDeviceSettings(page, { isOffline: true });
  await chooseOption(page, 'Work done', 'Repaired');
  await getInput(page, /^Temperature/).fill('-3.5');
  await takePhotos(page, 1);
  await page.getByRole('checkbox', { name: 'Area left clean' }).click();
  await attachPdf(page, Buffer.from('%PDF-1.7'));
  await getInput(page, 'Notes').fill('Заменён вентилятор');
  await getButton(page, 'Add signature').click();
  await drawSignature(page);
  await getButton(page, 'Save signature').click();
  await getButton(page, 'Done').click();
  await getText(getButton(page, /fields filled$/), 'pending').waitFor();

  await updateDeviceSettings(page, { isOffline: false });
  await expect
    .poll(() => fetchLatestValues(team, task))
    .toEqual({
      work: 'Repaired',
      temperature: -3.5,
      photos: [expect.any(String)],
      clean: true,
      invoice: [expect.any(String)],
      notes: 'Заменён вентилятор',
      signature: expect.stringMatching(/^M\d+ \d+(L\d+ \d+){20,}$/),
    });
});

test('a draft with its photo is still there after a restart', async ({ team, openApp }) => {
  const { page } = await openForm(team, openApp);
  await takePhotos(page, 1);
  await getInput(page, 'Notes').fill('Half done');
  await getButton(page, 'Back').click();
  await getText(page, 'Draft').waitFor();

  await page.reload();
  await openTaskForm(page);
  await expect(getInput(page, 'Notes')).toHaveValue('Half done');
  await expect(getButton(page, 'Open photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 1600);
});

test('a number takes the decimal comma of a German phone', async ({ team, openApp }) => {
  const fields = [{ key: 'meter.reading', label: 'Reading', type: 'number' }];
  const { task, page } = await openForm(team, openApp, { fields, locale: 'de-DE' });
  await getInput(page, 'Reading').fill('12,75');
  await getButton(page, 'Done').click();
  await expect.poll(() => fetchLatestValues(team, task)).toEqual({ 'meter.reading': 12.75 });
});

test('Done scrolls to a missing field at the end of a form of 100 fields', async ({ team, openApp }) => {
  const fields = Array.from({ length: 100 }, (_, index) => ({
    key: `point${index}`,
    label: `Point ${index}`,
    type: 'checkbox',
    required: index === 99,
  }));
  const { page } = await openForm(team, openApp, { fields });
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Tick this to complete the task')).toBeInViewport();
});

test('Finish later sends a form that lacks required answers', async ({ team, openApp }) => {
  const { task, page } = await openForm(team, openApp);
  await getInput(page, 'Notes').fill('Waiting for a part');
  await getButton(page, 'Done').click();
  await getButton(page, 'Finish later').click();
  await expect.poll(() => fetchLatestValues(team, task)).toEqual({ notes: 'Waiting for a part' });
});

test('the gallery is offered when the camera is denied', async ({ team, openApp }) => {
  const { page } = await openForm(team, openApp, { deviceSettings: { isCameraAllowed: false } });
  await getButton(page, 'Add photo with camera').click();
  const photo = { name: 'unit.jpg', mimeType: 'image/jpeg', buffer: await createTestJpeg() };
  await chooseFiles(page, getButton(getDialog(page), 'Choose from gallery'), photo);
  await expect(getButton(page, 'Open photo 1 of 1')).toBeVisible();
});

test('an image field takes no more photos than its maxItems', async ({ team, openApp }) => {
  const { page } = await openForm(team, openApp, { fields: [{ ...PHOTOS_FIELD, maxItems: 2 }] });
  await takePhotos(page, 2);
  await expect(getButton(page, /^Add photo/)).toHaveCount(0);
});

test('a file over 20 MB is refused on the phone', async ({ team, openApp }) => {
  const { page } = await openForm(team, openApp);
  await attachPdf(page, Buffer.alloc(MAX_FILE_SIZE_BYTES + 1));
  await expect(getText(page, /^That file is larger than 20 MB/)).toBeVisible();
});

test('the dispatcher sees the answers and the signature', async ({ team, openApp }) => {
  const page = await openAnswers(team, openApp, { temperature: 37.125, signature: TEST_SIGNATURE });
  await expect(getText(page, '37.125')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Signature' }).locator('path')).toHaveAttribute(
    'd',
    TEST_SIGNATURE,
  );
});

test('the dispatcher opens an attached file', async ({ team, openApp }) => {
  const file = await uploadTestFile(team.employee, { content: Buffer.from('Total: 148.00') });
  const page = await openAnswers(team, openApp, { invoice: [file.id] });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Open invoice-2291.pdf/).click(),
  ]);
  expect(await text(await download.createReadStream())).toBe('Total: 148.00');
});

test('a double tap zooms into a photo', async ({ team, openApp }) => {
  const page = await openPhotoViewer(team, openApp);
  const photo = getSheet(page).locator('img').first();
  await page.mouse.dblclick(195, 420);
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(2 * 390);
});

test('a swipe shows the next photo', async ({ team, openApp }) => {
  const page = await openPhotoViewer(team, openApp);
  await page.mouse.move(370, 420);
  await page.mouse.down();
  await page.mouse.move(20, 420, { steps: 12 });
  await page.mouse.up();
  await expect(getText(page, '2 of 2')).toBeVisible();
});
