import * as fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { createForecastCache } from '@/core/forecast/cache/cache';
import { trueForecast } from '@/core/forecast/testing/phone';
import { HILLS } from '@/core/hills/catalogue';
import { fixedWeather } from '@/core/stand-in/weather';
import { createFakeClock } from '@/core/testing/fake-clock';
import { createMemoryStorage } from '@/core/testing/memory-storage';
import { onChangeInOtherTab } from '@/shared/platform/other-tabs';
import { freeForeverGranted } from '../entitlement-slice';
import { favouriteAdded, favouriteRemoved } from '../favourites-slice';
import { nearMeAnswered, nearMeAsked } from '../near-me-slice';
import { crashReportsChosen, safetyAcknowledged, windUnitChosen } from '../settings-slice';
import { lossAcknowledged } from '../storage-slice';
import { createAppStore, selectStorageLoaded, selectStorageProblem } from '../store';
import { dayChosen, modeChosen } from '../view-slice';
import STORED_V1 from './fixtures/stored-v1.json';

vi.mock('@/shared/platform/other-tabs', () => ({ onChangeInOtherTab: vi.fn() }));

const NOW_MS = Date.UTC(2027, 0, 6);
const FAVOURITES = 'persist:favourites:v1';
const SETTINGS = 'persist:settings:v1';
const ENTITLEMENT = 'persist:entitlement:v1';
const SAVED_HILLS = ['278', '9999999', '1963'];
const SAMPLE = Object.fromEntries(
  Object.entries(STORED_V1).map(([key, value]) => [key, JSON.stringify(value)]),
);

const sampleStorage = (changes = {}) => createMemoryStorage({ ...SAMPLE, ...changes });
const contentsOf = (storage) => Object.fromEntries(storage.items);

async function launch(storage, clock = createFakeClock(NOW_MS)) {
  const store = createAppStore(storage, clock);
  const hearOtherTab = onChangeInOtherTab.mock.lastCall[0];
  await clock.advance(0);
  return {
    clock,
    state: store.getState,
    hills: () => store.getState().favourites.items.map(({ hillId }) => hillId),
    isLoaded: () => selectStorageLoaded(store.getState()),
    problem: () => selectStorageProblem(store.getState()),
    losses: () => store.getState().storage.losses.map(({ loss }) => loss),
    dispatch: store.dispatch,
    async act(...actions) {
      actions.forEach(store.dispatch);
      await clock.advance(0);
    },
    async hearOtherTab() {
      hearOtherTab();
      await clock.advance(0);
    },
  };
}

describe('sound storage', () => {
  test('the first released format opens whole, and opening it writes nothing', async () => {
    const storage = sampleStorage();
    const setItem = vi.spyOn(storage, 'setItem');
    const app = await launch(storage);
    expect(app.state()).toMatchObject({
      view: STORED_V1['persist:view:v1'],
      favourites: STORED_V1[FAVOURITES],
      settings: STORED_V1[SETTINGS],
      entitlement: STORED_V1[ENTITLEMENT],
    });
    expect([app.isLoaded(), app.problem()]).toEqual([true, null]);
    expect(setItem).not.toHaveBeenCalled();
  });

  test('neither defaults nor the position are ever stored', async () => {
    const storage = createMemoryStorage();
    const app = await launch(storage);
    await app.clock.advance(60_000);
    expect(contentsOf(storage)).toEqual({});

    await app.act(
      nearMeAsked(),
      nearMeAnswered({ status: 'found', position: { lat: 57, lon: 4 } }),
    );
    await app.clock.advance(60_000);
    expect(JSON.stringify(contentsOf(storage))).not.toMatch(/57|4/);
  });

  test('a change is saved under its own key before any timer runs', async () => {
    const storage = sampleStorage();
    const app = await launch(storage);
    const { view } = app.state();
    const setItem = vi.spyOn(storage, 'setItem');
    app.dispatch(favouriteAdded('1'));
    expect(setItem.mock.calls.map(([key]) => key)).toEqual([FAVOURITES]);
    expect(app.state().view).toBe(view);
    expect((await launch(storage)).hills()).toEqual([...SAVED_HILLS, '1']);
  });

  test('going back to the default is saved too', async () => {
    const storage = sampleStorage();
    await (await launch(storage)).act(...SAVED_HILLS.map((id) => favouriteRemoved(id)));
    expect((await launch(storage)).hills()).toEqual([]);
  });
});

