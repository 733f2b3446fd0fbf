import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { toLocalDate } from '../history/dates';
import type { Storefront } from './schema/storefront';
import type { Offer, Shop, Snapshot } from './types';

const ROTATION_PRECISION_MS = 10 * MINUTE_MS;

interface Rotation {
  endsAt: number;
  offers: Offer[];
}

/** Replaces a section's remaining seconds with its end time, on a whole second. */
const resolveEndTime = <Section extends { remainingSeconds: number }>(
  { remainingSeconds, ...section }: Section,
  now: number,
) => ({
  ...section,
  endsAt: Math.floor(now / SECOND_MS + remainingSeconds) * SECOND_MS,
});

const hasSameOffers = (first: Rotation, second: Rotation) =>
  second.offers.every(({ skinLevelId }) =>
    first.offers.some(offer => offer.skinLevelId === skinLevelId),
  );

/** An overdue rotation reports 0 seconds left, so its end time drifts and only its offers identify it. */
const isSameRotation = (stored: Rotation, fetched: Rotation, now: number) =>
  Math.abs(fetched.endsAt - stored.endsAt) < ROTATION_PRECISION_MS ||
  (fetched.endsAt <= now && hasSameOffers(stored, fetched));

const createSnapshot = (
  { endsAt, offers }: Rotation,
  now: number,
): Snapshot => ({
  id: Math.round(endsAt / ROTATION_PRECISION_MS) * ROTATION_PRECISION_MS,
  date: toLocalDate(now),
  fetchedAt: now,
  nextResetAt: endsAt,
  offers,
});

const mergeDaily = (shop: Shop | null, { daily }: Storefront, now: number) => {
  const fetched = resolveEndTime(daily, now);
  if (shop) {
    const { snapshot, revealedIds } = shop;
    const stored = { endsAt: snapshot.nextResetAt, offers: snapshot.offers };
    if (isSameRotation(stored, fetched, now)) {
      return {
        snapshot: { ...snapshot, offers: fetched.offers },
        revealedIds: revealedIds.daily,
      };
    }
  }
  return { snapshot: createSnapshot(fetched, now), revealedIds: [] };
};

const mergeNightMarket = (
  shop: Shop | null,
  { nightMarket: { content, isReadable } }: Storefront,
  now: number,
) => {
  const stored = shop?.nightMarket ?? null;
  const revealedIds = shop?.revealedIds.nightMarket ?? [];
  if (!isReadable) {
    return { market: stored, revealedIds };
  }
  const fetched = content?.offers.length ? resolveEndTime(content, now) : null;
  return stored && fetched && isSameRotation(stored, fetched, now)
    ? { market: { ...stored, offers: fetched.offers }, revealedIds }
    : { market: fetched, revealedIds: [] };
};

const mergeBundles = (
  shop: Shop | null,
  { bundles: { content, isReadable } }: Storefront,
  now: number,
) =>
  (isReadable
    ? content?.map(bundle => resolveEndTime(bundle, now))
    : shop?.bundles) ?? [];

const mergeAccessories = (
  shop: Shop | null,
  { accessories: { content, isReadable } }: Storefront,
  now: number,
) => {
  if (!isReadable) {
    return shop?.accessories ?? null;
  }
  return content?.items.length ? resolveEndTime(content, now) : null;
};

/** Applies a response received at server time `now`. Reveals last as long as their rotation. */
export const mergeStorefront = (
  shop: Shop | null,
  storefront: Storefront,
  now: number,
): Omit<Shop, 'updatedAt'> => {
  const daily = mergeDaily(shop, storefront, now);
  const nightMarket = mergeNightMarket(shop, storefront, now);
  const optionalSections = [
    storefront.bundles,
    storefront.accessories,
    storefront.nightMarket,
  ];

  return {
    snapshot: daily.snapshot,
    bundles: mergeBundles(shop, storefront, now),
    accessories: mergeAccessories(shop, storefront, now),
    nightMarket: nightMarket.market,
    isPartial: optionalSections.some(section => !section.isReadable),
    revealedIds: {
      daily: daily.revealedIds,
      nightMarket: nightMarket.revealedIds,
    },
    checkedListingKeys: shop?.checkedListingKeys ?? [],
    editionId: shop?.editionId ?? null,
  };
};
