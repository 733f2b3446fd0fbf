import type { AccountScope } from '../../services/account/types';
import { getShopStore } from '../../store/shop.store';
import { HOUR_MS } from '../../utils/time';
import { revealOffers } from '../shop/reveals';
import type { OfferSection, Shop } from '../shop/types';
import { OFFER_SECTIONS } from './schema';
import type { SectionReveals } from './types';

/** Two fetches of one rotation compute slightly different end times. */
const END_TIME_TOLERANCE_MS = HOUR_MS;

const getRotation = ({ snapshot, nightMarket }: Shop, section: OfferSection) =>
  section === 'daily'
    ? { endsAt: snapshot.nextResetAt, offers: snapshot.offers }
    : nightMarket;

export const readReveals = async (scope: AccountScope) => {
  const shop = await getShopStore(scope).load();
  return OFFER_SECTIONS.flatMap((section): SectionReveals[] => {
    const endsAt = shop && getRotation(shop, section)?.endsAt;
    return endsAt
      ? [{ section, endsAt, skinLevelIds: shop.revealedIds[section] }]
      : [];
  });
};

/** Applies only to the rotation that was exported, so a skin that returns later is face down. */
export const restoreReveals = async (
  scope: AccountScope,
  { section, endsAt, skinLevelIds }: SectionReveals,
) => {
  const shop = await getShopStore(scope).load();
  const rotation = shop && getRotation(shop, section);
  if (rotation && Math.abs(rotation.endsAt - endsAt) < END_TIME_TOLERANCE_MS) {
    const offers = rotation.offers.filter(offer =>
      skinLevelIds.includes(offer.skinLevelId),
    );
    await revealOffers(scope, section, offers);
  }
};
