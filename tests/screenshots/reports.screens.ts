import {
  closeSheet,
  confirmPickerValue,
  getButton,
  getInput,
  getText,
  openTab,
  scrollToTop,
  updateDeviceSettings,
} from '../support/browser/preview-page';
import { captureScreen, test } from '../support/browser/screenshot-test';
import { createTestUser } from '../support/test-company';
import { createTestTask } from '../support/test-tasks';

test('reports', async ({ demo, openApp }) => {
  const page = await openApp(demo.sam);
  await openTab(page, 'Reports');
  await getText(page, 'Completed per day').waitFor();
  await captureScreen(page, 'reports');

  await scrollToTop(getText(page, 'By employee'));
  await captureScreen(page, 'reports-employees');

  await getButton(page, /^Maya Okafor/).click();
  await captureScreen(page, 'reports-employee');
  await closeSheet(page);

  await getButton(page, 'Export').click();
  await captureScreen(page, 'reports-export');
  await closeSheet(page);

  await getButton(page, 'How we count').click();
  await captureScreen(page, 'reports-definitions');
  await closeSheet(page);

  await getButton(page, 'Custom').click();
  await getButton(page, /^From/).click();
  await confirmPickerValue(page, '2020-01-01');
  await captureScreen(page, 'reports-range-too-long');

  await page.getByRole('radio', { name: 'Last 30 days' }).click();
  await getText(page, 'Completed per week').waitFor();
  await captureScreen(page, 'reports-weeks');
});

test('reports offline, empty and loading', async ({ team, openApp }) => {
  const page = await openApp(team.dispatcher, { deviceSettings: { isOffline: true } });
  await openTab(page, 'Reports');
  await getText(page, "Couldn't load the report").waitFor();
  await captureScreen(page, 'reports-offline');

  await updateDeviceSettings(page, { isOffline: false });
  await getText(page, 'No tasks on these dates').waitFor();
  await captureScreen(page, 'reports-empty');

  await page.route(/reports\/summary/, () => undefined);
  await page.getByRole('radio', { name: 'Today' }).click();
  await captureScreen(page, 'reports-loading');
});

test('reports with 500 employees and nothing completed', async ({ server, team, openApp }) => {
  await server.pool.query(
    `INSERT INTO users (company_id, email, display_name, role)
     SELECT $1, number || '@example.com', 'Technician ' || number, 'employee' FROM generate_series(1, 500) AS number`,
    [team.company.id],
  );
  const employee = await createTestUser(server, team.company, {
    displayName: 'Şükrüye Gülçin Işıl Çağlayangil Büyükkaraağaçlıoğlu İncesözlü',
  });
  for (const status of ['assigned', 'accepted', 'in_progress', 'declined', 'cancelled'])
    await createTestTask({ ...team, employee }, { status });

  const page = await openApp(team.dispatcher);
  await openTab(page, 'Reports');
  await getButton(page, 'Custom').click();
  await page.getByRole('radio', { name: 'This year' }).click();
  await getText(page, 'Completed per month').waitFor();
  await captureScreen(page, 'reports-no-completions');

  await scrollToTop(getText(page, 'By employee'));
  await captureScreen(page, 'reports-many-employees');

  await getInput(page, 'Search employees').fill('499');
  await getText(page, 'Technician 499').waitFor();
  await captureScreen(page, 'reports-search');
});
