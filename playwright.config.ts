import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './tools/chromium';

const port = Number(process.env.E2E_PORT ?? 4270);
// Each worker reads this file again, and inherits the folder.
process.env.E2E_DATA_DIR ??= mkdtempSync(join(tmpdir(), 'hill-weather-e2e-'));

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Nothing may depend on the phone being set to the UK's clock.
    timezoneId: 'America/Toronto',
    serviceWorkers: 'block',
    launchOptions: chromiumOptions(),
  },
  webServer: {
    command: `node ${process.env.DIST_DIR ?? 'dist'}/server.mjs`,
    env: { PORT: String(port), HOST: '127.0.0.1', DATA_DIR: process.env.E2E_DATA_DIR },
    port,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
