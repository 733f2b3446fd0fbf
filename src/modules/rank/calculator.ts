import { z } from 'zod';
import { sumBy } from '../../utils/collections';
import {
  IMMORTAL_TIER,
  isRankedTier,
  RADIANT_TIER,
  RR_PER_TIER,
} from './tiers';
import type { Rating } from './types';

export const MIN_GAIN = 1;
export const MAX_GAIN = 50;

const DEFAULT_GAIN = 20;
/** A smaller gain is taken to be the performance bonus of a draw. */
const MIN_WIN_GAIN = 5;

const gainSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(/^\+?\d+[.,]?\d*$/)
  .transform(text => Number(text.replace(',', '.')))
  .pipe(z.number().min(MIN_GAIN).max(MAX_GAIN));

/** Accepts a decimal comma and full-width digits. Null unless `text` is a number in range. */
export const parseGain = (text: string) =>
  gainSchema.safeParse(text).data ?? null;

/** The next whole number in `direction`, within the accepted range. */
export const stepGain = (gain: number, direction: 1 | -1) =>
  direction > 0
    ? Math.min(Math.floor(gain) + 1, MAX_GAIN)
    : Math.max(Math.ceil(gain) - 1, MIN_GAIN);

/** The next tier and the RR that reaches it. From Immortal on, only `thresholds` can give it. */
export const findRankGoal = (
  tier: number,
  thresholds: readonly Rating[],
): Rating | null => {
  if (tier >= IMMORTAL_TIER) {
    return thresholds.find(threshold => threshold.tier === tier + 1) ?? null;
  }
  return isRankedTier(tier) ? { tier: tier + 1, rr: RR_PER_TIER } : null;
};

type RankUpPlan =
  | { kind: 'reachable'; goalTier: number; missingRr: number }
  | { kind: 'unranked' | 'radiant' | 'noThreshold' | 'thresholdMet' };

export const getRankUpPlan = (
  { tier, rr }: Rating,
  goal: Rating | null,
): RankUpPlan => {
  if (!isRankedTier(tier)) {
    return { kind: 'unranked' };
  }
  if (!goal) {
    return { kind: tier >= RADIANT_TIER ? 'radiant' : 'noThreshold' };
  }
  // Radiant also needs a leaderboard position, so an Immortal can be past the threshold.
  return tier >= IMMORTAL_TIER && rr >= goal.rr
    ? { kind: 'thresholdMet' }
    : { kind: 'reachable', goalTier: goal.tier, missingRr: goal.rr - rr };
};

/** At least 1, since a promotion happens only at the end of a match. */
export const countMatchesNeeded = (missingRr: number, gain: number) => {
  // Rounding first removes floating-point error: 21 / 1.4 is 15.000000000000002.
  const quotient = Number((missingRr / gain).toFixed(9));
  return Math.max(Math.ceil(quotient), 1);
};

/** The mean gain of the wins among `updates`, which carry no match result. */
export const getTypicalGain = (updates: readonly { earned: number }[]) => {
  const wins = updates.filter(update => update.earned >= MIN_WIN_GAIN);
  const meanGain = sumBy(wins, win => win.earned) / wins.length;
  return wins.length > 0
    ? Math.min(Math.round(meanGain), MAX_GAIN)
    : DEFAULT_GAIN;
};
