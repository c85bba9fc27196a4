import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { DIST_DIR, serve } from '../server/testing/own-server';
import { expect, test } from './support/fixtures';
import { BEN_NEVIS, button, choice, launch } from './support/steps';

const DEMO_BANNER = /invented/i;

const savedForOffline = (page: Page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);

/** Gives every script a new name, and the main one an added line, as a new build would. */
function imitateNewBuild(web: string, addedLine: string): void {
  const renamed = (text: string) => text.replace(/-([0-9a-f]{32}\.js)/g, '-new$1');
  const scripts = join(web, '_expo/static/js/web');
  for (const name of readdirSync(scripts)) {
    const text = renamed(readFileSync(join(scripts, name), 'utf8'));
    rmSync(join(scripts, name));
    if (!name.endsWith('.js')) continue;
    writeFileSync(
      join(scripts, renamed(name)),
      name.startsWith('entry') ? `${text}\n${addedLine}` : text,
    );
  }
  for (const file of ['index.html', 'sw.js'].map((name) => join(web, name))) {
    writeFileSync(file, renamed(readFileSync(file, 'utf8')));
  }
}

/** Has the browser look for a new build now, and waits until that has taken over. */
const findNewBuild = (page: Page) =>
  page.evaluate(async () => {
    const { serviceWorker } = navigator;
    const tookOver = new Promise((done) =>
      serviceWorker.addEventListener('controllerchange', done),
    );
    await (await serviceWorker.ready).update();
    await tookOver;
  });

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the demo reopens on a deep link with its server gone', async ({ page, world }) => {
    await using server = await serve(DIST_DIR);
    // The demo's forecasts keep real time, and the app refuses those of another date.
    await world.setTime(Date.now());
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

  test('a new build leaves the open page alone, and the next launch has it', async ({ page }) => {
    // Inside node_modules, where the server can find PGlite.
    mkdirSync('node_modules/.cache', { recursive: true });
    const dist = mkdtempSync('node_modules/.cache/dist-');
    cpSync(DIST_DIR, dist, { recursive: true });
    try {
      await using server = await serve(dist);
      await launch(page, server.url);
      await savedForOffline(page);
      await page.goto(`${server.url}/sync/create`);
      await button(page, 'Create code').click();
      const code = await page.getByTestId('sync-code').innerText();

      imitateNewBuild(join(dist, 'web'), 'document.body.dataset.build = "new";');
      await findNewBuild(page);
      await expect(page.getByTestId('sync-code')).toHaveText(code);
      await button(page, 'Back').click();
      await choice(page, 'Map').click();
      await expect(page.locator('.maplibregl-canvas')).toBeVisible();
      await expect(page.locator('body')).not.toHaveAttribute('data-build');
      await page.reload();
      await expect(page.locator('body')).toHaveAttribute('data-build', 'new');

      await server.restart({ FORECAST_LIMITS: '700,7000,70000' });
      await findNewBuild(page);
      await page.reload();
      await expect.poll(() => page.locator('#app-config').textContent()).toContain('70000');
    } finally {
      rmSync(dist, { recursive: true });
    }
  });
});
