import { fileURLToPath } from 'node:url';
import type {} from 'vitest';
import { defineConfig } from 'vitest/config';
import { DRILL_SEED } from './seeded-random.ts';

declare module 'vitest' {
  interface ProvidedContext {
    badRequestRun: { seed: number; roundCount: number; requestsPerRound: number };
  }
}

export default defineConfig({
  root: fileURLToPath(new URL('../..', import.meta.url)),
  test: {
    include: ['server/src/bad-requests.test.ts'],
    provide: { badRequestRun: { seed: DRILL_SEED, roundCount: 2, requestsPerRound: 50 } },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
