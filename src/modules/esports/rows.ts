import { groupBy } from '../../utils/collections';
import { DAY_MS, getLocalDayStart } from '../../utils/time';
import type { EsportsMatch, EsportsRow, EsportsView } from './types';

interface RowOptions {
  view: EsportsView;
  /** Null selects every league. */
  leagueId: string | null;
  todayStart: number;
}

const toMatchRow = (match: EsportsMatch): EsportsRow => ({
  type: 'match',
  key: match.id,
  match,
});

const groupByDay = (matches: EsportsMatch[]) =>
  [...groupBy(matches, match => getLocalDayStart(match.startsAt))].flatMap(
    ([dayStart, dayMatches]): EsportsRow[] => [
      { type: 'day', key: `day/${dayStart}`, dayStart },
      ...dayMatches.map(toMatchRow),
    ],
  );

/** The schedule has live matches, then the soonest first; results have the newest first. */
export const listEsportsRows = (
  matches: readonly EsportsMatch[],
  { view, leagueId, todayStart }: RowOptions,
): EsportsRow[] => {
  const selectMatches = (state: EsportsMatch['state']) =>
    matches.filter(
      match =>
        match.state === state &&
        (leagueId === null || match.leagueId === leagueId),
    );

  if (view === 'results') {
    return groupByDay(selectMatches('completed').reverse());
  }
  // A delay can pass midnight, but a match that is unstarted a day after that was never played.
  const upcomingMatches = selectMatches('upcoming').filter(
    match => match.startsAt >= todayStart - DAY_MS,
  );
  return [
    ...selectMatches('live').map(toMatchRow),
    ...groupByDay(upcomingMatches),
  ];
};
