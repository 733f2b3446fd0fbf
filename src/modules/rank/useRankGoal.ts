import { mapResource } from '../../hooks/resources';
import type { Resource } from '../../hooks/types';
import { useTierThresholds } from '../leaderboard/hooks';
import { findRankGoal } from './calculator';
import { IMMORTAL_TIER, RADIANT_TIER } from './tiers';
import type { Rating } from './types';

/** Only an Immortal's goal needs a request, for the thresholds of their region. */
export const useRankGoal = (tier: number): Resource<Rating | null> => {
  const isImmortal = tier >= IMMORTAL_TIER && tier < RADIANT_TIER;
  const thresholds = useTierThresholds({ enabled: isImmortal });

  return isImmortal
    ? mapResource(thresholds, data => findRankGoal(tier, data))
    : { ...thresholds, data: findRankGoal(tier, []), failure: null };
};
