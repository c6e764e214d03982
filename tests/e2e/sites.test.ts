import { expect } from '@playwright/test';
import { test } from '../support/browser/browser-test';
import {
  chooseExactAddress,
  importTestAddress,
  fetchTasks,
  openBoardTool,
  openNewTask,
  saveTask,
  searchAddress,
} from '../support/browser/editor-page';
import { getButton, getDialog, getInput, getText } from '../support/browser/preview-page';
import { createTestSite } from '../support/test-sites';

async function openSite(openApp, team) {
  await createTestSite(team.dispatcher);
  const page = await openApp(team.dispatcher);
  await openBoardTool(page, 'Saved sites');
  await getButton(page, /^Café Müller/).click();
  return page;
}

async function openNewTaskAtSite(openApp, team) {
  const page = await openApp(team.dispatcher);
  await openNewTask(page, 'Descale the boiler');
  await getInput(page, 'Comments').fill('Bring a ladder');
  await searchAddress(page, 'muller');
  await getButton(page, /^Café Müller/).click();
  return page;
}

test('creates a site', async ({ server, team, openApp }) => {
  await importTestAddress(server);
  const page = await openApp(team.dispatcher);
  await openBoardTool(page, 'Saved sites');
  await getText(page, 'No saved sites').waitFor();
  await getButton(page, 'New site').click();
  await getInput(page, 'Client').fill('Dupont Clinic');
  await chooseExactAddress(page);
  await getButton(page, 'Save site').click();
  await expect(getButton(page, /^Dupont Clinic, 1420 P Street/)).toBeVisible();
});

test('a saved site fills in a task, and adds its access notes to the typed comments', async ({
  team,
  openApp,
}) => {
  const { id, clientName, clientPhone, address, lat, lng, checkInRadiusM } = await createTestSite(
    team.dispatcher,
  );
  await saveTask(await openNewTaskAtSite(openApp, team));
  expect(await fetchTasks(team)).toMatchObject([
    {
      siteId: id,
      clientName,
      clientPhone,
      address,
      lat,
      lng,
      checkInRadiusM,
      comments: 'Bring a ladder\nGate code 4417',
    },
  ]);
});

test('another address takes the site and its access notes off the task', async ({
  server,
  team,
  openApp,
}) => {
  await importTestAddress(server);
  await createTestSite(team.dispatcher);
  const page = await openNewTaskAtSite(openApp, team);
  await searchAddress(page, '1420 p st nw');
  await getButton(page, /^1420 P Street.*Exact match$/).click();
  await saveTask(page);
  expect(await fetchTasks(team)).toMatchObject([{ siteId: null, comments: 'Bring a ladder' }]);
});

test('saves a site from the Task Editor and links the task to it', async ({ server, team, openApp }) => {
  await importTestAddress(server);
  const page = await openApp(team.dispatcher);
  await openNewTask(page, 'Descale the boiler');
  await chooseExactAddress(page);
  await getInput(page, 'Client').fill('Dupont Clinic');
  await getButton(page, 'Save as a site').click();
  await getButton(page, 'Save site').click();
  await saveTask(page);
  const [task] = await fetchTasks(team);
  expect((await team.dispatcher.api.get('/sites')).body.sites).toMatchObject([
    { id: task.siteId, clientName: 'Dupont Clinic' },
  ]);
});

test('a task created at a site appears in its visit history', async ({ team, openApp }) => {
  const page = await openSite(openApp, team);
  await getButton(page, 'New task here').click();
  await getInput(page, 'Title').fill('Descale the boiler');
  await saveTask(page);
  await expect(getButton(page, /, Descale the boiler, Draft$/)).toBeVisible();
});

test('edits a site', async ({ team, openApp }) => {
  const page = await openSite(openApp, team);
  await getButton(page, 'Edit').click();
  await getInput(page, 'Client').fill('Café Schmidt');
  await getButton(page, 'Save site').click();
  await expect(page.getByRole('heading', { name: 'Café Schmidt' })).toBeVisible();
});

test('archives a site', async ({ team, openApp }) => {
  const page = await openSite(openApp, team);
  await getButton(page, 'Archive site').click();
  await getButton(getDialog(page), 'Archive').click();
  await expect(getText(page, 'No saved sites')).toBeVisible();
});
