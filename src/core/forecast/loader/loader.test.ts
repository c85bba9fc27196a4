/** A walker, the network, the service and the clock each do things at random, from a seed. */

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, ukDateAt } from '@/core/calendar/uk-clock';
import { drifted, early, withMoreWind } from '@/core/stand-in/changing-weather';
import { FAULTS } from '@/core/stand-in/faults';
import { fixedWeather } from '@/core/stand-in/weather';
import { isStale } from '../freshness';
import { fromRow, scoreOn } from '../hill-forecast';
import { outOfDateOn } from '../out-of-date/out-of-date';
import { rankHills } from '../ranking';
import {
  answerIn,
  createWorld,
  launch,
  mostCallsWithin,
  SOME_HILLS,
  trueForecast,
} from '../testing/phone';

const HILLS = SOME_HILLS.slice(0, 90);

/** Small enough for 90 hills to run into all three. */
const LIMITS = { minute: 100, hour: 220, day: 500 };

/** Differs by place and by hour, so that a forecast on the wrong hill or day would show. */
const weather = fixedWeather(({ heightM, lat }, timeMs) => ({
  wind10mKmh: (heightM + timeMs / HOUR_MS / 3) % 60,
  tempC: lat - 55,
}));

/** What later model runs may say instead. */
const RUNS = [weather, drifted(weather), early(weather, 12), withMoreWind(weather, 60)];

const hillRange = fc
  .tuple(fc.nat(HILLS.length), fc.nat(HILLS.length))
  .map(([from, count]) => [from, from + count]);
const oneHill = fc.nat(HILLS.length - 1);
const command = (name, ...args) => fc.tuple(fc.constant(name), ...args);

const commands = fc.oneof(
  command('open', oneHill),
  command('want', fc.constantFrom('visible', 'filtered', 'favourites'), hillRange),
  command('chooseDay', fc.constantFrom('today', 'tomorrow', 'weekend')),
  command('newRun', fc.nat(RUNS.length - 1)),
  command('nearMe', fc.option(oneHill), fc.constantFrom(0, 60)),
  command('refresh'),
  command('setForeground', fc.boolean()),
  command('setOnline', fc.boolean()),
  command('failNext', fc.array(fc.constantFrom(...FAULTS), { maxLength: 4 })),
  command('failAlways', fc.option(fc.constantFrom(...FAULTS), { freq: 2 })),
  command('failPlace', oneHill, fc.constantFrom('bad-request', 'null-arrays', 'wrong-units')),
  command('relaunchAfter', fc.constantFrom(0, 30 * SECOND_MS, 2 * HOUR_MS, 11 * HOUR_MS)),
  command('damageRow', oneHill),
  command('setClock', fc.constantFrom(-26 * HOUR_MS, -HOUR_MS, -MINUTE_MS, 0, 3 * HOUR_MS)),
);
const pauses = fc.constantFrom(0, 300, 3 * SECOND_MS, MINUTE_MS, 20 * MINUTE_MS, 65 * MINUTE_MS);

let headsChecked = 0;

