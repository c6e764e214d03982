import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from '@waypost/domain/time';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './src/App';
import { readBuildConfig } from './src/services/native/build-config';
import { readDeviceLocale } from './src/services/native/device-locale';
import { observeIsForeground, observeIsOnline } from './src/services/native/device-status';
import { nativeFileSharer } from './src/services/native/native-file-sharer';
import { nativeFileStore } from './src/services/native/native-file-store';
import { nativeMediaPicker } from './src/services/native/native-media-picker';
import { NativeDateTimePicker } from './src/services/native/NativeDateTimePicker';
import { nativeSecureStorage } from './src/services/native/secure-storage';
import type { DeviceServices, Services } from './src/services/services';

const buildConfig = readBuildConfig();

const deviceServices: DeviceServices = {
  apiUrl: buildConfig.apiUrl,
  // Expo's fetch cannot send a file by URI or report upload progress.
  httpClient: axios.create({ adapter: 'xhr' }),
  storage: AsyncStorage,
  secureStorage: nativeSecureStorage,
  deviceClock: systemClock,
  createId: randomUUID,
  locale: readDeviceLocale(),
  isOnline: observeIsOnline(buildConfig.apiUrl),
  isForeground: observeIsForeground(),
  linking: { openUrl: Linking.openURL, openSettings: Linking.openSettings },
  crashReporter: { recordError: console.warn },
  mediaPicker: nativeMediaPicker,
  fileStore: nativeFileStore,
  fileSharer: nativeFileSharer,
};

const services: Services = {
  ...deviceServices,
  DateTimePicker: NativeDateTimePicker,
};

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
