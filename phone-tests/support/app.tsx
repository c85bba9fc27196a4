import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { createStandIn } from '@/core/stand-in/stand-in';
import { fixedWeather } from '@/core/stand-in/weather';

export const standIn = createStandIn({
  weather: fixedWeather({ gust10mKmh: 85 }),
  nowMs: () => Date.now(),
});
globalThis.fetch = (url, init) =>
  url.startsWith('https://api.open-meteo.com/')
    ? standIn.fetch(url, init)
    : Promise.reject(new Error(`Refused ${url}`));

// The app has one store and one set of timers for the life of a test file.
jest.useFakeTimers({ now: Date.parse('2027-01-06T08:00Z') });

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

const appStateListeners = new Set();
AppState.addEventListener = (type, listener) => {
  if (type === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export async function setAppState(status) {
  AppState.currentState = status;
  act(() => [...appStateListeners].forEach((listener) => listener(status)));
  await pass(50);
}

export async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(50);
}

/** Renders the real routes over a gale on every hill, past the safety notice unless told to stop. */
export async function launch(initialUrl, { acknowledge = true } = {}) {
  renderRouter('./src/app', { initialUrl });
  await pass(500);
  if (acknowledge && screen.queryByText('Got it')) await press('Got it');
  await pass(1000);
}
