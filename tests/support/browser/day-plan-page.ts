import { openBoardTool } from './editor-page';
import { confirmPickerValue, getButton, getSheet } from './preview-page';

/** Opens the set-up from the Board. Without `date`, it keeps the default. */
export async function openPlanSetup(page, date?: string) {
  await openBoardTool(page, 'Plan the day');
  await getButton(page, 'Plan routes').waitFor();
  if (date) await choosePlanDate(page, date);
}

export async function choosePlanDate(page, date: string) {
  await getButton(page, /^Date: /).click();
  await confirmPickerValue(page, date);
}

export async function planRoutes(page) {
  await getButton(page, 'Plan routes').click();
  await getButton(page, 'Change settings').waitFor();
}

export function getRouteCard(page, { displayName }) {
  return getButton(page, new RegExp(`^${displayName}, \\d+ stop`));
}

export function getStopCard(page, title: string) {
  return getButton(page, new RegExp(`^Stop \\d+, ${title}, arrives`));
}

export async function chooseStopAction(page, title: string, actionName: string) {
  await getStopCard(page, title).click();
  await getButton(getSheet(page), new RegExp(`^${actionName}`)).click();
}
