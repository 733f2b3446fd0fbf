import { z } from 'zod';
import {
  createOptionalListSchema,
  idSchema,
  optionalIdSchema,
} from '../../../services/api/schema';
import { timestampSchema } from '../../../store/monthBuckets';

const codeSchema = z.string().toLowerCase().catch('');
const countSchema = z.number().catch(0);

const playerSchema = z.object({
  subject: idSchema,
  teamId: idSchema,
  partyId: optionalIdSchema,
  characterId: optionalIdSchema,
  competitiveTier: countSchema,
  accountLevel: countSchema,
  isObserver: z.boolean().catch(false),
  stats: z
    .object({
      score: z.number(),
      roundsPlayed: z.number(),
      kills: z.number(),
      deaths: z.number(),
      assists: z.number(),
    })
    .nullish(),
  /** `TempValueF` is the Performance Score. */
  scores: z.object({ TempValueF: z.number() }).optional().catch(undefined),
});

const teamSchema = z.object({
  teamId: idSchema,
  won: z.boolean(),
  numPoints: z.number(),
  mvp: optionalIdSchema,
});

const killSchema = z.object({
  roundTime: z.number(),
  killer: codeSchema,
  victim: idSchema,
  /** The players who are alive after the kill. */
  playerLocations: z.array(z.object({ subject: idSchema })).catch(() => []),
});

const damageSchema = z.object({
  receiver: codeSchema,
  damage: z.number(),
  headshots: z.number(),
  bodyshots: z.number(),
  legshots: z.number(),
});

const roundSchema = z.object({
  roundNum: z.number(),
  roundResultCode: codeSchema,
  roundCeremony: codeSchema,
  ceremonyPlayer: optionalIdSchema,
  winningTeam: codeSchema,
  playerStats: createOptionalListSchema(
    z.object({
      subject: idSchema,
      kills: z.array(killSchema).catch(() => []),
      damage: z.array(damageSchema).catch(() => []),
    }),
  ),
});

/** An invalid player or team fails the match, since an incomplete scoreboard would be archived for good. */
export const matchDetailsSchema = z.object({
  matchInfo: z.object({
    matchId: idSchema,
    mapId: codeSchema,
    gameMode: codeSchema,
    queueID: codeSchema,
    seasonId: optionalIdSchema,
    gameStartMillis: timestampSchema,
    gameLengthMillis: z.number().nullable().catch(null),
    completionState: codeSchema,
  }),
  players: z
    .array(playerSchema)
    .transform(players =>
      players.filter(
        player => !player.isObserver && player.teamId !== 'neutral',
      ),
    ),
  teams: z
    .array(teamSchema)
    .nullable()
    .transform(teams => teams ?? []),
  roundResults: createOptionalListSchema(roundSchema),
  matchMvp: optionalIdSchema,
});

export type MatchDetails = z.infer<typeof matchDetailsSchema>;
export type PlayerDetails = z.infer<typeof playerSchema>;
export type RoundDetails = z.infer<typeof roundSchema>;
