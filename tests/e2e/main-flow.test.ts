import { expect } from '@playwright/test';
import { offsetPoint } from '@waypost/domain/geo';
import { convertLocalTime, getLocalDate } from '@waypost/domain/time';
import { test } from '../support/browser/browser-test';
import {
  chooseExactAddress,
  getRadio,
  importTestAddress,
  openNewTask,
  saveTask,
} from '../support/browser/editor-page';
import { getButton, getText } from '../support/browser/preview-page';
import { TEST_SITE } from '../support/test-tasks';

test('a dispatcher creates a task, and the employee accepts it, checks in from 80 m and completes it', async ({
  server,
  team,
  openApp,
}) => {
  // Late at night, the default window would fall on tomorrow's Board.
  const { timezone } = team.company;
  server.clock.setTime(convertLocalTime(getLocalDate(new Date(), timezone), '09:41', timezone));
  await importTestAddress(server);
  const dispatcherPage = await openApp(team.dispatcher);
  const employeePage = await openApp(team.employee, {
    deviceSettings: { position: offsetPoint(TEST_SITE, 80, 0) },
  });

  await openNewTask(dispatcherPage, 'No heating at the clinic');
  await chooseExactAddress(dispatcherPage);
  await getRadio(dispatcherPage, 'Maya Okafor').click();
  await saveTask(dispatcherPage);
  await expect(getButton(dispatcherPage, /^No heating at the clinic, Maya Okafor, Assigned/)).toBeVisible();

  await getButton(employeePage, /^No heating at the clinic/).click();
  await getButton(employeePage, 'Accept').click();
  await expect(getText(employeePage, 'You are 80 m from the site')).toBeVisible();
  await getButton(employeePage, 'Check in').click();
  await getButton(employeePage, 'Start shift').click();
  await expect(
    getButton(dispatcherPage, /^No heating at the clinic, Maya Okafor, In progress/),
  ).toBeVisible();

  await getButton(employeePage, 'Complete').click();
  await getButton(employeePage, 'Complete task').click();
  await expect(getButton(dispatcherPage, /^No heating at the clinic, Maya Okafor, Completed/)).toBeVisible();
});
