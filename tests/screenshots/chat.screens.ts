import { expect } from '@playwright/test';
import { drawSitePhoto } from '@waypost/dev-server/seed/site-photos';
import sharp from 'sharp';
import { getButton, getInput, getText, openTab, updateDeviceSettings } from '../support/browser/preview-page';
import { captureScreen, test } from '../support/browser/screenshot-test';
import { createEmptyTestCompany, createTestUser } from '../support/test-company';
import { sendTestMessages } from '../support/test-socket';

const LONG_NAME = 'Александра Константиновна Преображенская-Рождественская';

async function attachPhoto(page) {
  const buffer = await sharp(Buffer.from(drawSitePhoto('condenser')))
    .jpeg()
    .toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  await (await fileChooser).setFiles({ name: 'condenser.jpg', mimeType: 'image/jpeg', buffer });
  await getButton(page, /^Remove photo/).waitFor();
}

test('employee chat', async ({ demo, openApp }) => {
  const page = await openApp(demo.maya);
  await openTab(page, 'Chat');
  await getText(page, 'Thanks. It is on your list now.').waitFor();
  await captureScreen(page, 'chat');

  await updateDeviceSettings(page, { isOffline: true });
  await attachPhoto(page);
  await getInput(page, 'Message').fill('The fan has seized.');
  await captureScreen(page, 'chat-composing');

  await getButton(page, 'Send').click();
  await getText(page, 'pending').waitFor();
  await captureScreen(page, 'chat-pending');

  await page.route('**/media', (route) => route.abort());
  await updateDeviceSettings(page, { isOffline: false });
  await getButton(page, 'Upload failed — retry').waitFor();
  await captureScreen(page, 'chat-upload-failed');
});

test('empty chat', async ({ demo, openApp }) => {
  const page = await openApp(demo.tess);
  await openTab(page, 'Chat');
  await getText(page, 'No messages yet').waitFor();
  await captureScreen(page, 'chat-empty');

  await page.evaluate(() => globalThis.fakeDevice.notifications.isPermissionDenied.setValue(true));
  await captureScreen(page, 'chat-notifications-off');
});

test('dispatcher chat', async ({ demo, openApp }) => {
  const page = await openApp(demo.alex);
  await openTab(page, 'Chat');
  await getButton(page, /^Diego Ramos, 2 unread/).waitFor();
  await captureScreen(page, 'chat-list');

  await getInput(page, 'Search chats').fill('Quentin');
  await captureScreen(page, 'chat-list-no-results');

  await getInput(page, 'Search chats').fill('maya');
  await getButton(page, /^Maya Okafor, You/).click();
  await getText(page, /open tasks?$/).waitFor();
  await captureScreen(page, 'chat-thread');

  await demo.alex.api.patch(`/users/${demo.maya.id}`, { active: false });
  await getText(page, 'Deactivated').waitFor();
  await getText(page, /^This chat is closed/).waitFor();
  await captureScreen(page, 'chat-thread-closed');
});

test('chat with long text', async ({ server, demo, openApp }) => {
  const employee = await createTestUser(server, demo.company, { displayName: LONG_NAME });
  await sendTestMessages(server.url, employee, employee.id, [
    ...Array(110).fill('На месте'),
    'Ворота погрузочной зоны закрыты, охрана не отвечает. Подожду ещё десять минут и поеду на следующий объект.',
    `https://example.com/parts/${'0123456789'.repeat(6)}`,
  ]);
  const page = await openApp(demo.sam);
  await openTab(page, 'Chat');
  await getButton(page, /^Александра/).click();
  await getText(page, /^Ворота/).waitFor();
  await getInput(page, 'Message').fill('Позвоню дежурному менеджеру');
  await captureScreen(page, 'chat-thread-long-text');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'chat-list-long-text');
});

test('refused message', async ({ demo, openApp }) => {
  const page = await openApp(demo.sam);
  await openTab(page, 'Chat');
  await getButton(page, /^Diego Ramos, 2 unread/).click();
  await getText(page, /open tasks?$/).waitFor();
  await updateDeviceSettings(page, { isOffline: true });
  await getInput(page, 'Message').fill('Yes, replace the belt.');
  await getButton(page, 'Send').click();
  await demo.alex.api.patch(`/users/${demo.diego.id}`, { active: false });
  await updateDeviceSettings(page, { isOffline: false });
  await getButton(page, 'Not sent — see why').waitFor();
  await getText(page, /^This chat is closed/).waitFor();
  await captureScreen(page, 'chat-refused');

  await getButton(page, 'Not sent — see why').click();
  await getButton(page, /^Discard/).waitFor();
  await captureScreen(page, 'chat-refused-reason');
});

test('failed older page', async ({ server, team, openApp }) => {
  const texts = Array.from({ length: 60 }, (_, index) => `Unit ${index + 1} has a new filter.`);
  await sendTestMessages(server.url, team.employee, team.employee.id, texts);
  const page = await openApp(team.employee);
  await openTab(page, 'Chat');
  await getText(page, /^Unit 59 /).waitFor();
  await updateDeviceSettings(page, { isOffline: true });
  await expect(async () => {
    await getText(page, /^Unit /)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await getButton(page, 'Retry').count()).toBe(1);
  }).toPass({ intervals: [100] });
  // The scroll offset that shows the top of the list on the smallest phone shows it on the others too.
  await page.setViewportSize({ width: 360, height: 560 });
  await getText(page, "Couldn't load earlier messages").scrollIntoViewIfNeeded();
  await captureScreen(page, 'chat-older-page-error');
});

test('chat list without employees', async ({ server, openApp }) => {
  const page = await openApp((await createEmptyTestCompany(server)).admin);
  await openTab(page, 'Chat');
  await getText(page, 'No one to message yet').waitFor();
  await captureScreen(page, 'chat-list-empty');
});

for (const [role, screenName] of [
  ['employee', 'chat'],
  ['dispatcher', 'chat-list'],
]) {
  test(`${screenName} before its first load`, async ({ team, openApp }) => {
    const page = await openApp(team[role], { deviceSettings: { isOffline: true } });
    await openTab(page, 'Chat');
    await getText(page, "Couldn't load your messages").waitFor();
    await captureScreen(page, `${screenName}-error`);

    await page.route('**/threads', () => undefined);
    await updateDeviceSettings(page, { isOffline: false });
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await captureScreen(page, `${screenName}-loading`);
  });
}

test('error boundary', async ({ team, openApp }) => {
  const page = await openApp(team.dispatcher);
  // The error is expected, and a logged one would fail the test.
  await page.addInitScript(() => (console.error = () => undefined));
  await page.reload();
  await page.evaluate(() => {
    globalThis.fakeDevice.notifications.isPermissionDenied.getValue = () => {
      throw new Error('Simulated render failure');
    };
  });
  await openTab(page, 'Chat');
  await getText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'error-boundary');
});
