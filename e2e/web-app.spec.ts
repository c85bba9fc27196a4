import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { DIST_DIR, serve } from '../server/testing/own-server';
import { expect, test } from './support/fixtures';
import { BEN_NEVIS, choice, launch } from './support/steps';

const DEMO_BANNER = /invented/i;

const savedForOffline = (page: Page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);

/** Swaps the main script for one with a new name and an added line, as a new build would. */
function imitateNewBuild(web: string, addedLine: string): void {
  const read = (file: string) => readFileSync(join(web, file), 'utf8');
  const [script] = /_expo\S+entry-\w+\.js/.exec(read('index.html'));
  const newScript = script.replace('entry-', 'entry-new');
  writeFileSync(join(web, newScript), `${read(script)}\n${addedLine}`);
  for (const file of ['index.html', 'sw.js']) {
    writeFileSync(join(web, file), read(file).replace(script, newScript));
  }
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the demo reopens on a deep link with its server gone', async ({ page, world }) => {
    await using server = await serve(DIST_DIR);
    await launch(page, `${server.demoUrl}/hill/${BEN_NEVIS.id}`);
    await expect(page.getByTestId('detail-score')).toHaveText(/\d/);
    expect(world.standIn.requests).toEqual([]);
    await savedForOffline(page);
    await server.stop();
    const session = await page.context().newCDPSession(page);
    await session.send('Network.clearBrowserCache');

    const missing: string[] = [];
    page.on('requestfailed', (request) => missing.push(new URL(request.url()).pathname));
    await page.reload();
    await expect(page.getByTestId('detail-score')).toHaveText(/\d/);
    await expect(page.getByText(DEMO_BANNER).first()).toBeVisible();

    await page.goto(server.demoUrl);
    await choice(page, 'Map').click();
    await expect(page.locator('.maplibregl-canvas')).toBeVisible();
    expect(missing.filter((path) => path !== '/v1/forecast')).toEqual([]);
  });

  test('a visit picks up a new build, and new settings', async ({ page }) => {
    // Inside node_modules, where the server can find PGlite.
    mkdirSync('node_modules/.cache', { recursive: true });
    const dist = mkdtempSync('node_modules/.cache/dist-');
    cpSync(DIST_DIR, dist, { recursive: true });
    try {
      await using server = await serve(dist);
      await launch(page, server.url);
      await savedForOffline(page);

      imitateNewBuild(join(dist, 'web'), 'document.body.dataset.build = "new";');
      await page.reload();
      await expect(page.locator('body')).toHaveAttribute('data-build', 'new');

      await server.restart({ FORECAST_LIMITS: '700,7000,70000' });
      await page.reload();
      await expect.poll(() => page.locator('#app-config').textContent()).toContain('70000');
    } finally {
      rmSync(dist, { recursive: true });
    }
  });
});
