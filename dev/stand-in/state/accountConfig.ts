import type { Username } from '../client/logins';
import { createRandom } from '../utils/random';

const DEFAULT_CONFIG = {
  /** Changes the generated shops, inventory and matches. */
  seed: 0,
  matchCount: 24,
  /** Owned skins, charms, cards, sprays and titles together. */
  itemCount: 60,
  /** Which of the owned cards and titles is equipped. */
  cardIndex: 1,
  accountLevel: 64,
  /** At 0 the pass has no row in the reply; 55 is a finished pass. */
  passLevel: 12,
  /** At 0 the account is unranked, and its competitive matches are placements. */
  tier: 13,
  rr: 55,
  hasPremierTeam: false,
  isIncognito: false,
  hidesAccountLevel: false,
  isActUnknownToCatalogue: false,
  omitsRefillTime: false,
  isEsportsOffSeason: false,
  isRefusedByForeignShards: false,
  /** The pregame player call still names a match whose own call gives 404. */
  isPregameEnding: false,
  hasLobbyPlayerWithoutLoadout: false,
  hasUpperCaseAgentIds: false,
  hasUnknownWeapon: false,
  hasRefundedSkinEquipped: false,
};

export type AccountConfig = typeof DEFAULT_CONFIG;

const LOGIN_CONFIGS: Record<Username, Partial<AccountConfig>> = {
  collector: {
    cardIndex: 0,
    matchCount: 60,
    itemCount: 300,
    accountLevel: 148,
    passLevel: 27,
    tier: 19,
    rr: 40,
  },
  newcomer: {
    matchCount: 0,
    itemCount: 0,
    accountLevel: 1,
    passLevel: 0,
    tier: 0,
    rr: 0,
  },
  immortal: {
    cardIndex: 2,
    matchCount: 45,
    accountLevel: 412,
    passLevel: 55,
    tier: 26,
    rr: 312,
  },
  placements: {
    matchCount: 3,
    itemCount: 15,
    accountLevel: 22,
    passLevel: 4,
    tier: 0,
    rr: 0,
  },
  cyrillic: { isIncognito: true, hidesAccountLevel: true },
  premier: {
    cardIndex: 3,
    accountLevel: 203,
    passLevel: 41,
    tier: 21,
    rr: 72,
    hasPremierTeam: true,
  },
};

export const createLoginConfig = (username: Username): AccountConfig => ({
  ...DEFAULT_CONFIG,
  ...LOGIN_CONFIGS[username],
});

/** The config of a player who appears in matches and lobbies but has no login. */
export const createGeneratedConfig = (puuid: string): AccountConfig => {
  const random = createRandom('config', puuid);
  return {
    ...DEFAULT_CONFIG,
    cardIndex: random.nextInteger(1, 4),
    accountLevel: random.nextInteger(20, 320),
    tier: random.nextInteger(17, 21),
    rr: random.nextInteger(0, 99),
  };
};
