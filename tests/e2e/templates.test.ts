import { expect } from '@playwright/test';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/browser/browser-test';
import {
  getButton,
  getDialog,
  getInput,
  getSheet,
  getText,
  openTab,
  updateDeviceSettings,
} from '../support/browser/preview-page';
import {
  createTestTemplate,
  fetchTemplates,
  putTemplate,
  SERVICE_REPORT_FIELDS,
} from '../support/test-forms';

async function openNewTemplate(team, openApp) {
  const page = await openApp(team.admin);
  await openTab(page, 'Templates');
  await getButton(page, 'New template').click();
  return page;
}

async function chooseTemplateAction(team, openApp, actionName) {
  await createTestTemplate(team.admin);
  const page = await openApp(team.admin);
  await openTab(page, 'Templates');
  await getButton(page, 'More actions for Service report').click();
  await getButton(getSheet(page), actionName).click();
  return page;
}

async function fillNewField(page, label, typeName) {
  await getButton(page, 'Add field').click();
  await getInput(page, 'Label').fill(label);
  await page.getByRole('radio', { name: typeName }).click();
}

async function saveTemplate(page) {
  await getButton(page, 'Save').click();
  await getText(page, 'Template saved').waitFor();
}

test('an admin builds a template with options, a required field and a photo limit', async ({
  team,
  openApp,
}) => {
  const page = await openNewTemplate(team, openApp);
  await getInput(page, 'Name').fill('Roof check');
  await fillNewField(page, 'Condition', 'Choice');
  await getInput(page, 'Options').fill('Good\n\n Leaking \nGood');
  await getButton(page, 'Done').click();
  await fillNewField(page, 'Roof photos', 'Photos');
  await getInput(page, 'Most photos allowed').fill('3');
  await page.getByRole('switch', { name: 'Required' }).click();
  await getButton(page, 'Done').click();
  await saveTemplate(page);

  expect(await fetchTemplates(team.admin)).toMatchObject([
    {
      name: 'Roof check',
      fields: [
        { label: 'Condition', type: 'select', required: false, options: ['Good', 'Leaking'] },
        { label: 'Roof photos', type: 'image', required: true, maxItems: 3 },
      ],
    },
  ]);
});

test('a choice field needs an option', async ({ team, openApp }) => {
  const page = await openNewTemplate(team, openApp);
  await fillNewField(page, 'Condition', 'Choice');
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Add at least one option')).toBeVisible();
});

test('an admin reorders the fields of a template', async ({ team, openApp }) => {
  const page = await chooseTemplateAction(team, openApp, 'Edit');
  await getButton(page, 'Move Photos of the unit up').click();
  await getButton(page, 'Move Work done down').click();
  await saveTemplate(page);

  const [{ fields }] = await fetchTemplates(team.admin);
  expect(fields.slice(0, 3).map(({ key }) => key)).toEqual(['photos', 'work', 'temperature']);
});

test('an admin removes a field', async ({ team, openApp }) => {
  const page = await chooseTemplateAction(team, openApp, 'Edit');
  await getButton(page, /^Work done,/).click();
  await getButton(page, 'Remove field').click();
  await getButton(getDialog(page), 'Remove').click();
  await saveTemplate(page);
  expect(await fetchTemplates(team.admin)).toMatchObject([{ fields: SERVICE_REPORT_FIELDS.slice(1) }]);
});

test('an admin duplicates a template', async ({ team, openApp }) => {
  await saveTemplate(await chooseTemplateAction(team, openApp, 'Duplicate'));
  expect(await fetchTemplates(team.admin)).toMatchObject([
    { name: 'Service report', fields: SERVICE_REPORT_FIELDS },
    { name: 'Service report (copy)', fields: SERVICE_REPORT_FIELDS },
  ]);
});

test('an admin archives a template after confirming', async ({ team, openApp }) => {
  const page = await chooseTemplateAction(team, openApp, 'Archive');
  await getButton(getDialog(page), 'Archive').click();
  await expect(getText(page, 'No templates')).toBeVisible();
});

test('the preview checks required fields as the form does', async ({ team, openApp }) => {
  const page = await chooseTemplateAction(team, openApp, 'Preview');
  await getButton(page, 'Check answers').click();
  await expect(getText(page, 'Add a photo to complete the task')).toBeVisible();
});

test('a save that fails offline keeps the input for the next attempt', async ({ team, openApp }) => {
  const page = await chooseTemplateAction(team, openApp, 'Edit');
  await getInput(page, 'Name').fill('Repair report');
  await updateDeviceSettings(page, { isOffline: true });
  await getButton(page, 'Save').click();
  await getText(page, /^Not saved/).waitFor();

  await updateDeviceSettings(page, { isOffline: false });
  await saveTemplate(page);
  expect(await fetchTemplates(team.admin)).toMatchObject([{ name: 'Repair report' }]);
});

test("saving over another admin's newer version asks first", async ({ team, openApp }) => {
  const page = await chooseTemplateAction(team, openApp, 'Edit');
  await getInput(page, 'Name').fill('Repair report');
  const [template] = await fetchTemplates(team.admin);
  await requireSuccess(putTemplate(team.admin, template, { name: 'Visit notes' }));

  await getButton(page, 'Save').click();
  await getButton(getDialog(page), 'Replace it').click();

  await getText(page, 'Template saved').waitFor();
  expect(await fetchTemplates(team.admin)).toMatchObject([{ name: 'Repair report' }]);
});

test('leaving an edited template asks first', async ({ team, openApp }) => {
  const page = await chooseTemplateAction(team, openApp, 'Edit');
  await getButton(page, 'Move Work done down').click();
  await getButton(page, 'Back').click();
  await expect(getText(getDialog(page), 'Discard your changes?')).toBeVisible();
});
