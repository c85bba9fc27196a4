import * as fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/calendar/uk-clock';
import { createFakeClock } from '@/core/testing/fake-clock';
import { createMemoryStorage } from '@/core/testing/memory-storage';
import LOG_V1 from './fixtures/usage-log-v1.json';
import { createLocalTelemetry } from './local-telemetry';
import { anyEvent } from './testing/any-event';

const KEY = 'usage-log:v1';
const START_MS = Date.parse('2027-01-06T14:37:21.456Z');
const CONSENT = { installId: LOG_V1.installId, usageData: true, crashReports: true };
const LAUNCH = { name: 'app_launched' };
const MAP = { name: 'view_changed', mode: 'map' };
const [LEFT, BACK] = [false, true].map((inForeground) => ({ name: 'app_switched', inForeground }));

const sampleStorage = () => createMemoryStorage({ [KEY]: JSON.stringify(LOG_V1) });
const errorIn = (name) => Object.assign(new Error(), { stack: `    at ${name} (/app.js:1:2)` });

function create({ storage = createMemoryStorage(), clock = createFakeClock(START_MS) } = {}) {
  const telemetry = createLocalTelemetry({ storage, clock, appVersion: '1.0.0' });
  return { telemetry, storage, clock, saved: () => JSON.parse(storage.items.get(KEY) ?? 'null') };
}

async function launch(options = {}) {
  const app = create(options);
  app.telemetry.configure({ ...CONSENT, ...options.consent });
  await app.telemetry.load();
  return app;
}

describe('recording', () => {
  test('the first released format opens whole', async () => {
    expect((await launch({ storage: sampleStorage() })).telemetry.getLog()).toEqual(LOG_V1);
  });

  test('an event from before one of its fields was added is kept', async () => {
    const events = [{ ...LOG_V1.events[1], event: { name: 'link_opened', kind: 'credit' } }];
    const storage = createMemoryStorage({ [KEY]: JSON.stringify({ ...LOG_V1, events }) });
    expect((await launch({ storage })).saved().events).toEqual(events);
  });

  test('events are numbered, timed to the hour, and written together', async () => {
    const { telemetry, storage, clock, saved } = await launch();
    const setItem = vi.spyOn(storage, 'setItem');
    [LAUNCH, { ...MAP, hillId: '278' }, MAP].forEach(telemetry.record);
    expect(setItem).not.toHaveBeenCalled();
    await clock.advance(5000);
    expect(setItem).toHaveBeenCalledOnce();
    expect(saved().events).toEqual([
      { seq: 1, visit: 1, hour: '2027-01-06T14:00Z', event: LAUNCH },
      { seq: 2, visit: 1, hour: '2027-01-06T14:00Z', event: MAP },
    ]);
  });

  test('a new visit begins after 30 minutes away, whether or not the app was closed', async () => {
    const { telemetry, storage, clock, saved } = await launch();
    const steps = [
      [0, LAUNCH],
      [45, LEFT],
      [29, BACK],
      [1, LEFT],
      [30, BACK],
    ];
    for (const [minutes, event] of steps) {
      await clock.advance(minutes * MINUTE_MS);
      telemetry.record(event);
    }
    for (const minutes of [29, 30]) {
      await clock.advance(minutes * MINUTE_MS);
      (await launch({ storage, clock })).telemetry.record(LAUNCH);
    }
    await clock.advance(MINUTE_MS);
    expect(saved().events.map(({ visit }) => visit)).toEqual([1, 1, 1, 1, 2, 2, 3]);
  });

  test('a crash is written at once with the events before it, and repeats are counted', async () => {
    const { telemetry, saved } = await launch();
    telemetry.record(MAP);
    await telemetry.recordCrash(errorIn('once'), 'render');
    expect(saved().events).toHaveLength(1);
    for (let i = 0; i < 50; i++) await telemetry.recordCrash(errorIn('often'), 'rejection');
    expect(saved().crashes).toMatchObject([
      { frames: ['once:1:2'], count: 1, hour: '2027-01-06T14:00Z', appVersion: '1.0.0' },
      { frames: ['often:1:2'], count: 50 },
    ]);
  });

  test("two tabs add to one log, and neither undoes the other's Erase", async () => {
    const first = await launch();
    const second = await launch(first);
    first.telemetry.record(LAUNCH);
    second.telemetry.record(MAP);
    await first.telemetry.flush();
    await second.telemetry.load();
    expect(first.saved().events.map(({ event }) => event)).toEqual([LAUNCH, MAP]);

    await first.telemetry.erase();
    await second.telemetry.load();
    expect(first.saved()).toBeNull();
  });
});

