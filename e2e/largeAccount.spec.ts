import { createFilledPhone } from '../dev/bench/accounts/createFilledPhone';
import { PROFILES } from '../dev/bench/accounts/profiles';
import {
  measureUntilPainted,
  preparePage,
  sumKilobytes,
  waitUntilQuiet,
} from '../dev/bench/browser/preparePage';
import { getScreen, t, TILE_SELECTOR } from '../dev/bench/browser/tour';
import { visitScreen } from '../dev/shared/screenTour';
import { expect, test } from './support/fixtures';

/** About two screenfuls of the densest grid. Each list has at least 100 items. */
const MAX_MOUNTED_ITEM_COUNT = 50;

test.beforeEach(async ({ app, page, standInUrl }) => {
  const profile = { ...PROFILES.large, accountCount: 1 };
  const { stores } = await createFilledPhone(standInUrl, profile, 1);
  await preparePage(page, app.url, stores);
  await app.launch();
});

test('a launch reads at most 40 KB before it draws the revealed shop', async ({
  app,
  page,
}) => {
  await app.pressButton('Reveal all');
  const counter = page.getByText('4 of 4 revealed');
  await expect(counter).toBeVisible();

  await app.launch();
  const { reads } = await measureUntilPainted(counter);

  expect(reads.map(read => read.key)).toContain('shop');
  expect(sumKilobytes(reads)).toBeLessThanOrEqual(40);
});

test('a long list mounts only the items near the screen', async ({ page }) => {
  for (const name of [
    'History',
    'Wishlist',
    'AllSkins',
    'PlayerCards',
    'Collection',
  ]) {
    await visitScreen(page, t, getScreen(name));
    const items = page.locator(TILE_SELECTOR);
    await expect(items.nth(4)).toBeVisible();
    await waitUntilQuiet(page);

    expect(await items.count(), name).toBeLessThanOrEqual(
      MAX_MOUNTED_ITEM_COUNT,
    );
  }
});
