const { GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST } = process.env;

// Firebase cannot start without a Google services file, so a build without one leaves its native code out.
const firebaseLinking =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST ? {} : { platforms: { android: null, ios: null } };

export default {
  dependencies: {
    '@react-native-firebase/app': firebaseLinking,
    '@react-native-firebase/crashlytics': firebaseLinking,
  },
};
