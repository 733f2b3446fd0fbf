import type { PlayerName } from '../players/types';
import type { Rating } from '../rank/types';

export interface LeaderboardEntry extends Rating {
  position: number;
  winCount: number;
  /** Null for a player who is anonymous on the leaderboard. */
  player: PlayerName | null;
}

export interface LeaderboardPage {
  entries: LeaderboardEntry[];
  totalCount: number;
  /** The RR at which each tier from Immortal on starts in this region. */
  thresholds: Rating[];
}
