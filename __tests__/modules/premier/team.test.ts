import {
  getOpponentQuery,
  premierTeamQuery,
} from '../../../src/modules/premier/api';
import { setUpHarness } from '../../support/harness';

const PLAYER_PATH = '/premier/v2/players/';
const ROSTER_PATH = '/premier/v2/rosters/';
const NOT_FOUND = { status: 404, body: { errorCode: 'RESOURCE_NOT_FOUND' } };
const SEASON = {
  id: 'season',
  isEnrolled: true,
  division: 3,
  points: 0,
  wins: 0,
  gamesPlayed: 0,
};

const harness = setUpHarness();

const fetchTeamWith = async override => {
  const scope = await harness.launchSignedIn('premier');
  await harness.standIn.overrideReply(override);
  return premierTeamQuery.getFreshValue(scope);
};

const fetchSeason = async season =>
  (
    await fetchTeamWith({
      urlIncludes: ROSTER_PATH,
      body: { name: 'Team', tag: 'TAG', members: [], season },
    })
  ).season;

it('stores the team for the next launch', async () => {
  await premierTeamQuery.getFreshValue(await harness.launchSignedIn('premier'));
  const scope = await harness.relaunchAs('premier');

  const stored = await scope.queryClient.fetchQuery(
    premierTeamQuery.getReadOptions(scope),
  );

  expect(stored.value).toMatchObject({
    name: 'Late Buses',
    season: { name: 'Stage 2', divisionName: 'Advanced 3', matchCount: 5 },
  });
});

it('lists the newest match first', async () => {
  const { season } = await premierTeamQuery.getFreshValue(
    await harness.launchSignedIn('premier'),
  );
  const history = await harness.standIn.getMatches({
    username: 'premier',
    count: 100,
  });
  const expected = history
    .filter(match => match.queueId === 'premier')
    .map(({ id, outcome }) => ({ id, outcome }));

  expect(season.matches).toMatchObject(expected);
});

it('names an opponent', async () => {
  const scope = await harness.launchSignedIn('premier');
  const { season } = await premierTeamQuery.getFreshValue(scope);

  expect(
    await getOpponentQuery(season.matches.at(-1).opponentId).getFreshValue(
      scope,
    ),
  ).toEqual({ name: 'Soft Boiled', tag: 'EGG' });
});

it.each([
  ['a 404', NOT_FOUND],
  ['an absent id', { body: {} }],
  ['an empty id', { body: { rosterId: '' } }],
  [
    'an all-zero id',
    { body: { rosterId: '00000000-0000-0000-0000-000000000000' } },
  ],
])('takes %s as no team', async (_description, reply) => {
  const body = { puuid: 'player', ...reply.body };

  expect(
    await fetchTeamWith({ urlIncludes: PLAYER_PATH, ...reply, body }),
  ).toBeNull();
});

it.each([PLAYER_PATH, ROSTER_PATH])(
  'rejects a changed shape at %s',
  async urlIncludes => {
    await expect(
      fetchTeamWith({ urlIncludes, body: { Payload: {} } }),
    ).rejects.toMatchObject({ kind: 'unreadable' });
  },
);

it('keeps the division number when the season request fails', async () => {
  const { season } = await fetchTeamWith({
    urlIncludes: '/premier-seasons/',
    ...NOT_FOUND,
  });

  expect(season).toMatchObject({
    division: 13,
    divisionName: null,
    name: null,
  });
});

it.each([null, { isEnrolled: false }])(
  'takes the season %j as not enrolled',
  async season => {
    expect(await fetchSeason(season)).toBeNull();
  },
);

it('accepts a season without matches or tournaments', async () => {
  expect(await fetchSeason(SEASON)).toMatchObject({
    matches: [],
    tournaments: [],
  });
});

it('keeps a match with an unknown outcome and no opponent or points', async () => {
  const { matches } = await fetchSeason({
    ...SEASON,
    matches: { first: { matchId: 'bye', startTime: 1, outcome: 'bye' } },
  });

  expect(matches).toEqual([
    {
      id: 'bye',
      startsAt: 1,
      outcome: null,
      opponentId: null,
      earnedPoints: null,
    },
  ]);
});

it('reads a tournament’s start time as seconds', async () => {
  const { tournaments } = await fetchSeason({
    ...SEASON,
    tournaments: {
      cup: { tournamentId: 'cup', placement: 2, startTime: 1_800_000_000 },
    },
  });

  expect(tournaments).toMatchObject([
    { placement: 2, startsAt: 1_800_000_000_000 },
  ]);
});
