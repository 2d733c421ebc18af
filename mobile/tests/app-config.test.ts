import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

/** The native configuration that the config plugins produce for the Expo project in `projectDirectory`. */
async function introspectProject(projectDirectory) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..', projectDirectory),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  return {
    applicationIds: [config.ios.bundleIdentifier, config.android.package],
    infoPlist: ios.infoPlist,
    androidApplication: application[0].$,
    androidMetadata: application[0]['meta-data'].map((entry) => entry.$),
    androidPermissions: permissions.map((permission) => permission.$),
  };
}

let release;
let development;

beforeAll(async () => {
  [release, development] = await Promise.all(['mobile', 'dev/mobile'].map(introspectProject));
});

test('the development build installs beside the release build', () => {
  expect(release.applicationIds).toEqual(['app.berthbook.seafarer', 'app.berthbook.seafarer']);
  expect(development.applicationIds).toEqual(['app.berthbook.seafarer.dev', 'app.berthbook.seafarer.dev']);
});

test('the release build forbids plain HTTP', () => {
  expect(release.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  expect(release.androidApplication['android:usesCleartextTraffic']).toBe('false');
});

test('the development build allows plain HTTP', () => {
  expect(development.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  expect(development.androidApplication['android:usesCleartextTraffic']).toBe('true');
});

test('iOS explains the camera and photo library permissions', () => {
  expect(release.infoPlist.NSCameraUsageDescription).toMatch(/^Berthbook .*certificates/);
  expect(release.infoPlist.NSPhotoLibraryUsageDescription).toMatch(/^Berthbook .*scans/);
});

test.each(['NSMicrophoneUsageDescription', 'NSFaceIDUsageDescription'])('iOS declares no %s', (key) => {
  expect(release.infoPlist).not.toHaveProperty(key);
});

test('iOS embeds the three weights of Lexend', () => {
  expect(release.infoPlist.UIAppFonts).toEqual([
    'Lexend_400Regular.ttf',
    'Lexend_500Medium.ttf',
    'Lexend_700Bold.ttf',
  ]);
});

test('Android requests the camera permission', () => {
  expect(release.androidPermissions).toContainEqual({ 'android:name': 'android.permission.CAMERA' });
});

test.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('Android removes the %s permission', (name) => {
  expect(release.androidPermissions).toContainEqual({
    'android:name': `android.permission.${name}`,
    'tools:node': 'remove',
  });
});

test('Android disables backups', () => {
  expect(release.androidApplication['android:allowBackup']).toBe('false');
});

test('Android shows the app’s mark on reminders', () => {
  expect(release.androidMetadata).toContainEqual({
    'android:name': 'expo.modules.notifications.default_notification_icon',
    'android:resource': '@drawable/notification_icon',
  });
});
