/** Detail and Favourites, beyond the acceptance checks. */

import { HILLS } from '../src/core/hills/catalogue';
import { expect, test } from './support/fixtures';
import { BEN_NEVIS, button, launch, openTab, rowIds, shown, star } from './support/steps';

const TRYFAN = '1977';
const SLIEVE_DONARD = '20016';

test('a hill with no car park or mountain forecast has no button for them', async ({ page }) => {
  await launch(page, `/hill/${SLIEVE_DONARD}`);
  await expect(button(page, 'Map route')).toBeVisible();
  await expect(button(page, 'Directions to parking')).toHaveCount(0);
  await expect(button(page, 'Mountain forecast')).toHaveCount(0);
});

test('directions open a maps site at the car park', async ({ page, world }) => {
  await launch(page, `/hill/${BEN_NEVIS.id}`);
  await button(page, 'Directions to parking').click();
  await expect
    .poll(() => world.outsideRequests)
    .toEqual([
      expect.stringMatching(/^https:\/\/www\.google\.com\/maps\/dir\/.*destination=56\.8/),
    ]);
});

test('a link tapped offline shows our own error sheet', async ({ page, world }) => {
  await launch(page, `/hill/${BEN_NEVIS.id}`);
  await world.setOffline(true);
  await button(page, 'Route guide').click();
  await expect(page.getByRole('dialog')).toContainText('You are offline');
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('an unknown hill says so, and leads back to Explore', async ({ page }) => {
  await launch(page, '/hill/constructor');
  await expect(shown(page, 'This link leads to no hill or page')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Explore' })).toBeVisible();
});

test('favourites move and go without gestures, and a removal can be undone', async ({ page }) => {
  await launch(page, '/search');
  await star(page, 'Ben Nevis');
  await star(page, 'Tryfan');
  await openTab(page, 'Favourites');

  await button(page, 'Move or remove Tryfan').press('Enter');
  await button(page, 'Move up').press('Enter');
  await expect.poll(() => rowIds(page)).toEqual([TRYFAN, BEN_NEVIS.id]);
  await button(page, 'Remove').press('Enter');
  await expect.poll(() => rowIds(page)).toEqual([BEN_NEVIS.id]);

  await button(page, 'Undo').click();
  await expect.poll(() => rowIds(page)).toEqual([TRYFAN, BEN_NEVIS.id]);
});

test('with every Munro starred, only the rows near the screen are drawn', async ({ page }) => {
  const munros = HILLS.filter(({ classifications }) => classifications.includes('Munro'));
  const items = munros.map(({ id }, sortIndex) => ({
    hillId: id,
    addedAt: '2027-01-01T00:00:00Z',
    sortIndex,
  }));
  await page.addInitScript(
    (text) => localStorage.setItem('persist:favourites:v1', text),
    JSON.stringify({ items }),
  );
  await launch(page, '/favourites');
  await expect(page.getByTestId(`hill-row-${BEN_NEVIS.id}`)).toBeInViewport();
  expect((await rowIds(page)).length).toBeLessThan(20);

  await page.getByTestId('favourites').evaluate((list) => (list.scrollTop = list.scrollHeight));
  await expect(page.getByTestId(`hill-row-${munros.at(-1).id}`)).toBeInViewport();
});
