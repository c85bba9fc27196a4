import { SECOND_MS } from '@/core/calendar/uk-clock';
import { exchange } from '@/core/exchange';
import { within } from '@/core/pacing';
import type { Clock, Fetch } from '@/core/ports';
import type { BatchResult, ForecastSource } from '../forecast-source';
import { readErrorResponse } from './errors';
import { BATCH_SIZE, CALLS_PER_HILL, type Endpoint, forecastUrl } from './request';
import { readForecastResponse } from './response';
import { wrongDateIn } from './wrong-date';

/** The service sends its headers first, so silence is given up on sooner than a slow body. */
const TIMEOUT_MS = { headers: 15 * SECOND_MS, whole: 30 * SECOND_MS };

interface Options extends Endpoint {
  fetch: Fetch;
  clock: Clock;
}

interface Answer {
  status: number;
  text: string;
}

export function createOpenMeteoSource({ fetch, clock, ...endpoint }: Options): ForecastSource {
  async function download(url: string, signal: AbortSignal): Promise<Answer | undefined> {
    // Expo's fetch would otherwise keep and send cookies.
    const request = fetch(url, { signal, credentials: 'omit' });
    const response = await within(clock, TIMEOUT_MS.headers, request);
    return response && { status: response.status, text: await response.text() };
  }

  return {
    batchSize: BATCH_SIZE,
    callsPerHill: CALLS_PER_HILL,
    async load(hills, cancel): Promise<BatchResult> {
      const askedAtMs = clock.nowMs();
      const answer = await exchange({ clock, timeoutMs: TIMEOUT_MS.whole, cancel }, (signal) =>
        download(forecastUrl(endpoint, hills), signal),
      );
      if (!answer) return { failure: { kind: 'unreachable' } };
      if (answer.status !== 200) return { failure: readErrorResponse(answer.status, answer.text) };
      const result = readForecastResponse(answer.text, hills);
      const failure = wrongDateIn(result, askedAtMs);
      return failure ? { failure } : result;
    },
  };
}
