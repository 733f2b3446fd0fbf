import { isRankedTier, UNRANKED_TIER } from './tiers';
import type { RankHistory, RankInfo } from './types';

/** Without `currentActId`, the act of the player's latest match is taken as current. */
export const summarizeRank = (
  { acts, latestActId, placementMatchesLeft }: RankHistory,
  currentActId = latestActId,
): RankInfo => {
  const currentAct = acts.find(act => act.actId === currentActId);
  const peakTier = Math.max(UNRANKED_TIER, ...acts.map(act => act.peakTier));
  const peakAct = [currentAct, ...acts].find(act => act?.peakTier === peakTier);

  return {
    tier: currentAct?.tier ?? UNRANKED_TIER,
    rr: currentAct?.rr ?? 0,
    peakTier,
    peakActId: peakAct && isRankedTier(peakTier) ? peakAct.actId : null,
    placementMatchesLeft,
  };
};
