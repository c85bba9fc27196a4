/** The product's acceptance checks. Check 11 is in sync.spec.ts. */

import { fixedWeather } from '@/core/stand-in/weather';
import { expect, START_MS, test } from './support/fixtures';
import {
  BEN_NEVIS,
  button,
  chip,
  choice,
  chooseArea,
  drag,
  launch,
  openHillByName,
  openTab,
  rowIds,
  rows,
  rowScores,
  shown,
  star,
  waitForScores,
} from './support/steps';

const HOUR_MS = 3_600_000;
const INACCESSIBLE_PINNACLE = '1240';
const HELVELLYN = '2515';
const TRYFAN = '1977';

test('check 1: fresh install, first launch', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, 'Mountain weather changes fast')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await button(page, 'Got it').click();

  await expect(page.getByRole('heading', { name: 'Explore' })).toBeVisible();
  await openTab(page, 'Favourites');
  await expect(shown(page, 'Star a hill to keep it here.')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('tab')).toHaveCount(4);
});

test('check 2: day persists across views', async ({ page }) => {
  await launch(page);
  await choice(page, 'Tomorrow').click();
  await chip(page, 'Munro').click();

  await choice(page, 'Map').click();
  await expect(page.getByLabel('Map of 282 hills')).toBeVisible();
  await expect(choice(page, 'Tomorrow')).toBeChecked();

  await choice(page, 'List').click();
  await expect(choice(page, 'Tomorrow')).toBeChecked();
  await expect(chip(page, 'Munro')).toBeChecked();
  await waitForScores(page);
  await expect(rows(page).filter({ hasNotText: 'Munro' })).toHaveCount(0);
});

test('check 3: gust cap', async ({ page, world }) => {
  const noonMs = START_MS + 4 * HOUR_MS;
  world.standIn.setWeather(
    fixedWeather((_, timeMs) => (timeMs === noonMs ? { gust10mKmh: 85 } : {})),
  );
  await launch(page);
  await waitForScores(page);
  await expect(rows(page).first()).toContainText('Gale');
  await rows(page).first().click();

  await expect(page.getByTestId('detail-score')).toHaveText('30');
  await expect(page.getByTestId('detail-band')).toHaveText('Poor');
  await expect(shown(page, /capped/i)).toBeVisible();
});

test('check 4: perfect day', async ({ page, world }) => {
  world.standIn.setWeather(
    fixedWeather({ wind10mKmh: 10, visibilityM: 20_000, tempC: 12, precipMm: 0 }),
  );
  await launch(page);
  await openHillByName(page, BEN_NEVIS.name);

  await expect(page.getByTestId('detail-score')).toHaveText('100');
  await expect(page.getByTestId('detail-band')).toHaveText('Great');
});

test('check 5: technical warning', async ({ page, world }) => {
  world.standIn.setWeather(fixedWeather());
  await launch(page);
  await chooseArea(page, 'Skye');
  const pinnacle = page.getByTestId(`hill-row-${INACCESSIBLE_PINNACLE}`);
  await pinnacle.click();
  await expect(page.getByTestId('detail-score')).toHaveText('100');
  await expect(page.getByTestId('terrain-warning')).toContainText('rope');

  await button(page, 'Back').click();
  await expect(pinnacle).toBeVisible();
  await chip(page, 'Hide technical').click();
  await expect(pinnacle).toHaveCount(0);
  await waitForScores(page);
});

test('check 6: search', async ({ page }) => {
  await launch(page, '/search');
  await page.getByRole('textbox', { name: 'Hill name' }).fill('ben');
  const results = page.getByTestId(/^search-row-/);
  await expect(results.first()).toContainText(BEN_NEVIS.name);

  const total = parseInt(await shown(page, /found$/).textContent());
  const names = new Map();
  await results.first().hover();
  await expect(async () => {
    const drawn = await results.evaluateAll((all) =>
      all.map((row) => [row.dataset.testid, row.firstChild.firstChild.textContent]),
    );
    for (const [id, name] of drawn) names.set(id, name);
    await page.mouse.wheel(0, 500);
    expect(names.size).toBe(total);
  }).toPass({ intervals: [200] });
  expect([...names.values()].filter((name) => !/ben/i.test(name))).toEqual([]);

  await results.last().click();
  await expect(page.getByTestId('detail-score')).toBeVisible();
});

