/** Options of Workbox's `generateSW`. The service worker caches build files and no user data. */
module.exports = {
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  globIgnores: ['**/*.{br,gz,map}', 'metadata.json'],
  // These names carry a content hash, so files that the page has loaded come from the HTTP cache.
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  // Workbox omits a larger file with only a warning.
  maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|company)([/?]|$)/],
  // The first version serves the tab that installed it. A later one waits for the open tabs to close,
  // because they load route chunks that a deploy has removed from the server.
  clientsClaim: true,
  skipWaiting: false,
  inlineWorkboxRuntime: true,
  mode: 'production',
  sourcemap: false,
  swDest: 'dist/service-worker.js',
};
