import { createGameError } from '../game/errors';
import type { Match } from './types';

export type PageQuery = {
  startIndex?: string;
  endIndex?: string;
  queue?: string;
};

const MAX_PAGE_SIZE = 20;

/** The bounds in `query`; `endIndex` is exclusive. A malformed or oversized page is refused with `errorCode`. */
export const parsePage = (query: PageQuery, errorCode: string) => {
  const startIndex = Number(query.startIndex ?? 0);
  const endIndex = Number(query.endIndex ?? MAX_PAGE_SIZE);
  const isValid =
    startIndex >= 0 &&
    endIndex > startIndex &&
    endIndex - startIndex <= MAX_PAGE_SIZE;
  if (!isValid) {
    throw createGameError(
      400,
      errorCode,
      `Invalid page from ${startIndex} to ${endIndex}`,
    );
  }
  return { startIndex, endIndex };
};

type HistoryEntry = Pick<Match, 'id' | 'startTime'> & { queueId: string };

export const filterByQueue = <Entry extends HistoryEntry>(
  matches: Entry[],
  { queue }: PageQuery,
) => matches.filter(match => !queue || match.queueId === queue);

export const createHistoryPage = (
  puuid: string,
  allMatches: HistoryEntry[],
  query: PageQuery,
) => {
  const errorCode = 'MATCH_HISTORY_INVALID_INDICES';
  const { startIndex, endIndex } = parsePage(query, errorCode);
  const matches = filterByQueue(allMatches, query);
  if (startIndex > matches.length) {
    throw createGameError(
      400,
      errorCode,
      `startIndex ${startIndex} is past the end`,
    );
  }
  return {
    Subject: puuid,
    BeginIndex: startIndex,
    EndIndex: Math.min(endIndex, matches.length),
    Total: matches.length,
    History: matches.slice(startIndex, endIndex).map(match => ({
      MatchID: match.id,
      GameStartTime: match.startTime,
      QueueID: match.queueId,
    })),
  };
};
