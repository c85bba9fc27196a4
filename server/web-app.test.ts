import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { appConfigSchema } from '@/core/config';
import { PAGE_REVISION_SLOT } from './page-slots';
import { createWebApp } from './web-app';

const folder = mkdtempSync(join(tmpdir(), 'hill-weather-web-'));
cpSync('public', folder, { recursive: true });
mkdirSync(join(folder, '_expo/static'), { recursive: true });
writeFileSync(join(folder, '_expo/static/entry-1a2b.js'), 'plain');
writeFileSync(join(folder, '_expo/static/entry-1a2b.js.br'), 'compressed');
writeFileSync(join(folder, 'map-worker.mjs'), 'worker');
writeFileSync(join(folder, 'sw.js'), PAGE_REVISION_SLOT);
afterAll(() => rmSync(folder, { recursive: true }));

const get = (path, { config = {}, headers = {} } = {}) =>
  createWebApp(folder, appConfigSchema.parse(config)).request(path, { headers });

test.each(['/', '/index.html', '/hill/278'])(
  '%s is the page, with the config intact',
  async (path) => {
    const forecastApiKey = "</script><!-- $& $' ";
    const page = await (await get(path, { config: { forecastApiKey } })).text();
    const [, config] = /id="app-config"[^>]*>(.*?)<\/script>/.exec(page);
    expect(JSON.parse(config)).toMatchObject({ forecastApiKey, demo: false });
  },
);

test('a file named by its hash is kept for good, and compressed for browsers that ask', async () => {
  const path = '/_expo/static/entry-1a2b.js';
  const response = await get(path, { headers: { 'Accept-Encoding': 'gzip, br' } });
  expect(response.headers.get('Cache-Control')).toContain('immutable');
  expect(response.headers.get('Content-Encoding')).toBe('br');
  expect(await response.text()).toBe('compressed');
  expect(await (await get(path)).text()).toBe('plain');
});

test.each(['/', '/sw.js', '/map-worker.mjs'])('%s is checked on every use', async (path) => {
  const { headers } = await get(path);
  expect(headers.get('Cache-Control')).toBe('no-cache');
  expect((await get(path, { headers: { 'If-None-Match': headers.get('ETag') } })).status).toBe(304);
});

test.each(['/_expo/static/old-entry.js', '/_expo/static/js', '/assets/nope', '/assets/', '/a.png'])(
  '%s is a 404 that is not kept, never the page',
  async (path) => {
    const response = await get(path);
    expect(response.status).toBe(404);
    expect(response.headers.get('Cache-Control')).toBe('no-cache');
  },
);

test('the service worker changes when the config does, and only then', async () => {
  const worker = async (config) => (await get('/sw.js', { config })).text();
  expect(await worker({})).toBe(await worker({}));
  expect(await worker({})).not.toBe(await worker({ grantFreeForever: false }));
});
