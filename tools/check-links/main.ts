/** `npm run check:links`: do the outside pages that the app opens still exist? */

import { Command } from 'commander';
import { checkLinks } from './check';
import { outsideLinks } from './links';
import { reportLinks } from './report';

const SAMPLE_A_SITE = 5;

new Command('npm run check:links --')
  .description(`Tries ${SAMPLE_A_SITE} of the app's links to each site, and lists the dead ones.`)
  .option('--all', 'try every link, which takes over an hour')
  .action(async ({ all }: { all?: boolean }) => {
    const sites = await checkLinks(outsideLinks(), {
      linksASite: all ? Infinity : SAMPLE_A_SITE,
      pauseMs: 2000,
      timeoutMs: 20_000,
      onResult: ({ state }) => process.stderr.write(state === 'alive' ? '.' : '!'),
    });
    const { passed, lines } = reportLinks(sites);
    console.log(['', ...lines].join('\n'));
    if (!passed) process.exitCode = 1;
  })
  .parseAsync();
