/** What the user sees while forecasts are late, old or not coming. */

import { fixedWeather } from '@/core/stand-in/weather';
import { HOUR_MS, MINUTE_MS } from '../src/core/calendar/uk-clock';
import { hillById, HILLS } from '../src/core/hills/catalogue';
import { expect, START_MS, test } from './support/fixtures';
import {
  BEN_NEVIS,
  button,
  chooseArea,
  choice,
  launch,
  rows,
  rowScores,
  shown,
  waitForScores,
} from './support/steps';

const topRow = (page) => rows(page).first();
const topScore = (page) => topRow(page).getByTestId(/^score-/);

/** Waits until the first minute's quota is spent, after which the list holds still. */
async function launchAndSettle(page) {
  await launch(page);
  await expect(shown(page, /^Checked [23]\d\d of 1,269 hills$/)).toBeVisible();
  await waitForScores(page);
  await page.waitForTimeout(1500);
}

test('a partial ranking says how far it has got, and carries on in the next minute', async ({
  page,
  world,
}) => {
  await launchAndSettle(page);
  await expect(shown(page, /^Updated 08:0\d$/)).toBeVisible();
  await expect(shown(page, /^Keep the app open to save hills/)).toBeVisible();

  await world.setTime(world.nowMs() + MINUTE_MS);
  await expect(shown(page, /^Checked [4-7]\d\d of 1,269 hills$/)).toBeVisible();
  expect(world.standIn.requests.filter(({ status }) => status !== 200)).toEqual([]);
});

test('a hill that is only queued says that it is waiting', async ({ page }) => {
  await page.route('https://api.open-meteo.com/**', () => undefined);
  await launch(page);

  await expect(topRow(page)).toContainText('Waiting for forecast');
  await expect(topScore(page)).toContainText('—');
});

test('offline with no cache, it asks for a connection and loads when one comes', async ({
  page,
  world,
}) => {
  world.standIn.failAlways('reset');
  await page.goto('/');
  await expect(button(page, 'Got it')).toBeVisible();
  await world.setOffline(true);
  await button(page, 'Got it').click();

  await expect(shown(page, /You’re offline/)).toBeVisible();
  await expect(topRow(page)).toContainText('Connect to load forecast');
  await expect(topScore(page)).toContainText('—');

  world.standIn.failAlways(null);
  await world.setOffline(false);
  await waitForScores(page);
  await expect(shown(page, /You’re offline/)).toBeHidden();
});

test('a first request that meets the limit names it, and fetching resumes by itself', async ({
  page,
  world,
}) => {
  await world.setTime(START_MS + 30 * MINUTE_MS);
  world.standIn.failNext('hour-limit');
  await launch(page);

  await expect(shown(page, /hourly forecast limit.*Trying again at 09:00/)).toBeVisible();
  await expect(topRow(page)).toContainText('Forecast limit reached');
  expect(world.standIn.requests).toHaveLength(1);

  await world.setTime(START_MS + HOUR_MS + MINUTE_MS);
  await waitForScores(page);
  await expect(shown(page, /forecast limit/i)).toHaveCount(0);
});

test('a failing service leaves the scores on screen, and is not called being offline', async ({
  page,
  world,
}) => {
  await launchAndSettle(page);
  const scores = await rowScores(page);
  world.standIn.failAlways('bad-gateway');
  await world.setTime(START_MS + 3 * HOUR_MS + 30 * MINUTE_MS);

  await expect(shown(page, /The forecast service is having trouble\. Trying again/)).toBeVisible();
  await expect(shown(page, /offline/)).toHaveCount(0);
  await expect(topRow(page)).toContainText('3 h old');
  expect((await rowScores(page)).slice(0, 5)).toEqual(scores.slice(0, 5));

  world.standIn.failAlways(null);
  await button(page, /^Updated 08:0/).click();
  await expect(shown(page, /^Updated 11:3\d$/)).toBeVisible();
  await expect(shown(page, /having trouble/)).toBeHidden();
});

test('a forecast is marked stale after 12 hours, on the list and on Detail', async ({
  page,
  world,
}) => {
  await launchAndSettle(page);
  await world.setOffline(true);
  await world.setTime(START_MS + 11.9 * HOUR_MS);
  await expect(topRow(page)).toContainText('11 h old');
  await expect(shown(page, /stale/i)).toHaveCount(0);

  await world.setTime(START_MS + 12.2 * HOUR_MS);
  await expect(topRow(page)).toContainText('Stale');
  await expect(topScore(page)).toHaveText(/^\d/);
  await topRow(page).click();
  await expect(page.getByTestId('detail-score')).toContainText(/\d/);
  await expect(shown(page, /stale/i).first()).toBeVisible();
});

test('setting the clock back does not make an old forecast fresh', async ({ page, world }) => {
  await launchAndSettle(page);
  world.standIn.failAlways('reset');
  await world.setTime(START_MS + 13 * HOUR_MS);
  await expect(shown(page, /Can’t reach the forecast service/)).toBeVisible();

  await world.setTime(START_MS + 30 * MINUTE_MS);
  await page.reload();
  await waitForScores(page);
  await expect(topRow(page)).toContainText('Stale');
});

test('fetched at 23:00 and offline overnight, Today turns at UK midnight and the label names the day', async ({
  page,
  world,
}) => {
  const midnightMs = Date.parse('2027-01-07T00:00Z');
  world.standIn.setWeather(
    fixedWeather((_, timeMs) => (timeMs > midnightMs ? { gust10mKmh: 85 } : {})),
  );
  await world.setTime(midnightMs - HOUR_MS);
  await launchAndSettle(page);
  await world.setOffline(true);
  await expect(topScore(page)).toHaveText(/^100/);

  await world.setTime(midnightMs - 3000);
  await expect(topScore(page)).toHaveText(/^30/);
  await expect(choice(page, 'Today')).toBeChecked();

  await world.setTime(midnightMs + 7 * HOUR_MS);
  await expect(shown(page, /^Updated Wed 23:0\d$/)).toBeVisible();
  await expect(topScore(page)).toHaveText(/^30/);
});

test('with the background’s quota spent, a new filter and an opened hill still load at once', async ({
  page,
  world,
}) => {
  const AREA = 'Yorkshire Dales';
  const isUnasked = ({ lat, lon }) =>
    !world.standIn.requests.some(({ places }) =>
      places.some((place) => place.lat === lat && place.lon === lon),
    );
  const unaskedInArea = () => HILLS.filter(({ area }) => area === AREA).filter(isUnasked);
  await launchAndSettle(page);
  expect(unaskedInArea()).not.toEqual([]);

  await chooseArea(page, AREA);
  await expect.poll(unaskedInArea, { timeout: 5000 }).toEqual([]);
  await page.goto(`/hill/${HILLS.find(isUnasked).id}`);
  await expect(page.getByTestId('detail-score')).toContainText(/\d/);
});

test('a hill that the service rejects says so, and the others load', async ({ page, world }) => {
  world.standIn.failPlace(hillById(BEN_NEVIS.id), 'bad-request');
  await launch(page, `/hill/${BEN_NEVIS.id}`);
  await expect(shown(page, 'No forecast for this hill')).toBeVisible();

  await page.goto('/');
  await waitForScores(page);
});
