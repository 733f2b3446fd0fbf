import { replaceEqualDeep } from '@tanstack/react-query';
import type { AccountScope } from '../../services/account/types';
import { getPricesStore } from '../../store/prices.store';
import { sumBy } from '../../utils/collections';
import type { Offer, OfferSection, Shop, Snapshot } from '../shop/types';

type PricedSkin = Pick<Offer, 'skinLevelId' | 'cost'>;

/** The sum of the costs; null when any is missing, since a partial sum would mislead. */
export const getTotalValue = (offers: readonly PricedSkin[]) =>
  offers.some(offer => offer.cost === null)
    ? null
    : sumBy(offers, offer => offer.cost ?? 0);

const indexPrices = (skins: PricedSkin[]): Record<string, number> =>
  Object.fromEntries(
    skins.flatMap(({ skinLevelId, cost }) =>
      cost === null ? [] : [[skinLevelId, cost]],
    ),
  );

/** The full prices in `shop`. Face-down offers count only in `endedSections`. */
export const getVisiblePrices = (
  shop: Shop,
  endedSections?: Record<OfferSection, boolean>,
) => {
  const filterVisible = (section: OfferSection, offers: Offer[] = []) =>
    offers.filter(
      offer =>
        endedSections?.[section] ||
        shop.revealedIds[section].includes(offer.skinLevelId),
    );

  return indexPrices([
    ...shop.bundles
      .flatMap(bundle => bundle.items)
      .filter(item => item.kind === 'skin' && item.currency === 'points')
      .map(({ itemId, cost }) => ({ skinLevelId: itemId, cost })),
    ...filterVisible('nightMarket', shop.nightMarket?.offers),
    ...filterVisible('daily', shop.snapshot.offers),
  ]);
};

/** Keeps the prices of `previous` before `next` replaces it. */
export const saveOutgoingPrices = (
  scope: AccountScope,
  previous: Shop,
  next: Shop,
) => {
  const outgoingPrices = getVisiblePrices(previous, {
    daily: previous.snapshot.id !== next.snapshot.id,
    nightMarket: previous.nightMarket?.endsAt !== next.nightMarket?.endsAt,
  });
  return getPricesStore(scope).update(prices =>
    replaceEqualDeep(prices, { ...prices, ...outgoingPrices }),
  );
};

/** A stored price is never replaced. */
export const mergePrices = (
  scope: AccountScope,
  newPrices: Record<string, number>,
) =>
  getPricesStore(scope).update(prices =>
    replaceEqualDeep(prices, { ...newPrices, ...prices }),
  );

/** Takes prices from the ended `snapshots` for the skins that have none stored. */
export const addMissingPrices = (
  scope: AccountScope,
  snapshots: readonly Snapshot[],
) => {
  const now = scope.services.clock.getTime();
  const pastPrices = indexPrices(
    snapshots
      .filter(snapshot => snapshot.nextResetAt <= now)
      .flatMap(snapshot => snapshot.offers),
  );
  return mergePrices(scope, pastPrices);
};
