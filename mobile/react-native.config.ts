const hasFirebase = Boolean(process.env.GOOGLE_SERVICES_JSON) || Boolean(process.env.GOOGLE_SERVICES_PLIST);

// Firebase cannot start without a Google services file, so a build without one leaves its native code out.
const firebaseLinking = hasFirebase ? {} : { platforms: { android: null, ios: null } };

export default {
  dependencies: {
    '@react-native-firebase/app': firebaseLinking,
    '@react-native-firebase/crashlytics': firebaseLinking,
  },
};
