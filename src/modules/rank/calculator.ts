import { z } from 'zod';
import { IMMORTAL_TIER, isRankedTier, RR_PER_TIER } from './tiers';
import type { Rating } from './types';

export const MIN_GAIN = 1;
export const MAX_GAIN = 50;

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
  thresholds: readonly Rating[] = [],
): Rating | undefined => {
  if (tier >= IMMORTAL_TIER) {
    return thresholds.find(threshold => threshold.tier === tier + 1);
  }
  return isRankedTier(tier) ? { tier: tier + 1, rr: RR_PER_TIER } : undefined;
};

/** At least 1, since a promotion happens only at the end of a match. */
export const countMatchesNeeded = (missingRr: number, gain: number) => {
  // Rounding first removes floating-point error: 21 / 1.4 is 15.000000000000002.
  const quotient = Number((missingRr / gain).toFixed(9));
  return Math.max(Math.ceil(quotient), 1);
};
