import { groupBy } from '../../utils/collections';
import { HOUR_MS } from '../../utils/time';
import { LEAGUE_IDS } from './leagues';
import type { Fixture, Overview, Tournament } from './schema';
import type { EsportsMatch, EsportsSide } from './types';

const MAX_START_DELAY_MS = 6 * HOUR_MS;

/** The stages of every unfinished tournament, and of each league's most recently started one. */
export const selectStageIds = (tournaments: Tournament[], now: number) =>
  [...groupBy(tournaments, ({ leagueId }) => leagueId).values()]
    .flatMap(leagueTournaments => {
      const latestStart = Math.max(
        ...leagueTournaments
          .map(({ startsAt }) => startsAt)
          .filter(startsAt => startsAt <= now),
      );
      return leagueTournaments.filter(
        ({ startsAt, endsAt }) =>
          startsAt >= latestStart || (endsAt ?? 0) > now,
      );
    })
    .flatMap(tournament => tournament.stageIds);

/** Joins fixtures with their league and teams. Of two fixtures with one id, the later in the list wins. */
export const createSchedule = (overview: Overview, fixtures: Fixture[]) => {
  const leaguesById = new Map(
    overview.leagues.map(league => [league.id, league]),
  );
  const teamsById = new Map(
    overview.teams.map(({ id, ...team }) => [id, team]),
  );
  const fixturesById = new Map(fixtures.map(fixture => [fixture.id, fixture]));

  const createSide = (
    participant: Fixture['participants'][number] | undefined,
  ): EsportsSide => ({
    team: teamsById.get(participant?.teamId ?? '') ?? null,
    mapWinCount: participant?.mapWinCount ?? 0,
    isWinner: participant?.isWinner ?? false,
  });

  const matches = [...fixturesById.values()]
    .map(({ participants, ...fixture }): EsportsMatch => ({
      ...fixture,
      leagueName: leaguesById.get(fixture.leagueId)?.name ?? '',
      sides: [createSide(participants[0]), createSide(participants[1])],
    }))
    .sort((first, second) => first.startsAt - second.startsAt);

  const leagues = LEAGUE_IDS.filter(id =>
    matches.some(match => match.leagueId === id),
  ).flatMap(id => leaguesById.get(id) ?? []);

  return { leagues, matches };
};

export const hasLiveOrDueMatch = (
  matches: readonly Pick<EsportsMatch, 'state' | 'startsAt'>[],
  now: number,
) =>
  matches.some(({ state, startsAt }) =>
    state === 'upcoming'
      ? startsAt <= now && now < startsAt + MAX_START_DELAY_MS
      : state === 'live',
  );
