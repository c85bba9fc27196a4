import { isIP, isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';

/** Proxies write `address`, `address:port`, `[v6]` or `[v6]:port`, and some write "unknown". */
function addressIn(entry = ''): string | undefined {
  const text = entry.trim();
  return [text, text.replace(/:\d+$/, '').replace(/^\[(.*)\]$/, '$1')].find(isIP);
}

/**
 * Who a request counts against. Each proxy appends the address that it saw to X-Forwarded-For, so
 * only the last `proxyCount` entries can be believed; a client can write anything before them.
 * Where that entry is no address, the request counts against the connection's own.
 */
export function clientAddress(c: Context, proxyCount: number): string {
  const entries = proxyCount > 0 ? c.req.header('X-Forwarded-For')?.split(',') : undefined;
  const address = (addressIn(entries?.at(-proxyCount)) ?? getConnInfo(c).remote.address ?? '')
    .toLowerCase()
    .replace(/^::ffff:(?=\d+\.)/, '');
  // One subscriber holds a whole /64.
  return isIPv6(address) ? expandIPv6(address).split(':', 4).join(':') : address;
}
