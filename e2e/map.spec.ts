import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { fixedWeather } from '@/core/stand-in/weather';
import { HILLS } from '../src/core/hills/catalogue';
import { DARK, LIGHT } from '../src/shared/ui/theme';
import { expect, START_MS, test } from './support/fixtures';
import { button, chip, choice, chooseArea, drag, launch, shown } from './support/steps';

const map = (page: Page) => page.getByTestId('hill-map');
const card = (page: Page) => page.getByTestId('map-card');
const BAND_FILLS = ['great', 'good', 'fair', 'poor', 'danger'].map((band) => LIGHT.band[band].fill);

/** The map's pixels of these colours, from the top down: what a walker would really see. */
async function pixels(page: Page, ...colours: string[]): Promise<{ x: number; y: number }[]> {
  const png = (await map(page).screenshot()).toString('base64');
  return page.evaluate(
    async ({ png, colours }) => {
      const bytes = Uint8Array.from(atob(png), (letter) => letter.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const { width, height } = image;
      const canvas = new OffscreenCanvas(width, height).getContext('2d');
      canvas.drawImage(image, 0, 0);
      const { data } = canvas.getImageData(0, 0, width, height);
      const wanted = colours.map((colour) => parseInt(colour.slice(1), 16));
      const colourAt = (at) => (data[4 * at] << 16) | (data[4 * at + 1] << 8) | data[4 * at + 2];
      // A pixel counts only inside a patch of its colour, which leaves out the edges of letters.
      const inPatch = (at) =>
        [1, width, width + 1].every((step) => colourAt(at + step) === colourAt(at));
      return Array.from({ length: width * height }, (_, at) => at)
        .filter((at) => wanted.includes(colourAt(at)) && inPatch(at))
        .map((at) => ({ x: at % width, y: Math.floor(at / width) }));
    },
    { png, colours },
  );
}

const expectPainted = (page: Page, ...colours: string[]) =>
  expect.poll(async () => (await pixels(page, ...colours)).length).toBeGreaterThan(200);

/** The same, once there are some and the map has stopped moving. */
async function stillPixels(page: Page, ...colours: string[]): ReturnType<typeof pixels> {
  let last = [];
  await expect(async () => {
    const before = last;
    last = await pixels(page, ...colours);
    expect(last.length).toBeGreaterThan(0);
    expect([last[0], last.at(-1)]).toEqual([before[0], before.at(-1)]);
  }).toPass({ intervals: [400] });
  return last;
}

const span = (found) => found.at(-1).y - found[0].y;

const mapLibreInFront = (page: Page) =>
  expect(map(page).locator('div:not([inert]) > div > canvas')).toBeVisible();

/** Arran's dozen hills lie well apart. */
async function openArran(page: Page, ready = mapLibreInFront): Promise<void> {
  await launch(page);
  await chooseArea(page, 'Arran');
  await choice(page, 'Map').click();
  await ready(page);
}

const saying = (text: string | RegExp) => (page: Page) => expect(shown(page, text)).toBeVisible();

test('the coastline downloads after the first scores, and MapLibre when the map is opened', async ({
  page,
}) => {
  const scripts = [];
  page.on(
    'response',
    (response) => /\.m?js$/.test(response.url()) && scripts.push(response.text().catch(() => '')),
  );
  const downloaded = async () => (await Promise.all(scripts)).join();
  const hasCoastline = async () => /(\[-\d\.\d+,5\d\.\d+\],){50}/.test(await downloaded());

  await page.goto('/');
  await button(page, 'Got it').waitFor();
  expect(await hasCoastline()).toBe(false);
  await button(page, 'Got it').click();
  await expect.poll(hasCoastline).toBe(true);
  expect((await downloaded()).includes('maplibregl')).toBe(false);

  await choice(page, 'Map').click();
  await mapLibreInFront(page);
  expect((await downloaded()).includes('maplibregl')).toBe(true);
});

test('pins show and move before MapLibre has come, and it takes over where they were left', async ({
  page,
  world,
}) => {
  world.standIn.setWeather(fixedWeather());
  const request = new Promise((done) => page.route('**/maplibre-gl-*.js', done));
  await openArran(page, saying(/Natural Earth/));
  const [before] = await stillPixels(page, LIGHT.band.great.fill);
  await drag(page, map(page), { y: 120 });
  const [moved] = await stillPixels(page, LIGHT.band.great.fill);
  expect(moved.y - before.y).toBeGreaterThan(90);

  await (await request).continue();
  await mapLibreInFront(page);
  const [after] = await stillPixels(page, LIGHT.band.great.fill);
  expect(Math.hypot(after.x - moved.x, after.y - moved.y)).toBeLessThan(4);
});

test('pins take their bands’ colours, and the map asks no other host for anything', async ({
  page,
  world,
}) => {
  await launch(page);
  await chip(page, 'Munro').click();
  await choice(page, 'Map').click();
  await expect(map(page)).toHaveAccessibleName('Map of 282 hills');
  await mapLibreInFront(page);
  await expectPainted(page, ...BAND_FILLS);
  expect(world.outsideRequests).toEqual([]);

  const { violations } = await new AxeBuilder({ page }).include('[data-testid=hill-map]').analyze();
  expect(violations).toEqual([]);
  for (const name of ['Zoom in', 'Zoom out']) {
    expect(await button(page, name).boundingBox()).toMatchObject({ width: 44, height: 44 });
  }
});

test('a tap beside a pin opens its card, which leads to Detail and back to the same map', async ({
  page,
}) => {
  await openArran(page);
  await expectPainted(page, ...BAND_FILLS);
  await button(page, 'Zoom out').click();
  const [pin] = await stillPixels(page, ...BAND_FILLS);
  const blueBefore = (await pixels(page, LIGHT.action)).length;

  await map(page).click({ position: { x: pin.x, y: pin.y - 8 } });
  await expect(card(page)).toContainText('Arran');
  await expect
    .poll(async () => (await pixels(page, LIGHT.action)).length)
    .toBeGreaterThan(blueBefore + 30);
  const ring = (await stillPixels(page, LIGHT.action)).at(-1);

  await card(page).getByRole('button').click();
  await expect(page.getByTestId('detail-score')).toBeVisible();
  await button(page, 'Back').click();
  expect((await stillPixels(page, LIGHT.action)).at(-1)).toEqual(ring);

  await map(page).click({ position: { x: 5, y: 5 } });
  await expect(card(page)).toBeHidden();
});

test('an open card blanks no other part of the map', async ({ page }) => {
  await openArran(page);
  await expectPainted(page, ...BAND_FILLS);
  const [pin] = await stillPixels(page, ...BAND_FILLS);
  const [topOfLand] = await pixels(page, LIGHT.map.land);

  await map(page).click({ position: pin });
  await expect(card(page)).toBeVisible();
  expect((await stillPixels(page, LIGHT.map.land))[0]).toEqual(topOfLand);
});

test('a change of day leaves the map where it was put, and a change of hills fits them', async ({
  page,
}) => {
  // With no forecasts every pin stays grey, whatever the day.
  await page.route('https://api.open-meteo.com/**', (route) => route.abort());
  await openArran(page);
  const pinSpan = async () => span(await stillPixels(page, LIGHT.band.none.fill));
  const { height } = await map(page).boundingBox();
  expect(await pinSpan()).toBeGreaterThan(0.75 * height);
  await button(page, 'Zoom out').click();
  await expect.poll(pinSpan).toBeLessThan(0.5 * height);

  await choice(page, 'Tomorrow').click();
  expect(await pinSpan()).toBeLessThan(0.5 * height);

  await button(page, /^(Area|Arran)/).click();
  await choice(page, 'Outer Hebrides').click();
  await expect(map(page)).toHaveAccessibleName('Map of 77 hills');
  await expect.poll(pinSpan).toBeGreaterThan(0.75 * height);
});

test('follows the device into dark mode', async ({ page }) => {
  await openArran(page);
  await expectPainted(page, LIGHT.map.land);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectPainted(page, DARK.map.land);
  await expectPainted(page, ...BAND_FILLS);
});

test('with no WebGL it says so, and draws a map that can be dragged and tapped', async ({
  page,
}) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await openArran(page, saying(/this browser has no WebGL/));
  const [before] = await stillPixels(page, ...BAND_FILLS);

  await drag(page, map(page), { y: 120 });
  const [after] = await stillPixels(page, ...BAND_FILLS);
  expect(after.y - before.y).toBeGreaterThan(90);
  await map(page).click({ position: after });
  await expect(card(page)).toContainText('Arran');
});

