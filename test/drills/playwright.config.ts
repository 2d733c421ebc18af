import { defineConfig } from '@playwright/test';
import browserTestConfig from '../playwright.config';

export default defineConfig(browserTestConfig, {
  testDir: '.',
  // The tests of one file share a server process.
  fullyParallel: false,
  workers: 2,
  timeout: 300_000,
});
