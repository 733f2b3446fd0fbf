import { createRange, getCyclic, sumBy } from '../utils/collections';
import { createRandom, createUuid } from '../utils/random';
import { getAccessories } from './accessories';
import { CURRENCY_IDS } from './ids';
import { getSkins } from './skins';
import { PASS_THEME } from './themes';

const CHAPTER_COUNT = 11;
const CHAPTER_LENGTH = 5;

/** The XP that each level costs: 50 regular levels, then the epilogue. */
const LEVEL_COSTS = [
  0,
  ...createRange(49).map(index => 2000 + 750 * index),
  ...createRange(CHAPTER_LENGTH).map(() => 36_500),
];

export const PASS_LEVEL_COUNT = LEVEL_COSTS.length;

export const getPassId = (actId: string) => createUuid('pass', actId);

export const getTotalXpForLevel = (level: number) =>
  sumBy(LEVEL_COSTS.slice(0, level), cost => cost);

/** The XP of an account that is 60% of the way from `level` to the next. */
export const getInitialPassXp = (level: number) =>
  getTotalXpForLevel(level) + Math.round((LEVEL_COSTS[level] ?? 0) * 0.6);

export const getLevelForTotalXp = (totalXp: number) =>
  LEVEL_COSTS.filter((_, index) => getTotalXpForLevel(index + 1) <= totalXp)
    .length;

export const createPassChapters = (actId: string) => {
  const random = createRandom('pass', actId);
  const { charm, card, spray, title, flex } = getAccessories();
  const rewardPools: [type: string, { grantId: string }[]][] = [
    [
      'EquippableSkinLevel',
      getSkins().filter(skin => skin.theme === PASS_THEME),
    ],
    ['Spray', spray],
    ['Currency', [{ grantId: CURRENCY_IDS.radianite }]],
    ['Title', title],
    ['Totem', flex],
    ['PlayerCard', card],
    ['EquippableCharmLevel', charm],
  ];
  const poolOffset = random.nextInteger(0, 1000);
  const createReward = (rewardIndex: number) => {
    const [type, pool] = getCyclic(rewardPools, rewardIndex);
    // A prime stride visits distinct items of every pool.
    const itemIndex =
      poolOffset + Math.floor(rewardIndex / rewardPools.length) * 23;
    return {
      type,
      uuid: getCyclic(pool, itemIndex).grantId,
      amount: 1,
      isHighlighted: false,
    };
  };

  return createRange(CHAPTER_COUNT).map(chapterIndex => {
    const isEpilogue = chapterIndex === CHAPTER_COUNT - 1;
    const firstLevelIndex = chapterIndex * CHAPTER_LENGTH;
    return {
      isEpilogue,
      levels: LEVEL_COSTS.slice(
        firstLevelIndex,
        firstLevelIndex + CHAPTER_LENGTH,
      ).map((xp, index) => ({
        reward: createReward(firstLevelIndex + index),
        xp,
        vpCost: 300,
        isPurchasableWithVP: !isEpilogue,
      })),
      freeRewards: isEpilogue
        ? null
        : [createReward(PASS_LEVEL_COUNT + chapterIndex)],
    };
  });
};
