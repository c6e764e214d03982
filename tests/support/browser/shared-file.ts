import { readFile } from 'node:fs/promises';

/** Clicks `button`, and reads the download that stands in for the share sheet in the preview. */
export async function readSharedFile(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}
