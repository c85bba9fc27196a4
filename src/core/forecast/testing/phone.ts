/** The real loader on a simulated phone, talking to the stand-in at one second a request. */

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { type DayChoice, datesOf } from '@/core/calendar/day-choice';
import { SECOND_MS, ukDateAt } from '@/core/calendar/uk-clock';
import { HILLS } from '@/core/hills/catalogue';
import type { Hill, HillId, Position } from '@/core/hills/hill';
import type { Clock, Fetch, KeyValueStorage, Random } from '@/core/ports';
import { modelHours } from '@/core/stand-in/model';
import { FREE_LIMITS } from '@/core/stand-in/quota';
import { createStandIn, type StandIn } from '@/core/stand-in/stand-in';
import { fixedWeather, type Weather } from '@/core/stand-in/weather';
import { createFakeClock, type FakeClock } from '@/core/testing/fake-clock';
import { createMemoryStorage } from '@/core/testing/memory-storage';
import type { ForecastSource, QuotaLimits } from '../forecast-source';
import { buildForecast, type Forecasts, type HillForecast } from '../hill-forecast';
import type { Demand, Tier } from '../loader/demand';
import { startLoader } from '../loader/loader';
import type { ForecastProblem } from '../loader/problem';
import { createOpenMeteoSource } from '../open-meteo/source';

const WEDNESDAY_MS = Date.parse('2027-01-06T08:00Z');

/** 121 hills from all over the country: three batches. */
export const SOME_HILLS = HILLS.filter((_, index) => index % 18 === 0);

export const idsOf = (hills: readonly Hill[]): HillId[] => hills.map(({ id }) => id);

