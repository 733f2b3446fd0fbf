import { hashKey } from '@tanstack/react-query';
import { getAccountScope } from '../../src/modules/accounts/registry';
import { readAllSnapshots } from '../../src/modules/history/archive';
import { readArchive } from '../../src/modules/matches/archive';
import { readSelection } from '../../src/modules/matches/selection';
import { readCredentials } from '../../src/services/account/credentials';
import { getAccountsStore } from '../../src/store/accounts.store';
import { getAlertSettingsStore } from '../../src/store/alerts.store';
import { getLastExportStore } from '../../src/store/backup.store';
import { getPresetsStore } from '../../src/store/presets.store';
import { getPricesStore } from '../../src/store/prices.store';
import { getSettingsStore } from '../../src/store/settings.store';
import { getShopStore } from '../../src/store/shop.store';
import { getWishlistStore } from '../../src/store/wishlist.store';

const readAccountData = async (services, { id, gameName, tag, region }) => {
  const scope = getAccountScope(services, id);
  const rows = await readSelection(scope, { queueId: null, count: Infinity });
  return {
    profile: { id, gameName, tag, region },
    credentials: await readCredentials(services.device.keystore, id),
    shop: await getShopStore(scope).load(),
    snapshots: await readAllSnapshots(scope),
    prices: await getPricesStore(scope).load(),
    wishlist: await getWishlistStore(scope).load(),
    presets: await getPresetsStore(scope).load(),
    matchRows: rows.filter(row => row.summary),
    scoreboards: (await readArchive(scope)).map(entry => entry.match),
  };
};

/** Reads everything that the player owns through the app's own functions, with no request. */
export const readPlayerData = async services => {
  const { accounts, activeId } = await getAccountsStore(services).load();
  return {
    activeId,
    settings: await getSettingsStore(services).load(),
    alertSettings: await getAlertSettingsStore(services).load(),
    lastExportAt: await getLastExportStore(services).load(),
    accounts: await Promise.all(
      accounts.map(account => readAccountData(services, account)),
    ),
  };
};

const formatItems = (
  ownerName: string,
  itemsByKind: Record<string, unknown[]>,
) =>
  Object.entries(itemsByKind).flatMap(([kind, items]) =>
    items.map(item => `${ownerName}/${kind} ${hashKey([item])}`),
  );

const listAccountItems = ({ profile, shop, matchRows, ...account }) =>
  formatItems(profile.gameName, {
    profile: [profile],
    session: account.credentials ? ['stored'] : [],
    reveal: shop?.revealedIds.daily ?? [],
    snapshot: account.snapshots.map(({ id, offers }) => [id, offers]),
    price: Object.entries(account.prices),
    wishlist: account.wishlist,
    preset: account.presets,
    matchRow: matchRows.map(row => row.summary),
    rating: matchRows.flatMap(({ id, rating }) =>
      rating ? [[id, rating]] : [],
    ),
    xp: matchRows.flatMap(({ id, xp }) => (xp ? [[id, xp]] : [])),
    scoreboard: account.scoreboards,
  });

/** One sorted line per saved item, as `owner/kind json`. It omits the values that differ between two runs. */
export const listSavedItems = async services => {
  const { settings, alertSettings, lastExportAt, accounts } =
    await readPlayerData(services);
  return [
    ...formatItems('device', {
      settings: [settings],
      alertSettings: [alertSettings],
      lastExportAt: [lastExportAt],
    }),
    ...accounts.flatMap(listAccountItems),
  ].sort();
};
