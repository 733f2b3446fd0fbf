import { HOUR_MS, SECOND_MS } from '../src/utils/time';
import { expect, test } from './support/fixtures';
import { getFaceDownCards, getOfferCard } from './support/shopDriver';

const COLLECTOR = { username: 'collector' };

const countShopRequests = async standIn =>
  (await standIn.getRequests()).filter(({ path }) =>
    path.includes('storefront'),
  ).length;

const listAuthPaths = async standIn =>
  (await standIn.getRequests())
    .filter(({ host }) => host.endsWith('riotgames.com'))
    .map(({ path }) => path);

/** Runs in the page, and collects the keys read from the local store in `readKeys`. */
const recordStorageReads = () => {
  const { get } = IDBObjectStore.prototype;
  globalThis.readKeys = [];
  IDBObjectStore.prototype.get = function (key) {
    globalThis.readKeys.push(key);
    return get.call(this, key);
  };
};

test('acceptance 2: Valid sign-in', async ({ app, page, standIn }) => {
  const { offers } = await standIn.getShop(COLLECTOR);

  await test.step('the shop is two round trips after the redirect', async () => {
    await standIn.holdReplies({ urlIncludes: 'riotgames.com' });
    await app.launch();
    await app.pressButton('Sign in with game account');
    await app.submitSignInPage('collector');
    await expect.poll(() => listAuthPaths(standIn)).toHaveLength(3);
    await standIn.releaseReplies();

    await expect(getFaceDownCards(page)).toHaveCount(4);
    const hostRequests = (await standIn.getRequests()).filter(({ host }) =>
      host.startsWith('pd.'),
    );
    // The two requests in flight can arrive in either order.
    expect(hostRequests.slice(0, 2).map(({ path }) => path)).toContainEqual(
      expect.stringContaining('storefront'),
    );
    expect(await listAuthPaths(standIn)).toHaveLength(3);
  });

  await expect(page.getByRole('timer').first()).toHaveText(/^\d\d:\d\d:\d\d$/);
  await expect(getFaceDownCards(page)).toHaveText(
    offers.map(offer => offer.rarity),
    { ignoreCase: true },
  );
  for (const { name } of offers) {
    expect(await page.content()).not.toContain(name);
  }
});

test('acceptance 3: Single reveal', async ({ app, page, standIn }) => {
  const { offers } = await standIn.getShop(COLLECTOR);
  await app.signIn();

  await getFaceDownCards(page).nth(1).click();
  await expect(getOfferCard(page, offers[1])).toBeVisible();
  await expect(getFaceDownCards(page)).toHaveCount(3);

  await test.step('a restart draws it with no response and no catalogue table', async () => {
    await standIn.holdReplies();
    await standIn.clearRequests();
    await page.addInitScript(recordStorageReads);
    await app.launch();

    await expect(getOfferCard(page, offers[1])).toBeVisible();
    await expect(getFaceDownCards(page)).toHaveCount(3);
    const readKeys = await page.evaluate(() => globalThis.readKeys);
    expect(readKeys).toContain('shop');
    expect(readKeys.filter(key => key.startsWith('tables/'))).toEqual([]);
  });

  await test.step('the fresh shop is requested before any response', () =>
    expect.poll(() => countShopRequests(standIn)).toBe(1));
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('acceptance 4: Reveal all', async ({ app, page, standIn }) => {
    const { ownedSkins } = await standIn.getAccount(COLLECTOR);
    const ownedSkin = ownedSkins.find(skin => !skin.isPassReward);
    await standIn.rotateShop({ skinId: ownedSkin.skinId });
    await app.signIn();
    const button = page.getByRole('button', {
      name: 'Reveal all',
      exact: true,
    });
    await expect(button).toBeInViewport({ ratio: 1 });

    await button.click();

    for (const offer of (await standIn.getShop(COLLECTOR)).offers) {
      await expect(getOfferCard(page, offer)).toBeVisible();
    }
    await expect(getFaceDownCards(page)).toHaveCount(0);
    await expect(getOfferCard(page, ownedSkin)).toContainText('Owned');
  });
});

test('acceptance 5: Wishlist hit', async ({ app, page, standIn }) => {
  const [skin] = (await standIn.getShop(COLLECTOR)).offers;
  await page.clock.install();
  await app.signIn();
  await getFaceDownCards(page).first().click();
  await app.pressButton(`Add ${skin.name} to your wishlist`);
  await app.pressButton('Not now');
  await expect(getOfferCard(page, skin)).toContainText('On your wishlist');

  await standIn.rotateShop({ skinId: skin.skinId });
  await page.clock.setSystemTime(await standIn.getTime());

  await expect(
    page.getByText(/skins? on your wishlist (is|are)/),
  ).toBeVisible();
  await expect(getFaceDownCards(page)).toHaveCount(4);
  await expect(
    getFaceDownCards(page).filter({ hasText: 'On your wishlist' }),
  ).toHaveCount(1);
  expect(await page.content()).not.toContain(skin.name);
});

test('an ended shop is refetched at zero, and shows the retry card after three retries', async ({
  app,
  page,
  standIn,
}) => {
  const { offers, nextResetAt } = await standIn.getShop(COLLECTOR);
  await page.clock.install();
  await app.signIn();
  await app.pressButton('Reveal all');
  await expect(getOfferCard(page, offers[0])).toBeVisible();
  await standIn.rotateShop();
  await standIn.setFault({ kind: 'serverError', urlIncludes: 'storefront' });
  await standIn.clearRequests();

  await page.clock.setSystemTime(nextResetAt);
  await expect(page.getByText('This shop has ended')).toBeVisible();
  const retryCard = page
    .getByRole('alert')
    .filter({ hasText: 'Server problem' });
  await expect(async () => {
    await page.clock.fastForward(5 * SECOND_MS);
    expect(await retryCard.isVisible()).toBe(true);
  }).toPass({ intervals: [200] });

  expect(await countShopRequests(standIn)).toBe(4);
  await expect(getOfferCard(page, offers[0])).toBeVisible();
  await standIn.setFault(null);
  await app.pressButton('Try again');
  await expect(getFaceDownCards(page)).toHaveCount(4);
  await expect(retryCard).toBeHidden();
});

test('an expired token is renewed silently until the cookies are refused', async ({
  app,
  page,
  standIn,
}) => {
  const { offers } = await standIn.getShop(COLLECTOR);
  const relaunchAfterHours = async hours => {
    await page.goto('about:blank');
    await standIn.clearRequests();
    await page.clock.setSystemTime(Date.now() + hours * HOUR_MS);
    await app.launch();
  };
  await app.signIn();
  await app.pressButton('Reveal all');
  await expect(getOfferCard(page, offers[0])).toBeVisible();

  await test.step('the fresh shop is the third round trip', async () => {
    await standIn.holdReplies({ urlIncludes: 'pvp.net' });
    await standIn.holdReplies({ urlIncludes: 'valorant-api.com' });
    await relaunchAfterHours(2);

    await expect.poll(() => countShopRequests(standIn)).toBe(1);
    expect(await listAuthPaths(standIn)).toEqual([
      '/api/v1/authorization',
      '/api/token/v1',
    ]);
    await standIn.releaseReplies();
  });

  await test.step('the sign-in page can be closed, and the shop stays readable', async () => {
    await standIn.refuseCookies(COLLECTOR);
    await relaunchAfterHours(4);
    await expect(page.locator('iframe')).toBeVisible();

    await app.pressButton('Close');

    await expect(page.getByText('Sign in again')).toBeVisible();
    await expect(getOfferCard(page, offers[0])).toBeVisible();
  });
});
