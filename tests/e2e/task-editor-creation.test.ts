import { expect } from '@playwright/test';
import { loadBundledLocalities } from '@waypost/backend/modules/geocoding/localities';
import { offsetPoint } from '@waypost/domain/geo';
import { test as browserTest } from '../support/browser/browser-test';
import {
  chooseExactAddress,
  getRadio,
  importTestAddress,
  fetchTasks,
  openNewTask,
  saveTask,
  searchAddress,
  setPinOnMap,
} from '../support/browser/editor-page';
import {
  closeSheet,
  confirmPickerValue,
  getButton,
  getDialog,
  getInput,
  getText,
} from '../support/browser/preview-page';
import { createTestTemplate } from '../support/test-forms';
import { TEST_SITE } from '../support/test-tasks';
import { getTimeMinutesAgo, reportPosition } from '../support/test-tracking';

const test = browserTest.extend({
  async openEditor({ server, team, openApp }, provideFixture) {
    await importTestAddress(server);
    await provideFixture(async (options) => {
      const page = await openApp(team.dispatcher, options);
      await openNewTask(page, 'Fix the boiler');
      return page;
    });
  },
});

async function saveAndFetchTask(page, team) {
  await saveTask(page);
  return (await fetchTasks(team))[0];
}

test('saves every field', async ({ team, openEditor }) => {
  const template = await createTestTemplate(team.admin);
  const page = await openEditor();
  await chooseExactAddress(page);
  await getRadio(page, 'Urgent').click();
  await getRadio(page, 'Diego Ramos').click();
  await getInput(page, 'Client').fill('Dupont Clinic');
  await getInput(page, 'Phone').fill('+1 202 555 0142');
  await getInput(page, 'Comments').fill('Ring twice');
  await getButton(page, /^Form/).click();
  await getRadio(page, 'Service report').click();
  await getButton(page, /^More options/).click();
  await getInput(page, 'Time on site').fill('45');
  await getInput(page, 'Check-in radius').fill('60');
  await getInput(page, 'Reference').fill('WO-17');
  expect(await saveAndFetchTask(page, team)).toMatchObject({
    title: 'Fix the boiler',
    address: expect.stringMatching(/^1420 P Street Northwest/),
    ...TEST_SITE,
    priority: 'urgent',
    assigneeId: team.otherEmployee.id,
    clientName: 'Dupont Clinic',
    clientPhone: '+1 202 555 0142',
    comments: 'Ring twice',
    templateId: template.id,
    serviceDurationMinutes: 45,
    checkInRadiusM: 60,
    reference: 'WO-17',
  });
});

test('names the inputs that block saving', async ({ openEditor }) => {
  const page = await openEditor();
  await getButton(page, /^More options/).click();
  await getInput(page, 'Check-in radius').fill('5');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Check the address and check-in radius.')).toBeVisible();
});

test('has the dispatcher confirm the pin of an uncertain match', async ({ team, openEditor }) => {
  const page = await openEditor();
  await searchAddress(page, '9000 P Street Northwest');
  await getButton(page, /Street only · confirm the pin$/).click();
  await getButton(page, 'Confirm pin').click();
  expect(await saveAndFetchTask(page, team)).toMatchObject({ address: '9000 P Street Northwest' });
});

test("does not offer a town's centre as the pin", async ({ server, openEditor }) => {
  await loadBundledLocalities(server.pool, server.logger);
  const page = await openEditor();
  await searchAddress(page, '40 West Street, Annapolis');
  await getButton(page, /^Annapolis, Maryland/).click();
  await expect(getButton(page, 'Tap the map to set the pin')).toBeDisabled();
});

test('saves an unknown address unchanged, with a pin set on the map', async ({ team, openEditor }) => {
  const page = await openEditor();
  await searchAddress(page, 'Склад №4, ворота Б');
  await getButton(page, /^Set the pin myself/).click();
  await setPinOnMap(page);
  expect(await saveAndFetchTask(page, team)).toMatchObject({ address: 'Склад №4, ворота Б' });
});

