import { expect } from '@playwright/test';
import iconv from 'iconv-lite';
import { test } from '../support/browser/browser-test';
import { getRadio, importTestAddress, fetchTasks, setPinOnMap } from '../support/browser/editor-page';
import {
  chooseImportFile,
  interceptImportRequest,
  matchColumn,
  openImportScreen,
} from '../support/browser/import-page';
import { getButton, getText } from '../support/browser/preview-page';
import { readSharedFile } from '../support/browser/shared-file';
import {
  buildImportCsv,
  buildNumberedRows,
  countCompanyTasks,
  importFile,
  WITHOUT_COORDINATES,
} from '../support/test-imports';
import { TEST_SITE } from '../support/test-tasks';

async function previewFile(openApp, team, content) {
  const page = await openImportScreen(openApp, team.dispatcher);
  await chooseImportFile(page, content);
  return page;
}

async function commitImport(page) {
  await getButton(page, /^Import \d+ tasks?$/).click();
  await getText(page, /^\d+ tasks? imported$/).waitFor();
}

test('imports the sample file', async ({ server, team, openApp }) => {
  const page = await openImportScreen(openApp, team.dispatcher);
  const { content } = await readSharedFile(page, getButton(page, 'Get a sample file'));
  await chooseImportFile(page, content);
  await commitImport(page);
  await getButton(page, 'Back to the Board').click();
  await getButton(page, 'More').waitFor();
  expect(await countCompanyTasks(server, team.company)).toBe(2);
});

test('offers nothing to import from a file that was imported before', async ({ team, openApp }) => {
  await importFile(team.admin, buildImportCsv());
  const page = await previewFile(openApp, team, buildImportCsv());
  await expect(getText(page, 'Row 2 · Task #1001')).toBeVisible();
  await expect(getText(page, 'Every row of this file is already imported.')).toBeVisible();
});

test('imports a file with unknown headers once its columns are matched', async ({
  server,
  team,
  openApp,
}) => {
  await importTestAddress(server);
  const page = await previewFile(
    openApp,
    team,
    'What;Where;When\nFix fan;1420 P St NW, Washington;25.03.2031\n',
  );
  await getButton(page, 'Match columns').click();
  await matchColumn(page, 'What', 'Title');
  await matchColumn(page, 'Where', 'Address');
  await matchColumn(page, 'When', 'Date');
  await getButton(page, 'Apply').click();
  await commitImport(page);
  expect(await fetchTasks(team)).toMatchObject([{ title: 'Fix fan', ...TEST_SITE }]);
});

test('asks whether the day or the month comes first', async ({ team, openApp }) => {
  const page = await previewFile(openApp, team, buildImportCsv([{ Date: '04/05/2031' }]));
  await getRadio(page, 'May 4, 2031').click();
  await getButton(page, 'Continue').click();
  await commitImport(page);
  expect(await fetchTasks(team)).toMatchObject([{ windowStart: '2031-05-04T13:00:00.000Z' }]);
});

test('asks for the encoding of a file in a Windows code page', async ({ team, openApp }) => {
  const page = await previewFile(
    openApp,
    team,
    iconv.encode(buildImportCsv([{ Title: 'Котёл', Client: '' }]), 'windows-1251'),
  );
  await getRadio(page, 'Котёл').click();
  await getButton(page, 'Continue').click();
  await commitImport(page);
  expect(await fetchTasks(team)).toMatchObject([{ title: 'Котёл' }]);
});

test('one pin fixes every row with the same unknown address', async ({ team, openApp }) => {
  const unknownAddress = { Address: 'Behind the old mill', ...WITHOUT_COORDINATES };
  const page = await previewFile(openApp, team, buildImportCsv([unknownAddress, unknownAddress, {}]));
  await getButton(page, 'Set the pin for row 2').click();
  await setPinOnMap(page);
  await commitImport(page);
  expect(await fetchTasks(team)).toHaveLength(3);
});

test('the problems filter finds a bad row among thousands', async ({ team, openApp }) => {
  const page = await previewFile(
    openApp,
    team,
    buildImportCsv([...buildNumberedRows(4999), { Date: 'soon' }]),
  );
  await getRadio(page, 'Problems · 1').click();
  await expect(getText(page, /^Row 5001, Date: “soon” is not a date/)).toBeVisible();
});

test('continues without duplicates after the response to a batch is lost', async ({
  server,
  team,
  openApp,
}) => {
  const page = await previewFile(openApp, team, buildImportCsv(buildNumberedRows(600)));
  const { pendingRoute } = await interceptImportRequest(page, 'batches', 1);
  await getButton(page, 'Import 600 tasks').click();
  const route = await pendingRoute;
  await route.fetch();
  await route.abort();
  await getText(page, 'Import stopped after 250 tasks').waitFor();
  await commitImport(page);
  expect(await countCompanyTasks(server, team.company)).toBe(600);
});

test('says why a file is refused', async ({ team, openApp }) => {
  const page = await previewFile(openApp, team, 'Title,Address,Date\n');
  await expect(getText(page, 'The file has no tasks below its column names.')).toBeVisible();
});
