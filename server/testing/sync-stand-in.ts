import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { onTestFinished } from 'vitest';
import { createFakeClock } from '@/core/testing/fake-clock';
import { createSyncApi } from '../sync/api';
import { createCodeStore } from '../sync/code-store';

/** The real sync API on loopback for the length of one test, with a clock that the test sets. */
export async function startSyncStandIn(database, { proxyCount = 0 } = {}) {
  const clock = createFakeClock(Date.parse('2027-01-06T09:00:00Z'));
  const codes = createCodeStore(async () => database, clock.nowMs);
  const { fetch } = createSyncApi(codes, proxyCount);
  const server = serve({ fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return { url: `http://127.0.0.1:${server.address().port}`, clock, sweep: codes.sweep };
}
