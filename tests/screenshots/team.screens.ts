import { getButton, getInput, getText, openTab, updateDeviceSettings } from '../support/browser/preview-page';
import { captureScreen, captureSheet, test } from '../support/browser/screenshot-test';
import { createEmptyTestCompany } from '../support/test-company';

test('team', async ({ demo, openApp }) => {
  await demo.alex.api.post('/users', {
    email: 'sukruye.caglayangil-buyukkaraagaclioglu@example.com',
    displayName: 'Şükrüye Gülçin Işıl Çağlayangil Büyükkaraağaçlıoğlu İncesözlü',
    role: 'employee',
  });
  await demo.alex.api.patch(`/users/${demo.sam.id}`, { active: false });
  const page = await openApp(demo.alex);
  await openTab(page, 'Team');
  await getButton(page, /^Alex Kim/).waitFor();
  await captureScreen(page, 'team');
  await captureSheet(page, /^Alex Kim/, 'team-last-admin');

  await page.getByRole('radio', { name: 'Invited' }).click();
  await captureSheet(page, /^Şükrüye/, 'team-member-invited');
  await page.getByRole('radio', { name: 'Deactivated' }).click();
  await captureSheet(page, /^Sam Rivera/, 'team-member-deactivated');

  await getInput(page, 'Search by name or e-mail').fill('Quentin');
  await captureScreen(page, 'team-no-matches');
  await getButton(page, 'Show everyone').click();

  await getButton(page, /^Diego Ramos/).click();
  await captureScreen(page, 'team-member');
  await captureSheet(page, 'Deactivate', 'team-deactivate');

  await getButton(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Dispatcher' }).click();
  await captureScreen(page, 'team-edit');
});

test('team of a new company', async ({ server, openApp }) => {
  const { admin } = await createEmptyTestCompany(server);
  const page = await openApp(admin, { deviceSettings: { isOffline: true } });
  await openTab(page, 'Team');
  await getText(page, "Couldn't load the team").waitFor();
  await captureScreen(page, 'team-offline');

  await updateDeviceSettings(page, { isOffline: false });
  await getText(page, "It's just you so far").waitFor();
  await captureScreen(page, 'team-empty');

  await getButton(page, 'Invite someone').click();
  await captureScreen(page, 'team-invite');

  await getButton(page, 'Send invitation').click();
  await getText(page, 'Enter a name').waitFor();
  await captureScreen(page, 'team-invite-invalid');
});
