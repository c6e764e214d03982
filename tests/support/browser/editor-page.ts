import { importAddresses } from '@waypost/backend/modules/geocoding/import/address-import.service';
import { requireSuccess } from '../api-client';
import { TEST_SITE } from '../test-tasks';
import { openTaskHistory } from './map-page';
import { getButton, getInput, getSheet } from './preview-page';

/** Imports "1420 P Street Northwest" into the geocoder, at TEST_SITE. */
export function importTestAddress(server) {
  const address = { number: '1420', street: 'P Street Northwest', city: 'Washington', postcode: '20005' };
  return importAddresses(server.pool, [{ origin: 'test', region: 'DC', ...address, ...TEST_SITE }]);
}

export async function openNewTask(page, title: string) {
  await getButton(page, 'New task').click();
  await getInput(page, 'Title').fill(title);
}

/** Opens a task from the Board, and chooses one of its actions. */
export async function openTaskAction(page, title: string, actionName: string | RegExp) {
  await openTaskHistory(page, title);
  await getButton(page, 'Task actions').click();
  await getButton(getSheet(page), actionName).click();
}

export async function openBoardTool(page, name: string) {
  await getButton(page, 'More').click();
  await getButton(page, new RegExp(`^${name}`)).click();
}

export async function searchAddress(page, text: string) {
  await getButton(page, /^Address: /)
    .last()
    .click();
  await getInput(page, 'Search for an address').fill(text);
}

export async function chooseExactAddress(page, text = '1420 p st nw') {
  await searchAddress(page, text);
  await getButton(page, /Exact match$/).click();
}

export async function setPinOnMap(page) {
  await page.getByLabel('Map for the pin').click({ position: { x: 60, y: 60 } });
  await getButton(page, 'Confirm pin').click();
}

export function getRadio(page, name: string) {
  return page.getByRole('radio', { name });
}

function waitForEditorToClose(page) {
  return page.getByLabel('Title', { exact: true }).and(page.locator('input')).waitFor({ state: 'detached' });
}

export async function saveTask(page, buttonName: string | RegExp = 'Save') {
  await getButton(page, buttonName).click();
  await waitForEditorToClose(page);
}

/** In the order of their creation. */
export async function fetchTasks({ admin }) {
  const { tasks } = await requireSuccess(admin.api.get('/tasks'));
  return tasks.sort((first, second) => first.number - second.number);
}
