import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { button, choice, openHillByName, openTab, waitForScores } from './support/steps';

const CONTROLS =
  'button, a, input, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]';

async function expectAccessible(page, screen) {
  const { violations } = await new AxeBuilder({ page }).exclude('iframe').setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  const tooSmall = await page
    .locator(CONTROLS)
    .evaluateAll((controls) =>
      controls
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            offsetWidth && Math.min(offsetWidth, offsetHeight) < 44,
        )
        .map((control) => control.ariaLabel ?? control.textContent),
    );
  expect.soft({ serious, tooSmall }, screen).toEqual({ serious: [], tooSmall: [] });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every screen passes axe and has 44-point targets, in ${colorScheme}`, async ({ page }) => {
    test.slow();
    await page.setViewportSize({ width: 320, height: 640 });
    await page.emulateMedia({ colorScheme });
    const visit = async (name, leave) => {
      await button(page, name).click();
      await button(page, leave).waitFor();
      await expectAccessible(page, String(name));
      await button(page, leave).click();
    };

    await page.goto('/');
    await button(page, 'Got it').waitFor();
    await expectAccessible(page, 'First launch');
    await button(page, 'Got it').click();
    await waitForScores(page);
    await expectAccessible(page, 'List');
    await visit('Area', 'Close');
    await choice(page, 'Map').click();
    await page.locator('canvas').waitFor();
    await expectAccessible(page, 'Map');

    await openTab(page, 'Search');
    await expectAccessible(page, 'Search');
    await openHillByName(page, 'Tryfan');
    await button(page, 'Add to favourites').click();
    await page.getByTestId('hourly-chart').waitFor();
    await expectAccessible(page, 'Detail');
    await visit('Map route', 'Close');
    await button(page, 'Back').click();

    await openTab(page, 'Favourites');
    await expectAccessible(page, 'Favourites');
    await visit('Move or remove Tryfan', 'Close');

    await openTab(page, 'Settings');
    await expectAccessible(page, 'Settings');
    for (const name of [
      /^Create sync/,
      /^Enter sync/,
      /^Safety/,
      /^Usage data and/,
      /^Data sources/,
    ]) {
      await visit(name, 'Back');
    }
  });
}
