import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestTeam, enterText, fetchLastCode, pressButton, renderApp } from '../support/jest/render-app';
import { fetchOwnUser } from '../support/test-tracking';

async function openLocationConsent() {
  const { employee } = await createTestTeam();
  const { services } = await renderApp(null);
  await enterText('Work e-mail', employee.email);
  await pressButton('Send code');
  await screen.findByText('Enter your code');
  await enterText('Sign-in code', await fetchLastCode(employee.email));
  await screen.findByText('Share your location while you work');
  return { requestPermissions: jest.spyOn(services.location, 'requestPermissions') };
}

async function openProfile() {
  const { employee } = await createTestTeam();
  const phone = await renderApp(employee);
  await fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  return { employee, ...phone };
}

test.each([
  ['Continue', 1],
  ['Not now', 0],
])('"%s" on Location Consent opens Tasks after %i permission requests', async (label, expectedCount) => {
  const { requestPermissions } = await openLocationConsent();
  await pressButton(label);
  await screen.findByRole('tab', { name: 'Tasks' });
  expect(requestPermissions).toHaveBeenCalledTimes(expectedCount);
});

test('the shift toggle sends the first position to the server', async () => {
  const { employee, device } = await openProfile();
  await fireEvent(await screen.findByLabelText('Work shift'), 'valueChange', true);
  await screen.findByText('Sharing');
  const expected = { shiftOn: true, lastLat: device.settings.getValue().position.lat };
  await waitFor(async () => expect(await fetchOwnUser(employee)).toMatchObject(expected));
});

test.each([
  ['services_disabled', 'Location is switched off'],
  ['foreground_denied', 'Location access is off'],
  ['approximate', 'Your location is approximate'],
])('Profile explains %s after a return from Settings', async (locationAccess, expectedTitle) => {
  const { device } = await openProfile();
  await act(() => device.updateSettings({ locationAccess }));
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
