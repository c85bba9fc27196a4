import { SECOND_MS } from '@/core/calendar/uk-clock';
import type { Clock, Fetch } from '@/core/ports';
import type { BatchResult, ForecastSource } from '../forecast-source';
import { readErrorResponse } from './errors';
import { BATCH_SIZE, CALLS_PER_HILL, type Endpoint, forecastUrl } from './request';
import { readForecastResponse } from './response';

/** For the whole exchange, body included. Long enough for a full batch on a weak signal. */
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

  /** Undefined when no whole answer comes in time. */
  function downloadInTime(url: string): Promise<Answer | undefined> {
    return new Promise((resolve) => {
      const request = new AbortController();
      // The timer settles this itself: on Android, Expo's text() never settles after an abort.
      const cancelTimer = clock.after(TIMEOUT_MS, () => {
        resolve(undefined);
        request.abort();
      });
      download(url, request.signal)
        .then(resolve, () => resolve(undefined))
        .finally(cancelTimer);
    });
  }

  return {
    batchSize: BATCH_SIZE,
    callsPerHill: CALLS_PER_HILL,
    async load(hills): Promise<BatchResult> {
      const answer = await downloadInTime(forecastUrl(endpoint, hills));
      if (!answer) return { failure: { kind: 'unreachable' } };
      if (answer.status !== 200) return { failure: readErrorResponse(answer.status, answer.text) };
      return readForecastResponse(answer.text, hills);
    },
  };
}
