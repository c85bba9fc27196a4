/** The walker comes back hours later, to other weather or to no signal. */

import { HOUR_MS } from '@/core/calendar/uk-clock';
import { fineAround, withMoreWind } from '@/core/stand-in/changing-weather';
import { fixedWeather } from '@/core/stand-in/weather';
import { expect, test } from './support/fixtures';
import { button, chip, choice, launch, rows, rowScores, shown } from './support/steps';

const GLEN_COE = { lat: 56.67, lon: -5 };
const BREEZY = fixedWeather({ wind10mKmh: 38, gust10mKmh: 62 });

/** Every Munro fits in one minute's quota. */
async function saveEveryMunro(page, world, weather) {
  world.standIn.setWeather(weather);
  await launch(page);
  await chip(page, 'Munro').click();
  await choice(page, 'Tomorrow').click();
  await expect(async () => {
    await world.setTime(world.nowMs() + 61_000);
    await expect(shown(page, /^Checked/)).toBeHidden({ timeout: 3000 });
  }).toPass();
}

async function comeBack(page, world, hoursLater, weather) {
  await page.goto('about:blank');
  world.standIn.setWeather(weather);
  await world.setTime(world.nowMs() + hoursLater * HOUR_MS);
  await page.goto('/');
}

test('when the forecast turns to a gale, no old Great stays at the top', async ({
  page,
  world,
}) => {
  await saveEveryMunro(page, world, fixedWeather());
  await expect(rows(page).first()).toContainText('Great');
  await comeBack(page, world, 2, withMoreWind(fixedWeather(), 60));

  await expect(shown(page, 'Not picks: a serious hazard')).toBeInViewport();
  await expect(shown(page, /^Checked/)).toBeHidden();
  await expect(shown(page, /Great/)).toHaveCount(0);
  expect(Math.max(...(await rowScores(page)).slice(0, 7))).toBeLessThanOrEqual(30);
});

test('when Glen Coe turns perfect, a minimum of 80 finds it', async ({ page, world }) => {
  await saveEveryMunro(page, world, BREEZY);
  await button(page, 'Minimum score').click();
  await choice(page, /80/).click();
  await expect(shown(page, 'No hill here scores 80 or more')).toBeVisible();
  await comeBack(page, world, 9, fineAround(BREEZY, GLEN_COE, 12));

  await expect.poll(async () => (await rowScores(page)).slice(0, 5)).toEqual(Array(5).fill(100));
});

test('a flicker of signal the evening before takes nothing from the morning', async ({
  page,
  world,
}) => {
  await saveEveryMunro(page, world, fixedWeather());
  let answersLeft = 1;
  await page.route('https://api.open-meteo.com/**', (route) =>
    answersLeft-- > 0 ? route.fallback() : route.abort(),
  );
  await comeBack(page, world, 13, fixedWeather());
  await expect(shown(page, /^Updated 21:/)).toBeVisible();
  await comeBack(page, world, 10, fixedWeather());
  await choice(page, 'Map').click();

  await expect(shown(page, /^Updated Wed 21:\d\d, some Wed 08:\d\d/)).toBeVisible();
  await expect(shown(page, /· stale/)).toBeVisible();
  await expect(page.getByTestId('hill-map')).toHaveAccessibleName('Map of 282 hills');
  await choice(page, 'List').click();
  await expect(rows(page).first()).toContainText('100');
  await expect(shown(page, /^Not picks/)).toHaveCount(0);
});

test('on Sunday, the weekend says that Saturday still counts, and offers today', async ({
  page,
  world,
}) => {
  await launch(page);
  await choice(page, 'Weekend').click();
  await comeBack(page, world, 4 * 24, BREEZY);

  await expect(shown(page, /^Saturday is over/)).toBeVisible();
  await button(page, 'See today').click();
  await expect(choice(page, 'Today')).toBeChecked();
});
