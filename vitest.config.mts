import { defineConfig } from 'vitest/config';

const setupFiles = ['server/test/seedPropertyTests.ts'];

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          // No test mocks a module, so test files can share loaded modules.
          isolate: false,
          include: ['{core,server}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'server/test/{reference,deployment}/**'],
          setupFiles,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'reference',
          include: ['server/test/reference/**/*.test.ts'],
          globalSetup: 'server/test/reference/globalSetup.ts',
          setupFiles,
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
      {
        test: {
          name: 'deployment',
          include: ['server/test/deployment/**/*.test.ts'],
          setupFiles,
          fileParallelism: false,
          testTimeout: 300_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 60_000 } },
        },
      },
    ],
  },
});
