import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { serve } from '@hono/node-server';
import type { Hono } from 'hono';
import { MINUTE_MS } from '@/core/calendar/uk-clock';
import { appConfigFromEnv } from '@/core/config';
import { type Database, openEmbedded, openPostgres } from './database';
import { causeOf, logFailure } from './log';
import { type Options, readOptions } from './options';
import { createDemoSite, createSite } from './sites';
import { createSyncApi } from './sync/api';
import { createCodeStore } from './sync/code-store';

const DEMO_CODE_PREFIX = 'demo:';

async function listen({ fetch }: Hono, hostname: string, port: number): Promise<string> {
  await once(serve({ fetch, hostname, port }), 'listening').catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Set PORT to a free one; the demo takes the next.`);
  });
  return `http://${isIPv6(hostname) ? `[${hostname}]` : hostname}:${port}`;
}

async function main(options: Options): Promise<void> {
  const { port, host, demo, dataDir, databaseUrl, trustProxy } = options;
  const config = appConfigFromEnv(process.env);
  // Opened once the ports are ours. A request that comes sooner waits for it.
  let opened: Promise<Database> | undefined;
  const database = (): Promise<Database> =>
    (opened ??= databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir));
  const codes = createCodeStore(database, Date.now);

  const site = createSite(createSyncApi(codes, trustProxy), config);
  const lines = [`Hill Weather, with real forecasts: ${await listen(site, host, port)}`];
  if (demo) {
    const demoCodes = createCodeStore(database, Date.now, DEMO_CODE_PREFIX);
    const demoSite = createDemoSite(createSyncApi(demoCodes, trustProxy), config);
    lines.push(`Demo, with invented weather:       ${await listen(demoSite, host, port + 1)}`);
  }

  const opening = database();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => opening.then(({ close }) => close()).finally(() => process.exit()));
  }
  await opening;
  const sweep = () => codes.sweep().catch((error) => logFailure('Erasing old codes', error));
  await sweep();
  setInterval(sweep, MINUTE_MS);

  lines.push(`Sync codes are kept in ${databaseUrl ? 'PostgreSQL' : dataDir}`);
  console.log(lines.join('\n'));
}

main(readOptions()).catch((error: Error) => {
  const { message, code } = causeOf(error);
  console.error(`hill-weather: ${message || code}`);
  process.exit(1);
});
