import { getMatchMap } from '../matches/roster';
import type { Match } from '../matches/types';
import type { Account } from '../state/Account';
import { getCyclic } from '../utils/collections';
import { getDayStart } from '../utils/time';
import { IMMORTAL_TIER, LOWEST_TIER, type Rating } from '../world/ranks';
import { ACTS, getActAt } from '../world/seasons';

const PLACEMENT_MATCH_COUNT = 5;
const RADIANT_TIER = 27;
const LEGACY_IMMORTAL_TIER = 21;
const UNRANKED: Rating = { tier: 0, rr: 0 };

/** An unranked match gives a row of zeros, and no match a row of zeros and blanks. */
export const createRatingUpdate = (match?: Match) => {
  const isRanked = match?.queueId === 'competitive';
  const [before, after] = isRanked
    ? [match.ratingBefore, match.ratingAfter]
    : [UNRANKED, UNRANKED];
  return {
    MatchID: match?.id ?? '',
    MapID: match ? getMatchMap(match.id).url : '',
    QueueID: match?.queueId ?? '',
    SeasonID: match ? getActAt(match.startTime).id : '',
    MatchStartTime: match?.startTime ?? 0,
    TierBeforeUpdate: before.tier,
    TierAfterUpdate: after.tier,
    RankedRatingBeforeUpdate: before.rr,
    RankedRatingAfterUpdate: after.rr,
    RankedRatingEarned: match?.ratingEarned ?? 0,
    RankedRatingPerformanceBonus: 0,
    AFKPenalty: 0,
    IsPlacementMatch: isRanked && before.tier === 0,
    WasDerankProtected: false,
    CompetitiveMovement: 'MOVEMENT_UNKNOWN',
  };
};

/** `winTiers` holds the tier of each win in the act. */
const createActRecord = (
  actId: string,
  { tier, rr }: Rating,
  gameCount: number,
  winTiers: number[],
) => ({
  SeasonID: actId,
  CompetitiveTier: tier,
  RankedRating: rr,
  Rank: Math.max(0, ...winTiers),
  LeaderboardRank: 0,
  NumberOfWins: winTiers.length,
  NumberOfGames: gameCount,
  GamesNeededForRating:
    tier === 0 ? Math.max(1, PLACEMENT_MATCH_COUNT - gameCount) : 0,
  WinsByTier:
    winTiers.length > 0
      ? Object.fromEntries(
          winTiers.map(winTier => [
            winTier,
            winTiers.filter(other => other === winTier).length,
          ]),
        )
      : null,
});

/** A peak two tiers above `tier` that only `WinsByTier` shows, and an act on the legacy rank table. */
const createPastActRecords = (tier: number) => {
  const legacyTier =
    tier >= IMMORTAL_TIER
      ? LEGACY_IMMORTAL_TIER
      : Math.max(LOWEST_TIER, tier - 6);
  return [
    createActRecord(getActAt(getDayStart(-60)).id, { tier, rr: 12 }, 7, [
      tier,
      tier,
      tier,
      Math.min(tier + 2, RADIANT_TIER),
    ]),
    createActRecord(getCyclic(ACTS, 0).id, { tier: legacyTier, rr: 30 }, 5, [
      legacyTier,
      legacyTier,
    ]),
  ];
};

export const createMmr = (
  account: Account,
  act: { id: string; startTime: number },
) => {
  const { tier } = account.config;
  const rankedMatches = account
    .getMatches()
    .filter(
      match =>
        match.queueId === 'competitive' && match.startTime >= act.startTime,
    );
  const winTiers = rankedMatches
    .filter(match => match.outcome === 'win')
    .map(match => match.ratingAfter.tier);
  const currentRecord = createActRecord(
    act.id,
    account.config,
    rankedMatches.length,
    winTiers,
  );
  const records =
    tier > 0 ? [currentRecord, ...createPastActRecords(tier)] : [currentRecord];
  const hasPlayedRanked = tier > 0 || rankedMatches.length > 0;

  return {
    Version: 1,
    Subject: account.puuid,
    LatestCompetitiveUpdate: createRatingUpdate(account.getMatches()[0]),
    IsLeaderboardAnonymized: false,
    IsActRankBadgeHidden: false,
    QueueSkills: {
      competitive: {
        CurrentSeasonGamesNeededForRating: currentRecord.GamesNeededForRating,
        SeasonalInfoBySeasonID: hasPlayedRanked
          ? Object.fromEntries(records.map(record => [record.SeasonID, record]))
          : null,
      },
    },
  };
};
