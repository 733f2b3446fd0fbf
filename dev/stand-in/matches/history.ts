import type { AccountConfig } from '../state/accountConfig';
import { createRange, getCyclic } from '../utils/collections';
import { createRandom, createUuid } from '../utils/random';
import { DAY_MS, HOUR_MS } from '../utils/time';
import { fromRatingPoints, toRatingPoints, type Rating } from '../world/ranks';
import type { Match, MatchResult } from './types';

const MATCHES_PER_DAY = 3;
const NEWEST_START_TIME = (Math.floor(Date.now() / HOUR_MS) - 1) * HOUR_MS;
const RATING_RANGES = {
  win: [17, 25],
  loss: [-20, -14],
  draw: [1, 4],
} as const;

/** The newest matches of every history, so that the first page holds each special case. */
const FIRST_RESULTS: MatchResult[] = [
  { queueId: 'competitive', outcome: 'win', hasOwnAce: true },
  { queueId: 'competitive', outcome: 'loss' },
  { queueId: 'competitive', outcome: 'win' },
  { queueId: 'competitive', outcome: 'draw' },
  { queueId: 'deathmatch', outcome: 'loss' },
  { queueId: 'competitive', outcome: 'win' },
  { queueId: 'unrated', outcome: 'win', isSurrendered: true },
  { queueId: 'competitive', outcome: 'win' },
  { queueId: 'swiftplay', outcome: 'win' },
  { queueId: 'competitive', outcome: 'loss' },
  { queueId: 'hurm', outcome: 'win' },
  { queueId: 'competitive', outcome: 'win' },
  { queueId: 'spikerush', outcome: 'loss' },
  { queueId: 'ggteam', outcome: 'win' },
];

const generateResult = (
  matchId: string,
  index: number,
  { hasPremierTeam }: AccountConfig,
): MatchResult => ({
  queueId:
    hasPremierTeam && index % 2 === 0
      ? 'premier'
      : getCyclic(FIRST_RESULTS, index).queueId,
  // At this win rate gains and losses cancel, so a long history stays near its rank.
  outcome: createRandom('outcome', matchId).nextBoolean(0.45) ? 'win' : 'loss',
});

export const generateRewards = (
  matchId: string,
  { queueId, outcome }: MatchResult,
  { tier }: Rating,
) => {
  const random = createRandom('rewards', matchId);
  const [minimum, maximum] = RATING_RANGES[outcome];
  return {
    ratingEarned:
      queueId === 'competitive' && tier > 0
        ? random.nextInteger(minimum, maximum)
        : 0,
    xp: random.nextInteger(20, 34) * 100 + (outcome === 'win' ? 1300 : 0),
  };
};

export const addRating = (rating: Rating, change: number) =>
  change === 0 ? rating : fromRatingPoints(toRatingPoints(rating) + change);

/** Newest first. Ratings are derived backwards from the current one. */
export const generateHistory = (ownerPuuid: string, config: AccountConfig) => {
  let rating: Rating = { tier: config.tier, rr: config.rr };

  return createRange(config.matchCount).map((index): Match => {
    const id = createUuid('match', ownerPuuid, config.seed, index);
    const result = FIRST_RESULTS[index] ?? generateResult(id, index, config);
    const rewards = generateRewards(id, result, rating);
    const ratingAfter = rating;
    rating = addRating(rating, -rewards.ratingEarned);
    const ageMs =
      Math.floor(index / MATCHES_PER_DAY) * DAY_MS +
      (index % MATCHES_PER_DAY) * HOUR_MS;
    return {
      id,
      ownerPuuid,
      startTime: NEWEST_START_TIME - ageMs,
      ...result,
      ...rewards,
      ratingBefore: rating,
      ratingAfter,
    };
  });
};
