import { TEST_LOGINS } from '../client/logins';
import type { StandInState } from '../state/StandInState';
import { getDailySkins } from '../store/dailyShop';
import { getPeriod } from '../utils/time';
import { getSkin, PATCH_DAY_SKIN, type Skin } from '../world/skins';
import { LANGUAGE_INDEXES, translateText } from '../world/text';
import { PASS_THEME } from '../world/themes';
import { requireValue } from '../utils/collections';

export const describeSkin = (skin: Skin, language = 'en-US') => ({
  skinId: skin.id,
  skinLevelId: skin.grantId,
  name: translateText(
    skin.name,
    requireValue(LANGUAGE_INDEXES[language], `language "${language}"`),
  ),
  cost: skin.cost,
  rarity: skin.theme.rarity,
  weaponId: skin.weapon.id,
  levelIds: skin.levels.map(({ id }) => id),
  chromaIds: skin.chromas.map(({ id }) => id),
  isPassReward: skin.theme === PASS_THEME,
});

export const createShopCommands = (state: StandInState) => ({
  /** `language` is a catalogue code such as `th-TH`; `nextResetAt` is in milliseconds. */
  getShop: ({
    username,
    language,
  }: {
    username: string;
    language?: string;
  }) => ({
    offers: getDailySkins(state, state.getAccountByUsername(username)).map(
      skin => describeSkin(skin, language),
    ),
    nextResetAt: getPeriod(state.getTime(), 1).endTime,
  }),

  /** `idOrName` is a skin id, a first level's id or an English name. */
  getSkin: ({ idOrName, language }: { idOrName: string; language?: string }) =>
    describeSkin(getSkin(idOrName), language),

  /** Moves the clock to a second after the next reset. `skinId` is then offered to `username`, or to every login. */
  rotateShop: ({
    username,
    skinId,
  }: { username?: string; skinId?: string } = {}) => {
    const today = getPeriod(state.getTime(), 1);
    if (skinId) {
      const usernames = username
        ? [username]
        : TEST_LOGINS.map(login => login.username);
      for (const name of usernames) {
        state
          .getAccountByUsername(name)
          .forcedOffers.set(today.index + 1, getSkin(skinId));
      }
    }
    state.clockOffsetMs = today.endTime + 1000 - Date.now();
  },

  setNightMarket: (isRunning: boolean) => {
    state.hasNightMarket = isRunning;
  },

  /** Refuses the client version in use; the catalogue's `/v1/version` gives the new one. */
  expireClientVersion: () => {
    state.clientBuildNumber += 1;
  },

  /** Expires the client version, and makes each shop's last offer a skin that the catalogue lacks. */
  startPatchDay: () => {
    state.clientBuildNumber += 1;
    state.isPatchDay = true;
    return describeSkin(PATCH_DAY_SKIN);
  },

  /** Gives the catalogue a new `manifestId` and the patch-day skin. */
  publishCatalogue: () => {
    state.catalogueRevision += 1;
  },
});
