import { sumBy } from '../../utils/collections';
import type { RatingUpdate } from '../matches/types';
import { IMMORTAL_TIER, isRankedTier, RR_PER_TIER } from './tiers';

/** Puts all tiers on one scale, so that a promotion from 96 RR to 15 RR is a rise. */
const toRatingPoints = (tier: number, rr: number) =>
  Math.min(tier, IMMORTAL_TIER) * RR_PER_TIER + rr;

/** The multiples of 100 within the range of `points`, or else the nearest one. */
const listGridLines = (points: readonly number[]) => {
  const lowest = Math.min(...points) / RR_PER_TIER;
  const highest = Math.max(...points) / RR_PER_TIER;
  const length = Math.floor(highest) - Math.ceil(lowest) + 1;
  return length > 0
    ? Array.from(
        { length },
        (_, index) => (Math.ceil(lowest) + index) * RR_PER_TIER,
      )
    : [Math.round((lowest + highest) / 2) * RR_PER_TIER];
};

/** `updates` is newest first and the result oldest first. It covers one act, since a new act resets the rating. */
export const getRatingTrend = (updates: readonly RatingUpdate[]) => {
  const latestActId = updates.find(update => update.actId)?.actId;
  const matches = updates
    .filter(update => update.actId === latestActId)
    .reverse();
  const [first] = matches;
  if (!first) {
    return null;
  }

  const points = [
    // The match that completes placements has no rating before it.
    isRankedTier(first.tierBefore)
      ? toRatingPoints(first.tierBefore, first.ratingBefore)
      : toRatingPoints(first.tierAfter, first.ratingAfter),
    ...matches.map(match => toRatingPoints(match.tierAfter, match.ratingAfter)),
  ];
  return {
    points,
    gridLines: listGridLines(points),
    changes: matches.map(match => match.earned),
    totalChange: sumBy(matches, match => match.earned),
  };
};

export type RatingTrend = NonNullable<ReturnType<typeof getRatingTrend>>;
