import { normalizeAccuracyM } from '@waypost/domain/check-in';
import { SECOND_MS } from '@waypost/domain/time';
import { normalizeBattery } from '@waypost/domain/tracking';
import * as Battery from 'expo-battery';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import type { LocationSample, LocationService } from '../location-service';

/** The OS stores this name. After a rename, an app update would end the tracking of open shifts. */
const TASK_NAME = 'waypost-shift-tracking';

const LOCATION_SETTINGS_INTENT = 'android.settings.LOCATION_SOURCE_SETTINGS';
const WATCH_OPTIONS = { accuracy: Location.Accuracy.High, timeInterval: 5 * SECOND_MS, distanceInterval: 5 };

/** Oversamples for selectFixSamples: Android requires both intervals to pass, and iOS ignores timeInterval. */
function getBackgroundOptions(): Location.LocationTaskOptions {
  const sharedOptions = { accuracy: Location.Accuracy.High, deferredUpdatesInterval: 30 * SECOND_MS };
  if (Platform.OS === 'ios') {
    // iOS suspends background updates that have a distance filter or hide the indicator.
    return { ...sharedOptions, showsBackgroundLocationIndicator: true, pausesUpdatesAutomatically: false };
  }
  return {
    ...sharedOptions,
    timeInterval: 10 * SECOND_MS,
    distanceInterval: 0,
    foregroundService: {
      notificationTitle: 'You are on shift',
      notificationBody: 'Waypost shares your location with dispatch until you end your shift.',
      killServiceOnDestroy: false,
    },
  };
}

function convertLocation({ coords, timestamp, mocked }: Location.LocationObject): LocationSample {
  return {
    at: new Date(timestamp).toISOString(),
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: normalizeAccuracyM(coords.accuracy),
    isMocked: mocked ?? false,
  };
}

async function requestPermissions(): Promise<void> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (granted) await Location.requestBackgroundPermissionsAsync();
}

export const nativeLocationService: LocationService = {
  async getAccess() {
    // iOS reports every permission as denied while location is switched off.
    if (!(await Location.hasServicesEnabledAsync())) return 'services_disabled';
    const { granted, android, ios } = await Location.getForegroundPermissionsAsync();
    if (!granted) return 'foreground_denied';
    if (!(await Location.getBackgroundPermissionsAsync()).granted) return 'background_denied';
    return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
  },

  requestPermissions,

  async openSettings() {
    if (!(await Location.hasServicesEnabledAsync())) {
      return Platform.OS === 'android'
        ? Linking.sendIntent(LOCATION_SETTINGS_INTENT)
        : Linking.openSettings();
    }
    // iOS lists a permission in Settings only after the app has asked for it.
    const { status } = await Location.getForegroundPermissionsAsync();
    return status === Location.PermissionStatus.UNDETERMINED ? requestPermissions() : Linking.openSettings();
  },

  async getCurrentSample() {
    return convertLocation(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
  },

  async getLastKnownSample() {
    const location = await Location.getLastKnownPositionAsync();
    return location && convertLocation(location);
  },

  async watchSamples(listener) {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      listener(convertLocation(location)),
    );
    return () => subscription.remove();
  },

  defineBackgroundTask(handleSamples) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      // iOS reports a lost signal or a revoked permission as an error without locations.
      if (!error) await handleSamples(data.locations.map(convertLocation));
    });
  },

  async startBackgroundUpdates() {
    // Android rejects a start from the background. A repeated start restores a service that the OS ended.
    if (AppState.currentState === 'active')
      await Location.startLocationUpdatesAsync(TASK_NAME, getBackgroundOptions());
  },

  async stopBackgroundUpdates() {
    // Android rejects stopping a task that is not registered.
    if (await TaskManager.isTaskRegisteredAsync(TASK_NAME))
      await Location.stopLocationUpdatesAsync(TASK_NAME);
  },

  getBatteryLevel: async () => normalizeBattery(await Battery.getBatteryLevelAsync()),
};
