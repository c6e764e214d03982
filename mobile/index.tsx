import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from '@waypost/domain/time';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';
import { App } from './src/App';
import { readBuildConfig } from './src/services/native/build-config';
import { readDeviceLocale } from './src/services/native/device-locale';
import { observeIsForeground, observeIsOnline } from './src/services/native/device-status';
import { createCrashReporter } from './src/services/native/native-crash-reporter';
import { nativeFileSharer } from './src/services/native/native-file-sharer';
import { nativeFileStore } from './src/services/native/native-file-store';
import { nativeLocationService } from './src/services/native/native-location-service';
import { nativeMediaPicker } from './src/services/native/native-media-picker';
import { createNotificationService } from './src/services/native/native-notification-service';
import { NativeDateTimePicker } from './src/services/native/NativeDateTimePicker';
import { getNativeMapComponents } from './src/services/native/NativeMap';
import { nativeSecureStorage } from './src/services/native/secure-storage';
import type { Services } from './src/services/services';
import { startSystemTimer } from './src/services/timer';
import { addShiftTracker } from './src/tracking/shift-tracker';

const buildConfig = readBuildConfig();
const isForeground = observeIsForeground();

// This defines the background location task, which must happen while the bundle loads.
const deviceServices = addShiftTracker({
  apiUrl: buildConfig.apiUrl,
  // Expo's fetch cannot send a file by URI or report upload progress.
  httpClient: axios.create({ adapter: 'xhr' }),
  createSocket: (url) => new WebSocket(url),
  storage: AsyncStorage,
  secureStorage: nativeSecureStorage,
  deviceClock: systemClock,
  startTimer: startSystemTimer,
  createId: randomUUID,
  locale: readDeviceLocale(),
  isOnline: observeIsOnline(buildConfig.apiUrl),
  isForeground,
  linking: { openUrl: Linking.openURL, openSettings: Linking.openSettings },
  setColorScheme: Appearance.setColorScheme,
  crashReporter: createCrashReporter(),
  mediaPicker: nativeMediaPicker,
  fileStore: nativeFileStore,
  fileSharer: nativeFileSharer,
  notifications: createNotificationService(isForeground),
  location: nativeLocationService,
});

const services: Services = {
  ...deviceServices,
  DateTimePicker: NativeDateTimePicker,
  mapComponents: getNativeMapComponents(buildConfig),
};

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