test('if MapLibre cannot be downloaded it says so, and keeps the simpler map', async ({ page }) => {
  await page.route('**/maplibre-gl-*.js', (route) => route.abort());
  await openArran(page, saying(/the full one has not downloaded/));
  await expectPainted(page, ...BAND_FILLS);
});

test('if the map cannot be downloaded it says so, and the list still works', async ({ page }) => {
  await page.route('**/web-surface-*.js', (route) => route.abort());
  await openArran(page, saying('The map has not downloaded'));
  await choice(page, 'List').click();
  await expect(shown(page, /^Goat ?fell$/i)).toBeVisible();
});

test.describe('once the app is installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('first opened with no network, the map has its pins on a blank base', async ({
    page,
    world,
  }) => {
    await launch(page);
    await page.evaluate(() => navigator.serviceWorker.ready);
    await world.setOffline(true);
    await page.reload();
    await choice(page, 'Map').click();
    await expect(map(page)).toHaveAccessibleName('Map of 1,269 hills');
    await expectPainted(page, LIGHT.map.land);
    await expectPainted(page, LIGHT.band.none.fill, ...BAND_FILLS);
  });
});

test('stale pins keep their colour, until a newer forecast beside them says otherwise', async ({
  page,
  world,
}) => {
  world.standIn.setWeather(fixedWeather());
  await openArran(page);
  await expectPainted(page, LIGHT.band.great.fill);
  const solid = (await stillPixels(page, LIGHT.band.great.fill)).length;

  world.standIn.failAlways('reset');
  await world.setTime(START_MS + 72 * 3_600_000);
  await expect(shown(page, /^Updated Wed 08:0\d · stale$/)).toBeVisible();
  await expect
    .poll(async () => (await pixels(page, LIGHT.band.great.fill)).length)
    .toBeLessThan(0.7 * solid);
  await stillPixels(page, LIGHT.band.great.fill);

  world.standIn.setWeather(fixedWeather({ gust10mKmh: 120 }));
  const highestTwo = HILLS.filter(({ area }) => area === 'Arran').slice(0, 2);
  for (const hill of highestTwo) world.standIn.failPlace(hill, 'null-arrays');
  world.standIn.failAlways(null);
  await button(page, /^Updated/).click();
  await expect(shown(page, /^Updated 08:0\d, some Wed 08:0\d · stale$/)).toBeVisible();
  await expect(shown(page, 'Couldn’t check 2 of 12 hills')).toBeVisible();
  await expect.poll(() => pixels(page, LIGHT.band.great.fill)).toEqual([]);
});

test('Near me closes in on the nearest hills', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 54.6, longitude: -3.13 });
  await launch(page);
  await choice(page, 'Map').click();
  await expectPainted(page, LIGHT.map.sea);
  await chip(page, 'Near me').click();
  // No sea can be seen from Keswick.
  await expect.poll(() => pixels(page, LIGHT.map.sea)).toEqual([]);
});
