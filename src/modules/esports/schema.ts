import { z } from 'zod';
import {
  createListSchema,
  createOptionalListSchema,
  idSchema,
  isoTimeSchema,
  mediaUrlSchema,
  optionalIdSchema,
  textSchema,
} from '../../services/api/schema';

const MATCH_STATES = {
  unstarted: 'upcoming',
  inprogress: 'live',
  completed: 'completed',
} as const;

const requiredTimeSchema = isoTimeSchema.pipe(z.number());

const leagueSchema = z
  .object({ ID: idSchema, Name: textSchema })
  .transform(row => ({ id: row.ID, name: row.Name }));

const tournamentSchema = z
  .object({
    LeagueID: idSchema,
    StartTime: requiredTimeSchema,
    EndTime: isoTimeSchema,
    StageIDs: createListSchema(idSchema),
  })
  .transform(row => ({
    leagueId: row.LeagueID,
    startsAt: row.StartTime,
    endsAt: row.EndTime,
    stageIds: row.StageIDs,
  }));

const teamSchema = z
  .object({
    ID: idSchema,
    Name: z.string().trim().min(1),
    Code: textSchema,
    BaseImageURL: mediaUrlSchema,
  })
  .transform(row => ({
    id: row.ID,
    name: row.Name,
    code: row.Code,
    logoUrl: row.BaseImageURL,
  }));

const participantSchema = z
  .object({
    TeamID: optionalIdSchema,
    Result: textSchema,
    GameWins: z.number().nullish(),
  })
  .transform(row => ({
    teamId: row.TeamID,
    mapWinCount: row.GameWins ?? 0,
    isWinner: row.Result.toLowerCase() === 'win',
  }));

const fixtureSchema = z
  .object({
    ID: idSchema,
    LeagueID: idSchema,
    StageName: textSchema,
    StartTime: requiredTimeSchema,
    State: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['unstarted', 'inprogress', 'completed'])),
    MatchTeams: createListSchema(participantSchema),
  })
  .transform(row => ({
    id: row.ID,
    leagueId: row.LeagueID,
    stageName: row.StageName,
    startsAt: row.StartTime,
    state: MATCH_STATES[row.State],
    participants: row.MatchTeams,
  }));

export const overviewSchema = z
  .object({
    Leagues: createListSchema(leagueSchema),
    Tournaments: createListSchema(tournamentSchema),
    Teams: createListSchema(teamSchema),
  })
  .transform(body => ({
    leagues: body.Leagues,
    tournaments: body.Tournaments,
    teams: body.Teams,
  }));

// A league-table section may have no columns.
const sectionSchema = z.object({
  Columns: createOptionalListSchema(
    z.object({
      Cells: createListSchema(
        z.object({ MatchIDs: createListSchema(idSchema) }),
      ),
    }),
  ),
});

export const stageMatchIdsSchema = z
  .object({
    Stages: createListSchema(
      z.object({ Sections: createListSchema(sectionSchema) }),
    ),
  })
  .transform(body =>
    body.Stages.flatMap(stage => stage.Sections)
      .flatMap(section => section.Columns)
      .flatMap(column => column.Cells)
      .flatMap(cell => cell.MatchIDs),
  );

export const fixturesSchema = z
  .object({ Matches: createListSchema(fixtureSchema) })
  .transform(body => body.Matches);

/** This response may have the shape of an overview, which has no `Matches`. */
export const upcomingFixturesSchema = z
  .object({ Matches: createListSchema(fixtureSchema).optional() })
  .transform(body => body.Matches ?? []);

export type Overview = z.infer<typeof overviewSchema>;
export type Tournament = z.infer<typeof tournamentSchema>;
/** A match that refers to its league and teams by id. */
export type Fixture = z.infer<typeof fixtureSchema>;
