import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { sessionSchema } from '@berthbook/domain/schemas/auth';
import { staffSessionSchema } from '@berthbook/domain/schemas/company';
import { buildDocument } from '../../server/test-support/fixtures';
import { createTestClient, type TestClient, type TestResponse } from '../../server/test-support/test-client';
import { expect, test as baseTest } from '@playwright/test';
import { startProductionServer, type ProductionServer } from '../support/production-server';
import { PASSWORD } from '../support/seafarer-app';

const MAX_HEAP_MEBIBYTES = 256;
const MAX_RSS_MEBIBYTES = 1024;

interface LimitFixtures {
  seafarer: TestClient & { id: string; email: string };
  company: TestClient & { id: string };
  /** An empty document of `seafarer`. */
  document: { id: string; addPage: (bytes: Uint8Array) => Promise<TestResponse> };
  memoryCheck: void;
}

/** Reads the kernel's high-water mark, which sampling could miss. Requires Linux. */
async function readPeakRssMebibytes(server: ProductionServer): Promise<number> {
  const processStatus = await readFile(`/proc/${server.getProcess().pid}/status`, 'utf8');
  return Math.round(Number(/VmHWM:\s+(\d+) kB/.exec(processStatus)?.[1]) / 1024);
}

function registerUser(server: ProductionServer, path: string, extraFields?: object): Promise<TestResponse> {
  return createTestClient(server.url).post(path, {
    fullName: 'Sample User',
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    termsAccepted: true,
    ...extraFields,
  });
}

export const test = baseTest.extend<LimitFixtures, { server: ProductionServer }>({
  server: [
    async ({}, use) => {
      const server = await startProductionServer({
        nodeArguments: [`--max-old-space-size=${MAX_HEAP_MEBIBYTES}`],
      });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  memoryCheck: [
    async ({ server }, use) => {
      await use();
      const peakRss = await readPeakRssMebibytes(server);
      console.log(`Peak RSS: ${peakRss} MiB`);
      expect(peakRss, 'peak RSS in MiB').toBeLessThan(MAX_RSS_MEBIBYTES);
      // The bound is per limit, so memory that a heavy test leaves resident must not count against the next.
      if (peakRss > MAX_RSS_MEBIBYTES / 2) await server.restart();
    },
    { auto: true },
  ],
  seafarer: async ({ server }, use) => {
    const { token, user } = sessionSchema.parse((await registerUser(server, '/api/auth/register')).body);
    await use({ ...user, ...createTestClient(server.url, token) });
  },
  company: async ({ server }, use) => {
    const { body, headers } = await registerUser(server, '/api/company/auth/register', {
      companyName: 'Sample Crewing',
    });
    const { id } = staffSessionSchema.parse(body).account;
    await server.approveCompany(id);
    await use({ id, ...createTestClient(server.url, undefined, headers['set-cookie']?.split(';')[0]) });
  },
  document: async ({ seafarer }, use) => {
    const id = randomUUID();
    await seafarer.post('/api/documents', buildDocument({ id }));
    await use({
      id,
      addPage: (bytes) => seafarer.postFile(`/api/documents/${id}/image`, bytes, { pageId: randomUUID() }),
    });
  },
});
