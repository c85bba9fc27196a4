/** The real routes and AsyncStorage's own JavaScript, over a native side that goes wrong. */

import { screen } from 'expo-router/testing-library';
import LOG_V1 from '@/core/telemetry/fixtures/usage-log-v1.json';
import STORED_V1 from '@/shared/store/persistence/fixtures/stored-v1.json';
import { pass, press } from './support/app';
import { disk, failing } from './support/native-storage';
import { relaunch } from './support/relaunch';

/* eslint-disable @typescript-eslint/no-require-imports -- A mock's factory runs before any import. */
jest.mock('@react-native-async-storage/async-storage', () => {
  require('react-native').NativeModules.RNCAsyncStorage = require('./support/native-storage');
  return jest.requireActual('@react-native-async-storage/async-storage');
});

const FAVOURITES = 'persist:favourites:v1';
const SETTINGS = 'persist:settings:v1';
const HILLS = ['278', '1963', '2359'];
const TRYFAN = '1977';
const { installId } = STORED_V1[SETTINGS];

const damage = (key, change) => disk.items.set(key, change(disk.items.get(key)));
const forecastCount = () => [...disk.items.keys()].filter((key) => /^forecast:/.test(key)).length;
const shownHills = () =>
  screen.queryAllByTestId(/^hill-row-/).map(({ props }) => props.testID.replace('hill-row-', ''));

beforeEach(() => {
  failing.clear();
  Object.assign(disk, { capacity: Infinity, longestRead: Infinity });
  disk.items.clear();
  disk.items.set(SETTINGS, JSON.stringify(STORED_V1[SETTINGS]));
  disk.items.set(FAVOURITES, JSON.stringify({ items: HILLS.map((hillId) => ({ hillId })) }));
});

test('when storage is full, forecasts give way and the star is saved', async () => {
  await relaunch(`/hill/${TRYFAN}`);
  const before = forecastCount();
  disk.capacity = disk.size();
  await press('Add to favourites');
  await pass(100);
  expect(screen.queryByText(/Couldn't save/)).toBeNull();
  expect(forecastCount()).toBeLessThan(before);
  expect(disk.items.has(`forecast:${HILLS[0]}`)).toBe(true);

  await relaunch('/favourites');
  expect(shownHills()).toEqual([...HILLS, TRYFAN]);
});

test('a write that is refused is reported, and made once it can be', async () => {
  await relaunch(`/hill/${TRYFAN}`);
  failing.add('multiSet');
  await press('Add to favourites');
  await pass(100);
  expect(screen.getByText(/Couldn't save your latest changes/)).toBeOnTheScreen();

  failing.clear();
  await pass(15_000);
  expect(screen.queryByText(/Couldn't save/)).toBeNull();
  await relaunch('/favourites');
  expect(shownHills()).toEqual([...HILLS, TRYFAN]);
});

test('reads that are refused cost nothing, and a star made meanwhile is added', async () => {
  failing.add('multiGet');
  await relaunch(`/hill/${TRYFAN}`);
  await pass(2000);
  expect(screen.getByText(/Couldn't read some of your saved data/)).toBeOnTheScreen();
  await press('Add to favourites');

  failing.clear();
  await pass(5000);
  await relaunch('/favourites');
  expect(shownHills()).toEqual([...HILLS, TRYFAN]);
  expect(JSON.parse(disk.items.get(SETTINGS))).toEqual(STORED_V1[SETTINGS]);
});

test('damaged favourites and settings are recovered as far as they can be, and told once', async () => {
  damage(FAVOURITES, (text) => text.replace('"278"', '278').slice(0, -1));
  damage(SETTINGS, (text) => text.slice(0, -1));
  await relaunch('/favourites');
  expect(shownHills()).toEqual(HILLS.slice(1));
  expect(screen.getByText(/1 hill couldn't be read, and 2 could/)).toBeOnTheScreen();
  await press('OK');
  expect(screen.getByText(/Usage data is now off.*new identifier/)).toBeOnTheScreen();
  expect(JSON.stringify([...disk.items])).not.toContain(installId);

  await relaunch('/favourites');
  expect(shownHills()).toEqual(HILLS.slice(1));
  expect(screen.queryByText(/were damaged/)).toBeNull();
});

test('Reset leaves the identifier nowhere, even if removals fail at first', async () => {
  disk.items.set(`${SETTINGS}:damaged:1799222400000`, disk.items.get(SETTINGS).slice(0, -1));
  disk.items.set('usage-log:v1', JSON.stringify(LOG_V1));
  failing.add('multiRemove');
  await relaunch('/usage-data');
  expect(screen.getByText(installId)).toBeOnTheScreen();
  await press('Reset the identifier');
  await press('Reset');

  failing.clear();
  await pass(15_000);
  expect(JSON.stringify([...disk.items])).not.toContain(installId);
});
