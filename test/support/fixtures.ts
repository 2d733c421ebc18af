import { expect, test as baseTest } from '@playwright/test';
import { startProductionServer, type ProductionServer } from './production-server';

interface TestFixtures {
  /** Uncaught exceptions in any page of the test's context. The test fails unless this is empty at its end. */
  pageErrors: Error[];
}

interface WorkerFixtures {
  /** Shared by the tests of one worker, so each test registers its own user. */
  server: ProductionServer;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, use) => {
      const server = await startProductionServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  pageErrors: [
    async ({ context }, use) => {
      const pageErrors: Error[] = [];
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      await use(pageErrors);
      expect(pageErrors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
