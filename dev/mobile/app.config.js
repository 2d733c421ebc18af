const releaseConfig = require('@berthbook/mobile/app.config');

const APPLICATION_ID = `${releaseConfig.ios.bundleIdentifier}.dev`;

/** Installs beside the release app, and may reach the development server over plain HTTP. */
module.exports = {
  ...releaseConfig,
  name: 'Berthbook Dev',
  ios: {
    ...releaseConfig.ios,
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { ...releaseConfig.ios.infoPlist, NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } },
  },
  android: { ...releaseConfig.android, package: APPLICATION_ID, googleServicesFile: undefined },
  plugins: [
    ...releaseConfig.plugins.filter(([name]) => name !== 'expo-build-properties' && name !== 'expo-router'),
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-router', { asyncRoutes: false }],
  ],
  experiments: {},
};
