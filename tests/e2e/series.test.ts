import { expect } from '@playwright/test';
import { addDays, getLocalDate } from '@waypost/domain/time';
import { test } from '../support/browser/browser-test';
import {
  chooseExactAddress,
  getRadio,
  importTestAddress,
  fetchTasks,
  openBoardTool,
  openNewTask,
  saveTask,
} from '../support/browser/editor-page';
import { confirmPickerValue, getButton, getInput, getSheet, getText } from '../support/browser/preview-page';
import { createTestSeries, SERIES_TIMEZONE } from '../support/test-series';

function getDateAhead(dayCount) {
  return addDays(getLocalDate(new Date(), SERIES_TIMEZONE), dayCount);
}

/** Opens a daily series of three visits. */
async function openSeries(openApp, team) {
  await createTestSeries(team, { endDate: getDateAhead(3) });
  const page = await openApp(team.dispatcher);
  await openBoardTool(page, 'Recurring visits');
  await getButton(page, /^Check cooler, Every day/).click();
  return page;
}

async function openSecondVisitAction(openApp, team, actionName) {
  const page = await openSeries(openApp, team);
  await getButton(page, /, Check cooler, Assigned$/)
    .nth(1)
    .click();
  await getButton(page, 'Task actions').click();
  await getButton(getSheet(page), actionName).click();
  return page;
}

async function fetchTaskValues(team, fieldName) {
  return (await fetchTasks(team)).map((task) => task[fieldName]);
}

test('a task that repeats weekly becomes a task for each week of the next 14 days', async ({
  server,
  team,
  openApp,
}) => {
  await importTestAddress(server);
  const page = await openApp(team.dispatcher);
  await openNewTask(page, 'Water the plants');
  await chooseExactAddress(page);
  await getButton(page, 'Repeat, Never').click();
  await getRadio(page, 'Weekly').click();
  await getButton(page, 'Done').click();
  await getButton(page, /^Date: /).click();
  await confirmPickerValue(page, getDateAhead(2));
  await saveTask(page);
  const starts = await fetchTaskValues(team, 'windowStart');
  expect(starts.map((start) => getLocalDate(start, SERIES_TIMEZONE))).toEqual([
    getDateAhead(2),
    getDateAhead(9),
  ]);
});

for (const [scope, expectedTitles] of [
  ['This visit only', ['Check cooler', 'Defrost', 'Check cooler']],
  ['This and all following visits', ['Check cooler', 'Defrost', 'Defrost']],
]) {
  test(`saves an edit to "${scope}"`, async ({ team, openApp }) => {
    const page = await openSecondVisitAction(openApp, team, 'Edit');
    await getInput(page, 'Title').fill('Defrost');
    await getButton(page, 'Save').click();
    await saveTask(page, new RegExp(`^${scope}`));
    expect(await fetchTaskValues(team, 'title')).toEqual(expectedTitles);
  });
}

test('changes the schedule from one visit on', async ({ team, openApp }) => {
  const page = await openSecondVisitAction(openApp, team, 'Edit');
  await getButton(page, /^Repeat, Every day/).click();
  await getRadio(page, 'Monthly').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await saveTask(page, /^This and all following visits/);
  expect(await fetchTaskValues(team, 'status')).toEqual(['assigned', 'assigned', 'cancelled']);
});

test('gives all visits to another employee', async ({ team, openApp }) => {
  const page = await openSeries(openApp, team);
  await getButton(page, 'Edit all visits').click();
  await getRadio(page, 'Diego Ramos').click();
  await saveTask(page);
  expect(await fetchTaskValues(team, 'assigneeId')).toEqual(Array(3).fill(team.otherEmployee.id));
});

test('cancels a visit and those that follow from Task History', async ({ team, openApp }) => {
  const page = await openSecondVisitAction(openApp, team, 'Cancel this and following visits');
  await getButton(page, 'Cancel visits').click();
  await getText(page, 'Visits cancelled').waitFor();
  expect(await fetchTaskValues(team, 'status')).toEqual(['assigned', 'cancelled', 'cancelled']);
});
