import { TEST_LOGINS } from '../client/logins';
import type { StandInState } from '../state/StandInState';
import { createRange, getOrCreate } from '../utils/collections';
import { createRandom, createUuid } from '../utils/random';
import { getAccessories } from '../world/accessories';
import { getPlayerName } from '../world/players';
import {
  fromRatingPoints,
  IMMORTAL_TIER,
  TOP_TIER_THRESHOLDS,
  toRatingPoints,
} from '../world/ranks';

const GENERATED_PLAYER_COUNT = 1200;

const createRow = (puuid: string, rr: number, isAnonymized = false) => {
  const random = createRandom('leaderboard', puuid);
  const { gameName, tag } = getPlayerName(puuid);
  return {
    PlayerCardID: random.pickOne(getAccessories().card).id,
    TitleID: random.pickOne(getAccessories().title).id,
    IsBanned: false,
    IsAnonymized: isAnonymized,
    ...(isAnonymized
      ? { puuid: '', gameName: '', tagLine: '' }
      : { puuid, gameName, tagLine: tag }),
    rankedRating: rr,
    numberOfWins: random.nextInteger(20, 45) + Math.floor(rr / 12),
    competitiveTier: fromRatingPoints(
      toRatingPoints({ tier: IMMORTAL_TIER, rr }),
    ).tier,
  };
};

const generatedRowsByRegion = new Map<string, ReturnType<typeof createRow>[]>();

const generateRows = (region: string) =>
  createRange(GENERATED_PLAYER_COUNT).map(index =>
    createRow(
      createUuid('leaderboard', region, index),
      Math.round(1050 * Math.exp(-index / 220)),
      index % 15 === 5,
    ),
  );

/** Every row of a region, best first. A test login appears from Immortal on. */
export const listLeaderboardRows = (state: StandInState, region: string) => {
  const loginRows = TEST_LOGINS.filter(login => login.region === region)
    .map(login => state.getAccount(login.puuid))
    .filter(({ config }) => config.tier >= IMMORTAL_TIER)
    .map(({ puuid, config }) => createRow(puuid, config.rr));

  return [
    ...loginRows,
    ...getOrCreate(generatedRowsByRegion, region, () => generateRows(region)),
  ]
    .sort((first, second) => second.rankedRating - first.rankedRating)
    .map((row, index) => ({ ...row, leaderboardRank: index + 1 }));
};

export const createTierDetails = (rows: { competitiveTier: number }[]) =>
  Object.fromEntries(
    TOP_TIER_THRESHOLDS.map(({ tier, rr }) => {
      const startingIndex =
        rows.findIndex(row => row.competitiveTier === tier) + 1;
      return [
        tier,
        {
          rankedRatingThreshold: rr,
          startingPage: Math.ceil(startingIndex / 10),
          startingIndex,
        },
      ];
    }),
  );
