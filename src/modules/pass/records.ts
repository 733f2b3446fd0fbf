import { z } from 'zod';

export const storedContractsSchema = z.object({
  /** One row per pass, event or agent contract that the player has started. */
  progress: z.array(
    z.object({
      contractId: z.string(),
      level: z.number(),
      xpIntoLevel: z.number(),
    }),
  ),
  /** Null when this part of the response was unreadable. */
  missions: z
    .array(
      z.object({
        id: z.string(),
        objectives: z.array(z.object({ id: z.string(), progress: z.number() })),
        isComplete: z.boolean(),
        expiresAt: z.number().nullable(),
      }),
    )
    .nullable(),
  /** When the next set of weekly missions arrives. */
  refillsAt: z.number().nullable(),
});
