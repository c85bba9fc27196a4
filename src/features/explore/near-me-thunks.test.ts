import { beforeEach, expect, test, vi } from 'vitest';
import { createFakeClock } from '@/core/testing/fake-clock';
import { createMemoryStorage } from '@/core/testing/memory-storage';
import { askToLocate, locate, mayLocate } from '@/shared/platform/location';
import { nearMeCleared } from '@/shared/store/near-me-slice';
import { createAppStore } from '@/shared/store/store';
import { findMe, lookAgain } from './near-me-thunks';

vi.mock('@/shared/platform/location', () => ({
  askToLocate: vi.fn(),
  mayLocate: vi.fn(),
  locate: vi.fn(),
  openLocationSettings: vi.fn(),
}));

const KESWICK = { status: 'found', position: { lat: 54.6, lon: -3.13 } };
const AMBLESIDE = { status: 'found', position: { lat: 54.43, lon: -2.96 } };

let store;
const nearMe = () => store.getState().nearMe;
const allow = (isAllowed) =>
  [askToLocate, mayLocate].forEach((ask) => ask.mockResolvedValue(isAllowed));

/** Starts a thunk whose position comes only when the function returned is called. */
async function startSlowly(thunk) {
  let answer;
  locate.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  const finished = store.dispatch(thunk);
  await new Promise((resolve) => setTimeout(resolve));
  return (outcome) => (answer(outcome), finished);
}

beforeEach(() => {
  vi.resetAllMocks();
  store = createAppStore(createMemoryStorage(), createFakeClock(0));
  allow(true);
  locate.mockResolvedValue(KESWICK);
});

test('on return, the old position stands until the new one comes', async () => {
  await store.dispatch(findMe());
  const answer = await startSlowly(lookAgain());
  expect(nearMe()).toEqual(KESWICK);
  await answer(AMBLESIDE);
  expect(nearMe()).toEqual(AMBLESIDE);
});

test.each([
  [
    'a few metres off changes nothing',
    { ...KESWICK, position: { lat: 54.6002, lon: -3.13 } },
    'found',
  ],
  ['that fails leaves the old one, marked', { status: 'unavailable' }, 'earlier'],
])('a fix %s', async (_, outcome, status) => {
  await store.dispatch(findMe());
  locate.mockResolvedValue(outcome);
  await store.dispatch(lookAgain());
  expect(nearMe()).toEqual({ status, position: KESWICK.position });
});

test('a refusal clears on return once permission is given, with no prompt before then', async () => {
  allow(false);
  await store.dispatch(findMe());
  await store.dispatch(lookAgain());
  expect(nearMe().status).toBe('refused');
  expect(askToLocate).toHaveBeenCalledOnce();

  allow(true);
  await store.dispatch(lookAgain());
  expect(nearMe()).toEqual(KESWICK);
});

test('a position that comes after Near me was turned off changes nothing', async () => {
  const answer = await startSlowly(findMe());
  store.dispatch(nearMeCleared());
  await answer(KESWICK);
  await store.dispatch(lookAgain());
  expect(store.getState()).toMatchObject({
    nearMe: { status: 'off' },
    view: { height: 'starting' },
  });
});
