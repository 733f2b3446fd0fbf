import { createLoadout } from '../loadout/createLoadout';
import type { Loadout } from '../loadout/types';
import type { LobbyPhase } from '../lobby/lobby';
import {
  addRating,
  generateHistory,
  generateRewards,
} from '../matches/history';
import type { Match, MatchResult } from '../matches/types';
import {
  createEntitlements,
  getInitialItems,
  type Entitlement,
} from '../store/inventory';
import { createUuid } from '../utils/random';
import { MINUTE_MS } from '../utils/time';
import {
  getInitialPassXp,
  getTotalXpForLevel,
  PASS_LEVEL_COUNT,
} from '../world/passes';
import type { Skin } from '../world/skins';
import type { AccountConfig } from './accountConfig';

type Inventory = { entitlements: Entitlement[]; loadout: Loadout };

const INVENTORY_KEYS: (keyof AccountConfig)[] = [
  'seed',
  'itemCount',
  'cardIndex',
  'isIncognito',
  'hidesAccountLevel',
  'hasUnknownWeapon',
  'hasRefundedSkinEquipped',
];

const HISTORY_KEYS: (keyof AccountConfig)[] = [
  'seed',
  'matchCount',
  'tier',
  'rr',
];

/** One player's mutable data. Each part is generated from `config` on first use. */
export class Account {
  /** Skins that `rotateShop` put in the daily shop, by day index. */
  readonly forcedOffers = new Map<number, Skin>();
  cookieRefusalCount = 0;
  /** How many reads after each write still return the previous loadout. */
  loadoutLagReadCount = 0;
  staleLoadoutReads: Loadout[] = [];
  lobbyPhase: LobbyPhase = 'none';
  private inventory?: Inventory;
  private matches?: Match[];
  private liveMatchIndex = 0;
  private earnedPassXp = 0;

  constructor(
    readonly puuid: string,
    public config: AccountConfig,
  ) {}

  updateConfig(changes: Partial<AccountConfig>) {
    const unknownKey = Object.keys(changes).find(key => !(key in this.config));
    if (unknownKey) {
      throw new Error(`Unknown account option "${unknownKey}"`);
    }
    this.config = { ...this.config, ...changes };
    if (INVENTORY_KEYS.some(key => key in changes)) {
      this.inventory = undefined;
    }
    if (HISTORY_KEYS.some(key => key in changes)) {
      this.matches = undefined;
    }
  }

  getInventory() {
    return (this.inventory ??= this.createInventory());
  }

  /** Newest first. */
  getMatches() {
    return (this.matches ??= generateHistory(this.puuid, this.config));
  }

  getPassXp() {
    return Math.min(
      getInitialPassXp(this.config.passLevel) + this.earnedPassXp,
      getTotalXpForLevel(PASS_LEVEL_COUNT),
    );
  }

  getLiveMatchId() {
    return createUuid('liveMatch', this.puuid, this.liveMatchIndex);
  }

  /** Agent select and the game after it share a match id; any step back starts a new match. */
  setLobbyPhase(phase: LobbyPhase) {
    if (
      this.lobbyPhase !== 'none' &&
      phase !== 'inGame' &&
      phase !== this.lobbyPhase
    ) {
      this.liveMatchIndex += 1;
    }
    this.lobbyPhase = phase;
  }

  finishMatch(result: MatchResult & { ratingEarned?: number }, time: number) {
    const id = this.getLiveMatchId();
    const ratingBefore = { tier: this.config.tier, rr: this.config.rr };
    const rewardedResult = {
      ...generateRewards(id, result, ratingBefore),
      ...result,
    };
    const ratingAfter = addRating(ratingBefore, rewardedResult.ratingEarned);
    const match: Match = {
      ...rewardedResult,
      id,
      ownerPuuid: this.puuid,
      startTime: time - 40 * MINUTE_MS,
      ratingBefore,
      ratingAfter,
    };

    this.getMatches().unshift(match);
    this.config = { ...this.config, ...ratingAfter };
    this.earnedPassXp += match.xp;
    this.liveMatchIndex += 1;
    this.lobbyPhase = 'none';
    return match;
  }

  private createInventory(): Inventory {
    const entitlements = createEntitlements(
      this.puuid,
      getInitialItems(this.puuid, this.config),
    );
    const loadout = createLoadout(this.puuid, this.config, entitlements);
    const refundedSkinId = this.config.hasRefundedSkinEquipped
      ? loadout.Guns[0]?.SkinID
      : undefined;
    return {
      loadout,
      entitlements: entitlements.filter(
        ({ item }) => item.id !== refundedSkinId,
      ),
    };
  }
}
