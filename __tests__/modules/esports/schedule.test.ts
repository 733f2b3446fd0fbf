import { esportsScheduleQuery } from '../../../src/modules/esports/api';
import {
  hasLiveOrDueMatch,
  selectStageIds,
} from '../../../src/modules/esports/schedule';
import { DAY_MS } from '../../../src/utils/time';
import { setUpHarness } from '../../support/harness';

const MATCH_COUNT = 28;

const harness = setUpHarness();

const fetchSchedule = async () =>
  esportsScheduleQuery.getFreshValue(await harness.launchSignedIn());

it('lists each match once, from four requests', async () => {
  expect((await fetchSchedule()).matches).toHaveLength(MATCH_COUNT);
  expect(await harness.findRequests('/esports-service/')).toHaveLength(4);
});

it('lists only the leagues with matches, in the player’s language', async () => {
  harness.phone.localeTags = ['id-ID'];
  const { leagues } = await fetchSchedule();

  expect(leagues.map(league => league.name)).toEqual([
    'Amerika',
    'EMEA',
    'Pasifik',
    'Tiongkok',
  ]);
});

it('loads logos over HTTPS', async () => {
  const { matches } = await fetchSchedule();

  expect(matches[0].sides[0].team.logoUrl).toMatch(
    /^https:\/\/static\.lolesports\.com\//,
  );
});

it('has no team for an undecided side', async () => {
  const { matches } = await fetchSchedule();

  expect(matches.at(-1).sides).toMatchObject([{ team: null }, { team: null }]);
});

it('is empty between seasons', async () => {
  await harness.standIn.configureAccount({
    username: 'collector',
    isEsportsOffSeason: true,
  });

  expect(await fetchSchedule()).toMatchObject({ leagues: [], matches: [] });
});

it('takes upcoming matches from the stages when their own response has none', async () => {
  await harness.standIn.overrideReply({
    urlIncludes: '/upcomingMatches',
    body: { Leagues: [], Tournaments: [], Teams: [] },
  });

  expect((await fetchSchedule()).matches).toHaveLength(MATCH_COUNT);
});

it('requests a large stage’s matches in batches', async () => {
  const MatchIDs = Array.from({ length: 120 }, (_, index) => `match-${index}`);
  await harness.standIn.overrideReply({
    urlIncludes: '/v2/stages',
    body: {
      Stages: [
        {
          Sections: [
            { Columns: [{ Cells: [{ MatchIDs }] }] },
            { Type: 'group' },
          ],
        },
      ],
    },
  });
  await fetchSchedule();

  expect(await harness.findRequests('/v2/matches')).toHaveLength(3);
});

it.each(['/v2/overview', '/v2/stages', '/v2/matches'])(
  'rejects a changed shape at %s',
  async urlIncludes => {
    await harness.standIn.setFault({ kind: 'changedShape', urlIncludes });

    await expect(fetchSchedule()).rejects.toMatchObject({ kind: 'unreadable' });
  },
);

it('selects the stages of unfinished tournaments and of each league’s latest one', () => {
  const createTournament = (leagueId, stageId, startsAt, endsAt) => ({
    leagueId,
    stageIds: [stageId],
    startsAt,
    endsAt,
  });
  const tournaments = [
    createTournament('first', 'old', 10, 20),
    createTournament('first', 'latest', 30, 40),
    createTournament('first', 'future', 200, 300),
    createTournament('second', 'running', 10, 150),
    createTournament('second', 'qualifier', 50, 60),
  ];

  expect(selectStageIds(tournaments, 100)).toEqual([
    'latest',
    'future',
    'running',
    'qualifier',
  ]);
});

it.each([
  ['a live match', true, 'live', 1],
  ['a match that is due to start', true, 'upcoming', 1],
  ['a future match', false, 'upcoming', -1],
  ['a match that was never played', false, 'upcoming', DAY_MS],
  ['a completed match', false, 'completed', 1],
] as const)('with %s, polling is %p', (_description, expected, state, now) => {
  expect(hasLiveOrDueMatch([{ state, startsAt: 0 }], now)).toBe(expected);
});
