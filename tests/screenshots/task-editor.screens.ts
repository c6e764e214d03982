import { requireSuccess } from '../support/api-client';
import { getRadio, openNewTask, openTaskAction, searchAddress } from '../support/browser/editor-page';
import {
  confirmPickerValue,
  getButton,
  getDialog,
  getInput,
  getSheet,
  getText,
  scrollToTop,
  updateDeviceSettings,
} from '../support/browser/preview-page';
import { captureScreen, test } from '../support/browser/screenshot-test';
import { createEmptyTestCompany } from '../support/test-company';
import { createTestTask, patchTask } from '../support/test-tasks';

test('new task', async ({ demo, openApp }) => {
  const page = await openApp(demo.sam);
  await openNewTask(page, 'No heating at the clinic');
  await getButton(page, /^Address: /).click();
  await getText(page, 'Saved sites').waitFor();
  await captureScreen(page, 'task-editor-saved-sites');

  const { sites } = await requireSuccess(demo.sam.api.get('/sites'));
  await getInput(page, 'Search for an address').fill(sites[0].address.split(',')[0]);
  await getButton(page, /Exact match$/).waitFor();
  await captureScreen(page, 'task-editor-address-search');

  await getButton(page, /Exact match$/).click();
  await getRadio(page, 'Urgent').click();
  await getButton(page, 'Suggest nearest').click();
  await page.getByRole('radio', { name: 'open task', checked: true }).waitFor();
  await captureScreen(page, 'task-editor');

  await getButton(page, 'Move the pin').click();
  await captureScreen(page, 'task-editor-pin');
  await getButton(page, 'Confirm pin').click();

  await getButton(page, /^Form/).click();
  await captureScreen(page, 'task-editor-forms');
  await getRadio(page, 'Service report').click();

  await getButton(page, /^Repeat/).click();
  await getRadio(page, 'Weekly').click();
  await page.getByRole('checkbox', { checked: false }).first().click();
  await getButton(page, /^Increase/).click();
  await page.getByRole('switch', { name: 'Ends on a date' }).click();
  await captureScreen(page, 'task-editor-repeat');
  await getButton(page, 'Done').click();

  await scrollToTop(getText(page, 'Client'));
  await captureScreen(page, 'task-editor-client');
  await getButton(page, /^More options/).click();
  await scrollToTop(getButton(page, /^Form/));
  await captureScreen(page, 'task-editor-options');
});

test('new task in an empty company without a map', async ({ server, openApp }) => {
  const { admin } = await createEmptyTestCompany(server);
  const page = await openApp(admin, { deviceSettings: { hasMapsKey: false } });
  await getButton(page, 'New task').click();
  await getButton(page, 'Save').click();
  await getText(page, 'Enter a title').waitFor();
  await captureScreen(page, 'task-editor-errors');

  await getInput(page, 'Title').fill('Ежеквартальное техническое обслуживание холодильных камер склада');
  await searchAddress(page, 'Промзона Северная, склад №4, ворота Б, вход со стороны путей');
  await getText(page, /^We don't know this address yet/).waitFor();
  await captureScreen(page, 'task-editor-unknown-address');

  await getButton(page, /^Set the pin myself/).click();
  await getInput(page, 'Latitude').fill('38.5');
  await getInput(page, 'Longitude').fill('-77.25');
  await captureScreen(page, 'task-editor-coordinates');
  await getButton(page, 'Confirm pin').click();

  await getButton(page, /^From: /).click();
  await confirmPickerValue(page, '23:30');
  await updateDeviceSettings(page, { isOffline: true });
  await getButton(page, 'Save').click();
  await getText(page, /^Not saved/).waitFor();
  await captureScreen(page, 'task-editor-offline');
});

test('concurrent edit', async ({ team, openApp }) => {
  const task = await createTestTask(team, { status: 'accepted' });
  const page = await openApp(team.dispatcher);
  await openTaskAction(page, task.title, 'Edit');
  await getInput(page, 'Title').fill('Repair both walk-in coolers');
  await patchTask(team.admin, task, { priority: 'high', clientPhone: '(202) 555-0142' });
  await getButton(page, /^Alex Kim changed/).waitFor();
  await captureScreen(page, 'task-editor-conflict');

  await getButton(page, /^Alex Kim changed/).click();
  await captureScreen(page, 'task-editor-conflict-details');
  await getButton(getSheet(page), 'Keep editing').click();

  await getRadio(page, 'Diego Ramos').click();
  await getButton(page, 'Save').click();
  await getDialog(page).waitFor();
  await captureScreen(page, 'task-editor-replacement');
});

test('edit, duplicate and replace a task', async ({ team, openApp }) => {
  const task = await createTestTask(team, { status: 'accepted' });
  const page = await openApp(team.dispatcher);
  await openTaskAction(page, task.title, 'Edit');
  await getInput(page, 'Title').waitFor();
  await captureScreen(page, 'task-editor-edit');
  await getButton(page, 'Back').click();

  await getButton(page, 'Task actions').click();
  await getButton(page, 'Duplicate').click();
  await getInput(page, 'Title').waitFor();
  await captureScreen(page, 'task-editor-duplicate');
  await getButton(page, 'Back').click();

  await getButton(page, 'Task actions').click();
  await getButton(page, /^Give to someone else/).click();
  await getRadio(page, 'Diego Ramos').click();
  await captureScreen(page, 'task-history-replacement');
});
