import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const CONFIGURE_CALL = 'FirebaseApp.configure()';
const LAUNCH_METHOD_PATTERN = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/;

/**
 * The plugin of @react-native-firebase/app 26.4 adds `import FirebaseCore`, but does not recognise the
 * AppDelegate of Expo SDK 58 and omits the call that starts Firebase.
 */
const withFirebaseConfigure: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    const appDelegate = modConfig.modResults;
    if (appDelegate.contents.includes(CONFIGURE_CALL)) return modConfig;
    if (!LAUNCH_METHOD_PATTERN.test(appDelegate.contents)) {
      throw new Error(
        `Cannot insert ${CONFIGURE_CALL}: ${appDelegate.path} has no didFinishLaunchingWithOptions`,
      );
    }
    appDelegate.contents = appDelegate.contents.replace(LAUNCH_METHOD_PATTERN, `$&    ${CONFIGURE_CALL}\n`);
    return modConfig;
  });

export default withFirebaseConfigure;
