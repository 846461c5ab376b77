import { defineConfig } from 'vitest/config';

const backendOptions = {
  globalSetup: 'apps/server/test/global-setup.ts',
  isolate: false,
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    // The tests mostly wait for PostgreSQL, so two cores can serve three workers. Each holds its own connections.
    maxWorkers: 3,
    projects: [
      { test: { name: 'domain', include: ['packages/domain/**/*.test.ts'], isolate: false } },
      { test: { name: 'server', include: ['apps/server/**/*.test.ts'], ...backendOptions } },
      {
        test: {
          name: 'sync',
          include: ['apps/mobile/test/sync/**/*.node-test.ts'],
          expect: { poll: { timeout: 10_000 } },
          ...backendOptions,
        },
      },
    ],
  },
});
