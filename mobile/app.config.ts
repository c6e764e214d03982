import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const APPLICATION_ID = 'com.waypost.app';
const BACKGROUND_COLOR = '#020617';
const ASYNC_STORAGE_SIZE_MB = 200;

const environment = process.env as Record<string, string | undefined>;
const { API_URL, EAS_BUILD_PROFILE, EAS_PROJECT_ID, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } =
  environment;
const { GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST } = environment;
const hasFirebase = Boolean(GOOGLE_SERVICES_JSON) || Boolean(GOOGLE_SERVICES_PLIST);

if (EAS_BUILD_PROFILE === 'production' && !API_URL?.startsWith('https://')) {
  throw new Error(`API_URL must be an https:// URL in a production build, received ${String(API_URL)}`);
}
if (EAS_BUILD_PROFILE === 'preview' && !API_URL) throw new Error('API_URL is required in a preview build');

/** Android's default of 6 MB does not hold a long offline period. */
const withLargerAsyncStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: String(ASYNC_STORAGE_SIZE_MB),
    });
    return gradleConfig;
  });

// The Google Maps pod needs static frameworks, which Firebase supports only without Swift Package Manager.
const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  './plugins/with-firebase-configure',
];
const FIREBASE_IOS_BUILD_PROPERTIES = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics', 'react-native-maps'],
};

const config: ExpoConfig = {
  name: 'Waypost',
  slug: 'waypost',
  scheme: 'waypost',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
  },
  plugins: [
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
    '@react-native-vector-icons/ionicons',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Waypost uses your location to confirm that you have arrived at a site.',
        locationAlwaysAndWhenInUsePermission:
          'Waypost shares your location with your dispatchers during your shift, also when the app is closed.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Waypost uses the camera to add photos to your tasks and messages.',
        photosPermission: 'Waypost lets you choose photos for your tasks and messages.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#06b6d4' }],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
    ],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: API_URL?.startsWith('http://') ?? false },
        ios: hasFirebase ? FIREBASE_IOS_BUILD_PROPERTIES : {},
      },
    ],
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
  ],
  extra: {
    apiUrl: API_URL?.replace(/\/$/, ''),
    hasMapsKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
    eas: { projectId: EAS_PROJECT_ID },
  },
};

export default withLargerAsyncStorage(config);
