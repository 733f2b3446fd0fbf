import { syncSystemSurfaces } from '../../src/app/systemSurfaces';
import { getActiveScope } from '../../src/modules/accounts/registry';
import { checkAllShops } from '../../src/modules/alerts/shopChecks';
import { loadCatalogueTable } from '../../src/modules/catalogue/tables';
import { loadoutQuery } from '../../src/modules/loadout/api';
import { ratingUpdatesQuery } from '../../src/modules/matches/api';
import { copyJson } from '../support/jsonTree';
import { listSavedItems } from './playerData';
import { setUpPopulatedPhone } from './populatedPhone';

/** The kinds of saved item that each record holds. Any other record holds none. */
const ITEM_KINDS_BY_RECORD: [RegExp, string[]][] = [
  [/^keystore:/, ['session']],
  [/:settings$/, ['settings']],
  [/:alertSettings$/, ['alertSettings']],
  [/:lastExportAt$/, ['lastExportAt']],
  [/:shop$/, ['reveal']],
  [/:snapshots\//, ['snapshot']],
  [/:prices$/, ['price']],
  [/:wishlist$/, ['wishlist']],
  [/:presets$/, ['preset']],
  [/:matches\/months\//, ['rating', 'xp']],
  [/:matches\/scoreboards\//, ['scoreboard']],
];

const CACHE_RECORD_PATTERN =
  /^catalogue:|:(cache\/.+|clockOffset|clientVersion|widgetJson|shopCheck|matches\/(index|sync))$/;

const CORRUPTIONS = [
  { name: 'truncated', corrupt: text => text.slice(0, text.length / 2) },
  { name: 'of the wrong shape', corrupt: () => '{"version":1,"value":[[]]}' },
];

const { harness, getPopulatedStores, launchWithStores } = setUpPopulatedPhone();

const readCaches = async (services, key: string) => {
  const scope = getActiveScope(services);
  const [, tableName = 'maps', partition] =
    key.match(/^tables\/.+\/(.+)\/(.*)$/) ?? [];
  await loadCatalogueTable(services, tableName, partition);
  for (const query of [loadoutQuery, ratingUpdatesQuery]) {
    await scope.queryClient.fetchQuery(query.getReadOptions(scope));
  }
  await checkAllShops(services);
  await syncSystemSurfaces(services);
};

/** One copy of the stores per record, in which that record is corrupt. */
const listCorruptPhones = async corrupt => {
  const initialStores = await getPopulatedStores();
  return Object.entries(initialStores).flatMap(([storeName, textsByKey]) =>
    Object.entries(textsByKey).map(([key, text]) => {
      const stores = copyJson(initialStores);
      stores[storeName][key] = corrupt(text);
      return { record: `${storeName}:${key}`, storeName, key, stores };
    }),
  );
};

describe.each(CORRUPTIONS)('a record that is $name', ({ corrupt }) => {
  test('loses only the items that it holds', async () => {
    const initialItems = await listSavedItems(
      await launchWithStores(await getPopulatedStores()),
    );

    for (const { record, stores } of await listCorruptPhones(corrupt)) {
      const items = await listSavedItems(await launchWithStores(stores));

      const [, ownKinds = []] =
        ITEM_KINDS_BY_RECORD.find(([pattern]) => pattern.test(record)) ?? [];
      const lostLabels = initialItems
        .filter(item => !items.includes(item))
        .map(item => item.match(/^(?<owner>.+?)\/(?<kind>\w+)/).groups);
      expect([
        record,
        lostLabels.filter(({ kind }) => !ownKinds.includes(kind)),
      ]).toEqual([record, []]);
      expect(
        new Set(lostLabels.map(({ owner }) => owner)).size,
      ).toBeLessThanOrEqual(1);
    }
  });

  test('is kept unless it is a cache, which is never quarantined', async () => {
    for (const { record, storeName, key, stores } of await listCorruptPhones(
      corrupt,
    )) {
      const services = await launchWithStores(stores);
      await listSavedItems(services);
      await readCaches(services, key);

      const isCache = CACHE_RECORD_PATTERN.test(record);
      const isKept = Object.entries(harness.phone.stores[storeName]).some(
        ([storedKey, text]) =>
          text === stores[storeName][key] && !(isCache && storedKey === key),
      );
      expect({ record, isKept }).toEqual({ record, isKept: !isCache });
    }
  });
});

test('the app opens with a corrupt cache on a full disk', async () => {
  const phones = await listCorruptPhones(() => '{');
  for (const { record, stores } of phones) {
    if (CACHE_RECORD_PATTERN.test(record)) {
      harness.phone.stores = stores;
      harness.phone.onStorageAccess = ({ operation }) => {
        if (operation === 'write') {
          throw new Error('The disk is full');
        }
      };

      await expect(
        listSavedItems(await harness.launchApp()),
      ).resolves.not.toEqual([]);
    }
  }
});
