import type { Account } from '../state/Account';
import { getLogin, type StandInState } from '../state/StandInState';
import { createRandom } from '../utils/random';
import { getDayIndex } from '../utils/time';
import { getSkin, getSkinsForSale, PATCH_DAY_SKIN } from '../world/skins';
import { getInitialItems, FIRST_SHOP_SKIN_NAMES } from './inventory';

const OFFER_COUNT = 4;
const OWNED_OFFER_INDEX = 2;

const generateDailySkins = ({ puuid, config }: Account, dayIndex: number) => {
  const isCollector = puuid === getLogin('collector').puuid;
  if (isCollector && dayIndex === 0) {
    return FIRST_SHOP_SKIN_NAMES.map(getSkin);
  }
  // The initial inventory is used, so that `revokeItem` leaves the shop unchanged.
  const ownedItems = new Set(getInitialItems(puuid, config));
  const ownedSkins = getSkinsForSale().filter(skin => ownedItems.has(skin));
  const random = createRandom('shop', puuid, config.seed, dayIndex);
  const skins = random.pickMany(
    getSkinsForSale().filter(skin => !ownedItems.has(skin)),
    OFFER_COUNT,
  );
  return isCollector && ownedSkins.length > 0
    ? skins.with(OWNED_OFFER_INDEX, random.pickOne(ownedSkins))
    : skins;
};

export const getDailySkins = (state: StandInState, account: Account) => {
  const dayIndex = getDayIndex(state.getTime());
  const generatedSkins = generateDailySkins(account, dayIndex);
  const skins = state.isPatchDay
    ? generatedSkins.with(-1, PATCH_DAY_SKIN)
    : generatedSkins;
  const forcedSkin = account.forcedOffers.get(dayIndex);
  return forcedSkin && !skins.includes(forcedSkin)
    ? skins.with(0, forcedSkin)
    : skins;
};
