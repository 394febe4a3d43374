import { defineConfig } from '@playwright/test';
import path from 'node:path';
import { getChromiumLaunchOptions } from './dev/chromium';

// These defaults differ from those of `npm run dev`, so that both can run at once.
const { PORT = '3010', PREVIEW_PORT = '5183' } = process.env;
const SERVER_START_TIMEOUT_MS = 600_000;
const runDirectory = path.join(__dirname, 'test-results', PORT);
const viteOptions = `--config dev/vite.config.mts --outDir "${path.join(runDirectory, 'preview')}"`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: path.join(runDirectory, 'output'),
  // The flows share one dev clock.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 900, height: 920 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: [
    {
      command: 'npm run dev:server',
      cwd: '..',
      env: { PORT },
      url: `http://localhost:${PORT}/health`,
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      command: `vite build --logLevel error ${viteOptions} && vite preview ${viteOptions}`,
      env: { PREVIEW_PORT, API_BASE_URL: `http://localhost:${PORT}` },
      url: `http://localhost:${PREVIEW_PORT}`,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
