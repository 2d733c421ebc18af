import { readdir } from 'node:fs/promises';
import { executeSql } from '../../server/test-support/execute-sql';
import { createTestClient } from '../../server/test-support/test-client';
import { expect, test as baseTest } from '../support/fixtures';
import { startProductionServer } from '../support/production-server';
import {
  chooseFiles,
  chooseOption,
  expectScreen,
  fillFields,
  getControl,
  getText,
  openArea,
  PASSWORD,
  registerSeafarer,
} from '../support/seafarer-app';
import { waitForOfflineSupport } from '../support/service-worker';
import { createFaultInjector } from './fault-injector';
import { startFaultyProxy } from './faulty-proxy';
import { createNumberedScan, readScanNumber } from './numbered-scans';
import { createRandomSource, DRILL_SEED } from './seeded-random';

const DOCUMENT_COUNT = 10;
const PAGES_PER_DOCUMENT = 20;
const RELOAD_PERCENTAGE = 70;
const MAX_RELOAD_DELAY_MS = 500;
const SYNC_TIMEOUT_MS = 150_000;

const test = baseTest.extend({
  server: [
    async ({}, use) => {
      // The injected faults log hundreds of expected errors.
      const server = await startProductionServer({ onProblemLogged: () => undefined });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  faultInjector: async ({ server }, use) => {
    const faultInjector = createFaultInjector(server);
    await use(faultInjector);
    await faultInjector.stop();
  },
  baseURL: async ({ server, faultInjector }, use) => {
    const proxy = await startFaultyProxy(server.url, faultInjector.handleRequest);
    await use(proxy.url);
    proxy.close();
  },
});

async function createDirectClient(server, email) {
  const { body } = await createTestClient(server.url).post('/api/auth/login', { email, password: PASSWORD });
  return createTestClient(server.url, body.token);
}

async function saveDocument(page, title, scanNumbers) {
  await getControl(page, 'Add document').click();
  await chooseFiles(page, 'Gallery', await Promise.all(scanNumbers.map(createNumberedScan)));
  await expect(getControl(page, `Page ${scanNumbers.length}`)).toBeAttached();
  await chooseOption(page, 'Type', 'Basic Training');
  await fillFields(page, { Title: title });
  await getControl(page, 'Save').click();
  await expectScreen(page, 'Documents');
  await expect(getText(page, 'Saved')).toBeVisible();
}

async function downloadScanNumbers(client) {
  const { body } = await client.get('/api/documents');
  const documents = [];
  for (const { title, pages } of body.items) {
    const scanNumbers = await Promise.all(
      pages.map(async ({ url }) => readScanNumber((await client.get(url)).body)),
    );
    documents.push({ title, scanNumbers });
  }
  return documents.sort((first, second) => first.title.localeCompare(second.title, 'en', { numeric: true }));
}

/** Lets every grace period elapse, then restarts the server, which sweeps at start-up. */
async function triggerSweep(server) {
  for (const statement of [
    `update files set purge_at = purge_at - interval '15 days'`,
    `update uploads set expires_at = expires_at - interval '15 days'`,
    `update upload_parts set write_deadline = write_deadline - interval '15 days'`,
  ])
    await executeSql(server.databaseUrl, statement);
  await server.restart();
}

async function countStoredObjects({ databaseUrl, storageDirectory }) {
  const entries = await readdir(storageDirectory, { recursive: true, withFileTypes: true });
  const [rowCounts] = await executeSql(
    databaseUrl,
    `select (select count(*) from files)::int as "fileRows",
            (select count(*) from uploads)::int as "uploadRows",
            (select count(*) from upload_parts)::int as "partRows"`,
  );
  return { ...rowCounts, storedFiles: entries.filter((entry) => entry.isFile()).length };
}

test('every saved scan reaches the server once and in order, leaving no orphan', async ({
  page,
  server,
  faultInjector,
}) => {
  console.log(`DRILL_SEED=${DRILL_SEED}`);
  const drawInteger = createRandomSource('reloads');
  const client = await createDirectClient(server, await registerSeafarer(page, { isOwnDevice: true }));
  await openArea(page, 'Documents');
  await waitForOfflineSupport(page);
  const documents = Array.from({ length: DOCUMENT_COUNT }, (_, documentIndex) => ({
    title: `Certificate ${documentIndex}`,
    scanNumbers: Array.from(
      { length: PAGES_PER_DOCUMENT },
      (_, pageIndex) => documentIndex * PAGES_PER_DOCUMENT + pageIndex,
    ),
  }));
  let reloadCount = 0;

  await test.step('save the scans', async () => {
    for (const { title, scanNumbers } of documents) {
      await saveDocument(page, title, scanNumbers);
      if (drawInteger(100) >= RELOAD_PERCENTAGE) continue;
      await page.waitForTimeout(drawInteger(MAX_RELOAD_DELAY_MS));
      await page.reload();
      reloadCount += 1;
    }
  });

  await test.step('the outbox empties without user action', async () => {
    // The list is virtualized, and every row has to be rendered.
    await page.setViewportSize({ width: 390, height: 4000 });
    await expect(page.getByRole('link', { name: /^Certificate \d/ })).toHaveCount(DOCUMENT_COUNT);
    await expect(getText(page, /Local|Uploading|Failed/)).toHaveCount(0, { timeout: SYNC_TIMEOUT_MS });
    await faultInjector.stop();
  });

  await test.step('every fault fired', () => {
    const counts = { ...Object.fromEntries(faultInjector.countsByFault), 'page reloaded': reloadCount };
    console.table(counts);
    for (const [name, count] of Object.entries(counts)) expect.soft(count, name).toBeGreaterThan(0);
  });

  await test.step('the server has each scan once and in order', async () => {
    expect(await downloadScanNumbers(client)).toEqual(documents);
  });

  await test.step('the sweep leaves only the content and thumbnail of each scan', async () => {
    console.log('Before the sweep:', await countStoredObjects(server));
    await triggerSweep(server);
    const scanCount = DOCUMENT_COUNT * PAGES_PER_DOCUMENT;
    await expect
      .poll(() => countStoredObjects(server))
      .toEqual({ fileRows: scanCount, uploadRows: 0, partRows: 0, storedFiles: 2 * scanCount });
    expect(await downloadScanNumbers(client)).toEqual(documents);
  });
});
