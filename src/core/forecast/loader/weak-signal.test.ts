import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import { HILLS } from '@/core/hills/catalogue';
import { seededWeather } from '@/core/stand-in/seeded-weather';
import { createWorld, launch, SOME_HILLS } from '../testing/phone';
import { patchySignal, slowLink } from '../testing/weak-signal';
import { missingScoreMessage } from '../wording';

const gzipped = (body) => gzipSync(body).length;
const batchSizes = (world) => world.asked().map(({ length }) => length);

describe('on a good network', () => {
  test('the first request is small, and the second is full', async () => {
    const world = createWorld();
    launch(world, { filtered: HILLS });
    await world.clock.advance(4.5 * SECOND_MS);

    expect(batchSizes(world)).toEqual([10, 50, 50, 50, 50]);
  });

  test.each([
    ['a new connection', (app) => app.setOnline(true)],
    ['a return to the app', (app) => app.setForeground(true)],
  ])('%s starts small again', async (_, act) => {
    const world = createWorld({ hills: SOME_HILLS });
    const app = launch(world, { favourites: SOME_HILLS });
    await world.clock.advance(MINUTE_MS);
    act(app);
    const { length } = world.asked();
    await world.clock.advance(61 * MINUTE_MS);

    expect(batchSizes(world).slice(length, length + 2)).toEqual([10, 50]);
  });
});

describe('on a slow link', () => {
  function launchAt(kbitPerS) {
    const world = createWorld({ hills: SOME_HILLS, weather: seededWeather(1) });
    const { source, bytes } = slowLink(world, kbitPerS, gzipped);
    return { world, bytes, app: launch(world, { filtered: SOME_HILLS, source }) };
  }

  test('of 50 kbit/s, scores come within ten seconds and nothing is wasted', async () => {
    const { world, bytes, app } = launchAt(50);
    await world.clock.advance(10 * SECOND_MS);
    expect(app.forecasts.size).toBeGreaterThan(0);
    expect(app.problem).toBeNull();

    await world.clock.advance(2 * MINUTE_MS);
    expect(app.forecasts.size).toBe(SOME_HILLS.length);
    expect(bytes.wasted).toBe(0);
  });

  test('of 5 kbit/s, only the first request is lost', async () => {
    const { world, app } = launchAt(5);
    await world.clock.advance(25 * MINUTE_MS);

    expect(app.forecasts.size).toBe(SOME_HILLS.length);
    expect(world.asked().flat()).toHaveLength(SOME_HILLS.length + 10);
  });
});

describe.each(['hang', 'reset'])('when a request with no signal meets a %s', (otherwise) => {
  test('one hill is tried at least every 20 seconds, so a minute of signal is enough', async () => {
    const world = createWorld({ hills: SOME_HILLS });
    const { source, askedAtMs } = patchySignal(world, 600, otherwise);
    const app = launch(world, { filtered: SOME_HILLS, source });
    await world.clock.advance(11 * MINUTE_MS);

    const gapsMs = askedAtMs.slice(1).map((atMs, index) => atMs - askedAtMs[index]);
    expect(Math.max(...gapsMs)).toBeLessThanOrEqual(20 * SECOND_MS);
    expect(batchSizes(world)[0]).toBe(1);
    expect(app.forecasts.size).toBe(SOME_HILLS.length);
    expect(app.problem).toBeNull();
  });

  test('nothing is tried in the background', async () => {
    const world = createWorld({ hills: SOME_HILLS });
    const { source, askedAtMs } = patchySignal(world, 600, otherwise);
    const app = launch(world, { filtered: SOME_HILLS, source });
    await world.clock.advance(SECOND_MS / 2);
    app.setForeground(false);
    await world.clock.advance(5 * MINUTE_MS);

    expect(askedAtMs).toHaveLength(1);
  });
});

test.each(['hang', 'stalled-body'])(
  'a %s is spoken of within ten seconds, and the user is never told to connect',
  async (fault) => {
    const world = createWorld({ hills: SOME_HILLS });
    world.standIn.failAlways(fault);
    const app = launch(world, { filtered: SOME_HILLS });
    await world.clock.advance(9 * SECOND_MS);

    for (let seconds = 0; seconds < 120; seconds++) {
      expect(app.problem).toEqual({ kind: 'slow' });
      await world.clock.advance(SECOND_MS);
    }
    expect(missingScoreMessage(app.problem)).toBe('Waiting for forecast');

    world.standIn.failAlways(null);
    await world.clock.advance(35 * SECOND_MS);
    expect(app.problem).toBeNull();
  },
);
