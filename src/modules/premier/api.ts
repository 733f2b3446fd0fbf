import { z } from 'zod';
import { STALE_TIMES } from '../../config/staleTimes';
import { defineStoredQuery } from '../../services/account/storedQuery';
import type { AccountScope } from '../../services/account/types';
import { endpoints } from '../../services/api/endpoints';
import { ignoreNotFound } from '../../services/failure';
import { ignoreError } from '../../utils/promises';
import { fetchPlayerNames } from '../players/api';
import { storedTeamNameSchema, storedTeamSchema } from './records';
import {
  activeSeasonSchema,
  rosterSchema,
  teamIdSchema,
  teamNameSchema,
} from './schema';
import type { PremierTeam } from './types';

const fetchTeam = async (scope: AccountScope): Promise<PremierTeam | null> => {
  const { region, accountId } = scope;
  const teamId = await scope
    .request(endpoints.premier.player(region, accountId), teamIdSchema)
    .catch(ignoreNotFound);
  if (!teamId) {
    return null;
  }

  const [{ season, ...team }, activeSeason] = await Promise.all([
    scope.request(endpoints.premier.team(region, teamId), rosterSchema),
    // It supplies only names; without it the division is shown as a number.
    scope
      .request(endpoints.premier.season(region), activeSeasonSchema)
      .catch(ignoreError),
  ]);
  if (!season) {
    return { ...team, season: null };
  }

  const { id: seasonId, ...standing } = season;
  return {
    ...team,
    season: {
      ...standing,
      name: activeSeason?.id === seasonId ? activeSeason.name : null,
      divisionName: activeSeason?.divisionNames.get(season.division) || null,
    },
  };
};

/** The value is null for a player with no team. */
export const premierTeamQuery = defineStoredQuery({
  key: ['premier', 'team'],
  version: 1,
  schema: storedTeamSchema.nullable(),
  staleTime: STALE_TIMES.medium,
  fetchValue: fetchTeam,
});

export const getOpponentQuery = (teamId: string) =>
  defineStoredQuery({
    key: ['premier', 'opponent', teamId],
    version: 1,
    schema: storedTeamNameSchema,
    staleTime: STALE_TIMES.never,
    fetchValue: scope =>
      scope.request(
        endpoints.premier.team(scope.region, teamId),
        teamNameSchema,
      ),
  });

export const getMemberNamesQuery = (puuids: readonly string[]) =>
  defineStoredQuery({
    key: ['premier', 'memberNames', ...[...puuids].sort()],
    version: 1,
    schema: z.array(
      z.object({ puuid: z.string(), gameName: z.string(), tag: z.string() }),
    ),
    staleTime: STALE_TIMES.long,
    fetchValue: scope => fetchPlayerNames(scope, puuids),
  });
