import { fixedWeather } from '@/core/stand-in/weather';
import { expect, START_MS, test } from './support/fixtures';
import {
  BEN_NEVIS,
  button,
  chip,
  choice,
  chooseArea,
  launch,
  openHillByName,
  rowIds,
  rows,
  rowScores,
  shown,
  waitForScores,
} from './support/steps';

const HOUR_MS = 3_600_000;
const scrollTop = (page) => page.getByTestId('picks').evaluate((list) => list.scrollTop);

test('picks are ranked by score, and start on hills over 600 m until an area is chosen', async ({
  page,
  world,
}) => {
  world.standIn.setWeather(
    fixedWeather(({ lon }) => ({ wind10mKmh: 15 + Math.abs((lon * 40) % 12) })),
  );
  await launch(page);
  await waitForScores(page);
  await expect(button(page, 'Over 600 m')).toBeVisible();
  await expect(rows(page).filter({ hasText: /[^,\d][1-5]?\d\d m ·/ })).toHaveCount(0);

  await chooseArea(page, 'Arran');
  await expect(button(page, 'Any height')).toBeVisible();
  await expect(shown(page, /^Checked/)).toHaveCount(0);
  const scores = await rowScores(page);
  expect(new Set(scores).size).toBeGreaterThan(1);
  expect(scores).toEqual([...scores].sort((a, b) => b - a));

  await button(page, 'Any height').click();
  await choice(page, 'Under 600 m').click();
  await expect(shown(page, /^Goat ?fell$/i)).toHaveCount(0);
  await waitForScores(page);
});

test('a calm, very wet hill keeps its number, but is unpraised and follows the picks', async ({
  page,
  world,
}) => {
  // Arran's one hill under 400 m stays dry, and is breezy enough to score less.
  world.standIn.setWeather(
    fixedWeather(({ heightM }, timeMs) => {
      if (heightM < 400) return { wind10mKmh: 38, gust10mKmh: 50, visibilityM: 3000 };
      return timeMs > START_MS ? { precipMm: 5 } : {};
    }),
  );
  await launch(page);
  await chooseArea(page, 'Arran');
  await expect(page.getByTestId('picks')).toContainText(
    /^\d+(Great|Good|Fair).*Not picks: a serious hazard.*score\.[89]\d(?!Great).*Heavy rain/,
  );
  await expect(rows(page).filter({ hasText: 'Heavy rain' }).first()).toHaveAccessibleName(
    /; [89]\d, serious hazard; Heavy rain/,
  );
});

test('missing weather shows as partial, or as no score', async ({ page, world }) => {
  const tomorrowMs = START_MS + 16 * HOUR_MS;
  world.standIn.setWeather(
    fixedWeather((_, timeMs) =>
      timeMs < tomorrowMs ? { visibilityM: null } : { gust10mKmh: null },
    ),
  );
  await launch(page);
  await expect(rows(page).first()).toContainText('85GreatPartial');
  await choice(page, 'Tomorrow').click();
  await expect(rows(page).first()).toContainText(/^—.*Forecast incomplete/);
});

test("a weekend leads with its worse day, and names the hazard's", async ({ page, world }) => {
  const sundayNoonMs = Date.parse('2027-01-10T12:00Z');
  world.standIn.setWeather(
    fixedWeather((_, timeMs) => (timeMs === sundayNoonMs ? { gust10mKmh: 85 } : {})),
  );
  await launch(page);
  await choice(page, 'Weekend').click();
  await expect(rows(page).first()).toContainText(/^65(?!Good).*Sun: Gale.*Sun 30.*Sat 100/);

  await rows(page).first().click();
  await expect(page.getByTestId('detail-score')).toHaveText('65');
  await expect(page.getByTestId('hourly-chart')).toHaveCount(2);
});

const BLIZZARD = fixedWeather({
  wind10mKmh: 70,
  gust10mKmh: 120,
  tempC: -4,
  precipMm: 3,
  humidityPct: 100,
});

test('on a narrow phone, no row loses its hazard, Technical or a word of its summary', async ({
  page,
  world,
}) => {
  world.standIn.setWeather(BLIZZARD);
  await launch(page);
  await chooseArea(page, 'Skye');
  await choice(page, 'Weekend').click();
  await waitForScores(page);
  const row = rows(page).filter({ hasText: 'Technical' }).first();
  for (const width of [320, 360]) {
    await page.setViewportSize({ width, height: 800 });
    for (const badge of ['Technical', /^Sat: Storm force$/, /^\+\d+$/]) {
      await expect(row.getByText(badge)).toBeInViewport({ ratio: 1 });
    }
    const overflow = (text) => text.scrollHeight - text.clientHeight;
    await expect.poll(() => row.getByTestId('row-summary').evaluate(overflow)).toBe(0);
  }
});