describe('bounds', () => {
  test('the newest 500 events and 20 crashes are the ones kept', async () => {
    const { telemetry, saved } = await launch();
    for (let crash = 1; crash <= 25; crash++) {
      Array(24).fill(MAP).forEach(telemetry.record);
      await telemetry.recordCrash(errorIn(`f${crash}`), 'uncaught');
    }
    const { events, crashes } = saved();
    expect([events.length, events[0].seq, events[499].seq]).toEqual([500, 101, 600]);
    expect([crashes.length, crashes[0].frames]).toEqual([20, ['f6:1:2']]);
  });

  test('records past 30 days leave storage on load', async () => {
    const clock = createFakeClock(Date.parse('2027-02-03T21:00:01Z'));
    const { saved } = await launch({ storage: sampleStorage(), clock });
    expect(saved()).toMatchObject({ events: LOG_V1.events, crashes: [] });
  });

  test('a clock set back keeps the order, and nothing outstays 30 days', async () => {
    const { telemetry, clock, saved } = await launch({ storage: sampleStorage() });
    clock.setTo(Date.parse('2020-06-01T10:30Z'));
    telemetry.record(BACK);
    await telemetry.flush();
    expect(saved().events.map(({ seq, visit, hour }) => [seq, visit, hour])).toEqual([
      [41, 3, '2020-06-01T10:00Z'],
      [42, 3, '2020-06-01T10:00Z'],
      [43, 4, '2020-06-01T10:00Z'],
    ]);
    await clock.advance(30 * DAY_MS);
    await telemetry.flush();
    expect(saved()).toBeNull();
  });

  test('no run of events, crashes, relaunches and clock changes breaks them', () => {
    const step = fc.record({
      jumpHours: fc.integer({ min: -200, max: 400 }),
      event: anyEvent,
      eventCount: fc.nat(300),
      crashCount: fc.nat(12),
      relaunch: fc.boolean(),
    });
    return fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
        let app = await launch();
        for (const [
          index,
          { jumpHours, event, eventCount, crashCount, relaunch },
        ] of steps.entries()) {
          app.clock.setTo(app.clock.nowMs() + jumpHours * HOUR_MS);
          if (relaunch) app = await launch(app);
          Array(eventCount + 1)
            .fill(event)
            .forEach(app.telemetry.record);
          for (let i = 0; i <= crashCount; i++) {
            await app.telemetry.recordCrash(errorIn(`f${index}_${i}`), 'uncaught');
          }
          const { events, crashes } = app.saved();
          const ages = [...events, ...crashes].map(
            ({ hour }) => app.clock.nowMs() - Date.parse(hour),
          );
          expect(events.length).toBeLessThanOrEqual(500);
          expect(crashes.length).toBeLessThanOrEqual(20);
          expect(Math.min(...ages)).toBeGreaterThanOrEqual(0);
          expect(Math.max(...ages)).toBeLessThanOrEqual(30 * DAY_MS);
          expect(events.every(({ seq }, at) => at === 0 || seq > events[at - 1].seq)).toBe(true);
          expect(events.at(-1).event).toEqual(event);
        }
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

describe('choice', () => {
  test.each([
    [{}, { events: [{ event: LAUNCH }], crashes: [{ count: 1 }] }],
    [{ usageData: false }, { events: [], lastUsedMs: 0, crashes: [{ count: 1 }] }],
    [{ crashReports: false }, { events: [{ event: LAUNCH }], crashes: [] }],
  ])('nothing is written until the choice is known to be %j', async (choice, expected) => {
    const { telemetry, storage, clock, saved } = create();
    await telemetry.load();
    telemetry.record(LAUNCH);
    await telemetry.recordCrash(new Error(), 'uncaught');
    await clock.advance(MINUTE_MS);
    expect(storage.items.size).toBe(0);
    telemetry.configure({ ...CONSENT, ...choice });
    expect(saved()).toMatchObject(expected);
  });

  test.each([
    ['usageData', { events: [], crashes: [{ count: 2 }, { count: 1 }] }],
    ['crashReports', { events: [{ seq: 41 }, { seq: 42 }, { seq: 43 }], crashes: [] }],
  ])('%s off erases that kind, and on again brings none of it back', async (choice, expected) => {
    const { telemetry, saved } = await launch({ storage: sampleStorage() });
    telemetry.configure({ ...CONSENT, [choice]: false });
    telemetry.record(MAP);
    await telemetry.recordCrash(new Error(), 'uncaught');
    telemetry.configure(CONSENT);
    expect(saved()).toMatchObject(expected);
  });

  test('a new identifier erases the log, with what was waiting to be written', async () => {
    const { telemetry, clock, saved } = await launch({ storage: sampleStorage() });
    telemetry.record(MAP);
    telemetry.configure({ ...CONSENT, installId: 'new' });
    await clock.advance(MINUTE_MS);
    expect(saved()).toBeNull();
  });

  test('a log left by another identifier is erased on load', async () => {
    const { saved } = await launch({ storage: sampleStorage(), consent: { installId: 'new' } });
    expect(saved()).toBeNull();
  });
});

describe('storage that fails', () => {
  test('a corrupt log is removed, with no copy', async () => {
    const { storage } = await launch({ storage: createMemoryStorage({ [KEY]: '{"events":[' }) });
    expect(storage.items.size).toBe(0);
  });

  test('a record that is not in the registry costs only itself', async () => {
    const planted = { ...LOG_V1.events[0], event: { name: 'search_made', results: 'ben nevis' } };
    const text = JSON.stringify({ ...LOG_V1, events: [planted, ...LOG_V1.events] });
    const { saved } = await launch({ storage: createMemoryStorage({ [KEY]: text }) });
    expect(saved()).toEqual(LOG_V1);
  });

  test('an unreadable log is not written over, and is added to once it can be read', async () => {
    const { telemetry, storage, clock, saved } = create({ storage: sampleStorage() });
    storage.longestRead = 0;
    telemetry.configure(CONSENT);
    void telemetry.load();
    telemetry.record(MAP);
    await clock.advance(MINUTE_MS);
    expect(saved()).toEqual(LOG_V1);
    storage.longestRead = Infinity;
    await clock.advance(MINUTE_MS);
    expect(saved().events.map(({ seq }) => seq)).toEqual([41, 42, 43]);
  });

  test('a read that was under way does not bring an erased log back', async () => {
    const { telemetry, saved } = create({ storage: sampleStorage() });
    telemetry.configure(CONSENT);
    await Promise.all([telemetry.load(), telemetry.erase()]);
    await telemetry.flush();
    expect([saved(), telemetry.getLog().events]).toEqual([null, []]);
  });

  test('full storage throws nothing, and loses nothing once there is room', async () => {
    const { telemetry, storage, clock, saved } = await launch();
    storage.capacity = 0;
    telemetry.record(MAP);
    await telemetry.recordCrash(new Error(), 'uncaught');
    expect(saved()).toBeNull();
    storage.capacity = Infinity;
    await clock.advance(MINUTE_MS);
    expect(saved()).toMatchObject({ events: [{ event: MAP }], crashes: [{ count: 1 }] });
  });

  test('Erase says when it failed', async () => {
    const { telemetry, storage, saved } = await launch({ storage: sampleStorage() });
    vi.spyOn(storage, 'removeItem').mockRejectedValueOnce(new Error());
    expect([await telemetry.erase(), await telemetry.erase(), saved()]).toEqual([
      false,
      true,
      null,
    ]);
  });

  test('a crash inside the crash handler goes no further, and the first is saved', async () => {
    const { telemetry, saved } = await launch();
    telemetry.subscribe(() => {
      throw new Error();
    });
    await telemetry.recordCrash(new RangeError(), 'uncaught');
    expect(saved().crashes).toMatchObject([{ errorClass: 'RangeError' }]);
  });
});
