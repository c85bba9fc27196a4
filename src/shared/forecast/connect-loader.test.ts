import { expect, test } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import { createOpenMeteoSource } from '@/core/forecast/open-meteo/source';
import { createWorld, SOME_HILLS } from '@/core/forecast/testing/phone';
import { favouriteAdded } from '@/shared/store/favourites-slice';
import { hillsReleased, hillsWanted, refreshAsked } from '@/shared/store/forecasts-slice';
import { createAppStore } from '@/shared/store/store';
import { dayChosen } from '@/shared/store/view-slice';
import { connectLoader } from './connect-loader';

function launchStore(world) {
  const { clock, storage } = world;
  const url = 'https://api.open-meteo.com/v1/forecast';
  const store = createAppStore(storage, clock);
  connectLoader(store, {
    ...world,
    source: createOpenMeteoSource({ fetch: world.standIn.fetch, clock, url }),
    isOnline: () => true,
    isInForeground: () => true,
  });
  return store;
}

/** Far apart, so that none is fetched as another's second choice. */
const [A, B, C, D] = [0, 40, 80, 120].map((index) => SOME_HILLS[index]);

test('screens’ wants and the user’s stars decide what is fetched, until they are released', async () => {
  const world = createWorld({ hills: SOME_HILLS });
  const store = launchStore(world);
  store.dispatch(hillsWanted({ by: 'list', tier: 'visible', hillIds: [B.id] }));
  store.dispatch(hillsWanted({ by: 'detail', tier: 'open', hillIds: [A.id] }));
  store.dispatch(hillsWanted({ by: 'map', tier: 'visible', hillIds: [D.id] }));
  store.dispatch(hillsReleased('map'));
  await world.clock.advance(SECOND_MS / 2);
  store.dispatch(favouriteAdded(C.id));
  await world.clock.advance(2 * SECOND_MS);

  const [first, second] = world.asked();
  expect(first).toEqual([A]);
  expect(second).toEqual(expect.arrayContaining([B, C]));
  expect(second).not.toContain(D);
});

test('a batch leaves every other hill’s forecast the same object', async () => {
  const world = createWorld({ hills: SOME_HILLS });
  const store = launchStore(world);
  await world.clock.advance(SECOND_MS);
  const before = Object.values(store.getState().forecasts.byHillId);
  await world.clock.advance(SECOND_MS);

  const { byHillId } = store.getState().forecasts;
  expect([before.length, Object.keys(byHillId).length]).toEqual([10, 60]);
  for (const forecast of before) expect(byHillId[forecast.hillId]).toBe(forecast);
});

test('choosing a day beyond the forecasts held fetches them again', async () => {
  const world = createWorld({ hills: [A], startMs: Date.parse('2027-01-06T23:58Z') });
  const store = launchStore(world);
  await world.clock.advance(5 * MINUTE_MS + 10 * SECOND_MS);
  store.dispatch(dayChosen({ day: 'date', date: '2027-01-13' }));
  await world.clock.advance(2 * SECOND_MS);

  expect(world.asked()).toEqual([[A], [A]]);
});

test('a problem reaches the store, and a refresh tries again', async () => {
  const world = createWorld({ hills: [A], startMs: Date.parse('2027-01-06T08:30Z') });
  world.standIn.failNext('hour-limit');
  const store = launchStore(world);
  await world.clock.advance(MINUTE_MS);
  expect(store.getState().forecasts.problem).toMatchObject({ kind: 'limit', window: 'hour' });

  store.dispatch(refreshAsked());
  await world.clock.advance(2 * SECOND_MS);
  expect(store.getState().forecasts.problem).toBeNull();
  expect(store.getState().forecasts.byHillId).toHaveProperty(A.id);
});

test('two stars and every forecast survive a relaunch on storage that fails reads over 2 MB', async () => {
  const world = createWorld({ limits: null });
  world.storage.longestRead = 2_000_000;
  const first = launchStore(world);
  await world.clock.advance(SECOND_MS);
  first.dispatch(favouriteAdded(B.id));
  first.dispatch(favouriteAdded(A.id));
  await world.clock.advance(MINUTE_MS);

  const second = launchStore(world);
  await world.clock.advance(SECOND_MS / 2);
  const { favourites, forecasts } = second.getState();
  expect(favourites.items.map(({ hillId }) => hillId)).toEqual([B.id, A.id]);
  expect(Object.keys(forecasts.byHillId)).toHaveLength(2177);
  expect(forecasts.byHillId).toEqual(first.getState().forecasts.byHillId);
});
