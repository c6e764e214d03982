import { getButton, getDialog, getInput, getText, signInWithCode } from '../support/browser/preview-page';
import { captureScreen, test } from '../support/browser/screenshot-test';

test('sign-in', async ({ server, demo, openApp }) => {
  const page = await openApp(null);
  await getInput(page, 'Work e-mail').waitFor();
  await captureScreen(page, 'sign-in');

  await getInput(page, 'Work e-mail').fill(demo.maya.email);
  await getButton(page, 'Send code').click();
  await getInput(page, 'Sign-in code').fill('4829');
  await captureScreen(page, 'sign-in-code');

  await getInput(page, 'Sign-in code').fill('482913');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-wrong-code');

  await getButton(page, 'Change e-mail').click();
  await signInWithCode(page, server, 'omar@example.com');
  await getText(page, 'Subscription needed').waitFor();
  await captureScreen(page, 'not-eligible');
});

test('account', async ({ demo, openApp }) => {
  const page = await openApp(demo.sam);
  await getButton(page, 'Your account').click();
  await captureScreen(page, 'account');

  await getButton(page, 'Sign out').click();
  await getDialog(page).waitFor();
  await captureScreen(page, 'account-sign-out');

  await demo.alex.api.patch(`/users/${demo.sam.id}`, { active: false });
  await getText(page, 'Your account was deactivated').waitFor();
  await captureScreen(page, 'sign-in-deactivated');
});
