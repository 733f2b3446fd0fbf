import { updateCatalogue } from '../../../src/modules/catalogue/update';
import { readAllSnapshots } from '../../../src/modules/history/archive';
import { listEntries } from '../../../src/modules/shop/entries';
import { describeShop, refreshShop } from '../../../src/modules/shop/refresh';
import { revealOffers } from '../../../src/modules/shop/reveals';
import { getSettingsStore } from '../../../src/store/settings.store';
import { getShopStore } from '../../../src/store/shop.store';
import { HOUR_MS } from '../../../src/utils/time';
import { setUpHarness } from '../../support/harness';
import { waitUntil } from '../../support/waitUntil';

const harness = setUpHarness();

const getNames = ({ offers }) => offers.map(offer => offer.name);
const getExpectedShop = (language?) =>
  harness.standIn.getShop({ username: 'collector', language });
const readShopAfterRelaunch = async () =>
  getShopStore(await harness.relaunchAs()).load();

const launchWithCatalogue = async () => {
  const scope = await harness.launchSignedIn();
  await updateCatalogue(scope.services);
  return scope;
};

test.each(['placements', 'cyrillic'] as const)(
  '%s, whose region is not its shard, gets a shop',
  async username => {
    const { offers } = await harness.standIn.getShop({ username });

    const { snapshot } = await refreshShop(
      await harness.launchSignedIn(username),
    );

    expect(snapshot.offers).toMatchObject(
      offers.map(({ skinLevelId, cost }) => ({ skinLevelId, cost })),
    );
  },
);

test('concurrent refreshes send one request, and none to the catalogue', async () => {
  const scope = await harness.launchSignedIn();

  await Promise.all([refreshShop(scope), refreshShop(scope)]);

  expect(await harness.standIn.getRequests()).toHaveLength(1);
});

test.each([-3, 3])(
  'a device clock that is %i hours wrong does not move the reset',
  async hours => {
    await harness.standIn.setClockOffset(hours * HOUR_MS);

    const { snapshot } = await refreshShop(await harness.launchSignedIn());

    expect(snapshot.id).toBe((await getExpectedShop()).nextResetAt);
  },
);

test('the stored record describes every entry in under 20 KB', async () => {
  await harness.standIn.setNightMarket(true);
  await refreshShop(await launchWithCatalogue());

  const shop = await readShopAfterRelaunch();

  expect(listEntries(shop).filter(entry => entry.name === null)).toEqual([]);
  expect(Buffer.byteLength(JSON.stringify(shop))).toBeLessThan(20_000);
});

test('refetching an unchanged shop reads no catalogue table and no history', async () => {
  const { snapshot } = await refreshShop(await launchWithCatalogue());
  const scope = await harness.relaunchAs();
  const keys = [];
  harness.phone.onStorageAccess = ({ key }) => {
    keys.push(key);
  };

  expect((await refreshShop(scope)).snapshot).toEqual(snapshot);
  expect(keys.filter(key => /^(tables|snapshots)\//.test(key))).toEqual([]);
});

test('an offer revealed during a refetch stays revealed', async () => {
  const scope = await harness.launchSignedIn();
  const [offer] = (await refreshShop(scope)).snapshot.offers;
  await harness.standIn.holdReplies();

  const refetch = refreshShop(scope);
  await revealOffers(scope, 'daily', [offer]);
  await harness.standIn.releaseReplies();
  await refetch;

  expect((await readShopAfterRelaunch()).revealedIds.daily).toEqual([
    offer.skinLevelId,
  ]);
});

test.each(['serverError', 'htmlBody', 'emptyBody', 'changedShape'] as const)(
  'a %s fault rejects and keeps the stored shop',
  async kind => {
    await harness.standIn.setNightMarket(true);
    const scope = await harness.launchSignedIn();
    const shop = await refreshShop(scope);
    await harness.standIn.setFault({ kind });

    await expect(refreshShop(scope)).rejects.toMatchObject({ name: 'Failure' });
    expect(await readShopAfterRelaunch()).toEqual(shop);
  },
);

test('on patch day a new skin has its price, and gains its name with the catalogue', async () => {
  const scope = await launchWithCatalogue();
  const { name, cost, rarity } = await harness.standIn.startPatchDay();

  const { snapshot } = await refreshShop(scope);
  expect(snapshot.offers[3]).toMatchObject({ name: null, rarity: null, cost });

  await waitUntil(() => scope.services.queryClient.isFetching() === 0);
  await harness.standIn.publishCatalogue();
  await updateCatalogue(scope.services);
  await describeShop(scope);

  const [archived] = await readAllSnapshots(scope);
  expect(archived.offers[3]).toMatchObject({ name, rarity, cost });
  expect((await readShopAfterRelaunch()).snapshot).toEqual(archived);
});

test('the stored names follow a language change', async () => {
  const scope = await launchWithCatalogue();
  await refreshShop(scope);

  await getSettingsStore(scope.services).update(settings => ({
    ...settings,
    language: 'th',
  }));
  await updateCatalogue(scope.services);
  await describeShop(scope);

  expect(getNames((await readShopAfterRelaunch()).snapshot)).toEqual(
    getNames(await getExpectedShop('th-TH')),
  );
});
