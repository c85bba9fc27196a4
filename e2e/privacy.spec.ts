import { readFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { fixedWeather } from '../src/core/stand-in/weather';
import { EVENTS } from '../src/core/telemetry/events';
import { expect, START_MS, test } from './support/fixtures';
import * as walker from './support/steps';

const { button, chip, choice, launch, openTab, shown } = walker;

const UUID_V4 = /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;
const POSITION = { latitude: 54.412345, longitude: -3.087654 };
const HILL = { id: '278', name: 'Ben Nevis' };

const toggle = (page: Page, name: string) => page.getByRole('switch', { name });
const identifier = (page: Page) => page.getByTestId('install-id');
const storedLog = (page: Page) => page.evaluate(() => localStorage.getItem('usage-log:v1'));

async function openUsageData(page: Page) {
  await openTab(page, 'Settings');
  await button(page, /^Usage data and crash reports/).click();
}

async function exported(page: Page) {
  const download = page.waitForEvent('download');
  await button(page, 'Export as JSON').click();
  return JSON.parse(await readFile(await (await download).path(), 'utf8'));
}

/** An uncaught error and an unhandled rejection, each with `secret` in its message. */
async function crashTwice(page: Page, uncaughtErrors: Error[], secret: string) {
  await page.evaluate((message) => {
    queueMicrotask(() => {
      throw new RangeError(message);
    });
    void Promise.reject(new TypeError(message));
  }, secret);
  await expect.poll(() => uncaughtErrors.length).toBe(2);
  uncaughtErrors.length = 0;
}

test('a visit that uses every feature leaks nothing, to the network or to the log', async ({
  page,
  context,
  world,
  baseURL,
  uncaughtErrors,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(POSITION);

  world.standIn.setWeather(fixedWeather({ tempC: -2, snowDepthM: 0.4 }));
  await launch(page);
  await walker.waitForScores(page);
  await choice(page, 'Tomorrow').click();
  await button(page, 'Over 600 m').click();
  await choice(page, 'Under 600 m').click();
  await chip(page, 'Wainwright').click();
  await walker.chooseArea(page, 'Cairngorms');
  await button(page, 'Clear filters').click();
  await chip(page, 'Near me').click();
  await expect(walker.rows(page).first()).toContainText(' km');
  await choice(page, 'Map').click();
  await expect(page.locator('canvas')).toBeVisible();

  await openTab(page, 'Search');
  await page.getByRole('textbox', { name: 'Hill name' }).fill('zqxplanted');
  await world.setTime(world.nowMs() + 5000);
  await walker.star(page, HILL.name);
  await openTab(page, 'Favourites');
  await walker.rows(page).first().click();
  await expect(page).toHaveURL(`/hill/${HILL.id}`);
  await crashTwice(page, uncaughtErrors, `${HILL.name} from ${POSITION.latitude}`);
  expect(world.outsideRequests).toEqual([]);
  const pageUrls = [];
  for (const link of ['Route guide', /^Avalanche forecast/]) {
    await button(page, link).click();
    pageUrls.push(await page.locator('iframe').getAttribute('src'));
    await button(page, 'Close').click();
  }
  await button(page, 'Back').click();

  await openTab(page, 'Settings');
  await button(page, /^Create sync code/).click();
  await button(page, 'Create code').click();
  const code = await page.getByTestId('sync-code').innerText();
  await button(page, 'Back').click();
  await button(page, /^Enter sync code/).click();
  await page.getByRole('textbox', { name: 'Sync code' }).fill(code);
  await button(page, 'Use code').click();
  await expect(shown(page, 'Code accepted')).toBeVisible();

  await page.goto('/usage-data');
  const { installId, ...log } = await exported(page);
  expect(installId).toMatch(UUID_V4);
  await expect(identifier(page)).toHaveText(installId);

  await test.step('every kind of event was recorded', () => {
    const names = new Set(log.events.map(({ event }) => event.name));
    expect(names).toEqual(new Set(Object.keys(EVENTS)));
    expect(log.events.map(({ event }) => event)).toEqual(
      expect.arrayContaining([
        { name: 'filter_changed', filter: 'height' },
        { name: 'link_opened', kind: 'avalanche', outcome: 'opened' },
        { name: 'visit_began', cache_age: 'none' },
      ]),
    );
    expect(log.crashes).toMatchObject([
      { kind: 'uncaught', errorClass: 'RangeError' },
      { kind: 'rejection', errorClass: 'TypeError' },
    ]);
  });

  await test.step('the log holds nothing that was planted', async () => {
    const planted = [
      'zqx',
      'nevis',
      'lochaber',
      `"${HILL.id}"`,
      '600 m',
      'cairngorms',
      'wainwright',
      '54.41',
      '3.08',
    ];
    const text = (
      JSON.stringify(log) + (await storedLog(page)).replace(installId, '')
    ).toLowerCase();
    for (const secret of [...planted, code, code.replaceAll('-', ''), '2027-01-07', 'http', '/']) {
      expect(text).not.toContain(secret.toLowerCase());
    }
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('54.4123');
  });

  await test.step('only files, forecasts, sync calls and the pages asked for were requested', () => {
    expect(world.outsideRequests).toEqual(pageUrls);
    const posts = requests.filter((request) => request.method() !== 'GET');
    expect(posts.map((request) => request.url())).toEqual([
      `${baseURL}/sync-codes`,
      `${baseURL}/sync-codes/redeem`,
      `${baseURL}/sync-codes/confirm`,
    ]);
    const own = requests
      .map((request) => new URL(request.url()))
      .filter(({ origin }) => origin === baseURL);
    expect(own.filter(({ search }) => search !== '')).toEqual([]);
  });

  await test.step('no request carried the identifier, the position or the search', async () => {
    const sent = JSON.stringify(requests.map((it) => [it.url(), it.headers(), it.postData()]));
    for (const secret of [installId, installId.replaceAll('-', ''), '54.4123', '3.0876', 'zqx']) {
      expect(sent).not.toContain(secret);
    }
    expect(await context.cookies()).toEqual([]);
  });
});

test('each switch erases its kind of record, stops it, and survives a relaunch', async ({
  page,
  uncaughtErrors,
}) => {
  await launch(page, '/usage-data');
  await crashTwice(page, uncaughtErrors, 'first');
  await toggle(page, 'Usage data').click();
  expect(await exported(page)).toMatchObject({ events: [], crashes: [{}, {}] });
  await toggle(page, 'Crash reports').click();

  await page.reload();
  await expect(toggle(page, 'Usage data')).not.toBeChecked();
  await expect(toggle(page, 'Crash reports')).not.toBeChecked();
  await crashTwice(page, uncaughtErrors, 'second');
  await page.reload();
  await expect(shown(page, 'The log is empty.')).toBeVisible();
  expect(await storedLog(page)).toBeNull();
});

test('Erase keeps the identifier, Reset replaces it, and neither touches anything else', async ({
  page,
}) => {
  await launch(page);
  await walker.star(page, HILL.name);
  await openUsageData(page);
  const first = await identifier(page).innerText();
  const wasStarred = async () => JSON.stringify(await exported(page)).includes('favourite_changed');
  expect(await wasStarred()).toBe(true);

  await button(page, 'Erase the log').click();
  await button(page, 'Erase').click();
  await page.reload();
  await expect(identifier(page)).toHaveText(first);
  expect(await wasStarred()).toBe(false);

  await button(page, 'Reset the identifier').click();
  await button(page, 'Reset').click();
  await expect(identifier(page)).not.toHaveText(first);
  await expect(identifier(page)).toHaveText(UUID_V4);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(first);

  await page.goto('/favourites');
  await expect(walker.rows(page)).toContainText(HILL.name);
  await openTab(page, 'Settings');
  await expect(page.getByTestId('status')).toHaveText('Free forever');
});

test('the log can be read in the app, with a new visit after 30 minutes away', async ({
  page,
  world,
}) => {
  await launch(page, '/usage-data');
  await page.goto('about:blank');
  await world.setTime(START_MS + 70 * 60_000);
  await page.goto('/usage-data');
  await expect(shown(page, /in 2 visits, and 0 crashes/)).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await button(page, /^Read the log/).click();
  await expect(page.getByRole('dialog')).toContainText('App launchedVisit 2 · 6 Jan 09:00');
});

test('a screen that fails to draw is logged, and "Try again" brings the app back', async ({
  page,
}) => {
  await launch(page);
  await page.evaluate(() => {
    const { replaceAll } = String.prototype;
    window.isBroken = true;
    // The usage screen calls this on each event's name as it draws.
    // eslint-disable-next-line no-extend-native
    String.prototype.replaceAll = function (...args) {
      if (window.isBroken && `${this}` === 'app_launched') throw new SyntaxError('zqxplanted');
      return replaceAll.apply(this, args);
    };
  });
  await openUsageData(page);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await page.evaluate(() => (window.isBroken = false));
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading').first()).toBeVisible();

  const log = await storedLog(page);
  expect(JSON.parse(log).crashes).toMatchObject([
    { kind: 'render', errorClass: 'SyntaxError', count: 1 },
  ]);
  expect(log).not.toMatch(/zqx|http|\.js/);
});
