import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@/core/calendar/uk-clock';
import { createFakeClock } from '@/core/testing/fake-clock';
import { createMemoryStorage } from '@/core/testing/memory-storage';
import {
  appSwitched,
  linkFollowed,
  rankingShown,
  routeShown,
  searchMade,
  syncFinished,
} from '@/shared/store/activity';
import * as favourites from '@/shared/store/favourites-slice';
import {
  batchFinished,
  cacheLoaded,
  forecastsReceived,
  rankingStatusChanged,
} from '@/shared/store/forecasts-slice';
import { nearMeAnswered } from '@/shared/store/near-me-slice';
import { safetyAcknowledged, usageDataChosen } from '@/shared/store/settings-slice';
import { createAppStore } from '@/shared/store/store';
import * as view from '@/shared/store/view-slice';
import { connectTelemetry } from './connect-telemetry';

const SETTINGS = 'persist:settings:v1';

async function launch(storage = createMemoryStorage()) {
  const clock = createFakeClock(0);
  const store = createAppStore(storage, clock);
  const telemetry = { configure: vi.fn(), record: vi.fn() };
  const randomUuid = vi.fn(randomUUID);
  connectTelemetry(store, { telemetry, clock, randomUuid });
  await clock.advance(0);

  function eventsOf(...actions) {
    telemetry.record.mockClear();
    actions.forEach(store.dispatch);
    return telemetry.record.mock.calls.map(([event]) => event);
  }
  const consent = () => telemetry.configure.mock.lastCall?.[0];
  return { clock, storage, randomUuid, eventsOf, consent };
}

describe('the identifier', () => {
  test('is made once, and kept with the choices across a relaunch', async () => {
    const first = await launch();
    first.eventsOf(usageDataChosen(false));
    const second = await launch(first.storage);
    expect(first.randomUuid).toHaveBeenCalledOnce();
    expect(second.randomUuid).not.toHaveBeenCalled();
    expect(second.consent()).toEqual({
      installId: first.randomUuid.mock.results[0].value,
      usageData: false,
      crashReports: true,
    });
  });

  test('is not made again, nor any choice assumed, while settings cannot be read', async () => {
    const first = await launch();
    first.storage.longestRead = 0;
    const second = await launch(first.storage);
    second.eventsOf(safetyAcknowledged());
    await second.clock.advance(600_000);
    expect(second.consent()).toBeUndefined();

    first.storage.longestRead = Infinity;
    await second.clock.advance(60_000);
    expect(second.consent()).toEqual(first.consent());
    expect(second.randomUuid).not.toHaveBeenCalled();
  });

  test('is replaced when settings are corrupt, and the opt-out then lasts', async () => {
    const first = await launch(createMemoryStorage({ [SETTINGS]: '{"usageData":tr' }));
    const second = await launch(first.storage);
    expect(first.consent()).toMatchObject({ usageData: false, crashReports: false });
    expect(second.consent()).toEqual(first.consent());
  });
});

