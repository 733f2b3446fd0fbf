import { GAME_LOCALES } from '../../config/languages';
import { STALE_TIMES } from '../../config/staleTimes';
import { defineStoredQuery } from '../../services/account/storedQuery';
import type { AccountScope } from '../../services/account/types';
import { endpoints } from '../../services/api/endpoints';
import { splitIntoChunks } from '../../utils/collections';
import { getLanguage } from '../settings/language';
import { LEAGUE_IDS } from './leagues';
import { storedScheduleSchema } from './records';
import { createSchedule, selectStageIds } from './schedule';
import {
  fixturesSchema,
  overviewSchema,
  stageMatchIdsSchema,
  upcomingFixturesSchema,
} from './schema';
import type { EsportsSchedule } from './types';

/** The publisher documents no limit on ids per request. */
const MATCH_BATCH_SIZE = 50;

const fetchStageFixtures = async (
  scope: AccountScope,
  locale: string,
  stageIds: string[],
) => {
  if (stageIds.length === 0) {
    return [];
  }
  const matchIds = await scope.request(
    endpoints.esports.stages(scope.region, locale, stageIds),
    stageMatchIdsSchema,
  );
  const batches = await Promise.all(
    splitIntoChunks(matchIds, MATCH_BATCH_SIZE).map(batchIds =>
      scope.request(
        endpoints.esports.matches(scope.region, locale, batchIds),
        fixturesSchema,
      ),
    ),
  );
  return batches.flat();
};

const fetchSchedule = async (scope: AccountScope): Promise<EsportsSchedule> => {
  const language = getLanguage(scope.services);
  const locale = GAME_LOCALES[language];
  const [overview, upcomingFixtures] = await Promise.all([
    scope.request(
      endpoints.esports.overview(scope.region, locale, LEAGUE_IDS),
      overviewSchema,
    ),
    scope.request(
      endpoints.esports.upcoming(scope.region, locale, LEAGUE_IDS),
      upcomingFixturesSchema,
    ),
  ]);
  const stageFixtures = await fetchStageFixtures(
    scope,
    locale,
    selectStageIds(overview.tournaments, scope.services.clock.getTime()),
  );

  return {
    language,
    ...createSchedule(overview, [...upcomingFixtures, ...stageFixtures]),
  };
};

/** The key has no language, so that the previous names stay until new ones arrive. */
export const esportsScheduleQuery = defineStoredQuery({
  key: ['esportsSchedule'],
  version: 1,
  schema: storedScheduleSchema,
  staleTime: STALE_TIMES.medium,
  fetchValue: fetchSchedule,
});
