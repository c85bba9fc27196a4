/** What a walker does, in the words of the screens. */

import { expect, type Locator, type Page } from '@playwright/test';

export const BEN_NEVIS = { id: '278', name: 'Ben Nevis' };

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

export const chip = (page: Page, name: string): Locator =>
  page.getByRole('checkbox', { name, exact: true });

/** A day, or List or Map. */
export const choice = (page: Page, name: string): Locator =>
  page.getByRole('radio', { name, exact: true });

/** Screens that are not in front stay in the page, so their text is left out. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByRole('main').getByText(text).filter({ visible: true });

export const rows = (page: Page): Locator =>
  page.getByRole('button').and(page.getByTestId(/^hill-row-/));

export const rowIds = (page: Page): Promise<string[]> =>
  rows(page).evaluateAll((all) => all.map((row) => row.dataset.testid.replace('hill-row-', '')));

/** The scores of the rows drawn, from the top. NaN is a row with none. */
export const rowScores = (page: Page): Promise<number[]> =>
  rows(page)
    .getByTestId(/^score-/)
    .evaluateAll((pills) => pills.map((pill) => parseInt(pill.textContent)));

/** A first launch, through the safety notice. */
export async function launch(page: Page, path = '/'): Promise<void> {
  await page.goto(path);
  await button(page, 'Got it').click();
}

export async function waitForScores(page: Page): Promise<void> {
  await expect(
    rows(page)
      .first()
      .getByTestId(/^score-/),
  ).toHaveText(/^\d/);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function openHillByName(page: Page, name: string): Promise<void> {
  await openTab(page, 'Search');
  await page.getByRole('textbox', { name: 'Hill name' }).fill(name);
  await page
    .getByTestId(/^search-row-/)
    .filter({ hasText: name })
    .first()
    .click();
}

export async function star(page: Page, name: string): Promise<void> {
  await openHillByName(page, name);
  await button(page, 'Add to favourites').click();
  await button(page, 'Back').click();
}

export async function chooseArea(page: Page, area: string): Promise<void> {
  await button(page, 'Area').click();
  await choice(page, area).click();
}

/** Gesture handlers need a drag to arrive as a finger's would, in small steps over time. */
export async function drag(
  page: Page,
  from: Locator,
  by: { x?: number; y?: number },
): Promise<void> {
  const STEPS = 15;
  // A row that is about to slide into a gap would pass Playwright's own test of two still frames.
  await expect(async () => {
    const before = await from.boundingBox();
    await page.waitForTimeout(200);
    await from.hover();
    expect(await from.boundingBox()).toEqual(before);
  }).toPass();
  const box = await from.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(350);
  for (let step = 1; step <= STEPS; step++) {
    await page.mouse.move(x + ((by.x ?? 0) * step) / STEPS, y + ((by.y ?? 0) * step) / STEPS);
    await page.waitForTimeout(25);
  }
  await page.mouse.up();
}