function createScenario(seed) {
  const world = createWorld({ hills: HILLS, weather, limits: LIMITS, seed });
  const { clock, standIn, storage } = world;
  const phoneMs = () => clock.nowMs() + world.skewMs;
  /** The requests before which the phone's clock was changed, and which way. */
  const clockChanges = [];
  const seenRows = new Set();
  /** The model run in force from each request on. */
  const runs = [{ from: 0, run: weather }];
  let wants = { filtered: HILLS };

  function checkIsTrue(forecast) {
    if (seenRows.has(forecast.row)) return;
    seenRows.add(forecast.row);
    const hill = HILLS.find(({ id }) => id === forecast.hillId);
    const { fetchedAtMs } = fromRow(hill.id, forecast.row);
    const request = world.asked().findLastIndex((hills) => hills.includes(hill));
    const { run } = runs.findLast(({ from }) => from <= request);
    expect(answerIn(forecast)).toBe(
      answerIn(trueForecast(hill, run, fetchedAtMs, standIn.requests[request].atMs)),
    );
  }

  const start = () =>
    launch(world, { ...wants, onForecasts: (changed) => changed.forEach(checkIsTrue) });
  let app = start();
  const want = (changes) => app.want((wants = { ...wants, ...changes }));

  const actions = {
    open: (index) => want({ open: [HILLS[index]] }),
    want: (tier, range) => want({ [tier]: HILLS.slice(...range) }),
    chooseDay: (day) => want({ day: { day } }),
    newRun(index) {
      standIn.setWeather(RUNS[index]);
      runs.push({ from: standIn.requests.length, run: RUNS[index] });
    },
    nearMe: (index, minScore) => want({ nearTo: HILLS[index], minScore }),
    refresh: () => app.refresh(),
    setForeground: (inForeground) => app.setForeground(inForeground),
    setOnline: (online) => app.setOnline(online),
    failNext: (faults) => standIn.failNext(...faults),
    failAlways: (fault) => standIn.failAlways(fault),
    failPlace: (index, fault) => standIn.failPlace(HILLS[index], fault),
    damageRow: (index) => storage.items.set(`forecast:${HILLS[index].id}`, '0 damaged'),
    async relaunchAfter(awayMs) {
      expect(app.mostInFlight).toBeLessThanOrEqual(1);
      app.quit();
      await clock.advance(awayMs);
      app = start();
    },
    setClock(skewMs) {
      if (skewMs === world.skewMs) return;
      clockChanges.push({ before: standIn.requests.length, isForwards: skewMs > world.skewMs });
      world.skewMs = skewMs;
    },
  };

  /** A clock set forwards looks just like time passing, so no ledger can hold across one. */
  function checkLimits() {
    const { requests } = standIn;
    const cuts = [0, ...clockChanges.filter((each) => each.isForwards).map((each) => each.before)];
    cuts.forEach((from, index) => {
      const run = requests.slice(from, cuts[index + 1]);
      expect(mostCallsWithin(run, MINUTE_MS)).toBeLessThanOrEqual(LIMITS.minute);
      expect(mostCallsWithin(run, HOUR_MS)).toBeLessThanOrEqual(LIMITS.hour);
    });

    // The service's day ends at its own midnight, which the phone knows only while its clock is right.
    const callsByDay = new Map();
    for (const { atMs, calls } of requests.slice(0, clockChanges[0]?.before)) {
      const day = Math.floor(atMs / DAY_MS);
      callsByDay.set(day, (callsByDay.get(day) ?? 0) + calls);
    }
    expect(Math.max(0, ...callsByDay.values())).toBeLessThanOrEqual(LIMITS.day);
  }

  /** With every fault mended, and the user doing nothing but keeping the app in front. */
  async function checkEveryHillLoads() {
    standIn.failAlways(null);
    for (const hill of HILLS) standIn.failPlace(hill, null);
    world.isOnline = true;
    actions.setClock(0);
    want({ open: [], visible: [], favourites: [], filtered: [HILLS[0]], nearTo: undefined });
    app.setForeground(true);

    const isLoaded = ({ id }) => {
      const forecast = app.forecasts.get(id);
      return (
        forecast &&
        !isStale(forecast.fetchedAtMs, phoneMs()) &&
        scoreOn(forecast, ukDateAt(phoneMs())) !== null
      );
    };
    // Each refusal for the day that is still queued costs one more.
    let waiting = HILLS;
    for (let hours = 0; hours < 7 * 24 && waiting.length > 0; hours++) {
      await clock.advance(HOUR_MS);
      waiting = waiting.filter((hill) => !isLoaded(hill));
    }
    expect(waiting).toEqual([]);
    expect(app.mostInFlight).toBeLessThanOrEqual(1);
  }

  /** Whenever the loader calls the ranking current, no old forecast stands at its head. */
  function checkHeadIsCurrent() {
    const { filtered, dates, nearTo } = app.demand();
    if (!app.isRankingCurrent || nearTo || filtered.length === 0) return;
    const forecasts = Object.fromEntries(app.forecasts);
    const basis = { forecasts, dates, isOutOfDate: outOfDateOn(HILLS, forecasts, dates) };
    const head = rankHills(wants.filtered, basis).pick.slice(0, 10);
    const isOld = ({ id }) => phoneMs() - forecasts[id].fetchedAtMs > HOUR_MS + 2 * MINUTE_MS;
    // A hill that has failed once waits five seconds, and is reported only if it fails again.
    const justAsked = world
      .asked()
      .filter((_, index) => standIn.requests[index].atMs > clock.nowMs() - 7 * SECOND_MS)
      .flat();
    const hasFailed = (hill) => app.unavailable.includes(hill.id) || justAsked.includes(hill);
    expect(head.filter((hill) => isOld(hill) && !hasFailed(hill))).toEqual([]);
    headsChecked++;
  }

  return { clock, actions, checkHeadIsCurrent, checkLimits, checkEveryHillLoads };
}

test('no limit is passed, no score is wrong, no old head is called current, and every hill loads in the end', async () => {
  const steps = fc.array(fc.tuple(commands, pauses), { minLength: 10, maxLength: 40, size: 'max' });
  await fc.assert(
    fc.asyncProperty(fc.nat(), steps, async (seed, script) => {
      const { clock, actions, checkHeadIsCurrent, checkLimits, checkEveryHillLoads } =
        createScenario(seed);
      for (const [[name, ...args], pauseMs] of script) {
        await actions[name](...args);
        await clock.advance(pauseMs);
        if (pauseMs >= MINUTE_MS) checkHeadIsCurrent();
      }
      await checkEveryHillLoads();
      checkLimits();
    }),
    {
      seed: Number(process.env.MODEL_SEED ?? 2177),
      numRuns: Number(process.env.MODEL_RUNS ?? 10),
      endOnFailure: true,
    },
  );
  expect(headsChecked).toBeGreaterThan(5);
});