function seededRandom(seed: number): Random {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** Straight from the weather, with no request, adapter or cache between. */
export const trueForecast = (
  hill: Hill,
  weather: Weather,
  fetchedAtMs: number,
  servedAtMs = fetchedAtMs,
): HillForecast | undefined =>
  buildForecast(hill, modelHours(weather, hill, servedAtMs), fetchedAtMs);

/** A row less its history, and the checksum that covers it: what one answer alone decides. */
export const answerIn = ({ row, history }: HillForecast): string =>
  row.slice(row.indexOf(' ')).replace(history, '');

/** The heaviest stretch of this length, wherever it starts. */
export function mostCallsWithin(requests: StandIn['requests'], windowMs: number): number {
  const callsFrom = (startMs: number) =>
    requests
      .filter(({ atMs }) => atMs >= startMs && atMs < startMs + windowMs)
      .reduce((sum, { calls }) => sum + calls, 0);
  return Math.round(10 * Math.max(0, ...requests.map(({ atMs }) => callsFrom(atMs)))) / 10;
}

interface WorldOptions {
  hills?: readonly Hill[];
  weather?: Weather;
  limits?: QuotaLimits | null;
  startMs?: number;
  seed?: number;
}

/** What outlives a launch of the app. */
export interface World {
  hills: readonly Hill[];
  limits: QuotaLimits | null;
  /** True time, which the service keeps. */
  clock: FakeClock;
  /** How far ahead the phone's own clock is. */
  skewMs: number;
  isOnline: boolean;
  standIn: StandIn;
  storage: ReturnType<typeof createMemoryStorage>;
  random: Random;
  /** The hills of each request that has reached the stand-in. */
  asked(): Hill[][];
}

export function createWorld(options: WorldOptions = {}): World {
  const { hills = HILLS, limits = FREE_LIMITS, weather = fixedWeather() } = options;
  const clock = createFakeClock(options.startMs ?? WEDNESDAY_MS);
  const delay = () => new Promise<void>((resolve) => clock.after(SECOND_MS, resolve));
  const standIn = createStandIn({ weather, nowMs: clock.nowMs, limits, delay });
  const placeKey = ({ lat, lon }: { lat: number; lon: number }) => `${lat},${lon}`;
  const byPlace = new Map(hills.map((hill) => [placeKey(hill), hill]));
  const world: World = {
    hills,
    limits,
    clock,
    skewMs: 0,
    isOnline: true,
    standIn,
    storage: createMemoryStorage(),
    random: seededRandom(options.seed ?? 1),
    asked: () =>
      standIn.requests.map(({ places }) => places.map((place) => byPlace.get(placeKey(place))!)),
  };
  return world;
}

interface Wants extends Partial<Record<Tier | 'favourites' | 'filtered', readonly Hill[]>> {
  day?: DayChoice;
  minScore?: number;
  nearTo?: Position;
}

export interface App {
  forecasts: Map<HillId, HillForecast>;
  problem: ForecastProblem | null;
  unavailable: HillId[];
  cacheLoaded: boolean;
  isRankingCurrent: boolean;
  mostInFlight: number;
  demand(): Demand;
  /** Changes the parts of the demand that are named. */
  want(wants: Wants): void;
  setForeground(inForeground: boolean): void;
  setOnline(online: boolean): void;
  refresh(): void;
  /** As when the system kills it: no timer of its own fires again, and no answer reaches it. */
  quit(): void;
}

interface LaunchOptions extends Wants {
  storage?: KeyValueStorage;
  /** In place of the adapter and the stand-in. */
  source?: ForecastSource;
  /** In place of the truth. */
  isOnline?(): boolean;
  onForecasts?(changed: readonly HillForecast[], all: Forecasts): void;
}

export function launch(world: World, options: LaunchOptions = {}): App {
  let wants: Wants = options;
  let isRunning = true;
  let isInForeground = true;
  let inFlight = 0;

  const clock: Clock = {
    nowMs: () => world.clock.nowMs() + world.skewMs,
    after: (delayMs, task) => world.clock.after(delayMs, () => isRunning && task()),
  };

  const network: Fetch = async (url, init) => {
    if (!world.isOnline) throw new TypeError('Network request failed');
    app.mostInFlight = Math.max(app.mostInFlight, ++inFlight);
    try {
      return await world.standIn.fetch(url, init);
    } finally {
      inFlight--;
      if (!isRunning) await new Promise(() => undefined);
    }
  };

  const app: App = {
    forecasts: new Map(),
    problem: null,
    unavailable: [],
    cacheLoaded: false,
    isRankingCurrent: false,
    mostInFlight: 0,
    demand: () => ({
      open: idsOf(wants.open ?? []),
      visible: idsOf(wants.visible ?? []),
      favourites: idsOf(wants.favourites ?? []),
      filtered: wants.filtered ?? [],
      dates: datesOf(wants.day ?? { day: 'today' }, ukDateAt(clock.nowMs())),
      minScore: wants.minScore ?? 0,
      nearTo: wants.nearTo,
    }),
    want(changes) {
      wants = { ...wants, ...changes };
      loader.demandChanged();
    },
    setForeground(inForeground) {
      isInForeground = inForeground;
      loader.foregroundChanged();
    },
    setOnline(online) {
      world.isOnline = online;
      loader.connectivityChanged();
    },
    refresh: () => loader.refreshAsked(),
    quit() {
      isRunning = false;
    },
  };

  const url = 'https://api.open-meteo.com/v1/forecast';
  const loader = startLoader({
    hills: world.hills,
    limits: world.limits,
    random: world.random,
    source: options.source ?? createOpenMeteoSource({ fetch: network, clock, url }),
    storage: options.storage ?? world.storage,
    clock,
    demand: app.demand,
    isOnline: options.isOnline ?? (() => world.isOnline),
    isInForeground: () => isInForeground,
    events: {
      forecastsChanged(all) {
        const changed = Object.values(all).filter((it) => it !== app.forecasts.get(it.hillId));
        for (const forecast of changed) app.forecasts.set(forecast.hillId, forecast);
        options.onForecasts?.(changed, all);
      },
      cacheLoaded: () => (app.cacheLoaded = true),
      rankingStatusChanged: (isCurrent) => (app.isRankingCurrent = isCurrent),
      problemChanged: (problem) => (app.problem = problem),
      unavailableChanged: (hillIds) => (app.unavailable = hillIds),
      batchFinished: () => undefined,
    },
  });
  return app;
}
