/** The real adapter, with a poor connection between it and the stand-in. */

import { SECOND_MS } from '@/core/calendar/uk-clock';
import { wait } from '@/core/pacing';
import type { Fetch } from '@/core/ports';
import type { ForecastSource } from '../forecast-source';
import { createOpenMeteoSource } from '../open-meteo/source';
import type { World } from './phone';

const sourceOver = ({ clock }: World, fetch: Fetch): ForecastSource =>
  createOpenMeteoSource({ fetch, clock, url: 'https://api.open-meteo.com/v1/forecast' });

interface SlowLink {
  source: ForecastSource;
  /** Those of an answer that was given up before its end are wasted. */
  bytes: { used: number; wasted: number };
}

/** Headers take the world's one second, and the body follows at this speed. */
export function slowLink(
  world: World,
  kbitPerS: number,
  bytesOnWire: (body: string) => number,
): SlowLink {
  const { clock, standIn } = world;
  const bytesPerMs = kbitPerS / 8;
  const bytes = { used: 0, wasted: 0 };

  const source = sourceOver(world, async (url, init) => {
    const response = await standIn.fetch(url, init);
    const body = await response.text();
    const [size, startMs] = [bytesOnWire(body), clock.nowMs()];
    response.text = () =>
      new Promise((resolve) => {
        const stop = clock.after(size / bytesPerMs, () => {
          bytes.used += size;
          resolve(body);
        });
        init?.signal?.addEventListener('abort', () => {
          stop();
          bytes.wasted += (clock.nowMs() - startMs) * bytesPerMs;
        });
      });
    return response;
  });
  return { source, bytes };
}

interface PatchySignal {
  source: ForecastSource;
  askedAtMs: number[];
}

/**
 * Signal for 60 seconds in every 300, first after `firstSignalS`. The system claims a connection
 * throughout, and a request made without one hangs or is reset.
 */
export function patchySignal(
  world: World,
  firstSignalS: number,
  otherwise: 'hang' | 'reset',
): PatchySignal {
  const { clock, standIn } = world;
  const firstSignalMs = clock.nowMs() + firstSignalS * SECOND_MS;
  const askedAtMs: number[] = [];

  const source = sourceOver(world, async (url, init) => {
    askedAtMs.push(clock.nowMs());
    const sinceS = (clock.nowMs() - firstSignalMs) / SECOND_MS;
    if (sinceS >= 0 && sinceS % 300 < 60) return standIn.fetch(url, init);
    if (otherwise === 'hang') return new Promise(() => undefined);
    await wait(clock, SECOND_MS);
    throw new TypeError('Network request failed');
  });
  return { source, askedAtMs };
}
