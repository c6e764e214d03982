import iconv from 'iconv-lite';
import { getRadio, importTestAddress } from '../support/browser/editor-page';
import {
  chooseImportFile,
  interceptImportRequest,
  matchColumn,
  openImportScreen,
} from '../support/browser/import-page';
import { getButton, getText, updateDeviceSettings } from '../support/browser/preview-page';
import { captureScreen, test } from '../support/browser/screenshot-test';
import { buildImportCsv, buildNumberedRows, WITHOUT_COORDINATES } from '../support/test-imports';

const MIXED_ROWS = [
  { Assignee: 'Maya Okafor', Reference: 'WO-1001', Comments: 'Ask for the roof key' },
  {
    Title: 'Плановое обслуживание вентиляции и замена фильтров на крыше',
    Client: 'Александра Преображенская',
    Priority: '',
  },
  {
    Title: 'Inspect gas line',
    Address: 'P Street NW, Washington',
    Priority: 'Urgent',
    ...WITHOUT_COORDINATES,
  },
  { Title: 'Flush water heater', Date: '31/02/2031', Assignee: 'Jon', Priority: '' },
  ...buildNumberedRows(308),
];

test('task import: choosing a file', async ({ team, openApp }) => {
  const page = await openImportScreen(openApp, team.dispatcher);
  await getButton(page, 'Choose a file').waitFor();
  await captureScreen(page, 'import-start');
  await updateDeviceSettings(page, { isOffline: true });
  await captureScreen(page, 'import-offline');
  await updateDeviceSettings(page, { isOffline: false });

  await chooseImportFile(page, Buffer.from('504b03041400', 'hex'));
  await getText(page, "This file can't be imported").waitFor();
  await captureScreen(page, 'import-refused');

  const preview = await interceptImportRequest(page, 'preview');
  const locations = await interceptImportRequest(page, 'locations', 2);
  const rows = buildNumberedRows(312).map((row, index) => ({
    ...row,
    Address: `${index + 1} P Street NW`,
    ...WITHOUT_COORDINATES,
  }));
  await chooseImportFile(page, buildImportCsv(rows), 'Choose another file');
  await captureScreen(page, 'import-reading');
  await (await preview.pendingRoute).continue();
  const locationsRoute = await locations.pendingRoute;
  await captureScreen(page, 'import-geocoding');
  await locationsRoute.abort();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'import-error');
});

test('task import: questions', async ({ team, openApp }) => {
  const page = await openImportScreen(openApp, team.dispatcher);
  const content = buildImportCsv([{ Date: '04/05/2021', Client: 'Anna Wałęsa', Zone: 'North' }]).replace(
    'Title',
    'Work to do',
  );
  await chooseImportFile(page, iconv.encode(content, 'windows-1250'));
  await getButton(page, 'Choose a spelling').waitFor();
  await captureScreen(page, 'import-encoding');
  await getRadio(page, 'Central European').click();
  await getButton(page, 'Continue').click();

  await getButton(page, 'Match columns').waitFor();
  await captureScreen(page, 'import-columns-missing');
  await getButton(page, 'Match columns').click();
  await captureScreen(page, 'import-columns');
  await matchColumn(page, 'Work to do', 'Title');
  await getButton(page, 'Work to do: Title').click();
  await captureScreen(page, 'import-column-field');
  await getRadio(page, 'Title').click();
  await getButton(page, 'Apply').click();

  await getRadio(page, 'Day first').click();
  await captureScreen(page, 'import-date-order');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Import 1 task').waitFor();
  await captureScreen(page, 'import-notices');
  await getButton(page, 'File settings').click();
  await captureScreen(page, 'import-settings');
});

test('task import: review and commit', async ({ server, team, openApp }) => {
  await importTestAddress(server);
  const page = await openImportScreen(openApp, team.dispatcher);
  await chooseImportFile(page, buildImportCsv(MIXED_ROWS));
  await getText(page, 'Row 2').waitFor();
  await captureScreen(page, 'import-preview');
  await getRadio(page, 'Problems').click();
  await captureScreen(page, 'import-problems');
  await getButton(page, 'Set the pin for row 4').click();
  await captureScreen(page, 'import-pin');
  await getButton(page, 'Confirm pin').click();

  const { pendingRoute } = await interceptImportRequest(page, 'batches', 1);
  await getButton(page, 'Import 311 tasks').click();
  const batchRoute = await pendingRoute;
  await captureScreen(page, 'import-committing');
  await batchRoute.abort();
  await getRadio(page, 'All').click();
  await captureScreen(page, 'import-stopped');
  await getButton(page, 'Import 61 tasks').click();
  await getText(page, '311 tasks imported').waitFor();
  await captureScreen(page, 'import-result');
});
