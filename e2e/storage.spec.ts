import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  BEN_NEVIS,
  button,
  launch,
  openHillByName,
  openTab,
  rowIds,
  shown,
  star,
} from './support/steps';

const FAVOURITES = 'persist:favourites:v1';
const SCAFELL_PIKE = { id: '2359', name: 'Scafell Pike' };

async function expectFavourites(page: Page, hills: { id: string }[]) {
  await openTab(page, 'Favourites');
  await expect.poll(() => rowIds(page)).toEqual(hills.map(({ id }) => id));
}

test('two tabs add to one list of favourites, and an opt-out in one holds in both', async ({
  page,
  context,
}) => {
  await launch(page);
  const other = await context.newPage();
  await other.goto('/');
  await star(page, BEN_NEVIS.name);
  await star(other, SCAFELL_PIKE.name);
  await expectFavourites(page, [BEN_NEVIS, SCAFELL_PIKE]);

  await page.goto('/usage-data');
  await page.getByRole('switch', { name: 'Usage data' }).click();
  await expectFavourites(other, [BEN_NEVIS, SCAFELL_PIKE]);
  await other.reload();
  await expectFavourites(other, [BEN_NEVIS, SCAFELL_PIKE]);
  expect(await page.evaluate(() => localStorage.getItem('usage-log:v1'))).toBeNull();
});

test('a hill starred while the favourites cannot be read joins them later', async ({
  page,
  world,
}) => {
  await launch(page);
  await star(page, BEN_NEVIS.name);
  await page.addInitScript((key) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (wanted) {
      if (wanted === key && !sessionStorage.isMended) throw new Error('Unreadable');
      return getItem.call(this, wanted);
    };
  }, FAVOURITES);
  await page.reload();
  await expect(shown(page, /Couldn't read some of your saved data/)).toBeVisible();
  await star(page, SCAFELL_PIKE.name);

  await page.evaluate(() => (sessionStorage.isMended = true));
  await world.setTime(world.nowMs() + 60_000);
  await expect(shown(page, /Couldn't read/)).toBeHidden();
  await page.reload();
  await expectFavourites(page, [BEN_NEVIS, SCAFELL_PIKE]);
});

test('when storage is full, saved forecasts give way to a star', async ({ page }) => {
  await launch(page);
  await page.waitForFunction(() => localStorage.length > 50);
  await openHillByName(page, BEN_NEVIS.name);
  await page.evaluate(() => {
    for (let size = 2 ** 23, key = 0; size >= 1; key++) {
      try {
        localStorage.setItem(`filler${key}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await button(page, 'Add to favourites').click();
  await page.waitForFunction((key) => localStorage[key], FAVOURITES);
  await expect(shown(page, /Couldn't save/)).toBeHidden();
  await page.goto('/');
  await expectFavourites(page, [BEN_NEVIS]);
});

test('corrupt settings cost neither the favourites nor the status, and count as opted out', async ({
  page,
}) => {
  await launch(page);
  await star(page, BEN_NEVIS.name);
  await page.evaluate(() => localStorage.setItem('persist:settings:v1', '{"windUnit":"m'));
  await launch(page);
  await expect(shown(page, /settings were damaged\. Usage data is now off/)).toBeVisible();
  await button(page, 'OK').click();
  await expectFavourites(page, [BEN_NEVIS]);
  await openTab(page, 'Settings');
  await expect(page.getByTestId('status')).toHaveText('Free forever');
  await button(page, /^Usage data and crash reports/).click();
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(2);
});
