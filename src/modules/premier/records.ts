import { z } from 'zod';

export const storedTeamNameSchema = z.object({
  name: z.string(),
  tag: z.string(),
});

const eventFields = {
  id: z.string(),
  startsAt: z.number(),
  earnedPoints: z.number().nullable(),
};

export const storedTeamSchema = storedTeamNameSchema.extend({
  members: z.array(z.object({ puuid: z.string(), isOwner: z.boolean() })),
  /** Null while the team is not enrolled. */
  season: z
    .object({
      name: z.string().nullable(),
      division: z.number(),
      divisionName: z.string().nullable(),
      isDivisionProvisional: z.boolean(),
      points: z.number(),
      winCount: z.number(),
      matchCount: z.number(),
      /** Newest first. */
      matches: z.array(
        z.object({
          ...eventFields,
          outcome: z.enum(['win', 'loss']).nullable(),
          opponentId: z.string().nullable(),
        }),
      ),
      /** Newest first. */
      tournaments: z.array(z.object({ ...eventFields, placement: z.number() })),
    })
    .nullable(),
});
