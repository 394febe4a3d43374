import { defineConfig } from '@playwright/test';
import path from 'node:path';
import { getChromiumLaunchOptions } from './dev/chromium';
import { API_BASE_URL, PORT, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/urls';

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
    baseURL: PREVIEW_URL,
    viewport: { width: 900, height: 920 },
    locale: 'en-GB',
    timezoneId: 'Europe/Brussels',
    // Software WebGL draws only a few frames a second.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: [
    {
      command: 'npm run dev:server',
      cwd: '..',
      // The simulated delays depend on the date.
      env: { PORT, DEV_START_TIME: '2026-03-24T17:30' },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      url: `${API_BASE_URL}/health`,
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      command: `vite build --logLevel error ${viteOptions} && vite preview ${viteOptions}`,
      env: { PREVIEW_PORT, API_BASE_URL },
      url: PREVIEW_URL,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
