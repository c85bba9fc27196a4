import { act, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { launch, pass, setAppState, standIn } from './support/app';

const firstScore = () => screen.getAllByTestId(/^score-/)[0];

async function requestsDuring(ms) {
  const before = standIn.requests.length;
  await pass(ms);
  return standIn.requests.length - before;
}

async function waitForARequest() {
  for (let second = 0; second < 600; second++) if (await requestsDuring(1000)) return;
  throw new Error('The loader never tried again.');
}

// One launch, since each render of the router drops the timers that the loader was waiting on.
test('a batch cut off in the background is asked for on return, and a pull tries again at once', async () => {
  standIn.failAlways('hang');
  await launch('/');
  expect(standIn.requests.map(({ status }) => status)).toEqual([null]);

  await setAppState('background');
  standIn.failAlways(null);
  expect(await requestsDuring(5 * 60_000)).toBe(0);
  expect(firstScore()).not.toHaveTextContent(/\d/);

  await setAppState('active');
  await pass(1000);
  expect(firstScore()).toHaveTextContent(/^30/);

  // Hours later the service is down, for long enough that the loader waits between tries.
  await setAppState('background');
  jest.setSystemTime(Date.now() + 3 * 3_600_000);
  standIn.failAlways('reset');
  await setAppState('active');
  await pass(60_000);
  await waitForARequest();
  standIn.failAlways(null);
  expect(await requestsDuring(1000)).toBe(0);

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await pass(500);
  expect(standIn.requests.at(-1).status).toBe(200);
});
