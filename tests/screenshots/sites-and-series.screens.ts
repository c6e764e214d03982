import { openBoardTool } from '../support/browser/editor-page';
import { getButton, getInput, getText, updateDeviceSettings } from '../support/browser/preview-page';
import { captureScreen, test } from '../support/browser/screenshot-test';
import { createTestSite } from '../support/test-sites';

test('sites', async ({ demo, openApp }) => {
  await createTestSite(demo.sam, {
    clientName: '1-й Северо-Западный распределительный центр холодильных складов',
  });
  const page = await openApp(demo.sam);
  await openBoardTool(page, 'Saved sites');
  await getButton(page, /^Logan Corner Grocery/).waitFor();
  await captureScreen(page, 'sites');

  await getButton(page, /^Logan Corner Grocery/).click();
  await getButton(page, /, (Completed|Cancelled)$/)
    .first()
    .waitFor();
  await captureScreen(page, 'sites-detail');

  await getButton(page, 'Edit').click();
  await captureScreen(page, 'sites-edit');
});

test('series', async ({ demo, openApp }) => {
  await demo.alex.api.patch(`/users/${demo.jonas.id}`, { active: false });
  const page = await openApp(demo.sam);
  await openBoardTool(page, 'Recurring visits');
  await getText(page, /can no longer take tasks/).waitFor();
  await captureScreen(page, 'series');

  await getButton(page, /^Check cooler temperatures/).click();
  const firstVisit = getButton(page, /, Assigned$/).first();
  await firstVisit.waitFor();
  await captureScreen(page, 'series-detail');

  await getButton(page, 'End').click();
  await captureScreen(page, 'series-end');
  await getButton(page, 'Close').last().click();

  await firstVisit.click();
  await getButton(page, 'Edit').click();
  await getInput(page, 'Title').fill('Check cooler and freezer temperatures');
  await getButton(page, 'Save').click();
  await getButton(page, 'This visit only').waitFor();
  await captureScreen(page, 'series-edit-scope');
});

test('series editor', async ({ demo, openApp }) => {
  const page = await openApp(demo.sam);
  await openBoardTool(page, 'Recurring visits');
  await getButton(page, /^Check cooler temperatures/).click();
  await getButton(page, 'Edit all visits').click();
  await getInput(page, 'Title').waitFor();
  await captureScreen(page, 'series-editor');
});

for (const [screenName, toolName] of [
  ['sites', 'Saved sites'],
  ['series', 'Recurring visits'],
]) {
  test(`${screenName} while loading`, async ({ team, openApp }) => {
    const page = await openApp(team.dispatcher);
    await page.route(
      ({ pathname }) => pathname === `/${screenName}`,
      () => undefined,
    );
    await openBoardTool(page, toolName);
    await captureScreen(page, `${screenName}-loading`);
  });

  test(`${screenName} without data`, async ({ team, openApp }) => {
    const page = await openApp(team.dispatcher);
    await getText(page, 'No tasks').waitFor();
    await updateDeviceSettings(page, { isOffline: true });
    await openBoardTool(page, toolName);
    await getButton(page, 'Retry').waitFor();
    await captureScreen(page, `${screenName}-offline`);

    await updateDeviceSettings(page, { isOffline: false });
    await getText(page, `No ${toolName.toLowerCase()}`).waitFor();
    await captureScreen(page, `${screenName}-empty`);
  });
}
