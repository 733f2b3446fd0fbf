import type { AccountScope } from '../../services/account/types';
import type { Services } from '../../services/types';
import { getAccountsStore } from '../../store/accounts.store';
import { getShopCheckStore } from '../../store/alerts.store';
import { getShopStore } from '../../store/shop.store';
import { getWishlistStore } from '../../store/wishlist.store';
import { memoizeByOwner } from '../../utils/memoizeByOwner';
import { shareInFlight } from '../../utils/promises';
import { getAccountScope } from '../accounts/registry';
import type { Account } from '../accounts/types';
import { describeShop, refreshShop } from '../shop/refresh';
import type { Shop } from '../shop/types';
import { findWishlistHits } from '../shop/wishlistHits';
import { cancelHitNotification, showHitNotification } from './hitNotifications';
import { canSendAlert } from './settings';

/** Null when no shop is stored or the stored one has ended. */
const loadRunningShop = async (scope: AccountScope) => {
  const shop = await getShopStore(scope).load();
  const now = scope.services.clock.getTime();
  return shop && shop.snapshot.nextResetAt > now ? shop : null;
};

/** Resolves to the keys of the hits in `shop` that have raised a notification, now or earlier. */
const notifyOfHits = async (
  scope: AccountScope,
  account: Account,
  shop: Shop,
) => {
  const { services } = scope;
  const { notifiedListingKeys } = await getShopCheckStore(scope).load();
  const hits = findWishlistHits(shop, await getWishlistStore(scope).load());

  const oldHits = hits.filter(hit => notifiedListingKeys.includes(hit.key));
  if (notifiedListingKeys.length > 0 && oldHits.length === 0) {
    await cancelHitNotification(services, account.slot);
  }

  const knownKeys = [...notifiedListingKeys, ...shop.checkedListingKeys];
  const newHits = (await canSendAlert(services, 'wishlistHits'))
    ? hits.filter(hit => !knownKeys.includes(hit.key))
    : [];
  await showHitNotification(services, account, newHits);
  return [...oldHits, ...newHits].map(hit => hit.key);
};

/** The check is recorded last, so the next run repeats one that failed at any step. */
const checkShop = async (services: Services, account: Account) => {
  const scope = getAccountScope(services, account.id);
  if (await loadRunningShop(scope)) {
    // An offer can match the wishlist only once the catalogue has described it.
    await describeShop(scope);
  } else if (!account.needsSignIn) {
    await refreshShop(scope);
  }

  // The publisher may still send the ended shop just after the reset.
  const shop = await loadRunningShop(scope);
  if (shop) {
    const notifiedListingKeys = await notifyOfHits(scope, account, shop);
    await getShopCheckStore(scope).update(() => ({
      succeededAt: Date.now(),
      notifiedListingKeys,
    }));
  }
};

const getSharedCheck = memoizeByOwner((services: Services) =>
  shareInFlight(async () => {
    const { accounts } = await getAccountsStore(services).load();
    // Concurrent, because one timeout would use half of the 30 seconds that iOS allows.
    await Promise.allSettled(
      accounts.map(account => checkShop(services, account)),
    );
  }),
);

/** Fetches each account's shop once per rotation, and notifies of the hits that the player has not seen. */
export const checkAllShops = (services: Services) => getSharedCheck(services)();
