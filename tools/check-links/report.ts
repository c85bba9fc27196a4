import type { LinkResult, SiteResults } from './check';

const listed = (title: string, results: LinkResult[]): string[] =>
  results.length === 0
    ? []
    : ['', title, ...results.map(({ url, from, reason }) => `  ${url} (${from}): ${reason}`)];

/** It fails on a dead link, and when no site answered, since that proves nothing. */
export function reportLinks(sites: SiteResults[]): { passed: boolean; lines: string[] } {
  const inState = (state: LinkResult['state'], from = sites): LinkResult[] =>
    from.flatMap(({ results }) => results).filter((result) => result.state === state);
  const noneAlive = inState('alive').length === 0;
  return {
    passed: inState('dead').length === 0 && !noneAlive,
    lines: [
      ...sites.map(
        (each) =>
          `${each.site}: ${each.results.length} of ${each.linkCount} tried, ${inState('alive', [each]).length} alive`,
      ),
      ...listed('Dead:', inState('dead')),
      ...listed('No clear answer, so try these in a browser:', inState('unknown')),
      ...(noneAlive ? ['', 'No link worked. Is this machine online?'] : []),
    ],
  };
}
