import * as Battery from 'expo-battery';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { nativeLocationService as service } from './native-location-service';

jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  PermissionStatus: jest.requireActual('expo-location').PermissionStatus,
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const TASK_NAME = 'waypost-shift-tracking';
const GRANTED = { granted: true, status: 'granted' };
const DENIED = { granted: false, status: 'denied' };

function mockDevice({ isEnabled = true, foreground = GRANTED, background = GRANTED } = {}) {
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
}

function buildLocation(accuracy = 8) {
  return {
    coords: { latitude: 38.9, longitude: -77, accuracy },
    timestamp: 1_799_398_800_000.4,
    mocked: true,
  };
}

function defineTask(handleSamples) {
  service.defineBackgroundTask(handleSamples);
  return TaskManager.defineTask.mock.lastCall[1];
}

describe('access', () => {
  test.each([
    ['granted', {}],
    ['services_disabled', { isEnabled: false, foreground: DENIED }],
    ['foreground_denied', { foreground: DENIED, background: DENIED }],
    ['background_denied', { background: { granted: false, status: 'undetermined' } }],
    ['approximate', { foreground: { ...GRANTED, android: { accuracy: 'coarse' } } }],
    ['approximate', { foreground: { ...GRANTED, ios: { accuracy: 'reduced' } } }],
  ])('is %s for %j', async (expected, device) => {
    mockDevice(device);
    expect(await service.getAccess()).toBe(expected);
  });

  test('asks for background permission after foreground permission is granted', async () => {
    mockDevice();
    await service.requestPermissions();
    expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalled();
  });

  test('does not ask for background permission after foreground permission is denied', async () => {
    mockDevice({ foreground: DENIED });
    await service.requestPermissions();
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('openSettings', () => {
  test("opens the app's settings after a refusal", async () => {
    mockDevice({ foreground: DENIED });
    await service.openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('asks for a permission that was never requested', async () => {
    mockDevice({ foreground: { granted: false, status: 'undetermined' } });
    await service.openSettings();
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalled();
  });

  test('opens the system location switch on Android only', async () => {
    mockDevice({ isEnabled: false });
    await service.openSettings();
    expect(Linking.sendIntent.mock.calls).toEqual(
      Platform.select({ android: [['android.settings.LOCATION_SOURCE_SETTINGS']], ios: [] }),
    );
  });
});

describe('samples', () => {
  test('requests the current position with high accuracy and no cache age', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(buildLocation());
    await service.getCurrentSample();
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: Location.Accuracy.High });
  });

  test.each([0, -1, null])('reports an accuracy of %s as unknown', async (accuracy) => {
    Location.getCurrentPositionAsync.mockResolvedValue(buildLocation(accuracy));
    expect(await service.getCurrentSample()).toMatchObject({ accuracyM: null });
  });

  test('removes the subscription of a watch', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });
    const unsubscribe = await service.watchSamples(jest.fn());
    unsubscribe();
    expect(remove).toHaveBeenCalled();
  });

  test('reports a battery level of -1 as unknown', async () => {
    Battery.getBatteryLevelAsync.mockResolvedValue(-1);
    expect(await service.getBatteryLevel()).toBeNull();
  });
});

describe('background task', () => {
  test('passes every location of an event to the handler', async () => {
    const handleSamples = jest.fn();
    await defineTask(handleSamples)({
      data: { locations: [buildLocation(5), buildLocation(9)] },
      error: null,
    });
    const sample = { at: '2027-01-08T09:00:00.000Z', lat: 38.9, lng: -77, isMocked: true };
    expect(handleSamples).toHaveBeenCalledWith([
      { ...sample, accuracyM: 5 },
      { ...sample, accuracyM: 9 },
    ]);
  });

  test('awaits the handler', async () => {
    const executeTask = defineTask(jest.fn().mockRejectedValue(new Error('Handler failed')));
    await expect(executeTask({ data: { locations: [] }, error: null })).rejects.toThrow('Handler failed');
  });

  test('ignores an event with an error and no locations', async () => {
    const handleSamples = jest.fn();
    await defineTask(handleSamples)({ data: {}, error: { code: 0, message: 'kCLErrorLocationUnknown' } });
    expect(handleSamples).not.toHaveBeenCalled();
  });

  test("starts with the platform's options for continuous updates", async () => {
    AppState.currentState = 'active';
    await service.startBackgroundUpdates();
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      deferredUpdatesInterval: 30_000,
      ...Platform.select({
        ios: { showsBackgroundLocationIndicator: true, pausesUpdatesAutomatically: false },
        android: {
          timeInterval: 10_000,
          distanceInterval: 0,
          foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
        },
      }),
    });
  });

  test('does not start from the background', async () => {
    AppState.currentState = 'background';
    await service.startBackgroundUpdates();
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('stops a registered task', async () => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValue(true);
    await service.stopBackgroundUpdates();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(TASK_NAME);
  });

  test('does not stop a task that is not registered', async () => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValue(false);
    await service.stopBackgroundUpdates();
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});
