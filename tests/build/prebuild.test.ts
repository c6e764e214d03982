// Prebuild generates the native projects from templates. It needs neither Xcode nor the Android SDK.
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Waypost/Info.plist';
const APP_DELEGATE_PATH = 'ios/Waypost/AppDelegate.swift';
const EMPTY_PLIST = '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict/></plist>';

/** Prebuilds a temporary copy of mobile/, with only `variables` configured. */
async function prebuildProject(variables) {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'waypost-prebuild-'));
  const projectDirectory = path.join(temporaryDirectory, 'mobile');
  await cp(path.join(ROOT_DIRECTORY, 'mobile'), projectDirectory, {
    recursive: true,
    filter: (source) => !/mobile\/(android|dist|ios|src)$/.test(source),
  });
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(temporaryDirectory, 'node_modules'));
  await writeFile(path.join(projectDirectory, 'google-services.json'), '{}');
  await writeFile(path.join(projectDirectory, 'GoogleService-Info.plist'), EMPTY_PLIST);

  const { PATH, HOME } = process.env;
  const runTool = (name, toolArguments) =>
    promisify(execFile)(path.join(ROOT_DIRECTORY, 'node_modules/.bin', name), toolArguments, {
      cwd: projectDirectory,
      env: { PATH, HOME, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
    });
  await runTool('expo', ['prebuild', '--no-install']);

  return {
    readFile: (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8'),
    async listLinkedPackages(platform) {
      const { stdout } = await runTool('expo-modules-autolinking', [
        'react-native-config',
        '--json',
        '--platform',
        platform,
      ]);
      return Object.keys(JSON.parse(stdout).dependencies);
    },
    remove: () => rm(temporaryDirectory, { recursive: true }),
  };
}

describe('production build with Maps keys and Google services files', () => {
  let project;
  beforeAll(async () => {
    project = await prebuildProject({
      EAS_BUILD_PROFILE: 'production',
      API_URL: 'https://api.example.com',
      GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
      GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
      GOOGLE_SERVICES_JSON: './google-services.json',
      GOOGLE_SERVICES_PLIST: './GoogleService-Info.plist',
    });
    return project.remove;
  });

  test.for(['ACCESS_FINE_LOCATION', 'ACCESS_BACKGROUND_LOCATION', 'FOREGROUND_SERVICE_LOCATION'])(
    'requests %s on Android',
    (permission) => {
      expect(project.readFile(MANIFEST_PATH)).toContain(
        `<uses-permission android:name="android.permission.${permission}"/>`,
      );
    },
  );

  test('declares background location on iOS', () => {
    const [, backgroundModes] = /UIBackgroundModes<\/key>(.*?)<\/array>/s.exec(
      project.readFile(INFO_PLIST_PATH),
    );
    expect(backgroundModes).toContain('<string>location</string>');
  });

  test.for([
    'NSLocationWhenInUseUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])("explains %s in the app's own words", (key) => {
    expect(project.readFile(INFO_PLIST_PATH)).toMatch(new RegExp(`${key}</key>\\s*<string>Waypost `));
  });

  test('does not ask for the microphone', () => {
    expect(project.readFile(INFO_PLIST_PATH)).not.toContain('NSMicrophoneUsageDescription');
  });

  test('forbids cleartext traffic on Android', () => {
    expect(project.readFile(MANIFEST_PATH)).toContain('android:usesCleartextTraffic="false"');
  });

  test('has the push entitlement on iOS', () => {
    expect(project.readFile('ios/Waypost/Waypost.entitlements')).toContain('aps-environment');
  });

  test('has the Maps key on Android', () => {
    expect(project.readFile(MANIFEST_PATH)).toContain(
      'android:name="com.google.android.geo.API_KEY" android:value="android-maps-key"',
    );
  });

  test('has the Maps key on iOS', () => {
    expect(project.readFile(APP_DELEGATE_PATH)).toContain('GMSServices.provideAPIKey("ios-maps-key")');
  });

  test.for(['import FirebaseCore', 'FirebaseApp.configure()'])('has %s once on iOS', (statement) => {
    const lines = project.readFile(APP_DELEGATE_PATH).split('\n');
    expect(lines.filter((line) => line.trim() === statement)).toHaveLength(1);
  });

  test('installs Firebase as static pods on iOS', () => {
    expect(project.readFile('ios/Podfile')).toContain('$RNFirebaseDisableSPM = true');
    expect(project.readFile('ios/Podfile.properties.json')).toContain('"ios.useFrameworks": "static"');
  });

  test.for(['com.google.gms.google-services', 'com.google.firebase.crashlytics'])(
    'applies the Gradle plugin %s',
    (pluginId) => {
      expect(project.readFile('android/app/build.gradle')).toContain(`apply plugin: '${pluginId}'`);
    },
  );

  test.for(['android', 'ios'])('links Crashlytics on %s', async (platform) => {
    expect(await project.listLinkedPackages(platform)).toContain('@react-native-firebase/crashlytics');
  });
});

describe('build without Google services files', () => {
  let project;
  beforeAll(async () => {
    project = await prebuildProject({ API_URL: 'https://api.example.com' });
    return project.remove;
  });

  test.for([APP_DELEGATE_PATH, 'android/app/build.gradle'])('has no Firebase in %s', (filePath) => {
    expect(project.readFile(filePath)).not.toMatch(/firebase/i);
  });

  test.for(['android', 'ios'])('links no Firebase package on %s', async (platform) => {
    expect((await project.listLinkedPackages(platform)).join()).not.toContain('firebase');
  });
});
