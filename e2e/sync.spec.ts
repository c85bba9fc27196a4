import type { Page, Route } from '@playwright/test';
import { DIST_DIR, serve } from '../server/testing/own-server';
import { enclose, expect, test } from './support/fixtures';
import { BEN_NEVIS, button, launch, openTab, rowIds, shown, star } from './support/steps';

const SCAFELL_PIKE = { id: '2359', name: 'Scafell Pike' };
const HELVELLYN = { id: '2515', name: 'Helvellyn' };

async function openFromSettings(page: Page, screen: string): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByText(screen, { exact: true }).click();
}

async function createCode(page: Page): Promise<string> {
  await openFromSettings(page, 'Create sync code');
  await button(page, 'Create code').click();
  return page.getByTestId('sync-code').innerText();
}

async function enterCode(page: Page, typed: string): Promise<void> {
  await openFromSettings(page, 'Enter sync code');
  await page.getByRole('textbox', { name: 'Sync code' }).fill(typed);
  await button(page, 'Use code').click();
}

async function expectStatus(page: Page, status: string): Promise<void> {
  await openTab(page, 'Settings');
  await expect(page.getByTestId('status')).toHaveText(status);
}

test('check 11: sync code transfer', async ({ page: phoneA, browser }) => {
  // Phone A is installed while the offer is open, and phone B after it has closed.
  await using server = await serve(DIST_DIR);
  await launch(phoneA, server.url);
  await star(phoneA, SCAFELL_PIKE.name);
  await star(phoneA, BEN_NEVIS.name);
  await expectStatus(phoneA, 'Free forever');
  const code = await createCode(phoneA);
  expect(code).toMatch(/^\w{4}-\w{4}-\w{2}$/);

  await server.restart({ GRANT_FREE_FOREVER: 'false' });
  await using contextB = await browser.newContext();
  await enclose(contextB);
  const phoneB = await contextB.newPage();
  await launch(phoneB, server.url);
  await star(phoneB, HELVELLYN.name);
  await expectStatus(phoneB, 'Free');

  await enterCode(phoneB, ` ${code.toLowerCase().replaceAll('-', ' – ')} `);
  await button(phoneB, 'See favourites').click();
  await expect(phoneB).toHaveURL(/\/favourites$/);
  await phoneB.reload();
  await expect.poll(() => rowIds(phoneB)).toEqual([SCAFELL_PIKE.id, BEN_NEVIS.id, HELVELLYN.id]);
  await expectStatus(phoneB, 'Free forever');

  await enterCode(phoneB, code);
  await expect(shown(phoneB, 'Code not recognised')).toBeVisible();

  await phoneA.goto(`${server.url}/favourites`);
  await expect.poll(() => rowIds(phoneA)).toEqual([SCAFELL_PIKE.id, BEN_NEVIS.id]);
  await expectStatus(phoneA, 'Free forever');
});

test('a reply lost after going Back is reported, and a relaunch finishes', async ({
  page,
  request,
}) => {
  const favourites = [{ hillId: BEN_NEVIS.id, addedAt: '2027-01-05T18:30:00Z', sortIndex: 0 }];
  const created = await request.post('/sync-codes', { data: { status: 'free', favourites } });
  const { code } = await created.json();
  const asked: Route[] = [];
  await page.route('**/sync-codes/redeem', (route) => void asked.push(route));
  async function enterAndGoBack(): Promise<Route> {
    await enterCode(page, `Code: ${code}`);
    await button(page, 'Back').click();
    await expect.poll(() => asked.length).toBe(1);
    return asked.pop();
  }

  await launch(page);
  const lost = await enterAndGoBack();
  expect((await lost.fetch()).status()).toBe(200);
  await lost.abort();
  await expect(shown(page, "Couldn't reach the server, try again")).toBeVisible();

  await page.reload();
  await (await enterAndGoBack()).continue();
  await expect(shown(page, 'It brought 1 favourite. Your status is Free forever.')).toBeVisible();
  await button(page, 'OK').click();
  await expect(shown(page, 'Code accepted')).toBeHidden();
});

test('sync sends only the status, favourites and code, and logs none', async ({ page, world }) => {
  const bodies = [];
  page.on(
    'request',
    (request) => request.method() === 'POST' && bodies.push(request.postDataJSON()),
  );
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await launch(page);
  await star(page, SCAFELL_PIKE.name);
  const code = await createCode(page);
  await button(page, 'Copy code').click();
  await expect(button(page, 'Copied')).toBeVisible();
  const pasted = await page.evaluate(() => navigator.clipboard.readText());
  await button(page, 'Back').click();
  await enterCode(page, pasted);
  await expect(shown(page, 'Code accepted')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Code accepted')).toBeHidden();

  const bareCode = code.replaceAll('-', '');
  const favourite = { hillId: SCAFELL_PIKE.id, addedAt: expect.any(String), sortIndex: 0 };
  await expect
    .poll(() => bodies)
    .toEqual([
      { status: 'free_forever', favourites: [favourite] },
      { code: bareCode },
      { code: bareCode },
    ]);
  expect(world.outsideRequests).toEqual([]);

  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await world.setTime(world.nowMs() + 60_000);
  await expect.poll(stored).toContain('redeem');
  expect(await stored()).not.toMatch(new RegExp(`${code}|${bareCode}`));
});
