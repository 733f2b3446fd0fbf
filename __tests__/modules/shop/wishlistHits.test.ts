import { updateCatalogue } from '../../../src/modules/catalogue/update';
import { refreshShop } from '../../../src/modules/shop/refresh';
import {
  findWishlistHits,
  takeNewWishlistHits,
} from '../../../src/modules/shop/wishlistHits';
import { getWishlistStore } from '../../../src/store/wishlist.store';
import { setUpHarness } from '../../support/harness';

const harness = setUpHarness();

const createWishlist = entries =>
  entries.map(entry => ({ skinId: entry.catalogueId, addedAt: 0 }));

let scope;
let shop;

beforeEach(async () => {
  await harness.standIn.setNightMarket(true);
  scope = await harness.launchSignedIn();
  await updateCatalogue(scope.services);
  shop = await refreshShop(scope);
});

const wishlistFirstOffer = () =>
  getWishlistStore(scope).update(() =>
    createWishlist([shop.snapshot.offers[0]]),
  );

test('hits come from every section, and name no face-down offer', () => {
  const [dailyOffer] = shop.snapshot.offers;
  const [nightMarketOffer] = shop.nightMarket.offers;
  const [bundleItem] = shop.bundles[0].items;

  const hits = findWishlistHits(
    shop,
    createWishlist([dailyOffer, nightMarketOffer, bundleItem]),
  );

  expect(hits.map(hit => [hit.section, hit.skinId, hit.visibleName])).toEqual(
    expect.arrayContaining([
      ['daily', dailyOffer.catalogueId, null],
      ['nightMarket', nightMarketOffer.catalogueId, null],
      ['bundle', bundleItem.catalogueId, bundleItem.name],
    ]),
  );
});

test('a hit is not repeated after a relaunch and a refetch', async () => {
  await wishlistFirstOffer();
  expect(await takeNewWishlistHits(scope)).not.toEqual([]);

  const relaunchedScope = await harness.relaunchAs();
  await refreshShop(relaunchedScope);

  expect(await takeNewWishlistHits(relaunchedScope)).toEqual([]);
});

test('wishlisting a skin on sale is a hit only when it returns in a later rotation', async () => {
  await takeNewWishlistHits(scope);
  const [{ skinId }] = await wishlistFirstOffer();
  expect(await takeNewWishlistHits(scope)).toEqual([]);

  await harness.standIn.rotateShop({ skinId });
  await refreshShop(scope);

  expect((await takeNewWishlistHits(scope))[0]).toMatchObject({
    section: 'daily',
    skinId,
  });
});
