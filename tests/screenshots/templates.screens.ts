import {
  getButton,
  getDialog,
  getSheet,
  getText,
  openTab,
  updateDeviceSettings,
} from '../support/browser/preview-page';
import { captureScreen, test } from '../support/browser/screenshot-test';
import { createTestTemplate, LONG_TEXT_TEMPLATE, putTemplate } from '../support/test-forms';

test('templates', async ({ demo, openApp }) => {
  const page = await openApp(demo.alex);
  await openTab(page, 'Templates');
  await getText(page, 'Service report').waitFor();
  await captureScreen(page, 'templates');

  await getButton(page, 'More actions for Service report').click();
  await captureScreen(page, 'templates-menu');

  await getButton(getSheet(page), 'Archive').click();
  await captureScreen(page, 'templates-archive');

  await getButton(getDialog(page), 'Cancel').click();
  await getButton(page, /^Service report,/).click();
  await captureScreen(page, 'template-editor');

  await getButton(page, /^Work done,/).click();
  await captureScreen(page, 'template-editor-field');

  await getButton(getSheet(page), 'Close').click();
  await getButton(page, 'Preview').click();
  await captureScreen(page, 'template-editor-preview');
});

test('templates offline and empty', async ({ team, openApp }) => {
  const page = await openApp(team.admin, { deviceSettings: { isOffline: true } });
  await openTab(page, 'Templates');
  await getText(page, "Couldn't load the templates").waitFor();
  await captureScreen(page, 'templates-offline');

  await updateDeviceSettings(page, { isOffline: false });
  await getText(page, 'No templates').waitFor();
  await captureScreen(page, 'templates-empty');

  await getButton(page, 'New template').click();
  await getButton(page, 'Save').click();
  await getText(page, 'Enter a name').waitFor();
  await captureScreen(page, 'template-editor-invalid');
});

test('template with long text that fails to save', async ({ team, openApp }) => {
  const template = await createTestTemplate(team.admin, LONG_TEXT_TEMPLATE);
  const page = await openApp(team.admin);
  await openTab(page, 'Templates');
  await getText(page, LONG_TEXT_TEMPLATE.name).click();
  await updateDeviceSettings(page, { isOffline: true });
  await getButton(page, 'Save').click();
  await getText(page, /^Not saved/).waitFor();
  await captureScreen(page, 'template-editor-not-saved');

  await putTemplate(team.admin, template, { name: 'Visit notes' });
  await updateDeviceSettings(page, { isOffline: false });
  await getButton(page, 'Save').click();
  await getDialog(page).waitFor();
  await captureScreen(page, 'template-editor-conflict');
});
