import { STALE_TIMES } from '../../config/staleTimes';
import { defineStoredQuery } from '../../services/account/storedQuery';
import type { AccountScope } from '../../services/account/types';
import { endpoints } from '../../services/api/endpoints';
import { isFailure } from '../../services/failure';
import { ignoreError } from '../../utils/promises';
import { storedTeamSchema } from './records';
import { activeSeasonSchema, rosterSchema, teamIdSchema } from './schema';
import type { PremierTeam } from './types';

const ignoreNotFound = (error: unknown) => {
  if (isFailure(error, 'notFound')) {
    return null;
  }
  throw error;
};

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
