import { SECOND_MS } from '@/core/calendar/uk-clock';
import { exchange } from '@/core/exchange';
import type { Clock, Fetch } from '@/core/ports';
import type { BatchResult, ForecastSource } from '../forecast-source';
import { readErrorResponse } from './errors';
import { BATCH_SIZE, CALLS_PER_HILL, type Endpoint, forecastUrl } from './request';
import { readForecastResponse } from './response';

/** Long enough for a full batch on a weak signal. */
const TIMEOUT_MS = 30 * SECOND_MS;

interface Options extends Endpoint {
  fetch: Fetch;
  clock: Clock;
}

interface Answer {
  status: number;
  text: string;
}

export function createOpenMeteoSource({ fetch, clock, ...endpoint }: Options): ForecastSource {
  async function download(url: string, signal: AbortSignal): Promise<Answer> {
    // Expo's fetch would otherwise keep and send cookies.
    const response = await fetch(url, { signal, credentials: 'omit' });
    return { status: response.status, text: await response.text() };
  }

  return {
    batchSize: BATCH_SIZE,
    callsPerHill: CALLS_PER_HILL,
    async load(hills, cancel): Promise<BatchResult> {
      const answer = await exchange({ clock, timeoutMs: TIMEOUT_MS, cancel }, (signal) =>
        download(forecastUrl(endpoint, hills), signal),
      );
      if (!answer) return { failure: { kind: 'unreachable' } };
      if (answer.status !== 200) return { failure: readErrorResponse(answer.status, answer.text) };
      return readForecastResponse(answer.text, hills);
    },
  };
}
