import { getButton, getSheet } from './preview-page';

export async function openTaskForm(page, taskTitle = 'Repair walk-in cooler') {
  await getButton(page, new RegExp(`^${taskTitle}`)).click();
  await getButton(page, /fields? filled$/).click();
}

/** The screen must have one photo picker, which has no photos yet. */
export async function takePhotos(page, photoCount: number) {
  for (let photoNumber = 1; photoNumber <= photoCount; photoNumber++) {
    await getButton(page, 'Add photo with camera').click();
    await getButton(page, `Remove photo ${photoNumber}`).waitFor();
  }
}

/** Answers the file dialog that `button` opens. */
export async function chooseFiles(page, button, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(files);
}

export function attachPdf(page, buffer: Buffer) {
  return chooseFiles(page, getButton(page, 'Attach a file'), {
    name: 'invoice-2291.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
}

export async function chooseOption(page, fieldLabel: string, option: string) {
  await getButton(page, new RegExp(`^${fieldLabel}`)).click();
  await getButton(getSheet(page), option).click();
}

/** Draws a row of loops on the open signature pad. */
export async function drawSignature(page) {
  const pad = page.getByRole('group', { name: 'Signature pad' });
  await pad.hover({ position: { x: 40, y: 140 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (let angle = 0; angle < 26; angle += 0.5) {
    const rise = (1 - Math.cos(angle)) * (48 - angle);
    await page.mouse.move(x + 40 + angle * 9 + 20 * Math.sin(angle), y + 140 - rise);
  }
  await page.mouse.up();
}

/** Resolves once the page shows `imageCount` decoded images. */
export function waitForImages(page, imageCount: number) {
  return page.waitForFunction(
    (count) => [...document.images].filter((image) => image.naturalWidth > 0).length >= count,
    imageCount,
  );
}