test('the better day of a weekend gives way to a long summary of the worse', async ({
  page,
  world,
}) => {
  world.standIn.setWeather(BLIZZARD);
  await launch(page);
  await choice(page, 'Weekend').click();
  await waitForScores(page);
  const summary = page.getByTestId('row-summary').first();
  const shareOfRoom = (text) => {
    // Wide letters, so that the summary needs every line that the row has.
    text.style.letterSpacing = '0.5em';
    return text.offsetHeight / text.parentElement.offsetHeight;
  };
  await expect.poll(() => summary.evaluate(shareOfRoom)).toBe(1);
});

test('a minimum score that no hill meets says so, and can be cleared', async ({ page, world }) => {
  world.standIn.setWeather(fixedWeather({ gust10mKmh: 85 }));
  await launch(page);
  await button(page, 'Minimum score').click();
  await choice(page, '60 or more (Good)').click();
  await expect(shown(page, 'No hill checked so far scores 60 or more')).toBeVisible();
  await button(page, 'Clear filters').click();
  await waitForScores(page);
});

test('the day and filters survive a relaunch, and a date that has passed becomes Today', async ({
  page,
  world,
}) => {
  await launch(page);
  await choice(page, 'Sat 9').click();
  await chip(page, 'Corbett').click();
  await page.reload();
  await expect(choice(page, 'Sat 9')).toBeChecked();

  await world.setTime(Date.parse('2027-01-11T08:00Z'));
  await page.reload();
  await expect(choice(page, 'Today')).toBeChecked();
  await expect(chip(page, 'Corbett')).toBeChecked();
});

test('saved filters are in sight after a relaunch, and the Area sheet opens at the chosen area', async ({
  page,
}) => {
  await launch(page);
  await chip(page, 'Hide technical').click();
  await chooseArea(page, 'Yorkshire Dales');
  await page.reload();
  await expect(button(page, 'Yorkshire Dales')).toBeInViewport({ ratio: 1 });
  await expect(chip(page, 'Hide technical')).toBeInViewport();
  await button(page, 'Yorkshire Dales').click();
  await expect(choice(page, 'Yorkshire Dales')).toBeInViewport({ ratio: 1 });
});

test('Tomorrow becomes Today overnight, even when it was saved with no date', async ({
  page,
  world,
}) => {
  await launch(page);
  await choice(page, 'Tomorrow').click();
  await world.setTime(START_MS + 24 * HOUR_MS);
  await expect(choice(page, 'Today')).toBeChecked();

  const firstFormat = {
    dayChoice: { day: 'tomorrow' },
    classifications: [],
    area: null,
    minScore: 0,
    hideTechnical: false,
    mode: 'list',
  };
  await page.evaluate(
    (view) => localStorage.setItem('persist:view:v1', JSON.stringify(view)),
    firstFormat,
  );
  await page.reload();
  await expect(choice(page, 'Tomorrow')).toBeChecked();
  await expect(button(page, 'Any height')).toBeVisible();
  await world.setTime(START_MS + 48 * HOUR_MS);
  await page.reload();
  await expect(choice(page, 'Today')).toBeChecked();
});

test('after 17:00 Explore offers tomorrow', async ({ page, world }) => {
  await launch(page);
  await waitForScores(page);
  await expect(button(page, 'See tomorrow')).toHaveCount(0);
  await world.setTime(START_MS + 9 * HOUR_MS + 1000);
  await button(page, 'See tomorrow').click();
  await expect(choice(page, 'Tomorrow')).toBeChecked();
});

test('rows hold their places while the list is scrolled, until the new ranking is asked for', async ({
  page,
  world,
}) => {
  await launch(page);
  await chooseArea(page, 'Skye');
  await waitForScores(page);
  await expect(shown(page, /^Checked/)).toHaveCount(0);
  await page.getByTestId('picks').evaluate((list) => (list.scrollTop = 100));
  const before = (await rowIds(page)).slice(0, 5);

  world.standIn.setWeather(fixedWeather());
  await world.setTime(START_MS + 2 * HOUR_MS);
  await expect(page.getByTestId(`score-${before[1]}`)).toHaveText('100Great');
  expect((await rowIds(page)).slice(0, 5)).toEqual(before);

  await button(page, 'Show new ranking').click();
  await expect.poll(async () => (await rowIds(page)).slice(0, 5)).not.toEqual(before);
  expect(await scrollTop(page)).toBe(0);
});

test('a new day starts at the top of the list', async ({ page }) => {
  await launch(page);
  await waitForScores(page);
  await page.getByTestId('picks').evaluate((list) => (list.scrollTop = 5000));
  await expect(rows(page).first()).not.toBeInViewport();
  await choice(page, 'Tomorrow').click();
  await expect(rows(page).first()).toBeInViewport();
  expect(await scrollTop(page)).toBe(0);
});

