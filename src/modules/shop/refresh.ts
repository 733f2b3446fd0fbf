import { replaceEqualDeep } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { AccountScope } from '../../services/account/types';
import { endpoints } from '../../services/api/endpoints';
import { getShopStore } from '../../store/shop.store';
import { memoizeByOwner } from '../../utils/memoizeByOwner';
import { shareInFlight } from '../../utils/promises';
import { saveSnapshot } from '../history/archive';
import { saveOutgoingPrices } from '../history/prices';
import { applyTables, loadPendingTables } from './descriptions';
import { copyDescriptions } from './entries';
import { mergeStorefront } from './rotation';
import { storefrontSchema } from './schema/storefront';
import type { Shop } from './types';

const getSaveQueue = memoizeByOwner((_scope: AccountScope) => pLimit(1));

/** Writes the history before the current record, so that an interruption loses nothing. */
const saveShop = (scope: AccountScope, change: (shop: Shop | null) => Shop) =>
  getSaveQueue(scope)(async () => {
    const store = getShopStore(scope);
    // Unchanged parts keep their identity, which skips their writes and renders.
    const applyChange = (shop: Shop | null) =>
      replaceEqualDeep(shop, change(shop));

    const previous = await store.load();
    const next = applyChange(previous);
    if (next.snapshot !== previous?.snapshot) {
      await saveSnapshot(scope, next.snapshot);
    }
    if (previous && next !== previous) {
      await saveOutgoingPrices(scope, previous, next);
    }
    // Applied again, because an offer may have been revealed during those writes.
    return (await store.update(applyChange)) ?? next;
  });

const fetchAndSaveShop = async (scope: AccountScope) => {
  const { services } = scope;
  const [storefront, storedShop] = await Promise.all([
    scope.request(
      endpoints.store.shop(scope.region, scope.accountId),
      // The request starts before the first frame, which must not wait for the schema's modules.
      z.lazy(() => storefrontSchema),
    ),
    getShopStore(scope).load(),
  ]);
  const now = services.clock.getTime();
  const updatedAt = Date.now();
  const applyResponse = (shop: Shop | null) =>
    copyDescriptions(shop, {
      ...mergeStorefront(shop, storefront, now),
      updatedAt,
    });

  const tables = await loadPendingTables(services, applyResponse(storedShop), {
    includeOptional: false,
  });
  return saveShop(scope, shop => applyTables(applyResponse(shop), tables));
};

const getSharedRefresh = memoizeByOwner((scope: AccountScope) =>
  shareInFlight(() => fetchAndSaveShop(scope)),
);

/** Fetches the shop and records it. Concurrent calls share one request. */
export const refreshShop = (scope: AccountScope): Promise<Shop> =>
  getSharedRefresh(scope)();

/** Updates the stored shop's descriptions to the stored catalogue edition. */
export const describeShop = async (scope: AccountScope) => {
  const storedShop = await getShopStore(scope).load();
  if (storedShop) {
    const tables = await loadPendingTables(scope.services, storedShop, {
      includeOptional: true,
    });
    await saveShop(scope, shop => applyTables(shop ?? storedShop, tables));
  }
};
