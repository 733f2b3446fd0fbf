import fc from 'fast-check';
import { decodeFile } from '../../../dev/tools/decode/decodeFile';
import {
  getLeaderboardOptions,
  getTopPageQuery,
} from '../../../src/modules/leaderboard/api';
import { leaderboardPageSchema } from '../../../src/modules/leaderboard/schema';
import {
  filterEntries,
  parsePlayerSearch,
} from '../../../src/modules/leaderboard/search';
import { describeWithCaptures, getCapturePath } from '../../support/captures';
import { setUpHarness } from '../../support/harness';

const ANONYMOUS_PAGE = {
  totalPlayers: 1,
  Players: [
    {
      puuid: 'id',
      gameName: 'Secret',
      tagLine: 'EUW',
      IsAnonymized: true,
      leaderboardRank: 1,
      rankedRating: 900,
      numberOfWins: 80,
      competitiveTier: 27,
    },
  ],
};

const harness = setUpHarness();

const fetchEntries = async (scope, region, name = '') => {
  const { pages } = await scope.queryClient.fetchInfiniteQuery({
    ...getLeaderboardOptions(scope, region, name),
    pages: Infinity,
  });
  return pages.flatMap(page => page.entries);
};

test('pages to the end without losing or repeating a position', async () => {
  const entries = await fetchEntries(await harness.launchSignedIn(), 'kr');
  const rows = await harness.standIn.getLeaderboard({ region: 'kr' });

  expect(entries.map(entry => entry.position)).toEqual(
    rows.map(row => row.leaderboardRank),
  );
});

test('sends a typed name as one query value', async () => {
  await fetchEntries(await harness.launchSignedIn(), 'eu', 'ñ &size=1?');
  const [request] = await harness.findRequests('/leaderboards/');

  expect(new URL(request.url).searchParams.get('query')).toBe('ñ &size=1?');
});

test('stores the first page, and not the results of a search', async () => {
  const scope = await harness.launchSignedIn();
  await scope.queryClient.fetchInfiniteQuery(
    getLeaderboardOptions(scope, 'kr', ''),
  );
  await fetchEntries(scope, 'kr', 'Tiny Anvil');

  const relaunched = await harness.relaunchAs();
  const stored = await relaunched.queryClient.fetchQuery(
    getTopPageQuery('kr').getReadOptions(relaunched),
  );
  expect(stored.value.entries).toHaveLength(100);
});

test('drops the name of an anonymous player even when it is sent', () => {
  expect(
    leaderboardPageSchema.parse(ANONYMOUS_PAGE).entries[0].player,
  ).toBeNull();
});

test('leaves anonymous players out of a search', () => {
  const { entries } = leaderboardPageSchema.parse(ANONYMOUS_PAGE);

  expect(filterEntries(entries, parsePlayerSearch('Secret'))).toEqual([]);
});

test.each([
  'Tiny Anvil#777',
  ' Tiny Anvil # 777 ',
  'Ｔｉｎｙ\u3000Ａｎｖｉｌ＃７７７',
])('splits "%s" into name and tag', text => {
  expect(parsePlayerSearch(text)).toEqual({ name: 'Tiny Anvil', tag: '777' });
});

test('never includes the tag in the name', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (name, tag) => {
      expect(parsePlayerSearch(`${name}#${tag}`).name).toBe(
        parsePlayerSearch(name).name,
      );
    }),
  );
});

describeWithCaptures('captures', () => {
  test('decodes the leaderboard and its thresholds', () => {
    expect(
      decodeFile(
        'leaderboard',
        getCapturePath('publisher/leaderboard/top-ten-2023-06.json'),
      ),
    ).toEqual({
      totalCount: 16002,
      entries: expect.arrayContaining([
        expect.objectContaining({
          position: 1,
          tier: 27,
          rr: 1143,
          winCount: 139,
        }),
      ]),
      thresholds: [
        { tier: 24, rr: 0 },
        { tier: 25, rr: 90 },
        { tier: 26, rr: 200 },
        { tier: 27, rr: 450 },
      ],
    });
  });
});
