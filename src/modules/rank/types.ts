/** A player's competitive record in one act. Tiers are on the current rank table. */
export interface ActRank {
  actId: string;
  tier: number;
  rr: number;
  peakTier: number;
}

export interface RankHistory {
  acts: ActRank[];
  /** The act of the latest match in any queue. */
  latestActId: string | null;
  placementMatchesLeft: number;
}

export interface Rating {
  tier: number;
  /** Exceeds 100 from Immortal on. */
  rr: number;
}

export interface RankInfo extends Rating {
  peakTier: number;
  /** Null for a player who has never been ranked. */
  peakActId: string | null;
  placementMatchesLeft: number;
}
