/** `npm run check:live`: does the service still answer as the app expects? */

import { writeFileSync } from 'node:fs';
import { program } from 'commander';
import { appConfigFromEnv } from '@/core/config';
import { createOpenMeteoSource } from '@/core/forecast/open-meteo/source';
import type { Fetch } from '@/core/ports';
import { systemClock as clock } from '@/shared/platform/clock';
import { typedPath } from '../typed-path';
import { checkSource } from './check';

async function check({ save }: { save?: string }): Promise<void> {
  const { forecastUrl: url, forecastApiKey: apiKey } = appConfigFromEnv(process.env);
  console.log(`Asking ${url}\n`);

  let body: string | undefined;
  const recordingFetch: Fetch = async (...request) => {
    const response = await fetch(...request);
    if (response.ok) body = await response.clone().text();
    return response;
  };
  const source = createOpenMeteoSource({ fetch: recordingFetch, clock, url, apiKey });
  const { passed, lines } = await checkSource(source, clock.nowMs());
  console.log(lines.join('\n'));
  if (passed) console.log('\nNames, units, times and gaps are all as the app expects.');
  else process.exitCode = 1;

  if (!save) return;
  // An answer that failed the check is the one most worth keeping.
  if (body === undefined) return console.log('There was no forecast to save.');
  writeFileSync(typedPath(save), body);
  console.log(`Saved to ${save}. To explain one of its hills, give that hill's --height.`);
}

program
  .name('npm run check:live --')
  .description('Makes one request to the forecast service, and checks the answer.')
  .option('--save <file>', 'keep the response, for `npm run explain` and the tests')
  .action(check)
  .parseAsync()
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
