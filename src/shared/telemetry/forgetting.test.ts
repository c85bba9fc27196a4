/** Reset, Erase and the switches, through the real store and log, on a phone with a hard past. */

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '@/core/calendar/uk-clock';
import LOG_V1 from '@/core/telemetry/fixtures/usage-log-v1.json';
import { createLocalTelemetry } from '@/core/telemetry/local-telemetry';
import { createFakeClock } from '@/core/testing/fake-clock';
import { createMemoryStorage } from '@/core/testing/memory-storage';
import { favouriteAdded } from '@/shared/store/favourites-slice';
import STORED_V1 from '@/shared/store/persistence/fixtures/stored-v1.json';
import {
  crashReportsChosen,
  installIdAssigned,
  usageDataChosen,
} from '@/shared/store/settings-slice';
import { createAppStore, selectStorageProblem } from '@/shared/store/store';
import { connectTelemetry } from './connect-telemetry';

const SETTINGS = 'persist:settings:v1';
const LOG = 'usage-log:v1';
const CALLS = ['getItem', 'setItem', 'removeItem', 'getAllKeys'];

/** Every identifier before the last Reset has these, and one bad character cannot hide both. */
const OLD_ID_PARTS = [LOG_V1.installId.slice(0, 8), LOG_V1.installId.slice(-12)];
const NEW_ID = 'c0ffee00-0000-4000-8000-c0ffee000000';
const OLD_EVENTS = ['favourite_changed', 'link_opened'];
const OLD_CRASHES = ['RangeError', 'HillRow'];

function createPhone() {
  const device = createMemoryStorage({
    [SETTINGS]: JSON.stringify({ ...STORED_V1[SETTINGS], crashReports: true }),
    [LOG]: JSON.stringify(LOG_V1),
  });
  let idCount = 0;
  const phone = {
    device,
    failing: [],
    /** The app that was running is gone, since nothing moves its clock again. */
    async launch() {
      const storage = { ...device };
      for (const call of CALLS) {
        storage[call] = (...args) =>
          phone.failing.includes(call) ? Promise.reject(new Error()) : device[call](...args);
      }
      const clock = createFakeClock(Date.parse('2027-01-06T08:00Z'));
      const store = createAppStore(storage, clock);
      const telemetry = createLocalTelemetry({ storage, clock, appVersion: '1.1.0' });
      const randomUuid = () => LOG_V1.installId.replace('e2bb', String(1000 + idCount++));
      connectTelemetry(store, { telemetry, clock, randomUuid });
      void telemetry.load();
      Object.assign(phone, { clock, store, telemetry });
      await clock.advance(0);
    },
    edit(key, change) {
      if (device.items.has(key)) device.items.set(key, change(device.items.get(key)));
    },
    holds: (traces) => traces.filter((trace) => JSON.stringify([...device.items]).includes(trace)),
  };
  return phone;
}

const MISHAPS = {
  'cut short': (phone, { key, at }) => phone.edit(key, (text) => text.slice(0, -1 - at)),
  'a bad character': (phone, { key, at }) =>
    phone.edit(key, (text) => `${text.slice(0, at)}x${text.slice(at + 1)}`),
  'saved by another release': (phone, { key }) =>
    phone.edit(key, (text) => text.replace('{', '{"later":1,').replace(/"windUnit":"\w+",/, '')),
  'copied by the first release': ({ device }, { at }) =>
    device.items.set(`${SETTINGS}:damaged:${at}`, device.items.get(SETTINGS)),
  'calls fail': (phone, { calls }) => (phone.failing = calls),
  'storage fills': ({ device }) => (device.capacity = device.size()),
  relaunch: (phone) => phone.launch(),
  use(phone, { at }) {
    phone.store.dispatch(favouriteAdded(String(at)));
    void phone.telemetry.recordCrash(new RangeError(), 'uncaught');
    return phone.clock.advance(MINUTE_MS);
  },
};

const anyCalls = fc.subarray(CALLS);
const anyPast = fc.array(
  fc.record({
    mishap: fc.constantFrom(...Object.keys(MISHAPS)),
    key: fc.constantFrom(SETTINGS, LOG),
    at: fc.nat(130),
    calls: anyCalls,
  }),
  { maxLength: 6 },
);

/** These give whether the app let the user believe that it had worked. */
const choose = (action) => async (phone) => {
  phone.store.dispatch(action);
  await phone.clock.advance(0);
  return selectStorageProblem(phone.store.getState()) === null;
};
const erase = (phone) => phone.telemetry.erase();

test.each([
  ['Reset', choose(installIdAssigned(NEW_ID)), [...OLD_ID_PARTS, ...OLD_EVENTS, ...OLD_CRASHES]],
  ['Erase', erase, [...OLD_EVENTS, ...OLD_CRASHES]],
  ['Usage data off', choose(usageDataChosen(false)), OLD_EVENTS],
  ['Crash reports off', choose(crashReportsChosen(false)), OLD_CRASHES],
])('%s leaves nothing behind', (_name, act, traces) =>
  fc.assert(
    fc.asyncProperty(anyPast, anyCalls, fc.boolean(), async (past, failing, isClosedAtOnce) => {
      const phone = createPhone();
      await phone.launch();
      for (const { mishap, ...how } of past) await MISHAPS[mishap](phone, how);
      await phone.launch();
      // The screen offers nothing until the settings have been read.
      fc.pre(phone.store.getState().settings.installId !== null);

      phone.failing = failing;
      const seemedToWork = await act(phone);
      phone.failing = [];
      phone.device.capacity = Infinity;
      if (seemedToWork && isClosedAtOnce) await phone.launch();
      await phone.clock.advance(MINUTE_MS);
      expect(phone.holds(traces)).toEqual([]);
    }),
    { seed: 1, numRuns: 150 },
  ),
);

test.each([
  ['setItem', usageDataChosen(false), OLD_EVENTS],
  ['setItem', crashReportsChosen(false), OLD_CRASHES],
  ['getItem', usageDataChosen(false), OLD_EVENTS],
])('while %s fails for the log, an opt-out still erases it (%#)', async (call, action, traces) => {
  const phone = createPhone();
  const works = phone.device[call];
  phone.device[call] = (key, ...rest) =>
    key === LOG ? Promise.reject(new Error()) : works(key, ...rest);
  await phone.launch();
  expect(phone.holds(traces)).not.toEqual([]);
  await choose(action)(phone);
  expect(phone.holds(traces)).toEqual([]);
});