test('going back from a hill returns to the same place in the list', async ({ page }) => {
  await launch(page);
  await waitForScores(page);
  await page.getByTestId('picks').evaluate((list) => (list.scrollTop = 5000));
  await expect
    .poll(() =>
      rows(page)
        .last()
        .evaluate((row) => row.getBoundingClientRect().top),
    )
    .toBeGreaterThan(500);
  await page.mouse.click(200, 400);
  await button(page, 'Back').click();
  await expect.poll(() => scrollTop(page)).toBe(5000);
});

test('Near me sorts by distance and shows km beside the score', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  // The Ben Nevis visitor centre, 4.7 km from the top.
  await context.setGeolocation({ latitude: 56.8106, longitude: -5.0772 });
  await launch(page);
  await chip(page, 'Munro').click();
  await chip(page, 'Near me').click();
  await expect(rows(page).first()).toContainText(/^\d+\w+Ben Nevis4\.7 km/);
  const kms = (
    await rows(page)
      .getByText(/^[\d.]+ km$/)
      .allTextContents()
  ).map(parseFloat);
  expect(kms).toEqual([...kms].sort((a, b) => a - b));

  await chooseArea(page, 'Skye');
  await expect(shown(page, /^The area filter hides nearer hills/)).toBeVisible();
  await button(page, 'All areas').click();
  await expect(rows(page).first()).toContainText('Ben Nevis');
});

test('a position that never comes gives a message after half a minute', async ({
  page,
  context,
  world,
}) => {
  await context.grantPermissions(['geolocation']);
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await launch(page);
  await chip(page, 'Near me').click();
  await expect(chip(page, 'Finding you…')).toBeVisible();
  await world.setTime(world.nowMs() + 20_000);
  await expect(chip(page, 'Finding you…')).toBeVisible();
  await world.setTime(world.nowMs() + 11_000);
  await expect(chip(page, "Couldn't find you – try again")).toBeVisible();
  await expect(rows(page).getByText(/ km$/)).toHaveCount(0);
});

test('km/h replaces mph everywhere', async ({ page, world }) => {
  world.standIn.setWeather(fixedWeather({ gust10mKmh: 70 }));
  await launch(page, '/settings');
  await choice(page, 'Wind in km/h').click();
  await openHillByName(page, BEN_NEVIS.name);
  await expect(page.getByTestId('factor-gust')).toContainText('70 km/h');
  await expect(shown(page, /mph/)).toHaveCount(0);
});

test.describe(() => {
  test.use({ hasTouch: true });

  test('a double tap on a row opens its hill on the chosen day, not the day under the finger', async ({
    page,
    world,
  }) => {
    // With every hill a pick, no heading can lie under the finger.
    world.standIn.setWeather(fixedWeather());
    await launch(page);
    await chooseArea(page, 'Arran');
    await waitForScores(page);
    await rows(page).first().click();
    const { x, y } = await page.getByTestId('day-4').boundingBox();
    await button(page, 'Back').click();

    // However slow the machine, no time passes between the taps.
    await page.clock.setFixedTime(START_MS + 600_000);
    await page.touchscreen.tap(x + 20, y + 55);
    await page.getByTestId('day-4').waitFor();
    await page.touchscreen.tap(x + 20, y + 55);
    await expect(page.getByTestId('day-1')).toBeChecked();
  });
});

test('the space bar works a chip', async ({ page }) => {
  await launch(page);
  await chip(page, 'Munro').press('Space');
  await expect(chip(page, 'Munro')).toBeChecked();
});

test('the keyboard’s focus stays with its hill as forecasts reorder the list', async ({
  page,
  world,
}) => {
  // Arran's second-highest hill becomes its best, and so changes places with Goatfell. No score falls,
  // since a row that is marked out of date leaves the screen.
  world.standIn.setWeather(fixedWeather({ wind10mKmh: 17 }));
  await launch(page);
  await chooseArea(page, 'Arran');
  await expect.poll(async () => (await rowScores(page)).slice(0, 2)).toEqual([99, 99]);
  const [goatfell, second] = await rowIds(page);
  await rows(page).first().focus();

  world.standIn.setWeather(
    fixedWeather(({ heightM }) => ({ wind10mKmh: heightM > 855 && heightM < 870 ? 10 : 17 })),
  );
  await world.setTime(world.nowMs() + 2 * HOUR_MS);
  await expect.poll(async () => (await rowIds(page)).slice(0, 2)).toEqual([second, goatfell]);
  await expect(page.getByTestId(`hill-row-${goatfell}`)).toBeFocused();
});