describe('reads that are slow or fail', () => {
  test('a read of 6 s opens the app after 3, and what was done meanwhile is added', async () => {
    const storage = sampleStorage();
    const clock = createFakeClock(0);
    const getItem = async (key) => {
      await new Promise((resolve) => clock.after(6000, resolve));
      return storage.getItem(key);
    };
    const app = await launch({ ...storage, getItem }, clock);
    expect([app.isLoaded(), app.problem()]).toEqual([false, null]);

    await clock.advance(3000);
    expect(app.isLoaded()).toBe(true);
    expect(app.problem()).toMatch(/Couldn't read/);
    await app.act(
      safetyAcknowledged(),
      favouriteAdded('1'),
      dayChosen({ day: 'weekend' }),
      freeForeverGranted('install'),
    );
    expect(contentsOf(storage)).toEqual(SAMPLE);

    await clock.advance(3000);
    expect(app.problem()).toBeNull();
    const relaunched = await launch(storage);
    expect(relaunched.hills()).toEqual([...SAVED_HILLS, '1']);
    expect(relaunched.state()).toMatchObject({
      view: { ...STORED_V1['persist:view:v1'], dayChoice: { day: 'weekend' } },
      settings: STORED_V1[SETTINGS],
      entitlement: STORED_V1[ENTITLEMENT],
    });
  });

  test.each(Object.keys(SAMPLE))('one rejected read of %s goes unnoticed', async (failing) => {
    const storage = sampleStorage();
    const unread = new Set([failing]);
    const getItem = (key) =>
      unread.delete(key) ? Promise.reject(new Error()) : storage.getItem(key);
    const app = await launch({ ...storage, getItem });
    expect(app.isLoaded()).toBe(false);
    await app.clock.advance(1000);
    expect([app.isLoaded(), app.problem(), app.hills()]).toEqual([true, null, SAVED_HILLS]);
    expect(contentsOf(storage)).toEqual(SAMPLE);
  });

  test('a key that cannot be read is never written, while the others are', async () => {
    const storage = sampleStorage();
    storage.longestRead = SAMPLE[FAVOURITES].length - 1;
    const app = await launch(storage);
    await app.act(favouriteAdded('1'), windUnitChosen('mph'));
    await app.clock.advance(3_600_000);
    expect(app.problem()).toMatch(/Couldn't read/);
    expect(storage.items.get(FAVOURITES)).toBe(SAMPLE[FAVOURITES]);
    expect(JSON.parse(storage.items.get(SETTINGS)).windUnit).toBe('mph');

    storage.longestRead = Infinity;
    await app.clock.advance(60_000);
    expect((await launch(storage)).hills()).toEqual([...SAVED_HILLS, '1']);
  });
});

describe('damaged values', () => {
  const copiesIn = (storage) =>
    [...storage.items].filter(([key]) => key.includes(':damaged:')).map(([, text]) => text);

  const ONE_LOST = SAMPLE[FAVOURITES].replace('hillId', 'hillIe');

  test('a lost favourite is reported, and the value is copied before it is replaced', async () => {
    const storage = sampleStorage({ [FAVOURITES]: ONE_LOST });
    const app = await launch(storage);
    expect(app.losses()).toEqual([expect.stringMatching(/1 hill couldn't be read, and 2 could/)]);
    expect(contentsOf(storage)).toEqual({ ...SAMPLE, [FAVOURITES]: ONE_LOST });

    await app.act(favouriteAdded('1'), favouriteAdded('2'));
    expect(copiesIn(storage)).toEqual([ONE_LOST]);
    expect(app.losses()).toHaveLength(1);
    expect((await launch(storage)).hills()).toEqual(['9999999', '1963', '1', '2']);
  });

  test('each launch reports it until the user has acknowledged it', async () => {
    const storage = sampleStorage({ [FAVOURITES]: ONE_LOST });
    await launch(storage);
    const second = await launch(storage);
    expect(second.losses()).toHaveLength(1);
    await second.act(lossAcknowledged('favourites'));
    expect([second.losses(), (await launch(storage)).losses()]).toEqual([[], []]);
    expect(copiesIn(storage)).toEqual([ONE_LOST]);
  });

  test.each([
    [FAVOURITES, SAMPLE[FAVOURITES].slice(0, -1)],
    [FAVOURITES, JSON.stringify(STORED_V1[FAVOURITES], null, 2)],
    [SETTINGS, JSON.stringify({ fromAnotherRelease: 1, ...STORED_V1[SETTINGS] })],
  ])('%s in another form, with nothing lost, gets no notice and no copy', async (key, text) => {
    const storage = sampleStorage({ [key]: text });
    const app = await launch(storage);
    await app.act(favouriteAdded('1'), windUnitChosen('mph'), modeChosen('list'));
    expect([app.hills(), app.losses(), copiesIn(storage)]).toEqual([[...SAVED_HILLS, '1'], [], []]);
  });

  test.each([
    [
      SAMPLE[SETTINGS].slice(0, -5),
      'Usage data is now off. Crash reports are now off. You have a new identifier. Wind is in mph.',
    ],
    [SAMPLE[SETTINGS].replace('usageData', 'usageDatb'), 'Usage data is now off.'],
  ])('damaged settings are reported once, and never copied', async (text, outcome) => {
    const storage = sampleStorage({ [SETTINGS]: text });
    expect((await launch(storage)).losses()).toEqual([
      `Your saved settings were damaged. ${outcome}`,
    ]);
    const second = await launch(storage);
    expect([second.losses(), copiesIn(storage)]).toEqual([[], []]);
    expect(second.state().settings.usageData).toBe(false);
  });

  test("the first release's copies of settings go at launch, and those of favourites stay", async () => {
    const storage = sampleStorage({
      [`${SETTINGS}:damaged:1799222400000`]: SAMPLE[SETTINGS].slice(0, -1),
      [`${FAVOURITES}:damaged:1799222400000`]: ONE_LOST,
    });
    await launch(storage);
    expect(copiesIn(storage)).toEqual([ONE_LOST]);
  });

  test('with no room for the copy, the damaged value is not replaced', async () => {
    const damaged = '{'.repeat(500);
    const storage = sampleStorage({ [FAVOURITES]: damaged });
    storage.capacity = storage.size();
    const app = await launch(storage);
    await app.act(favouriteAdded('1'));
    expect(storage.items.get(FAVOURITES)).toBe(damaged);
    expect(app.problem()).toMatch(/Couldn't save/);
  });

  test('a bad favourite costs only itself, and a bad date not even that', async () => {
    const items = [
      { hillId: '5', addedAt: 'soon' },
      null,
      { hillId: 6 },
      { hillId: '7' },
      { hillId: '5' },
    ];
    const app = await launch(sampleStorage({ [FAVOURITES]: JSON.stringify({ items }) }));
    expect(app.hills()).toEqual(['5', '7']);
  });

  test.each([
    ['view', 'dayChoice', { day: 'date', date: '2027-02-30' }, { day: 'today' }],
    ['view', 'classifications', ['Munro', 'Alp'], ['Munro']],
    ['view', 'area', 4, null],
    ['view', 'height', 'tall', 'any'],
    ['view', 'minScore', 101, 0],
    ['view', 'hideTechnical', 'yes', false],
    ['view', 'mode', 'globe', 'list'],
    ['settings', 'windUnit', 'knots', 'mph'],
    ['settings', 'safetyAcknowledged', 1, false],
    ['settings', 'usageData', 'true', false],
    ['settings', 'crashReports', undefined, false],
    ['settings', 'installId', '00000000-0000-0000-0000-000000000000', null],
    ['entitlement', 'source', 'gift', 'install'],
  ])('a bad %s.%s costs only itself', async (slice, field, bad, instead) => {
    const key = `persist:${slice}:v1`;
    const app = await launch(
      sampleStorage({ [key]: JSON.stringify({ ...STORED_V1[key], [field]: bad }) }),
    );
    expect(app.state()[slice]).toMatchObject({ ...STORED_V1[key], [field]: instead });
  });

  test('whatever the damage, the app opens opted out, free forever, and leaves the favourites be', () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async (text) => {
        const damaged = Object.fromEntries(Object.keys(SAMPLE).map((key) => [key, text]));
        const storage = createMemoryStorage(damaged);
        const app = await launch(storage);
        expect(app.isLoaded()).toBe(true);
        expect(app.state()).toMatchObject({
          settings: { usageData: false, crashReports: false },
          entitlement: { status: 'free_forever' },
        });
        expect(storage.items.get(FAVOURITES)).toBe(text);
      }),
      { seed: 1, examples: [[''], ['null'], ['{"status":"free_for']] },
    ));
});

describe('full storage', () => {
  test('saved forecasts give way to a star, and that of a favourite goes last', async () => {
    const storage = sampleStorage();
    const clock = createFakeClock(NOW_MS);
    const hills = HILLS.slice(0, 40);
    const cache = createForecastCache(storage, clock, () => 0);
    await cache.write(hills.map((hill) => trueForecast(hill, fixedWeather(), NOW_MS)));
    storage.capacity = storage.size();
    const app = await launch(storage, clock);
    await app.act(favouriteAdded('1'), favouriteAdded('2'));
    expect(app.problem()).toBeNull();
    expect((await launch(storage)).hills()).toEqual([...SAVED_HILLS, '1', '2']);

    const kept = await cache.read(hills);
    expect(kept.map(({ hillId }) => hillId)).toContain('278');
    expect(kept.length).toBeGreaterThanOrEqual(20);
  });

  test('the user is told, and the change is saved by itself once there is room', async () => {
    const storage = sampleStorage();
    storage.capacity = storage.size();
    const app = await launch(storage);
    await app.act(favouriteAdded('1'), modeChosen('map'));
    expect(app.problem()).toMatch(/Couldn't save/);
    expect(contentsOf(storage)).toEqual(SAMPLE);

    await app.hearOtherTab();
    storage.capacity = Infinity;
    await app.clock.advance(15_000);
    expect(app.problem()).toBeNull();
    expect((await launch(storage)).hills()).toEqual([...SAVED_HILLS, '1']);
  });
});

describe('knowing that a change has been stored', () => {
  async function whenStored(app, ...slices) {
    const answer = app.dispatch((_dispatch, _getState, saving) => saving.whenStored(...slices));
    await app.clock.advance(10_000);
    return answer;
  }

  test('a failed write says no, and is tried again on the next asking', async () => {
    const storage = sampleStorage();
    storage.capacity = storage.size();
    const app = await launch(storage);
    app.dispatch(favouriteAdded('1'));
    expect(await whenStored(app, 'entitlement')).toBe(true);
    expect(await whenStored(app, 'entitlement', 'favourites')).toBe(false);
    storage.capacity = Infinity;
    expect(await whenStored(app, 'entitlement', 'favourites')).toBe(true);
    expect((await launch(storage)).hills()).toEqual([...SAVED_HILLS, '1']);
  });

  test.each(['getItem', 'setItem'])('so does a %s that never answers', async (call) => {
    const app = await launch({ ...sampleStorage(), [call]: () => new Promise(() => {}) });
    app.dispatch(favouriteAdded('1'));
    expect(await whenStored(app, 'favourites')).toBe(false);
  });
});

describe('two browser tabs', () => {
  test("each builds on the other's favourites, settings and status, and keeps its own view", async () => {
    const storage = createMemoryStorage();
    const [first, second] = [await launch(storage), await launch(storage)];
    await first.act(
      favouriteAdded('1'),
      crashReportsChosen(false),
      freeForeverGranted('sync_code'),
      modeChosen('map'),
    );
    const setItem = vi.spyOn(storage, 'setItem');
    await second.hearOtherTab();
    expect(setItem).not.toHaveBeenCalled();
    expect(second.state()).toMatchObject({
      settings: { crashReports: false },
      entitlement: { status: 'free_forever' },
      view: { mode: 'list' },
    });

    await second.act(favouriteAdded('2'), favouriteRemoved('1'));
    await first.hearOtherTab();
    await first.act(favouriteAdded('3'));
    expect((await launch(storage)).hills()).toEqual(['2', '3']);
  });
});
