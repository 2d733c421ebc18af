import { expect, test as baseTest, type BrowserContext } from '@playwright/test';
import { startProductionServer, type ProductionServer } from './production-server';

interface TestFixtures {
  /** Uncaught exceptions and Content Security Policy violations. The test fails unless this is empty at its end. */
  pageErrors: Error[];
}

interface WorkerFixtures {
  /** Shared by the tests of one worker, so each test registers its own user. */
  server: ProductionServer;
}

async function throwOnPolicyViolation(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI, sourceFile }) => {
      throw new Error(
        `Content Security Policy: ${effectiveDirective} blocked ${blockedURI} in ${sourceFile}`,
      );
    });
  });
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
    async ({ browser, context }, use) => {
      const pageErrors: Error[] = [];
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      await throwOnPolicyViolation(context);
      browser.on('context', throwOnPolicyViolation);
      await use(pageErrors);
      browser.off('context', throwOnPolicyViolation);
      expect(pageErrors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
