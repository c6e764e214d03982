import { openCheckInReview, openMapTab } from '../support/browser/map-page';
import { getButton, getSheet, getText, openTab, updateDeviceSettings } from '../support/browser/preview-page';
import { captureScreen, test } from '../support/browser/screenshot-test';
import { populateCity } from '../support/test-maps';

const OFFLINE = { deviceSettings: { isOffline: true } };
const WITHOUT_MAPS_KEY = { deviceSettings: { hasMapsKey: false } };

test('live map', async ({ demo, openApp }) => {
  const page = await openMapTab(openApp, demo.sam);
  await getButton(page, 'Diego Ramos').waitFor();
  await captureScreen(page, 'live-map');

  await getButton(page, 'Diego Ramos').click();
  await captureScreen(page, 'live-map-employee');

  await getButton(page, 'Find on the map').click();
  await captureScreen(page, 'live-map-search');

  await getSheet(page).getByRole('radio', { name: 'Tasks' }).click();
  await getButton(getSheet(page), /^Install thermostat/).click();
  await updateDeviceSettings(page, { isOffline: true });
  await captureScreen(page, 'live-map-task-offline');
});

test('live map of a large company', async ({ server, team, openApp }) => {
  test.slow();
  await populateCity(server, team, { employeeCount: 500, taskCount: 2000 });
  const page = await openMapTab(openApp, team.dispatcher);
  await getText(page, '500 on shift').waitFor();
  await captureScreen(page, 'live-map-clusters');
});

test('maps without data', async ({ team, openApp }) => {
  const page = await openMapTab(openApp, team.dispatcher, OFFLINE);
  await getText(page, "Couldn't load the map").waitFor();
  await captureScreen(page, 'live-map-error');

  await updateDeviceSettings(page, { isOffline: false });
  await getText(page, 'Nothing on the map yet').waitFor();
  await captureScreen(page, 'live-map-empty');

  const employeePage = await openMapTab(openApp, team.employee, OFFLINE);
  await getButton(employeePage, 'Retry').waitFor();
  await captureScreen(employeePage, 'employee-map-error');

  await updateDeviceSettings(employeePage, { isOffline: false });
  await getText(employeePage, 'No places to visit').waitFor();
  await captureScreen(employeePage, 'employee-map-empty');
});

test('maps while loading', async ({ server, team, openApp }) => {
  const page = await openMapTab(openApp, team.dispatcher, OFFLINE);
  await page.route(`${server.url}/map-tasks*`, () => undefined);
  await updateDeviceSettings(page, { isOffline: false });
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'live-map-loading');

  const employeePage = await openMapTab(openApp, team.employee, OFFLINE);
  await employeePage.route(`${server.url}/me/tasks`, () => undefined);
  await updateDeviceSettings(employeePage, { isOffline: false });
  await employeePage.reload();
  await openTab(employeePage, 'Map');
  await captureScreen(employeePage, 'employee-map-loading');
});

test('check-in review without data', async ({ server, demo, openApp }) => {
  const page = await openApp(demo.sam);
  const stalledRoute = new Promise((resolve) => void page.route(`${server.url}/check-ins*`, resolve));
  await openCheckInReview(page);
  await captureScreen(page, 'check-in-review-loading');

  await (await stalledRoute).abort();
  await getText(page, "Couldn't load the check-ins").waitFor();
  await captureScreen(page, 'check-in-review-error');
});

test('employee map', async ({ demo, openApp }) => {
  const page = await openMapTab(openApp, demo.maya);
  await page.getByLabel('Your position').waitFor();
  await captureScreen(page, 'employee-map');

  const deniedPage = await openMapTab(openApp, demo.maya, {
    deviceSettings: { locationAccess: 'foreground_denied' },
  });
  await getButton(deniedPage, 'Show everything').waitFor();
  await captureScreen(deniedPage, 'employee-map-location-denied');
});

test('build without a Maps key', async ({ demo, openApp }) => {
  const page = await openMapTab(openApp, demo.sam, WITHOUT_MAPS_KEY);
  await getButton(page, 'Current task: Replace rooftop fan').waitFor();
  await captureScreen(page, 'live-map-no-key');

  const employeePage = await openMapTab(openApp, demo.maya, WITHOUT_MAPS_KEY);
  await getButton(employeePage, /^Navigate to/)
    .first()
    .waitFor();
  await captureScreen(employeePage, 'employee-map-no-key');
});

test('check-in review', async ({ demo, openApp }) => {
  const page = await openApp(demo.sam);
  await openCheckInReview(page);
  await getText(page, 'Diego Ramos').waitFor();
  await captureScreen(page, 'check-in-review');

  await getButton(page.getByLabel('Check-in at Replace rooftop fan'), 'Reject').click();
  await captureScreen(page, 'check-in-review-reject');

  await getButton(page, 'Reject check-in').click();
  await getText(page, '1 waiting').waitFor();
  await getButton(page, 'Confirm').click();
  await getText(page, 'Nothing to review').waitFor();
  await captureScreen(page, 'check-in-review-empty');
});