describe('events', () => {
  const position = { lat: 56.79685, lon: -5.00351 };

  test.each([
    [view.dayChosen({ day: 'date', date: '2027-01-09' }), { name: 'day_chosen', day: 'date' }],
    [view.areaChosen('Cairngorms'), { name: 'filter_changed', filter: 'area' }],
    [view.classificationToggled('Munro'), { name: 'filter_changed', filter: 'classification' }],
    [view.heightChosen('under'), { name: 'filter_changed', filter: 'height' }],
    [view.minScoreChosen(60), { name: 'filter_changed', filter: 'min_score' }],
    [view.hideTechnicalToggled(), { name: 'filter_changed', filter: 'hide_technical' }],
    [view.filtersCleared(), { name: 'filter_changed', filter: 'cleared' }],
    [view.modeChosen('map'), { name: 'view_changed', mode: 'map' }],
    [favourites.favouriteAdded('278'), { name: 'favourite_changed', change: 'added' }],
    [favourites.favouriteRemoved('278'), { name: 'favourite_changed', change: 'removed' }],
    [favourites.favouritesReordered(['278']), { name: 'favourite_changed', change: 'reordered' }],
    [searchMade({ resultCount: 137 }), { name: 'search_made', results: '10+' }],
    [nearMeAnswered({ status: 'found', position }), { name: 'near_me_answered', outcome: 'found' }],
    [
      linkFollowed({ kind: 'directions', outcome: 'failed' }),
      { name: 'link_opened', kind: 'directions', outcome: 'failed' },
    ],
    [
      linkFollowed({ kind: 'avalanche', outcome: 'opened' }),
      { name: 'link_opened', kind: 'avalanche', outcome: 'opened' },
    ],
    [
      syncFinished({ call: 'redeem', outcome: 'expired' }),
      { name: 'sync_finished', call: 'redeem', outcome: 'expired' },
    ],
    [routeShown('+not-found'), { name: 'screen_viewed', screen: 'other' }],
  ])('$type keeps what was used and drops what it was used on', async (action, event) => {
    expect((await launch()).eventsOf(action)).toEqual([event]);
  });

  test('a hill is noted by where it was opened from', async () => {
    const hill = routeShown('hill/[id]');
    const events = (await launch()).eventsOf(
      ...[hill, routeShown(''), hill],
      ...[routeShown(''), view.modeChosen('map'), hill],
      ...[routeShown('search'), hill, routeShown('safety'), hill],
    );
    expect(events.flatMap(({ from }) => from ?? [])).toEqual(['link', 'list', 'map', 'search']);
  });

  test('forecast batches are noted only when their outcome changes', async () => {
    const batches = ['ok', 'ok', 'limit', 'limit', 'ok'].map((outcome) =>
      batchFinished({ outcome }),
    );
    const events = (await launch()).eventsOf(...batches);
    expect(events.map(({ outcome }) => outcome)).toEqual(['ok', 'limit', 'ok']);
  });

  test('the wait for a ranking is noted once, without the time spent on the safety notice', async () => {
    const { clock, eventsOf } = await launch();
    await clock.advance(20_000);
    eventsOf(safetyAcknowledged());
    await clock.advance(1500);
    expect(eventsOf(rankingShown(), rankingShown())).toEqual([
      { name: 'first_ranking', wait: '1-3 s' },
    ]);
  });
});

describe('whether fetching works', () => {
  const EXPLORE = routeShown('');
  const CURRENT = rankingStatusChanged(true);
  const [LEFT, BACK] = [appSwitched(false), appSwitched(true)];
  const savedAt = (...timesMs) =>
    forecastsReceived({ ...timesMs.map((fetchedAtMs) => ({ fetchedAtMs })) });
  const timings = (events) => events.flatMap(({ cache_age, wait }) => cache_age ?? wait ?? []);

  test("each visit notes its newest forecast's age, and its first wait for a current ranking", async () => {
    const { clock, eventsOf } = await launch();
    const saved = savedAt(-50 * HOUR_MS, -5 * HOUR_MS);
    expect(timings(eventsOf(EXPLORE, safetyAcknowledged(), saved, cacheLoaded()))).toEqual([
      '1-6 h',
    ]);
    await clock.advance(12_000);
    expect(eventsOf(CURRENT, rankingStatusChanged(false), CURRENT)).toEqual([
      { name: 'ranking_current', wait: '10-60 s' },
    ]);

    eventsOf(LEFT);
    await clock.advance(29 * MINUTE_MS);
    expect(timings(eventsOf(BACK, CURRENT, LEFT))).toEqual([]);
    await clock.advance(HOUR_MS);
    expect(timings(eventsOf(BACK, CURRENT))).toEqual(['6-24 h', 'under 3 s']);
  });

  test('a ranking that nobody wants yet, behind the safety notice, is not counted', async () => {
    const { clock, eventsOf } = await launch();
    expect(timings(eventsOf(EXPLORE, CURRENT, safetyAcknowledged()))).toEqual([]);
    await clock.advance(4000);
    expect(timings(eventsOf(rankingStatusChanged(false), CURRENT))).toEqual(['3-10 s']);
  });

  test('time on other screens is no wait, and leaving is noted only from Explore', async () => {
    const { clock, eventsOf } = await launch();
    eventsOf(safetyAcknowledged(), routeShown('search'));
    expect(timings(eventsOf(cacheLoaded(), CURRENT, LEFT, BACK))).toEqual(['none']);
    await clock.advance(5 * MINUTE_MS);
    expect(timings(eventsOf(EXPLORE, LEFT))).toEqual(['under 3 s']);

    await clock.advance(HOUR_MS);
    expect(timings(eventsOf(BACK, rankingStatusChanged(false), LEFT))).toEqual([
      'none',
      'left first',
    ]);
  });

  test('going on to a hill before the ranking is current ends the wait, as leaving the app does', async () => {
    const { eventsOf } = await launch();
    eventsOf(safetyAcknowledged(), EXPLORE);
    expect(timings(eventsOf(routeShown('hill/[id]')))).toEqual(['left first']);
    expect(timings(eventsOf(CURRENT, EXPLORE, LEFT))).toEqual([]);
  });
});