test('takes coordinates in a build without a map', async ({ team, openEditor }) => {
  const page = await openEditor({ deviceSettings: { hasMapsKey: false } });
  await searchAddress(page, 'Pump house 7');
  await getButton(page, /^Set the pin myself/).click();
  await getInput(page, 'Latitude').fill('38.5');
  await getInput(page, 'Longitude').fill('-77.25');
  await getButton(page, 'Confirm pin').click();
  expect(await saveAndFetchTask(page, team)).toMatchObject({ lat: 38.5, lng: -77.25 });
});

test('does not put an edited address text on the previous pin', async ({ openEditor }) => {
  const page = await openEditor();
  await chooseExactAddress(page);
  await searchAddress(page, '77 Somewhere Else');
  await closeSheet(page);
  await getButton(getDialog(page), 'Discard').click();
  await expect(getButton(page, /^Address: 1420 P Street/)).toBeVisible();
});

test("saves a window over midnight in the company's timezone, not the phone's", async ({
  team,
  openEditor,
}) => {
  const page = await openEditor({ timezoneId: 'Asia/Tokyo' });
  await chooseExactAddress(page);
  for (const [label, value] of [
    ['Date', '2030-01-15'],
    ['From', '22:00'],
    ['To', '02:00'],
  ]) {
    await getButton(page, new RegExp(`^${label}: `)).click();
    await confirmPickerValue(page, value);
  }
  expect(await saveAndFetchTask(page, team)).toMatchObject({
    windowStart: '2030-01-16T03:00:00.000Z',
    windowEnd: '2030-01-16T07:00:00.000Z',
  });
});

test.describe('with an old position at the site and a recent one 2 km away', () => {
  test.beforeEach(async ({ server, team }) => {
    await reportPosition(team.otherEmployee, { at: getTimeMinutesAgo(server, 45) });
    await reportPosition(team.employee, offsetPoint(TEST_SITE, 2000, 0));
  });

  test('lists the old position last', async ({ openEditor }) => {
    const page = await openEditor();
    await chooseExactAddress(page);
    await expect(getRadio(page, 'open tasks')).toHaveText([/Maya Okafor.*2\skm/, /Diego Ramos.*45 min ago/]);
  });

  test('"Suggest nearest" chooses the recent position', async ({ openEditor }) => {
    const page = await openEditor();
    await chooseExactAddress(page);
    await getButton(page, 'Suggest nearest').click();
    await expect(getRadio(page, 'Maya Okafor')).toBeChecked();
  });
});

test('finds an assignee among 500 employees', async ({ server, team, openEditor }) => {
  await server.pool.query(
    `INSERT INTO users (company_id, email, display_name, role, is_admin, active)
     SELECT $1, index || '@example.com', 'Courier ' || index, 'employee', false, true FROM generate_series(1, 498) AS index`,
    [team.company.id],
  );
  const page = await openEditor();
  await getButton(page, 'All 500 employees').click();
  await getInput(page, 'Search employees').fill('497');
  await getRadio(page, 'Courier 497').click();
  await expect(getRadio(page, 'Courier 497')).toBeChecked();
});

test('creates one task when Save is repeated after a lost response', async ({ server, team, openEditor }) => {
  const page = await openEditor();
  await chooseExactAddress(page);
  await page.route(`${server.url}/tasks`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, 'Save').click();
  await expect(getText(page, /^Not saved\. Can't reach Waypost/)).toBeVisible();
  await saveTask(page);
  expect(await fetchTasks(team)).toMatchObject([{ title: 'Fix the boiler' }]);
});

test('asks before discarding typed input', async ({ openEditor }) => {
  const page = await openEditor();
  await getButton(page, 'Back').click();
  await getButton(getDialog(page), 'Keep editing').click();
  await expect(getInput(page, 'Title')).toHaveValue('Fix the boiler');
});
