/** What every screen shares: sheets, the browser's Back button, focus and double taps. */

import type { Locator, Page } from '@playwright/test';
import { expect, START_MS, test } from './support/fixtures';
import {
  BEN_NEVIS,
  button,
  chooseArea,
  launch,
  openHillByName,
  openTab,
  rows,
  star,
  waitForScores,
} from './support/steps';

const sheet = (page: Page) => page.getByRole('dialog');
const goBack = (page: Page) => page.evaluate(() => history.back());

test("the browser's Back closes a sheet alone, and a closed sheet leaves no step behind", async ({
  page,
}) => {
  await launch(page, '/search');
  await openHillByName(page, BEN_NEVIS.name);
  await button(page, 'Route guide').click();
  await sheet(page).waitFor();
  await goBack(page);
  await expect(sheet(page)).toHaveCount(0);
  await expect(button(page, 'Route guide')).toBeFocused();

  await button(page, 'Route guide').click();
  await button(page, 'Close').click();
  await expect(button(page, 'Route guide')).toBeFocused();
  await goBack(page);
  await expect(page.getByRole('textbox', { name: 'Hill name' })).toHaveValue(BEN_NEVIS.name);
});

test("a sheet's backdrop closes it, but never takes the keyboard's focus", async ({ page }) => {
  await launch(page);
  await button(page, 'Area').press('Enter');
  await expect(button(page, 'Close')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(sheet(page).locator(':focus')).toHaveText(/\w/);

  await page.mouse.click(100, 20);
  await expect(sheet(page)).toHaveCount(0);
  await expect(button(page, 'Area')).toBeFocused();
});

test('focus returns to the row after Detail', async ({ page }) => {
  await launch(page);
  await chooseArea(page, 'Arran');
  await waitForScores(page);
  const row = page.getByTestId(await rows(page).nth(2).getAttribute('data-testid'));
  await row.press('Enter');
  await button(page, 'Back').press('Enter');
  await expect(row).toBeFocused();

  await page.keyboard.press('Enter');
  await button(page, 'Back').focus();
  await goBack(page);
  await expect(row).toBeFocused();
});

test('the keyboard passes over a tab that is out of sight', async ({ page }) => {
  await launch(page, '/search');
  await star(page, BEN_NEVIS.name);
  await page.goto('/settings');
  await page.getByTestId(`week-${BEN_NEVIS.id}`).waitFor({ state: 'attached' });
  for (let press = 0; press < 15; press++) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
  }
});

test.describe(() => {
  test.use({ hasTouch: true });

  /** Taps twice on the part of `control` that has the Search tab beneath it. */
  async function doubleTap(page: Page, control: Locator): Promise<void> {
    const { y, height } = await control.boundingBox();
    const [tapX, tapY] = [page.viewportSize().width * 0.62, y + height - 4];
    await page.touchscreen.tap(tapX, tapY);
    await control.waitFor({ state: 'detached' });
    const tab = await page.getByRole('tab', { name: 'Search' }).boundingBox();
    expect(tapY).toBeGreaterThan(tab.y);
    await page.touchscreen.tap(tapX, tapY);
  }

  test('a double tap on "Got it", or on Remove, does not land on the tab beneath', async ({
    page,
  }) => {
    const selectedTab = page.getByRole('tab', { selected: true });
    await page.goto('/');
    // However slow the machine, no time passes between the taps.
    await page.clock.setFixedTime(START_MS + 60_000);
    await doubleTap(page, button(page, 'Got it'));
    await expect(selectedTab).toHaveText('Explore');

    await star(page, BEN_NEVIS.name);
    await openTab(page, 'Favourites');
    await button(page, `Move or remove ${BEN_NEVIS.name}`).click();
    await doubleTap(page, button(page, 'Remove'));
    await expect(selectedTab).toHaveText('Favourites');
  });
});
