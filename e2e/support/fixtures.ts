import { test as base, type BrowserContext, expect } from '@playwright/test';
import { seededWeather } from '@/core/stand-in/seeded-weather';
import { createStandIn, type StandIn } from '@/core/stand-in/stand-in';

/** A Wednesday morning. Every browser test starts here, with the clock running. */
export const START_MS = Date.parse('2027-01-06T08:00Z');

export interface World {
  /** Answers api.open-meteo.com. */
  standIn: StandIn;
  /** Every address that the app has asked for outside its own server, forecasts aside. */
  outsideRequests: string[];
  nowMs(): number;
  /** Moves the browser's clock and the stand-in's together. A step forwards fires due timers. */
  setTime(timeMs: number): Promise<void>;
  setOffline(offline: boolean): Promise<void>;
}

/** Cuts a browser context off from everything but the app's server and the stand-in. */
export async function enclose(context: BrowserContext): Promise<World> {
  let offsetMs = START_MS - Date.now();
  let isOffline = false;
  const nowMs = () => Date.now() + offsetMs;
  const standIn = createStandIn({ weather: seededWeather(7), nowMs });
  const outsideRequests: string[] = [];

  await context.clock.install({ time: START_MS });
  await context.route(
    (url) => url.hostname !== '127.0.0.1' && url.protocol.startsWith('http'),
    (route) => {
      const url = route.request().url();
      const isForecast = url.startsWith('https://api.open-meteo.com/');
      if (!isForecast) outsideRequests.push(url);
      if (!isForecast || isOffline) return route.abort('internetdisconnected');
      try {
        const headers = { 'access-control-allow-origin': '*' };
        return route.fulfill({ ...standIn.answer(url), headers });
      } catch {
        return route.abort('connectionreset');
      }
    },
  );

  return {
    standIn,
    outsideRequests,
    nowMs,
    async setTime(timeMs) {
      const stepMs = Math.round(timeMs - nowMs());
      offsetMs += stepMs;
      if (stepMs > 0) await context.clock.fastForward(stepMs);
      // The browser's clock runs a little behind, so a step alone could fall short of a minute.
      await context.clock.setSystemTime(timeMs);
    },
    async setOffline(offline) {
      isOffline = offline;
      await context.setOffline(offline);
    },
  };
}

export const test = base.extend<{ world: World; uncaughtErrors: Error[] }>({
  world: [async ({ context }, provide) => provide(await enclose(context)), { auto: true }],
  // An uncaught error fails its test. One that causes an error on purpose empties this list.
  uncaughtErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', (error) => errors.push(error.error()));
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
