import { isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';

/**
 * Who a request counts against. Each proxy appends the address that it saw to X-Forwarded-For, so
 * only the last `proxyCount` entries can be believed; a client can write anything before them.
 */
export function clientAddress(c: Context, proxyCount: number): string {
  const forwarded = proxyCount > 0 && c.req.header('X-Forwarded-For')?.split(',').at(-proxyCount);
  const address = forwarded ? forwarded.trim() : (getConnInfo(c).remote.address ?? '');
  const isNativeIPv6 = isIPv6(address) && !address.includes('.');
  // One subscriber holds a whole /64.
  return isNativeIPv6 ? expandIPv6(address).split(':', 4).join(':') : address;
}
