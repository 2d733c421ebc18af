import { defineConfig } from 'vitest/config';

const PROJECT_DIRECTORIES = ['domain', 'client', 'theme', 'server', 'dev', 'test'];

export default defineConfig({
  test: {
    // `TZ` can be changed in a child process but not in a worker thread.
    pool: 'forks',
    testTimeout: 40_000,
    hookTimeout: 60_000,
    unstubEnvs: true,
    projects: PROJECT_DIRECTORIES.map((directory) => ({
      extends: true,
      test: { name: directory, include: [`${directory}/**/*.test.ts`] },
    })),
  },
});
