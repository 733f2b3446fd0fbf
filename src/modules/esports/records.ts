import { z } from 'zod';
import { LANGUAGES } from '../../config/languages';

const sideSchema = z.object({
  /** Null until the team is decided. */
  team: z
    .object({
      name: z.string(),
      code: z.string(),
      logoUrl: z.string().nullable(),
    })
    .nullable(),
  mapWinCount: z.number(),
  isWinner: z.boolean(),
});

export const storedScheduleSchema = z.object({
  /** The language of every name in the schedule. */
  language: z.enum(LANGUAGES),
  leagues: z.array(z.object({ id: z.string(), name: z.string() })),
  /** Oldest first. */
  matches: z.array(
    z.object({
      id: z.string(),
      leagueId: z.string(),
      leagueName: z.string(),
      stageName: z.string(),
      startsAt: z.number(),
      state: z.enum(['upcoming', 'live', 'completed']),
      sides: z.tuple([sideSchema, sideSchema]),
    }),
  ),
});
