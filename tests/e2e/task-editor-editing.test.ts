import { expect } from '@playwright/test';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/browser/browser-test';
import { getRadio, fetchTasks, openTaskAction, saveTask } from '../support/browser/editor-page';
import { getButton, getDialog, getInput, getText } from '../support/browser/preview-page';
import { createTestTemplate } from '../support/test-forms';
import { createTestTask, patchTask, postStatus } from '../support/test-tasks';

async function openEditor(openApp, team, task, actionName = 'Edit') {
  const page = await openApp(team.dispatcher);
  await openTaskAction(page, task.title, actionName);
  await getInput(page, 'Title').waitFor();
  return page;
}

test('sends only the changed fields', async ({ team, openApp }) => {
  const page = await openEditor(openApp, team, await createTestTask(team));
  await getInput(page, 'Comments').fill('Ring twice');
  const requestPromise = page.waitForRequest((request) => request.method() === 'PATCH');
  await saveTask(page);
  expect((await requestPromise).postDataJSON()).toEqual({
    clientId: expect.any(String),
    version: 1,
    comments: 'Ring twice',
  });
});

test("shows another dispatcher's live edit without overwriting typed input", async ({ team, openApp }) => {
  const task = await createTestTask(team);
  const page = await openEditor(openApp, team, task);
  await getInput(page, 'Title').fill('Typed by Sam');
  await requireSuccess(patchTask(team.admin, task, { title: 'Saved by Alex', clientName: 'Shaw Bakery' }));
  await expect(getInput(page, 'Client')).toHaveValue('Shaw Bakery');
  await expect(getInput(page, 'Title')).toHaveValue('Typed by Sam');
});

test('still asks before discarding typed input after a live edit', async ({ team, openApp }) => {
  const task = await createTestTask(team);
  const page = await openEditor(openApp, team, task);
  await getInput(page, 'Title').fill('Typed by Sam');
  await requireSuccess(patchTask(team.admin, task, { priority: 'high' }));
  await expect(getRadio(page, 'High')).toBeChecked();
  await getButton(page, 'Back').click();
  await expect(getDialog(page)).toBeVisible();
});

test('when two dispatchers save at once, the second sees the change and both edits survive', async ({
  server,
  team,
  openApp,
}) => {
  const task = await createTestTask(team);
  const page = await openEditor(openApp, team, task);
  await getInput(page, 'Comments').fill('Ring twice');
  await page.route(`${server.url}/tasks/${task.id}`, async (route) => {
    if (route.request().postDataJSON()?.version === task.version)
      await patchTask(team.admin, task, { priority: 'urgent' });
    await route.continue();
  });
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Alex Kim changed this task Priority: Normal → Urgent/)).toBeVisible();
  await saveTask(page);
  expect(await fetchTasks(team)).toMatchObject([{ priority: 'urgent', comments: 'Ring twice' }]);
});

test('saves the input as a new task when the task is cancelled meanwhile', async ({ team, openApp }) => {
  const task = await createTestTask(team);
  const page = await openEditor(openApp, team, task);
  await getInput(page, 'Comments').fill('Ring twice');
  await requireSuccess(postStatus(team.admin, task, 'cancelled'));
  await saveTask(page, 'Save as a new task');
  expect(await fetchTasks(team)).toMatchObject([
    { status: 'cancelled' },
    { status: 'assigned', comments: 'Ring twice' },
  ]);
});

test('offers a replacement when accepted work gets another assignee', async ({ team, openApp }) => {
  const task = await createTestTask(team, { status: 'accepted' });
  const page = await openEditor(openApp, team, task);
  await getRadio(page, 'Diego Ramos').click();
  await getButton(page, 'Save').click();
  await saveTask(page, 'Replace task');
  expect(await fetchTasks(team)).toMatchObject([
    { status: 'cancelled' },
    { replacesTaskId: task.id, assigneeId: team.otherEmployee.id },
  ]);
});

test('returns to the Board after saving a duplicate', async ({ team, openApp }) => {
  const page = await openEditor(openApp, team, await createTestTask(team), 'Duplicate');
  await getInput(page, 'Title').fill('Repair the second cooler');
  await saveTask(page);
  await expect(getButton(page, 'New task')).toBeVisible();
});

test('duplicates a completed task without its reference', async ({ team, openApp }) => {
  const task = await createTestTask(team, { status: 'completed', reference: 'WO-17' });
  await saveTask(await openEditor(openApp, team, task, 'Duplicate'));
  expect((await fetchTasks(team))[1]).toMatchObject({
    title: task.title,
    status: 'assigned',
    reference: null,
  });
});

test('explains that a duplicate cannot keep an archived form', async ({ team, openApp }) => {
  const template = await createTestTemplate(team.admin);
  const task = await createTestTask(team, { templateId: template.id });
  await requireSuccess(team.admin.api.delete(`/templates/${template.id}`));
  const page = await openEditor(openApp, team, task, 'Duplicate');
  await getButton(page, 'Form, An archived form').waitFor();
  await getButton(page, 'Save').click();
  await expect(getText(page, /^This form has been archived/)).toBeVisible();
});
