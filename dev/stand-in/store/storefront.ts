import type { Account } from '../state/Account';
import type { StandInState } from '../state/StandInState';
import { createRandom, createUuid } from '../utils/random';
import { getPeriod } from '../utils/time';
import { getAccessories, type AccessoryKind } from '../world/accessories';
import { CURRENCY_IDS, ITEM_TYPE_IDS } from '../world/ids';
import { getSkinsForSale } from '../world/skins';
import type { Item } from '../world/types';
import { createFeaturedBundles } from './bundles';
import { getDailySkins } from './dailyShop';

const ACCESSORY_COSTS: [AccessoryKind, number][] = [
  ['charm', 4000],
  ['card', 4500],
  ['spray', 3500],
  ['title', 2500],
];

const createOffer = (
  item: Item,
  cost: number,
  currencyId = CURRENCY_IDS.valorantPoints,
) => ({
  OfferID: item.grantId,
  IsDirectPurchase: true,
  StartDate: '2026-01-01T00:00:00.123456789Z',
  Cost: { [currencyId]: cost },
  Rewards: [
    { ItemTypeID: ITEM_TYPE_IDS[item.kind], ItemID: item.grantId, Quantity: 1 },
  ],
});

const createAccessoryStore = (puuid: string, time: number) => {
  const week = getPeriod(time, 7, 3);
  const random = createRandom('accessories', puuid, week.index);
  return {
    AccessoryStoreOffers: ACCESSORY_COSTS.map(([kind, cost]) => ({
      Offer: createOffer(
        random.pickOne(getAccessories()[kind]),
        cost,
        CURRENCY_IDS.kingdomCredits,
      ),
      ContractID: createUuid('accessoryContract', kind),
    })),
    AccessoryStoreRemainingDurationInSeconds: week.remainingSeconds,
    StorefrontID: createUuid('accessoryStore', puuid, week.index),
  };
};

const createNightMarket = (puuid: string, time: number) => {
  const period = getPeriod(time, 21, 9);
  const random = createRandom('nightMarket', puuid, period.index);
  return {
    BonusStoreOffers: random.pickMany(getSkinsForSale(), 6).map(skin => {
      const discountPercent = random.nextInteger(10, 49);
      return {
        BonusOfferID: createUuid('bonusOffer', puuid, period.index, skin.id),
        Offer: createOffer(skin, skin.cost),
        DiscountPercent: discountPercent,
        DiscountCosts: {
          [CURRENCY_IDS.valorantPoints]: Math.round(
            skin.cost * (1 - discountPercent / 100),
          ),
        },
        IsSeen: false,
      };
    }),
    BonusStoreRemainingDurationInSeconds: period.remainingSeconds,
  };
};

export const createStorefront = (state: StandInState, account: Account) => {
  const time = state.getTime();
  const skins = getDailySkins(state, account);
  return {
    FeaturedBundle: createFeaturedBundles(time),
    SkinsPanelLayout: {
      SingleItemOffers: skins.map(skin => skin.grantId),
      SingleItemStoreOffers: skins.map(skin => createOffer(skin, skin.cost)),
      SingleItemOffersRemainingDurationInSeconds: getPeriod(time, 1)
        .remainingSeconds,
    },
    AccessoryStore: createAccessoryStore(account.puuid, time),
    ...(state.hasNightMarket && {
      BonusStore: createNightMarket(account.puuid, time),
    }),
  };
};
