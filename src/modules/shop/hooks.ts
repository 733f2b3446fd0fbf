import { usePrefetchQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Resource } from '../../hooks/types';
import { useClock } from '../../hooks/useClock';
import { useRemoteResource } from '../../hooks/useRemoteResource';
import { useScope } from '../../services/account/context';
import { getShopStore } from '../../store/shop.store';
import { ignoreError } from '../../utils/promises';
import { useCatalogueEdition } from '../catalogue/hooks';
import {
  getMissCountStore,
  getShopQueryOptions,
  hasExhaustedRetries,
} from './api';
import { describeShop } from './refresh';
import type { Offer, OfferSection, ShopContent } from './types';

/** A reveal does not change the result. Undefined until the record is read; null if there is none. */
const useShopContent = (): ShopContent | null | undefined =>
  useStore(
    getShopStore(useScope()),
    useShallow(
      ({ value: shop }) =>
        shop && {
          snapshot: shop.snapshot,
          bundles: shop.bundles,
          accessories: shop.accessories,
          nightMarket: shop.nightMarket,
          isPartial: shop.isPartial,
          updatedAt: shop.updatedAt,
        },
    ),
  );

/** The stored shop, kept current. `isOverdue`: it has ended and the retries brought no new one. */
export const useShop = (): Resource<ShopContent> & { isOverdue: boolean } => {
  const scope = useScope();
  const options = getShopQueryOptions(scope);
  // Starts during the render, so that no child's request takes the host's slots first.
  usePrefetchQuery(options);
  const { error, refetch } = useQuery(options);
  const shop = useShopContent();
  const edition = useCatalogueEdition();
  const isExhausted = useStore(getMissCountStore(scope), hasExhaustedRetries);
  const hasEnded = useClock(now => !!shop && shop.snapshot.nextResetAt <= now);

  useEffect(() => {
    if (hasEnded) {
      void refetch({ cancelRefetch: false });
    }
  }, [hasEnded, refetch]);

  useEffect(() => {
    if (shop && edition) {
      describeShop(scope).catch(ignoreError);
    }
  }, [scope, shop, edition]);

  const resource = useRemoteResource({
    data: shop ?? undefined,
    dataUpdatedAt: shop?.updatedAt ?? 0,
    error,
    refetch: () => refetch({ cancelRefetch: false }),
  });
  const readFailure = useStore(getShopStore(scope), state => state.readFailure);

  return {
    ...resource,
    // An immediate failure must not show an error card while the record is being read.
    failure: shop === undefined ? readFailure : resource.failure,
    isOverdue: hasEnded && isExhausted && resource.failure?.kind !== 'offline',
  };
};

/** Undefined once the bundle has left the shop. */
export const useBundle = (bundleId: string) =>
  useStore(getShopStore(useScope()), ({ value: shop }) =>
    shop?.bundles.find(bundle => bundle.id === bundleId),
  );

/** How many of `offers` are face up. It re-renders only when that number changes. */
export const useRevealedCount = (
  section: OfferSection,
  offers: readonly Offer[],
) =>
  useStore(
    getShopStore(useScope()),
    ({ value: shop }) =>
      offers.filter(offer =>
        shop?.revealedIds[section].includes(offer.skinLevelId),
      ).length,
  );

export const useAreRevealed = (
  section: OfferSection,
  offers: readonly Offer[],
) =>
  useStore(getShopStore(useScope()), ({ value: shop }) =>
    offers.every(offer =>
      shop?.revealedIds[section].includes(offer.skinLevelId),
    ),
  );
