import { z } from 'zod';
import {
  createListSchema,
  createOptionalListSchema,
  idSchema,
  optionalIdSchema,
  textSchema,
} from '../../services/api/schema';
import { SECOND_MS } from '../../utils/time';
import type { PremierMatch, PremierMember, PremierTournament } from './types';

/** Events arrive as an object keyed by id, which is absent before the first one. */
const createEventListSchema = <Event extends { startsAt: number }>(
  eventSchema: z.ZodType<Event>,
) =>
  z
    .record(z.string(), z.unknown())
    .nullish()
    .transform(eventsById => (eventsById ? Object.values(eventsById) : null))
    .pipe(createListSchema(eventSchema))
    .transform(events =>
      events.sort((first, second) => second.startsAt - first.startsAt),
    );

const pointDeltasSchema = z
  .object({ earned: z.number().nullable() })
  .catch({ earned: null });

const matchSchema = z
  .object({
    matchId: idSchema,
    startTime: z.number(),
    outcome: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['win', 'loss']))
      .nullable()
      .catch(null),
    opponentRosterID: optionalIdSchema,
    pointDeltas: pointDeltasSchema,
  })
  .transform((row): PremierMatch => ({
    id: row.matchId,
    startsAt: row.startTime,
    earnedPoints: row.pointDeltas.earned,
    outcome: row.outcome,
    opponentId: row.opponentRosterID,
  }));

const tournamentSchema = z
  .object({
    tournamentId: idSchema,
    placement: z.number(),
    startTime: z.number(),
    pointDeltas: pointDeltasSchema,
  })
  .transform((row): PremierTournament => ({
    id: row.tournamentId,
    // Unlike a match's `startTime`, this one is in seconds.
    startsAt: row.startTime * SECOND_MS,
    earnedPoints: row.pointDeltas.earned,
    placement: row.placement,
  }));

const memberSchema = z
  .object({ puuid: idSchema, role: textSchema })
  .transform(({ puuid, role }): PremierMember => ({
    puuid,
    isOwner: role.toUpperCase() === 'OWNER',
  }));

/** `puuid` is required, so that a changed shape is not read as a player with no team. */
export const teamIdSchema = z
  .object({ puuid: z.string(), rosterId: optionalIdSchema })
  .transform(body => body.rosterId);

export const teamNameSchema = z.object({
  name: z.string().trim(),
  tag: textSchema,
});

export const rosterSchema = teamNameSchema.extend({
  members: createListSchema(memberSchema),
  season: z
    .union([
      z.object({ isEnrolled: z.literal(false) }).transform(() => null),
      z
        .object({
          id: optionalIdSchema,
          division: z.number(),
          isProvisionalDivision: z.boolean().catch(false),
          points: z.number(),
          wins: z.number(),
          gamesPlayed: z.number(),
          matches: createEventListSchema(matchSchema),
          tournaments: createEventListSchema(tournamentSchema).catch(() => []),
        })
        .transform(
          ({ isProvisionalDivision, wins, gamesPlayed, ...season }) => ({
            ...season,
            isDivisionProvisional: isProvisionalDivision,
            winCount: wins,
            matchCount: gamesPlayed,
          }),
        ),
    ])
    .nullable(),
});

export const activeSeasonSchema = z
  .object({
    ID: idSchema,
    Name: textSchema,
    Divisions: createOptionalListSchema(
      z.object({ Division: z.number(), DivisionName: textSchema }),
    ),
  })
  .transform(body => ({
    id: body.ID,
    name: body.Name,
    divisionNames: new Map(
      body.Divisions.map(row => [row.Division, row.DivisionName]),
    ),
  }));
