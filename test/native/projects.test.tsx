import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { Platform } from 'react-native';
import app from '../../package.json';
import { findInLibrary, readLibraryFile } from './nativeProps/nativeSource';

function expo(...args: string[]): string {
  return execFileSync(process.execPath, ['node_modules/expo/bin/cli', ...args], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    stdio: 'pipe',
  });
}

/** What `expo prebuild` would write into this platform's project. */
function introspect() {
  return JSON.parse(expo('config', '--type', 'introspect', '--json'))._internal.modResults[Platform.OS];
}

/** Gradle merges these into the app's own manifest. */
function permissionsOfLibraries(): string[] {
  return Object.keys(app.dependencies)
    .map((library) => `${library}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(`node_modules/${path}`))
    .flatMap((path) => [...readLibraryFile(path).matchAll(/<uses-permission\s+android:name="([^"]+)"/g)])
    .map(([, name]) => name!);
}

function testXcodeProject() {
  const { infoPlist } = introspect();

  test('the app starts through a scene delegate, as the iOS 27 SDK requires', () => {
    const [scene] =
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(readLibraryFile('expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
      `@objc(${scene.UISceneDelegateClassName})`,
    );
  });

  test('each access that iOS would end the app for has its reason, and no other is asked for', () => {
    const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    const ownWords = expect.stringMatching(/^Rowlark /);
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: ownWords,
      NSLocalNetworkUsageDescription: ownWords,
      NSPhotoLibraryAddUsageDescription: ownWords,
      // Never shown, but the App Store wants it because the picker's code names the library.
      NSPhotoLibraryUsageDescription: ownWords,
    });
  });

  test('tables and backups can be opened, as copies that need no security scope', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
    expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual(
      expect.arrayContaining([
        'public.comma-separated-values-text',
        'public.json',
        'org.openxmlformats.spreadsheetml.sheet',
        'public.zip-archive',
      ]),
    );
  });

  test('http feeds, the return from sign-in and dark mode are let through', () => {
    // Any other key beside this one would make iOS ignore it.
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('rowlark');
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
}

function testGradleProject() {
  const { manifest } = introspect().manifest;
  const [application] = manifest.application;

  test('the app and its libraries ask for these permissions and no others', () => {
    const permissions = new Set(permissionsOfLibraries());
    for (const { $ } of manifest['uses-permission'])
      permissions[$['tools:node'] === 'remove' ? 'delete' : 'add']($['android:name']);
    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("http feeds and the return from sign-in are let through, and no data goes into the system's backup", () => {
    expect(application.$).toMatchObject({
      'android:usesCleartextTraffic': 'true',
      'android:allowBackup': 'false',
    });
    expect(application.activity[0]['intent-filter']).toContainEqual(
      expect.objectContaining({ data: [{ $: { 'android:scheme': 'rowlark' } }] }),
    );
  });

  test('tables and backups that another app lends can be opened', () => {
    const data = [
      { 'android:scheme': 'content' },
      ...['text/csv', 'application/json', 'application/zip'].map((type) => ({ 'android:mimeType': type })),
    ];
    expect(application.activity[0]['intent-filter']).toContainEqual(
      expect.objectContaining({ data: expect.arrayContaining(data.map(($) => ({ $ }))) }),
    );
  });

  test("a dialog starts a new keyboard movement, so a form does not repeat the last one's scroll", () => {
    const source =
      'react-native-keyboard-controller/android/src/main/java/com/reactnativekeyboardcontroller/listeners/KeyboardAnimationCallback.kt';
    expect(findInLibrary(source, 'fun syncKeyboardPosition(.*?)\\n  }')).toContain(
      'KeyboardTransitionEvent.Start',
    );
  });
}

if (Platform.OS === 'ios') describe('the Xcode project', testXcodeProject);
else describe('the Gradle project', testGradleProject);

test("Expo's version check would take back no library", () => {
  expect(expo('install', '--check')).toContain('Dependencies are up to date');
});
