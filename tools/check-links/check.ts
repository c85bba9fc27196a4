import { setTimeout as pause } from 'node:timers/promises';
import type { OutsideLink } from './links';

export interface LinkResult extends OutsideLink {
  /** Many sites turn a program away, which says nothing of what a walker would get. */
  state: 'alive' | 'dead' | 'unknown';
  reason: string;
}

export interface CheckOptions {
  linksASite: number;
  /** Between two requests to one site. */
  pauseMs: number;
  timeoutMs: number;
  onResult?: (result: LinkResult) => void;
}

const USER_AGENT = 'hill-weather-forecast link check';
const GONE = [404, 410];
const FAILURES_BEFORE_LEAVING = 3;

/** At most `count` of `items`, evenly spread. */
const spread = <T>(items: T[], count: number): T[] =>
  items.filter((_, index) => count >= items.length || (index * count) % items.length < count);

const isHomePage = (url: string): boolean => new URL(url).pathname === '/' && !new URL(url).search;

async function tryLink(link: OutsideLink, timeoutMs: number): Promise<LinkResult> {
  try {
    // Not HEAD, which some sites answer differently.
    const { ok, status, url, body } = await fetch(link.url, {
      headers: { 'user-agent': USER_AGENT },
      signal: AbortSignal.timeout(timeoutMs),
    });
    await body?.cancel();
    if (ok && isHomePage(url) && !isHomePage(link.url)) {
      return { ...link, state: 'dead', reason: 'sent to the home page' };
    }
    const failure = GONE.includes(status) ? 'dead' : 'unknown';
    return { ...link, state: ok ? 'alive' : failure, reason: `HTTP ${status}` };
  } catch (error) {
    const { message, cause } = error as Error;
    return { ...link, state: 'unknown', reason: cause instanceof Error ? cause.message : message };
  }
}

async function trySite(links: OutsideLink[], options: CheckOptions): Promise<LinkResult[]> {
  const results: LinkResult[] = [];
  let failuresInARow = 0;
  for (const link of spread(links, options.linksASite)) {
    if (results.length > 0) await pause(options.pauseMs);
    const result = await tryLink(link, options.timeoutMs);
    results.push(result);
    options.onResult?.(result);
    failuresInARow = result.state === 'unknown' ? failuresInARow + 1 : 0;
    if (result.reason === 'HTTP 429' || failuresInARow === FAILURES_BEFORE_LEAVING) break;
  }
  return results;
}

export interface SiteResults {
  site: string;
  linkCount: number;
  results: LinkResult[];
}

/** Tries each site's links one at a time, and leaves a site that objects or keeps failing. */
export function checkLinks(links: OutsideLink[], options: CheckOptions): Promise<SiteResults[]> {
  const siteOf = ({ url }: OutsideLink): string => new URL(url).host;
  return Promise.all(
    [...new Set(links.map(siteOf))].map(async (site) => {
      const ofSite = links.filter((link) => siteOf(link) === site);
      return { site, linkCount: ofSite.length, results: await trySite(ofSite, options) };
    }),
  );
}
