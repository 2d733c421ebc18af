const colors = require('@berthbook/theme/colors.json');
const { version } = require('../package.json');

const APPLICATION_ID = 'app.berthbook.seafarer';
const CAMERA_PERMISSION =
  'Berthbook uses the camera to photograph your certificates and your profile picture.';
const PHOTOS_PERMISSION = 'Berthbook opens the pictures that you choose as scans or as your profile picture.';

const markForeground = require.resolve('@berthbook/theme/assets/icon-foreground.png');
const fontDefinitions = [
  { weight: 400, path: require.resolve('@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf') },
  { weight: 500, path: require.resolve('@expo-google-fonts/lexend/500Medium/Lexend_500Medium.ttf') },
  { weight: 700, path: require.resolve('@expo-google-fonts/lexend/700Bold/Lexend_700Bold.ttf') },
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Berthbook',
  slug: 'berthbook',
  scheme: 'berthbook',
  version,
  icon: require.resolve('@berthbook/theme/assets/icon.png'),
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false } },
  },
  android: {
    package: APPLICATION_ID,
    // Without this file, the Android app builds and runs without push.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: markForeground, backgroundColor: colors.light.navy },
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: {
    output: 'single',
    favicon: require.resolve('@berthbook/theme/assets/favicon.png'),
    themeColor: colors.light.navy,
  },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production' }, sitemap: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: markForeground, imageWidth: 220, backgroundColor: colors.light.navy }],
    ['expo-notifications', { icon: markForeground, color: colors.light.navy }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: PHOTOS_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: fontDefinitions.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Lexend', fontDefinitions }] },
      },
    ],
  ],
  experiments: { typedRoutes: true, chunking: { mode: 'granular' } },
};
