import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@waypost/mobile/App';
import { saveStoredSession } from '@waypost/mobile/session/stored-session';
import { markConsentAnswered } from '@waypost/mobile/tracking/location-consent';
import { View } from 'react-native';
import { createApiClient, requireSuccess } from '../api-client';
import { createTestPhone } from '../test-phone';

export const SERVER_URL = process.env.TEST_SERVER_URL;
const fixtureApi = createApiClient(SERVER_URL);

configure({ asyncUtilTimeout: 30_000 });

// Responses and socket frames of the real backend arrive at any time, so act() cannot wrap their updates.
// Tests wait for them with findBy queries.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Deprecation notices caused by react-native-dropdown-picker and react-native-zoom-toolkit.
const LIBRARY_WARNING_PATTERN =
  /SafeAreaView has been deprecated|Dependencies should only be used on the web/;
const printWarning = console.warn.bind(console);
jest.spyOn(console, 'warn').mockImplementation((message, ...values) => {
  if (!LIBRARY_WARNING_PATTERN.test(message)) printWarning(message, ...values);
});

/** Creates a company on the real backend, with the signed-in users of createTestCompany. */
export async function createTestTeam(companyFields = {}) {
  const { company, ...users } = await requireSuccess(fixtureApi.post('/test/companies', companyFields));
  for (const user of Object.values(users)) user.api = createApiClient(SERVER_URL, user.token);
  return { company, ...users };
}

export async function fetchLastCode(email: string) {
  return (await requireSuccess(fixtureApi.get(`/test/codes/${email}`))).code;
}

/** Stands in for a native view. A test reads its props and fires its events through `testID`. */
function createFakeView(testID: string) {
  return function FakeView(props) {
    return <View testID={testID} {...props} />;
  };
}

/** Renders the whole app against the real backend, signed in as `user` unless that is null. */
export async function renderApp(user, phoneOptions = {}) {
  const phone = createTestPhone(SERVER_URL, phoneOptions);
  if (user) {
    await saveStoredSession(phone.services, {
      token: user.token,
      ...(await requireSuccess(user.api.get('/me'))),
    });
    await markConsentAnswered(phone.services.storage, user.id);
  }
  await render(
    <App
      services={{
        DateTimePicker: createFakeView('date-time-picker'),
        mapComponents: null,
        ...phone.services,
      }}
    />,
  );
  return phone;
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function enterText(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
