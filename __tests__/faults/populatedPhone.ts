import { createPhoneState } from '../../dev/shared/memoryDevice';
import { syncSystemSurfaces } from '../../src/app/systemSurfaces';
import { cleanUpAccounts } from '../../src/modules/accounts/lifecycle';
import { checkAllShops } from '../../src/modules/alerts/shopChecks';
import { exportBackup } from '../../src/modules/backup/exportBackup';
import * as catalogue from '../../src/modules/catalogue/update';
import { loadoutQuery } from '../../src/modules/loadout/api';
import { readSelection } from '../../src/modules/matches/selection';
import { syncSelection } from '../../src/modules/matches/sync';
import { archiveMatchXp } from '../../src/modules/matches/xp';
import { savePreset } from '../../src/modules/presets/presets';
import { refreshShop } from '../../src/modules/shop/refresh';
import { revealOffers } from '../../src/modules/shop/reveals';
import { addWishlistItems } from '../../src/modules/wishlist/edits';
import { getAlertSettingsStore } from '../../src/store/alerts.store';
import { getSettingsStore } from '../../src/store/settings.store';
import * as time from '../../src/utils/time';
import { setUpHarness } from '../support/harness';
import { copyJson, truncateArrays } from '../support/jsonTree';
import { memoizeResult } from '../support/memoizeResult';

export const FIRST_PAGE = { queueId: null, count: 20 };

const USERNAMES = ['immortal', 'collector'] as const;
const TABLE_URL_PATTERN = /valorant-api\.com\/v1\/(?!version)/;

/** Makes the app save every kind of record for the collector, who is active in slot 1, and a shop for slot 0. */
export const populatePhone = async harness => {
  const { standIn } = harness;
  await standIn.configureAccount({ username: 'collector', matchCount: 2 });
  await standIn.setNightMarket(true);
  const { services, scopes } = await harness.launchWithAccounts(USERNAMES);
  const [, scope] = scopes;
  await getSettingsStore(services).update(() => ({
    theme: 'black',
    accent: 'blue',
    language: 'es',
  }));
  await getAlertSettingsStore(services).update(() => ({
    wishlistHits: true,
    resetReminder: true,
  }));
  await catalogue.updateCatalogue(services);

  const { skinId } = await standIn.getSkin({ idOrName: 'Cinderfall Rifle' });
  await refreshShop(scope);
  await standIn.rotateShop({ skinId });
  const { snapshot, nightMarket } = await refreshShop(scope);
  await revealOffers(scope, 'daily', snapshot.offers.slice(0, 2));
  await revealOffers(scope, 'nightMarket', nightMarket.offers.slice(0, 1));
  for (const owner of scopes) {
    await addWishlistItems(owner, [{ skinId, addedAt: Date.now() }]);
  }
  await savePreset(scope, 'Éco ไทย', await loadoutQuery.getFreshValue(scope));

  await syncSelection(scope, FIRST_PAGE);
  const [{ summary }] = await readSelection(scope, FIRST_PAGE);
  await archiveMatchXp(scope, summary);

  await checkAllShops(services);
  await syncSystemSurfaces(services);
  await exportBackup(services);
};

/** A harness for tests that relaunch a populated phone hundreds of times: no delays, and a small catalogue. */
export const setUpPopulatedPhone = () => {
  const harness = setUpHarness();
  const { createEnvironment } = harness;
  const tablesByUrl = {};

  jest.spyOn(time, 'waitForDelay').mockResolvedValue(undefined);
  // The small catalogue lacks most ids, and a recheck would write at an unpredictable time.
  jest.spyOn(catalogue, 'scheduleCatalogueRecheck').mockReturnValue(undefined);
  harness.createEnvironment = () => {
    const { device, transport } = createEnvironment();
    const fetchSmallTable = async config => {
      const response = await transport(config);
      const body = truncateArrays(JSON.parse(response.data), 3);
      return { ...response, data: JSON.stringify(body) };
    };
    return {
      device,
      transport: config =>
        TABLE_URL_PATTERN.test(config.url)
          ? (tablesByUrl[config.url] ??= fetchSmallTable(config))
          : transport(config),
    };
  };

  const recordStores = memoizeResult(async () => {
    await populatePhone(harness);
    await harness.standIn.reset();
    return harness.phone.stores;
  });

  return {
    harness,

    /** Signs in anew, because a reset of the stand-in expires the recorded tokens. */
    getPopulatedStores: async () => {
      const stores = await recordStores();
      harness.phone = createPhoneState();
      await harness.launchWithAccounts(USERNAMES);
      return copyJson({ ...stores, keystore: harness.phone.stores.keystore });
    },

    /** Launches the app on a new phone that holds a copy of `stores`. */
    launchWithStores: async stores => {
      harness.phone = { ...createPhoneState(), stores: copyJson(stores) };
      const services = await harness.launchApp();
      await cleanUpAccounts(services);
      return services;
    },
  };
};
