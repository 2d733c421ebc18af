import { readdir } from 'node:fs/promises';
import { expect, test } from '../support/fixtures';
import { expectScreen, getControl, openArea, registerSeafarer } from '../support/seafarer-app';
import { waitForOfflineSupport } from '../support/service-worker';

const BUILD_DIRECTORY = new URL('../../mobile/dist', import.meta.url);

async function openLogin(page) {
  await page.goto('/');
  await waitForOfflineSupport(page);
}

async function listBuildPaths() {
  return (await readdir(BUILD_DIRECTORY, { recursive: true })).map((name) => `/${name}`);
}

function listCachedPaths(page) {
  return page.evaluate(async () => {
    const openCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(openCaches.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => decodeURIComponent(new URL(url).pathname));
  });
}

test('the app reloads offline', async ({ page, context }) => {
  await registerSeafarer(page);
  await openArea(page, 'Documents');
  await waitForOfflineSupport(page);
  await context.setOffline(true);
  await page.reload();
  await expectScreen(page, 'Documents');
});

test('an unvisited route opens offline without a reload', async ({ page, context }) => {
  await registerSeafarer(page);
  await waitForOfflineSupport(page);
  await context.setOffline(true);
  await openArea(page, 'Assignments');
  await expect(getControl(page, 'Add assignment')).toBeVisible();
});

test('every script, stylesheet and font is cached', async ({ page }) => {
  await openLogin(page);
  const expectedPaths = (await listBuildPaths()).filter((path) => /^\/.+\/.+\.(js|css|woff2)$/.test(path));
  expect(await listCachedPaths(page)).toEqual(expect.arrayContaining(['/index.html', ...expectedPaths]));
});

test('only uncompressed build files are cached', async ({ page }) => {
  await openLogin(page);
  await registerSeafarer(page);
  const allowedPaths = (await listBuildPaths()).filter((path) => !/\.(br|gz)$/.test(path));
  expect((await listCachedPaths(page)).filter((path) => !allowedPaths.includes(path))).toEqual([]);
});

test('navigations to the API and the company portal go to the server', async ({ page }) => {
  await openLogin(page);
  for (const path of ['/api/health', '/company', '/company?tab=crew', '/company/jobs']) {
    expect((await page.goto(path)).fromServiceWorker(), path).toBe(false);
  }
  expect((await page.goto('/documents')).fromServiceWorker()).toBe(true);
});

test('registration waits for the login screen', async ({ page }) => {
  await page.addInitScript(() => {
    const register = navigator.serviceWorker.register.bind(navigator.serviceWorker);
    navigator.serviceWorker.register = (url) => {
      window.hadLoginForm ??= document.querySelector('input[type=password]') !== null;
      return register(url);
    };
  });
  await openLogin(page);
  expect(await page.evaluate(() => window.hadLoginForm)).toBe(true);
});

test('an interrupted installation is retried on reconnect', async ({ page, context }) => {
  await context.route('**/icon.svg', (route) => route.abort());
  const workerPromise = context.waitForEvent('serviceworker');
  await page.goto('/');
  await workerPromise;
  await expect
    .poll(() =>
      page.evaluate(async () => (await navigator.serviceWorker.getRegistration())?.installing?.state),
    )
    .toBeUndefined();
  expect(await page.evaluate(() => navigator.serviceWorker.controller)).toBeNull();

  await context.setOffline(true);
  await context.unrouteAll();
  await context.setOffline(false);
  await waitForOfflineSupport(page);
});

test('a new version waits while a tab of the old version is open', async ({ page }) => {
  await openLogin(page);
  // A different script URL in the same scope installs as an update, as a deployed script does.
  await page.evaluate(async () => void (await navigator.serviceWorker.register('/service-worker.js?next')));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.scriptURL))
    .toMatch(/\?next$/);
  await registerSeafarer(page);
  expect(await page.evaluate(() => navigator.serviceWorker.controller.scriptURL)).toMatch(/\.js$/);
});
