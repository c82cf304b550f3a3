import { defineConfig } from 'vitest/config';

function project(name, timeoutSeconds, options = {}) {
  const timeout = timeoutSeconds * 1000;
  return {
    test: { name, include: [`test/${name}/**/*.test.ts`], testTimeout: timeout, hookTimeout: timeout, ...options },
  };
}

export default defineConfig({
  test: {
    projects: [
      project('unit', 60, {
        include: ['{core,data,server,app,dev}/**/*.test.ts', 'test/server/**/*.test.ts'],
        setupFiles: ['test/support/seed-properties.ts'],
      }),
      project('journeys', 120, {
        globalSetup: ['test/journeys/support/export-app.ts'],
        maxWorkers: 2,
        expect: { poll: { timeout: 20_000 } },
      }),
      project('captures', 300),
      project('kafka', 180),
      project('release', 900, { fileParallelism: false }),
    ],
  },
});
