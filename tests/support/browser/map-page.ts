import { getButton, getText, openTab } from './preview-page';

export async function openMapTab(openApp, user, options = {}) {
  const page = await openApp(user, options);
  await openTab(page, 'Map');
  return page;
}

/** Opens a task from the Board. */
export async function openTaskHistory(page, title: string) {
  await page
    .getByRole('button', { name: title })
    .first()
    .click({ position: { x: 40, y: 20 } });
  await getText(page, 'Timeline').waitFor();
}

/** Opens Check-in Review from the Board. */
export async function openCheckInReview(page) {
  await getButton(page, /^To review/).click();
  await getText(page, 'Check-in Review').waitFor();
}
