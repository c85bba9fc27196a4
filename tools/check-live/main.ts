/** `npm run check:live`: does the service still answer as the app expects? It costs 7 calls. */

import { appConfigFromEnv } from '@/core/config';
import { createOpenMeteoSource } from '@/core/forecast/open-meteo/source';
import { systemClock as clock } from '@/shared/platform/clock';
import { checkSource } from './check';

async function main(): Promise<void> {
  const { forecastUrl: url, forecastApiKey: apiKey } = appConfigFromEnv(process.env);
  console.log(`Asking ${url}\n`);
  const source = createOpenMeteoSource({ fetch, clock, url, apiKey });
  const { passed, lines } = await checkSource(source, clock.nowMs());
  console.log(lines.join('\n'));
  if (passed) console.log('\nNames, units, times and gaps are all as the app expects.');
  else process.exitCode = 1;
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
