import { createPhoneState } from '../../../dev/shared/memoryDevice';
import { exportBackup } from '../../../src/modules/backup/exportBackup';
import { readAllSnapshots } from '../../../src/modules/history/archive';
import { loadoutQuery } from '../../../src/modules/loadout/api';
import { readArchive } from '../../../src/modules/matches/archive';
import { syncSelection } from '../../../src/modules/matches/sync';
import { savePreset } from '../../../src/modules/presets/presets';
import { refreshShop } from '../../../src/modules/shop/refresh';
import { revealOffers } from '../../../src/modules/shop/reveals';
import { addWishlistItems } from '../../../src/modules/wishlist/edits';
import { getLastExportStore } from '../../../src/store/backup.store';
import { getPresetsStore } from '../../../src/store/presets.store';
import { getPricesStore } from '../../../src/store/prices.store';
import { getShopStore } from '../../../src/store/shop.store';
import { getWishlistStore } from '../../../src/store/wishlist.store';
import { setUpHarness } from '../../support/harness';
import { createId, importText } from './fixtures';

const USERNAMES = ['collector', 'cyrillic'] as const;

const harness = setUpHarness();

const exportText = async services => {
  await exportBackup(services);
  return harness.phone.sharedFiles[0].json;
};

const populateAccount = async (scope, index: number) => {
  await refreshShop(scope);
  await addWishlistItems(scope, [{ skinId: createId(index), addedAt: 1 }]);
  await savePreset(scope, 'Éco "ไทย"', await loadoutQuery.getFreshValue(scope));
  await syncSelection(scope, { queueId: null, count: 8 });
};

const readAccountData = async scope => ({
  snapshots: await readAllSnapshots(scope),
  prices: await getPricesStore(scope).load(),
  wishlist: await getWishlistStore(scope).load(),
  presets: await getPresetsStore(scope).load(),
  matches: await readArchive(scope),
});

/** Reveals the first offer, exports and wipes the phone. */
const exportWithOneReveal = async () => {
  const scope = await harness.launchSignedIn();
  const [offer] = (await refreshShop(scope)).snapshot.offers;
  await revealOffers(scope, 'daily', [offer]);
  const text = await exportText(scope.services);
  harness.phone = createPhoneState();
  return { text, skinLevelId: offer.skinLevelId };
};

const readRevealsAfterImport = async (text: string) => {
  const scope = await harness.launchSignedIn();
  await refreshShop(scope);
  await importText(harness, scope.services, text);
  return (await getShopStore(scope).load()).revealedIds.daily;
};

test('export, wipe, sign in and import restores every account', async () => {
  const original = await harness.launchWithAccounts(USERNAMES);
  await Promise.all(original.scopes.map(refreshShop));
  await harness.standIn.rotateShop();
  await Promise.all(original.scopes.map(populateAccount));
  const expectedData = await Promise.all(original.scopes.map(readAccountData));
  const text = await exportText(original.services);

  harness.phone = createPhoneState();
  const { services, scopes } = await harness.launchWithAccounts(USERNAMES);
  const [report] = await importText(harness, services, text);

  expect(report.result.addedCounts).toEqual({
    snapshots: 2,
    wishlist: 1,
    presets: 1,
    matches: 8,
  });
  expect(await Promise.all(scopes.map(readAccountData))).toEqual(expectedData);
});

test('the current shop is face up exactly where it was', async () => {
  const { text, skinLevelId } = await exportWithOneReveal();

  expect(await readRevealsAfterImport(text)).toEqual([skinLevelId]);
});

test('a revealed skin that returns in a later shop stays face down', async () => {
  const { text, skinLevelId } = await exportWithOneReveal();
  await harness.standIn.rotateShop({ skinId: skinLevelId });

  expect(await readRevealsAfterImport(text)).toEqual([]);
});

test('a completed share records the export time', async () => {
  const { services } = await harness.launchSignedIn();

  const { exportedAt } = JSON.parse(await exportText(services));

  expect(await getLastExportStore(services).load()).toBe(exportedAt);
});

test('a dismissed share sheet is not an export', async () => {
  const { services } = await harness.launchSignedIn();
  jest.spyOn(services.device.sharing, 'shareJsonFile').mockResolvedValue(false);

  expect(await exportBackup(services)).toBe(false);
  expect(await getLastExportStore(services).load()).toBeNull();
});
