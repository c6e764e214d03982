import { drawSitePhoto, PHOTO_NAMES } from '@waypost/dev-server/seed/site-photos';
import sharp from 'sharp';
import { chooseFiles } from './form-page';
import { getButton, getInput, getSheet, getText } from './preview-page';

/** The card on the employee's Tasks tab. Its name goes on with the status and the delivery state. */
export function getTaskCard(page, { title }) {
  return page.getByRole('button', { name: `${title}, ` });
}

export function getTimelineEntries(page) {
  return page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
}

/** Fills the text field and the photos of the open action sheet. */
export async function fillNote(page, { text = '', photoCount = 0 }) {
  await getInput(getSheet(page), /^(Comment|Reason)/).fill(text);
  if (photoCount === 0) return;
  const files = PHOTO_NAMES.slice(0, photoCount).map(async (name) => ({
    name: `${name}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await sharp(Buffer.from(drawSitePhoto(name)))
      .jpeg()
      .toBuffer(),
  }));
  await chooseFiles(page, getButton(page, 'Add photos from gallery'), await Promise.all(files));
  await getText(page, `Photos · ${photoCount} of 10`).waitFor();
}

/** Opens an action sheet on Task Detail, fills it and submits it. */
export async function submitNote(page, openLabel: string, submitLabel: string, note = {}) {
  await getButton(page, openLabel).click();
  await fillNote(page, note);
  await getButton(page, submitLabel).click();
  await getButton(page, submitLabel).waitFor({ state: 'hidden' });
}

export function addComment(page, note) {
  return submitNote(page, 'Add comment', 'Save comment', note);
}

export function completeTask(page, note = {}) {
  return submitNote(page, 'Complete', 'Complete task', note);
}

export async function waitForToastToClose(page) {
  const toast = page.locator('[role="status"]:not([aria-label])');
  await toast.waitFor();
  await toast.waitFor({ state: 'hidden' });
}
