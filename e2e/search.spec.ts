import { expect, test } from './support/fixtures';
import { BEN_NEVIS, button, launch, shown } from './support/steps';

const field = (page) => page.getByRole('textbox', { name: 'Hill name' });
const results = (page) => page.getByTestId(/^search-row-/);

test('a result shows the name that matched, a near spelling says so, and nonsense says what to do', async ({
  page,
}) => {
  await launch(page, '/search');
  await expect(field(page)).toHaveAttribute('autocorrect', 'off');
  await field(page).fill('beinn nibheis');
  await expect(page.getByTestId(`search-row-${BEN_NEVIS.id}`)).toContainText(
    'Beinn Nibheis (Ben Nevis)1,345 m',
  );
  await field(page).fill('ben macdhui');
  await expect(shown(page, 'No match · 1 near spelling')).toBeVisible();
  await expect(results(page)).toContainText(['Ben Macdui']);
  await field(page).fill('zzz');
  await expect(shown(page, 'No hill has that name')).toBeVisible();
});

test('an area expands to its hills, whether browsed or searched for', async ({ page }) => {
  await launch(page, '/search');
  await button(page, /^Arran/).click();
  await expect(results(page).first()).toContainText('Goatfell');

  await field(page).fill('skye');
  await expect(shown(page, '1 area found')).toBeVisible();
  await button(page, /^Skye/).click();
  await results(page).first().click();
  await expect(page.getByRole('heading', { name: 'Sgurr Alasdair' })).toBeVisible();
});

test('a row tapped just after a scroll is there after Back, and typing keeps the field', async ({
  page,
}) => {
  await launch(page, '/search');
  await field(page).fill('beinn');
  await expect(shown(page, /hills found$/)).toBeVisible();
  const list = page.getByTestId('search-list');
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = 5000));
    expect(await list.evaluate((element) => element.scrollTop)).toBe(5000);
  }).toPass();
  const middleRow = () =>
    page.evaluate(() => document.elementFromPoint(99, 500).closest('button')?.dataset.testid);
  await expect.poll(middleRow).toMatch(/^search-row-/);
  const tapped = await middleRow();

  await list.evaluate((element, id) => {
    element.dispatchEvent(new Event('scroll'));
    element.querySelector(`[data-testid="${id}"]`).click();
  }, tapped);
  await expect(page.getByTestId('detail-score')).toBeVisible();
  // The scroll is reported once more while the list is covered, and it is redrawn soon after Back.
  await page.clock.runFor(500);
  await button(page, 'Back').click();
  await page.waitForTimeout(500);
  await expect(page.getByTestId(tapped)).toBeInViewport();

  await field(page).press('End');
  await page.keyboard.type(' dearg', { delay: 100 });
  await expect(field(page)).toHaveValue('beinn dearg');
});