test('check 7: location refused', async ({ page, context }) => {
  await context.grantPermissions([]);
  await launch(page);
  await chooseArea(page, 'Arran');
  await waitForScores(page);
  await expect(shown(page, /^Checked/)).toHaveCount(0);
  const before = (await rowIds(page)).slice(0, 7);

  await chip(page, 'Near me').click();
  await expect(chip(page, 'Location off – enable in Settings')).toBeVisible();
  expect((await rowIds(page)).slice(0, 7)).toEqual(before);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('check 8: offline with cache', async ({ page, world }) => {
    await launch(page);
    await chooseArea(page, 'Arran');
    await waitForScores(page);
    await expect(shown(page, /^Checked/)).toHaveCount(0);
    const scores = (await rowScores(page)).slice(0, 7);
    await page.evaluate(() => navigator.serviceWorker.ready);

    await world.setOffline(true);
    await world.setTime(START_MS + 3 * HOUR_MS);
    await page.reload();
    await waitForScores(page);
    await expect(shown(page, /^Updated 08:0\d$/)).toBeVisible();
    await expect.poll(async () => (await rowScores(page)).slice(0, 7)).toEqual(scores);

    await rows(page).first().click();
    await expect(page.getByTestId('hourly-chart')).toBeVisible();
  });
});

test('check 9: in-app browser', async ({ page }) => {
  await launch(page, `/hill/${BEN_NEVIS.id}`);
  await expect(page.getByTestId('hourly-chart')).toBeVisible();
  const position = () => page.getByTestId('detail-scroll').evaluate((view) => view.scrollTop);
  await button(page, 'Route guide').scrollIntoViewIfNeeded();
  const before = await position();
  expect(before).toBeGreaterThan(500);

  await button(page, 'Route guide').click();
  await expect(page.locator('iframe')).toHaveAttribute(
    'src',
    /^https:\/\/www\.walkhighlands\.co\.uk\//,
  );
  await button(page, 'Close').click();

  await expect(page.locator('iframe')).toHaveCount(0);
  await expect(page).toHaveURL(`/hill/${BEN_NEVIS.id}`);
  expect(await position()).toBe(before);
});

for (const { names, dragged, reordered, kept } of [
  {
    names: ['Ben Nevis', 'Tryfan'],
    dragged: TRYFAN,
    reordered: [TRYFAN, BEN_NEVIS.id],
    kept: [TRYFAN],
  },
  {
    names: ['Ben Nevis', 'Tryfan', 'Helvellyn'],
    dragged: HELVELLYN,
    reordered: [HELVELLYN, BEN_NEVIS.id, TRYFAN],
    kept: [HELVELLYN, TRYFAN],
  },
]) {
  test(`check 10: favourites, with ${names.length} hills`, async ({ page }) => {
    await launch(page, '/search');
    for (const name of names) await star(page, name);
    await openTab(page, 'Favourites');
    await waitForScores(page);

    const handle = page.getByTestId(`drag-${dragged}`);
    const top = await page.getByTestId(`drag-${BEN_NEVIS.id}`).boundingBox();
    await drag(page, handle, { y: top.y - (await handle.boundingBox()).y });
    await expect.poll(() => rowIds(page)).toEqual(reordered);

    await drag(page, page.getByTestId(`hill-row-${BEN_NEVIS.id}`), { x: -160 });
    await expect.poll(() => rowIds(page)).toEqual(kept);
    await expect(page).toHaveURL('/favourites');

    await page.reload();
    await expect.poll(() => rowIds(page)).toEqual(kept);
  });
}

test('check 12: seven-day strip', async ({ page, world }) => {
  const isDayFive = (timeMs) => new Date(timeMs).toISOString().startsWith('2027-01-10');
  world.standIn.setWeather(
    fixedWeather((_, timeMs) => (isDayFive(timeMs) ? { gust10mKmh: 57.5, tempC: 15 } : {})),
  );
  await launch(page);
  await openHillByName(page, BEN_NEVIS.name);
  const chart = page.getByTestId('hourly-chart');
  await expect(page.getByTestId('factor-gust')).toContainText(/Gusts to 9 mph100$/);
  await expect(chart).toHaveAccessibleName(/12:00 to 14:00: [^.]*gusts to 9 mph, [^.]*12 °C/);

  await page.getByTestId('day-5').click();
  await expect(page.getByRole('heading', { name: 'Sunday 10 Jan' })).toBeVisible();
  await expect(page.getByTestId('factor-gust')).toContainText(/Gusts to 36 mph50$/);
  await expect(chart).toHaveAccessibleName(/12:00 to 14:00: [^.]*gusts to 36 mph, [^.]*15 °C/);
  await expect(chart.locator('svg').first()).toContainText('36');
});
