import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { type Context, Hono, type MiddlewareHandler } from 'hono';
import { except } from 'hono/combine';
import { etag } from 'hono/etag';
import type { AppConfig } from '@/core/config';
import { CONFIG_SLOT, PAGE_REVISION_SLOT } from './page-slots';

// Expo puts a hash of its content in the name of every file in these folders.
const isHashedFile = (c: Context): boolean => /^\/(_expo\/static|assets)\//.test(c.req.path);

const isScreen = (c: Context): boolean => !isHashedFile(c) && !c.req.path.includes('.');

const cacheHeaders: MiddlewareHandler = async (c, next) => {
  await next();
  const isLasting = c.res.ok && isHashedFile(c);
  c.header('Cache-Control', isLasting ? 'public, max-age=31536000, immutable' : 'no-cache');
};

/** Serves the web export in `folder`, with `config` written into its page. */
export function createWebApp(folder: string, config: AppConfig): Hono {
  // Read for each request, so that a build made while the server runs is served whole.
  const filled = (file: string, slot: string, text: string): string =>
    readFileSync(join(folder, file), 'utf8').replace(slot, () => text);

  const configText = JSON.stringify(config).replaceAll('<', '\\u003c');
  const page = (): string => filled('index.html', CONFIG_SLOT, `${CONFIG_SLOT}${configText}`);
  const sendPage = (c: Context): Response => c.html(page());

  // Browsers keep the page for offline use until its revision changes, so that covers the config.
  const sendWorker = (c: Context): Response => {
    const revision = createHash('sha256').update(page()).digest('hex');
    c.header('Content-Type', 'text/javascript; charset=utf-8');
    return c.body(filled('sw.js', PAGE_REVISION_SLOT, revision));
  };

  return new Hono()
    .get('*', cacheHeaders, except(isHashedFile, etag()))
    .on('GET', ['/', '/index.html'], sendPage)
    .get('/sw.js', sendWorker)
    .get('*', serveStatic({ root: folder, precompressed: true }))
    .get('*', (c) => (isScreen(c) ? sendPage(c) : c.notFound()));
}
