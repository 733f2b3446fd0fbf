import { createCatalogueTable } from '../../../src/modules/catalogue/tables';
import {
  addWishlistItems,
  removeWishlistItem,
} from '../../../src/modules/wishlist/edits';
import { createWishlistEntries } from '../../../src/modules/wishlist/entries';
import { getWishlistStore } from '../../../src/store/wishlist.store';
import { setUpHarness } from '../../support/harness';

const ITEMS = ['oldest', 'middle', 'newest'].map((skinId, addedAt) => ({
  skinId,
  addedAt,
}));

describe('edits', () => {
  const harness = setUpHarness();

  test('additions and removals survive a relaunch', async () => {
    const scope = await harness.launchSignedIn();

    await Promise.all([
      addWishlistItems(scope, ITEMS),
      removeWishlistItem(scope, 'oldest'),
    ]);

    expect(await getWishlistStore(await harness.relaunchAs()).load()).toEqual(
      ITEMS.slice(1),
    );
  });

  test('adding a wishlisted skin again changes nothing', async () => {
    const scope = await harness.launchSignedIn();
    await addWishlistItems(scope, ITEMS);

    expect(
      await addWishlistItems(scope, [{ skinId: 'middle', addedAt: 99 }]),
    ).toEqual(ITEMS);
  });

  test('each account has its own wishlist', async () => {
    const scope = await harness.launchSignedIn();
    await addWishlistItems(scope, ITEMS);

    const otherScope = await harness.signIn(scope.services, 'newcomer');

    expect(await getWishlistStore(otherScope).load()).toEqual([]);
  });
});

describe('entries', () => {
  const createEntries = (knownSkinIds, sightings?) =>
    createWishlistEntries(
      ITEMS,
      {
        skins: createCatalogueTable(
          knownSkinIds.map(id => ({ id, levelIds: [`${id}-level`] })),
        ),
        weapons: createCatalogueTable([]),
        rewardLevels: createCatalogueTable([]),
      },
      sightings,
    );

  test('a skin in the current shop comes first, then the newest', () => {
    const sightings = new Map([['oldest-level', { isInCurrentShop: true }]]);

    expect(
      createEntries(['oldest', 'middle', 'newest'], sightings).map(
        entry => entry.skin.id,
      ),
    ).toEqual(['oldest', 'newest', 'middle']);
  });

  test('a skin that the catalogue lacks keeps its entry', () => {
    expect(createEntries(['oldest', 'middle'])[0]).toMatchObject({
      item: { skinId: 'newest' },
      skin: null,
    });
  });
});
