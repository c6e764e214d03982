import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestTeam, enterText, fetchLastCode, pressButton, renderApp } from '../support/jest/render-app';

async function requestCode(email) {
  await enterText('Work e-mail', email);
  await pressButton('Send code');
}

async function signIn(user) {
  await requestCode(user.email);
  await screen.findByText('Enter your code');
  await enterText('Sign-in code', await fetchLastCode(user.email));
}

test('shows an error beside a malformed e-mail address', async () => {
  await renderApp(null);
  await requestCode('maya@');
  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
});

test('keeps the e-mail address when the backend is unreachable', async () => {
  await renderApp(null, { deviceSettings: { isOffline: true } });
  await requestCode('maya@example.com');
  await screen.findByText(/Can't reach Waypost/);
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('maya@example.com');
});

test('shows an error for a wrong code', async () => {
  await renderApp(null);
  await requestCode('unknown@example.com');
  await enterText('Sign-in code', '123 456');
  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

test('replaces a wrong code with one pasted after it', async () => {
  await renderApp(null);
  await requestCode(`${randomUUID()}@example.com`);
  await enterText('Sign-in code', '111111');
  await screen.findByText('That code is wrong or has expired.');
  await enterText('Sign-in code', '111111482913');
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('482913');
});

test.each([
  ['dispatcher', ['Board', 'Map', 'Chat', 'Reports']],
  ['admin', ['Board', 'Map', 'Chat', 'Reports', 'Team', 'Templates']],
])('shows the tabs of the %s after sign-in', async (role, expectedTabs) => {
  const team = await createTestTeam();
  await renderApp(null);
  await signIn(team[role]);
  const tabs = await screen.findAllByRole('tab');
  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expectedTabs);
});

test('stores the token in secure storage only', async () => {
  const { dispatcher } = await createTestTeam();
  const { services } = await renderApp(null);
  await signIn(dispatcher);
  await screen.findByRole('tab', { name: 'Board' });
  const [token] = services.secureStorage.values.values();
  expect(token).toHaveLength(43);
  expect([...services.storage.values.values()].join()).not.toContain(token);
});

test('gives system dialogs the chosen appearance', async () => {
  const setColorScheme = jest.fn();
  await renderApp((await createTestTeam()).dispatcher, { setColorScheme });
  await pressButton('Your account');
  await fireEvent.press(await screen.findByRole('radio', { name: 'System' }));
  expect(setColorScheme.mock.calls).toEqual([['dark'], ['auto']]);
});
