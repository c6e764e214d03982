import NetInfo from '@react-native-community/netinfo';
import { observeIsOnline } from './device-status';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

const API_URL = 'https://waypost.example.com';

test("probes the backend's health route", () => {
  observeIsOnline(API_URL);
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/health` }),
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('maps the network state %j to isOnline %s', (networkState, expected) => {
  const isOnline = observeIsOnline(API_URL);
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener(networkState);
  expect(isOnline.getValue()).toBe(expected);
});
