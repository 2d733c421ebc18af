import type { Page } from '@playwright/test';

/** Resolves once the service worker has cached the build and serves `page`. */
export async function waitForOfflineSupport(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}
