import { loadCatalogueTable } from '../../../src/modules/catalogue/tables';
import { createCollection } from '../../../src/modules/collection/createCollection';
import { listOwnedAccessories } from '../../../src/modules/collection/ownedItems';
import { createItemSearch } from '../../../src/modules/collection/search';
import { summarizeCollection } from '../../../src/modules/collection/summary';
import { inventoryQuery } from '../../../src/modules/inventory/api';
import { sumBy } from '../../../src/utils/collections';
import { setUpHarness } from '../../support/harness';

const harness = setUpHarness();

const loadFixture = async () => {
  const scope = await harness.launchSignedIn();
  const { services, queryClient } = scope;
  const { value: inventory } = await queryClient.fetchQuery(
    inventoryQuery.getFetchOptions(scope),
  );
  return {
    inventory,
    account: await harness.standIn.getAccount({ username: 'collector' }),
    charms: await loadCatalogueTable(services, 'charms'),
    sources: {
      skins: await loadCatalogueTable(services, 'skins'),
      weapons: await loadCatalogueTable(services, 'weapons'),
      rewardLevels: await loadCatalogueTable(services, 'rewardSkinLevels'),
    },
  };
};

let fixture: Awaited<ReturnType<typeof loadFixture>>;

// No test changes the fixture, so one catalogue download serves them all.
beforeEach(async () => {
  fixture ??= await loadFixture();
});

const findOwnedSkin = name =>
  fixture.account.ownedSkins.find(skin => skin.name === name);

const createCollectionOf = (skinLevelIds, seenPrices = {}) =>
  createCollection(
    { ...fixture.inventory, skinLevelIds },
    { ...fixture.sources, seenPrices },
  );

test('the value is what the shop charges for the purchased skins', () => {
  const { inventory, sources, account } = fixture;
  const purchasedSkins = account.ownedSkins.filter(skin => !skin.isPassReward);

  expect(createCollection(inventory, sources).estimatedValue).toBe(
    sumBy(purchasedSkins, skin => skin.cost),
  );
});

test('extra levels add nothing to the value', () => {
  const { levelIds } = findOwnedSkin('Sunsworn Sniper');

  expect(levelIds).toHaveLength(5);
  expect(createCollectionOf(levelIds).estimatedValue).toBe(2475);
});

test('a pass reward is listed, and adds nothing to the value', () => {
  const reward = fixture.account.ownedSkins.find(skin => skin.isPassReward);

  expect(createCollectionOf(reward.levelIds)).toMatchObject({
    skins: [{ name: reward.name }],
    estimatedValue: 0,
  });
});

test('a price seen in the shop replaces the estimate', () => {
  const { skinLevelId } = findOwnedSkin('Cinderfall Knife');
  const getPrice = seenPrices =>
    createCollectionOf([skinLevelId], seenPrices).skins[0].price;

  expect(getPrice({})).toEqual({ amount: 4350, isEstimate: true });
  expect(getPrice({ [skinLevelId]: 5350 })).toEqual({
    amount: 5350,
    isEstimate: false,
  });
});

test('a skin that the catalogue lacks is reported as left out', () => {
  const { skinLevelId } = findOwnedSkin('Sunsworn Sniper');

  expect(createCollectionOf([skinLevelId]).hasUnknownSkins).toBe(false);
  expect(createCollectionOf([skinLevelId, 'new-level']).hasUnknownSkins).toBe(
    true,
  );
});

test('the copies of a charm are one item', () => {
  const { inventory, charms, account } = fixture;
  const expectedNames = account.ownedItems
    .filter(item => item.kind === 'charm')
    .map(item => item.name)
    .sort();

  expect(
    listOwnedAccessories(inventory, 'charm', charms).map(charm => charm.name),
  ).toEqual(expectedNames);
});

test('the summary counts every item once', () => {
  const { inventory, sources } = fixture;

  expect(summarizeCollection(inventory, sources.skins).itemCount).toBe(300);
});

test('search matches words in any order, case and width', () => {
  const { skins } = createCollection(fixture.inventory, fixture.sources);

  expect(createItemSearch(skins)(' ＳＮＩＰＥＲ  súnsworn')).toMatchObject([
    { name: 'Sunsworn Sniper' },
  ]);
});
