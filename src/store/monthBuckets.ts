import { z } from 'zod';

/** The upper bound keeps a month key to a four-digit year. */
export const timestampSchema = z.number().min(0).max(Date.UTC(9999, 0));

/** `2027-01`. It is in UTC, so a record stays in its bucket when the player travels. */
export const toMonthKey = (timestamp: number) =>
  new Date(timestamp).toISOString().slice(0, 7);
