/** A long list of favourites: its gestures, and what it draws. */

import type { Page } from '@playwright/test';
import { HILLS } from '../src/core/hills/catalogue';
import { expect, test } from './support/fixtures';
import { button, drag, launch, rowIds, rows } from './support/steps';

const KEY = 'persist:favourites:v1';
const MUNROS = HILLS.filter((hill) => hill.classifications.includes('Munro')).map(({ id }) => id);

async function launchWithMunros(page: Page) {
  const text = JSON.stringify({ items: MUNROS.map((hillId) => ({ hillId })) });
  await page.addInitScript(([key, text]) => (localStorage[key] ??= text), [KEY, text]);
  await launch(page, '/favourites');
}

const savedIds = (page: Page) =>
  page.evaluate((key) => JSON.parse(localStorage[key]).items.map(({ hillId }) => hillId), KEY);

test('Undo brings back each swiped hill, and keeps a drag made since', async ({ page }) => {
  const [first, second, third, fourth] = MUNROS;
  await launchWithMunros(page);
  for (const id of [second, third]) {
    await drag(page, page.getByTestId(`hill-row-${id}`), { x: -160 });
    await expect(page.getByTestId(`hill-row-${id}`)).toHaveCount(0);
  }
  await drag(page, page.getByTestId(`drag-${fourth}`), { y: -180 });
  await button(page, 'Undo').click();
  await button(page, 'Undo').click();
  await expect(button(page, 'Undo')).toBeHidden();
  expect(await savedIds(page)).toEqual([fourth, first, second, third, ...MUNROS.slice(4)]);
});

test('a row held at the foot is carried past the rows that were drawn', async ({ page }) => {
  await launchWithMunros(page);
  await page.getByTestId(`drag-${MUNROS[0]}`).hover();
  await page.mouse.down();
  await page.mouse.move(370, 780, { steps: 10 });
  await expect.poll(() => rowIds(page)).not.toContain(MUNROS[1]);
  await page.mouse.up();

  await expect.poll(async () => (await savedIds(page)).indexOf(MUNROS[0])).toBeGreaterThan(5);
  expect((await savedIds(page)).filter((id) => id !== MUNROS[0])).toEqual(MUNROS.slice(1));
  await expect(page.getByTestId(`hill-row-${MUNROS[0]}`)).toBeInViewport();
});

test('rows are there after a scroll, a tap at once, and Back', async ({ page }) => {
  await launchWithMunros(page);
  const tapped = await page.getByTestId('favourites').evaluate(async (list) => {
    for (const top of [5000, 5001]) {
      list.scrollTop = top;
      await new Promise((done) => setTimeout(done, top === 5000 ? 500 : 20));
    }
    const row = [...list.querySelectorAll('[data-testid^=hill-row-]')].find(
      (it) => it.getBoundingClientRect().top > list.getBoundingClientRect().top,
    );
    row.click();
    return row.dataset.testid;
  });
  await page.getByTestId('detail-score').waitFor();
  await page.waitForTimeout(300);
  await button(page, 'Back').click();
  await expect(page.getByTestId(tapped)).toBeInViewport();
  expect(await rows(page).count()).toBeLessThan(15);
});
