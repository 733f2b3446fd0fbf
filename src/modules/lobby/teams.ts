import { sumBy } from '../../utils/collections';
import { isRankedTier, UNRANKED_TIER } from '../rank/tiers';
import type { LobbyPhase, RosterPlayer } from './types';

export interface Team {
  side: 'allies' | 'opponents' | 'everyone';
  players: RosterPlayer[];
}

/** The player comes first. A free-for-all, or a match that they only watch, is one list. */
export const groupTeams = (
  players: readonly RosterPlayer[],
  phase: LobbyPhase,
): Team[] => {
  const self = players.find(player => player.isSelf);
  if (!self) {
    return [{ side: 'everyone', players: [...players] }];
  }
  const others = players.filter(player => player !== self);
  const teammates = others.filter(player => player.teamId === self.teamId);
  const opponents = others.filter(player => player.teamId !== self.teamId);
  const allies: Team = { side: 'allies', players: [self, ...teammates] };
  if (phase === 'agentSelect') {
    return [allies];
  }

  const teamCount = new Set(players.map(player => player.teamId)).size;
  const isFreeForAll =
    teamCount === 1 || (teamCount > 2 && teamCount === players.length);
  return isFreeForAll
    ? [{ side: 'everyone', players: [self, ...others] }]
    : [allies, { side: 'opponents', players: opponents }];
};

/** Unranked players are left out. */
export const getAverageTier = (tiers: readonly number[]) => {
  const rankedTiers = tiers.filter(isRankedTier);
  return rankedTiers.length > 0
    ? Math.round(sumBy(rankedTiers, tier => tier) / rankedTiers.length)
    : UNRANKED_TIER;
};
