import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { serve } from '@hono/node-server';
import type { Hono } from 'hono';
import { MINUTE_MS } from '@/core/calendar/uk-clock';
import { appConfigFromEnv } from '@/core/config';
import { type Database, openEmbedded, openInMemory, openPostgres } from './database';
import { causeOf, logFailure } from './log';
import { type Options, readOptions } from './options';
import { createDemoSite, createSite } from './sites';
import { createSyncApi } from './sync/api';
import { createCodeStore } from './sync/code-store';

/** A sync API whose database opens on first use, and is then swept every minute. */
function syncService(open: () => Promise<Database>, proxyCount: number) {
  let opened: Promise<Database> | undefined;
  const database = (): Promise<Database> => (opened ??= open());
  const codes = createCodeStore(database, Date.now);
  setInterval(() => {
    if (opened) codes.sweep().catch((error) => logFailure('Erasing old codes', error));
  }, MINUTE_MS);
  return {
    api: createSyncApi(codes, proxyCount),
    start: codes.sweep,
    close: async () => (await opened)?.close(),
  };
}

async function listen({ fetch }: Hono, hostname: string, port: number): Promise<string> {
  await once(serve({ fetch, hostname, port }), 'listening').catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Set PORT to the first of two free ports.`);
  });
  return `http://${isIPv6(hostname) ? `[${hostname}]` : hostname}:${port}`;
}

async function main({ port, host, dataDir, databaseUrl, trustProxy }: Options): Promise<void> {
  const config = appConfigFromEnv(process.env);
  const open = () => (databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir));
  const sync = syncService(open, trustProxy);
  // An in-memory database takes seconds and 400 MB, so the demo's waits until a code is wanted.
  const demoSync = syncService(openInMemory, trustProxy);

  const appUrl = await listen(createSite(sync.api, config), host, port);
  const demoUrl = await listen(createDemoSite(demoSync.api, config), host, port + 1);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => sync.close().finally(() => process.exit()));
  }
  await sync.start();

  console.log(`Hill Weather, with real forecasts: ${appUrl}`);
  console.log(`Demo, with invented weather:       ${demoUrl}`);
  console.log(`Sync codes are kept in ${databaseUrl ? 'PostgreSQL' : dataDir}`);
}

main(readOptions()).catch((error: Error) => {
  const { message, code } = causeOf(error);
  console.error(`hill-weather: ${message || code}`);
  process.exit(1);
});
