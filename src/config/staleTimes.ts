import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time';

/** How long a fetched value is reused before a mount or a return to the foreground refetches it. */
export const STALE_TIMES = {
  short: 30 * SECOND_MS,
  medium: 5 * MINUTE_MS,
  long: HOUR_MS,
  never: Infinity,
} as const;
