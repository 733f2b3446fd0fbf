import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';
import { STALE_TIMES } from '../../config/staleTimes';
import { defineStoredQuery } from '../../services/account/storedQuery';
import type { AccountScope } from '../../services/account/types';
import { endpoints } from '../../services/api/endpoints';
import { isFailure } from '../../services/failure';
import { getMatchRecord, ratingUpdateSchema } from '../../store/matchRecords';
import {
  historyResponseSchema,
  ratingUpdatesResponseSchema,
} from './schema/lists';
import { matchResponseSchema } from './schema/match';
import { findPlayer } from './summary';
import type { HistoryPage, RatingUpdate } from './types';

/** The largest page that the publisher serves. */
export const PAGE_SIZE = 20;

/** The prefix of every query that reads the account's match history. */
export const HISTORY_QUERY_KEY = ['matchHistory'];

/** The publisher refuses a page that starts past the end of its list, instead of sending an empty one. */
const isPastEnd = (error: unknown, startIndex: number, errorCode: string) =>
  startIndex > 0 &&
  isFailure(error, 'rejected') &&
  error.details.errorCode === errorCode;

/** `page.endIndex` is exclusive. */
export const fetchMatchHistory = (
  scope: AccountScope,
  puuid: string,
  page: Parameters<typeof endpoints.matches.history>[2],
): Promise<HistoryPage> =>
  scope
    .request(
      endpoints.matches.history(scope.region, puuid, page),
      historyResponseSchema,
    )
    .catch(error => {
      if (isPastEnd(error, page.startIndex, 'MATCH_HISTORY_INVALID_INDICES')) {
        return { entries: [], totalCount: 0 };
      }
      throw error;
    });

export const fetchRatingUpdates = (
  scope: AccountScope,
  startIndex: number,
): Promise<RatingUpdate[]> =>
  scope
    .request(
      endpoints.rank.updates(scope.region, scope.accountId, {
        startIndex,
        endIndex: startIndex + PAGE_SIZE,
        queue: 'competitive',
      }),
      ratingUpdatesResponseSchema,
    )
    .catch(error => {
      if (isPastEnd(error, startIndex, 'BAD_PARAMETER')) {
        return [];
      }
      throw error;
    });

export const ratingUpdatesQuery = defineStoredQuery({
  key: ['ratingUpdates'],
  version: 1,
  schema: z.array(ratingUpdateSchema),
  staleTime: STALE_TIMES.short,
  fetchValue: scope => fetchRatingUpdates(scope, 0),
});

const downloadMatch = async (scope: AccountScope, matchId: string) => {
  const match = await scope.request(
    endpoints.matches.details(scope.region, matchId),
    matchResponseSchema,
  );
  if (findPlayer(match, scope.accountId)) {
    await scope.records.writeCache(getMatchRecord(matchId), match);
  }
  return match;
};

export const getMatchQueryOptions = (scope: AccountScope, matchId: string) =>
  queryOptions({
    queryKey: ['match', matchId],
    queryFn: async () =>
      (await scope.records.read(getMatchRecord(matchId))) ??
      downloadMatch(scope, matchId),
    staleTime: STALE_TIMES.never,
  });

/** Downloads a match unless it is stored or in memory. Only the account's own matches are stored. */
export const fetchMatch = (scope: AccountScope, matchId: string) =>
  scope.queryClient.fetchQuery(getMatchQueryOptions(scope, matchId));

/** Marks the history and the rating updates stale, and reloads those on screen. Never rejects. */
export const invalidateMatches = (scope: AccountScope) =>
  Promise.all(
    [ratingUpdatesQuery.key, HISTORY_QUERY_KEY].map(queryKey =>
      scope.queryClient.invalidateQueries({ queryKey }),
    ),
  );
