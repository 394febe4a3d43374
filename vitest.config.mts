import { defineConfig } from 'vitest/config';

const setupFiles = ['server/test/seedPropertyTests.ts'];

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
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
    ],
  },
});
