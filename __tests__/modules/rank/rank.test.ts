import { decodeFile } from '../../../dev/tools/decode/decodeFile';
import { ownRankQuery } from '../../../src/modules/rank/api';
import { rankHistorySchema } from '../../../src/modules/rank/schema';
import { summarizeRank } from '../../../src/modules/rank/summarizeRank';
import { getDivision, normalizeTier } from '../../../src/modules/rank/tiers';
import { parseResponse } from '../../../src/services/api/schema';
import {
  describeWithCaptures,
  getCapturePath,
  readCapture,
} from '../../support/captures';
import { setUpHarness } from '../../support/harness';

const EPISODE_4_ACT_ID = '573f53ac-41a5-3a7d-d9ce-d6a6298e5704';

const harness = setUpHarness();

const parseHistory = tiersByActId =>
  parseResponse(rankHistorySchema, {
    QueueSkills: {
      competitive: {
        SeasonalInfoBySeasonID: Object.fromEntries(
          Object.entries(tiersByActId).map(([actId, tier]) => [
            actId,
            { CompetitiveTier: tier, RankedRating: 30 },
          ]),
        ),
      },
    },
  });

test.each([
  [
    'a peak in the middle of an act',
    'collector',
    { tier: 19, rr: 40, peakTier: 21 },
  ],
  ['a rating above 100', 'immortal', { tier: 26, rr: 312 }],
  ['placements', 'placements', { tier: 0, placementMatchesLeft: 2 }],
  ['an account that never played', 'newcomer', { tier: 0, peakActId: null }],
] as const)('reads %s', async (_name, username, expected) => {
  const scope = await harness.launchSignedIn(username);

  expect(await ownRankQuery.getFreshValue(scope)).toMatchObject(expected);
});

test('keeps the rank when the latest match was unranked', async () => {
  const scope = await harness.launchSignedIn();
  await harness.standIn.finishMatch({
    username: 'collector',
    queueId: 'unrated',
  });

  expect(await ownRankQuery.getFreshValue(scope)).toMatchObject({
    tier: 19,
    rr: 40,
  });
});

test('is unranked in an act without a record', () => {
  expect(
    summarizeRank(parseHistory({ previous: 15 }), 'current'),
  ).toMatchObject({
    tier: 0,
    rr: 0,
    peakTier: 15,
    peakActId: 'previous',
  });
});

test('ranks Immortal on the old table above Ascendant on the current one', () => {
  const history = parseHistory({ [EPISODE_4_ACT_ID]: 21, current: 23 });

  expect(summarizeRank(history, 'current')).toMatchObject({
    tier: 23,
    peakTier: 24,
    peakActId: EPISODE_4_ACT_ID,
  });
});

test('rejects a response of another shape instead of reading it as unranked', () => {
  expect(() => parseResponse(rankHistorySchema, {})).toThrow('QueueSkills');
});

describeWithCaptures('captures', () => {
  test.each([
    ['bronze-2022-05', 7, 27, 7],
    ['latest-update-unranked-2021-07', 0, 0, 8],
    ['platinum-2026-07', 16, 15, 18],
    ['radiant-old-table-2022-02', 27, 901, 27],
    ['unranked-placements-2022-05', 0, 0, 0],
  ])('decodes %s', (name, tier, rr, peakTier) => {
    expect(
      decodeFile('mmr', getCapturePath(`publisher/mmr/${name}.json`)),
    ).toMatchObject({ tier, rr, peakTier });
  });

  test('converts exactly the acts that started before June 2022', () => {
    const acts = readCapture('catalogue/seasons.json').data.filter(
      season => season.type,
    );

    expect(acts.filter(act => normalizeTier(21, act.uuid) === 24)).toEqual(
      acts.filter(act => act.startTime < '2022-06'),
    );
  });

  test('divides the tiers as the current rank table does', () => {
    const { tiers } = readCapture('catalogue/competitivetiers.json').data.at(
      -1,
    );

    for (const { tier, tierName } of tiers.slice(3, -1)) {
      const { name, step } = getDivision(tier);
      expect(`${name} ${step}`).toBe(tierName.toLowerCase());
    }
  });
});
