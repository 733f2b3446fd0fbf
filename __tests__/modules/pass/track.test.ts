import fc from 'fast-check';
import { countDaysLeft, listPaceGoals } from '../../../src/modules/pass/pace';
import {
  getPassState,
  selectNearbyRewards,
} from '../../../src/modules/pass/passState';
import { sumBy } from '../../../src/utils/collections';
import { DAY_MS } from '../../../src/utils/time';

const TOTAL_XP = 1000;

const createChapter = (costs: number[], isEpilogue = false) => ({
  isEpilogue,
  levels: costs.map(xp => ({
    xp,
    reward: { kind: 'charm' as const, itemId: `charm-${xp}` },
  })),
  freeRewards: isEpilogue ? [] : [{ kind: 'title' as const, itemId: 'title' }],
});

const createPass = (level: number, xpIntoLevel = 0, ownedIds?: string[]) =>
  getPassState({
    act: { id: 'act', startsAt: 0, endsAt: DAY_MS, isActive: true },
    definitions: [
      {
        id: 'pass',
        name: '',
        actId: 'act',
        chapters: [
          createChapter([0, 100, 200]),
          createChapter([300, 400], true),
        ],
      },
    ],
    contracts: {
      progress: [{ contractId: 'pass', level, xpIntoLevel }],
      missions: [],
      refillsAt: null,
    },
    ownedIds: ownedIds && new Set(ownedIds),
  }).pass;

const passArbitrary = fc
  .tuple(fc.nat(7), fc.nat(500))
  .map(([level, xpIntoLevel]) => createPass(level, xpIntoLevel));

describe('the reward track', () => {
  it.each([
    ['a bought pass', ['pass'], 'earned'],
    ['only the item owned', ['charm-0'], 'earned'],
    ['nothing owned', [], 'needsPremium'],
    ['an unknown inventory', undefined, 'reached'],
  ])(
    'sets the status of a reached paid reward with %s',
    (_description, ownedIds, expected) => {
      expect(createPass(1, 0, ownedIds).chapters[0].rewards[0].status).toBe(
        expected,
      );
    },
  );

  it.each([
    [2, 'upcoming'],
    [3, 'earned'],
  ])(
    'at level %i has the three-level chapter’s free reward %s',
    (level, status) => {
      expect(createPass(level, 0, []).chapters[0].rewards.at(-1)).toMatchObject(
        { isFree: true, level: 3, status },
      );
    },
  );

  it('moves to the next chapter when one is complete', () => {
    expect(createPass(3).currentChapter).toMatchObject({
      number: 2,
      earnedXp: 0,
    });
  });

  it('splits the total XP into earned and remaining', () => {
    fc.assert(
      fc.property(passArbitrary, ({ chapters }) => {
        const { remainingXp } = chapters.at(-1).rewards.at(-1);
        expect(remainingXp).toBeGreaterThanOrEqual(0);
        expect(sumBy(chapters, chapter => chapter.earnedXp) + remainingXp).toBe(
          TOTAL_XP,
        );
      }),
    );
  });

  it('has the featured reward among the first three when collapsed', () => {
    fc.assert(
      fc.property(passArbitrary, pass => {
        expect(selectNearbyRewards(pass).slice(0, 3)).toContain(
          pass.featuredReward,
        );
      }),
    );
  });
});

describe('the pace', () => {
  it.each([
    [2 * DAY_MS, 2],
    [2 * DAY_MS + 1, 3],
    [1, 1],
    [0, null],
    [null, null],
  ])('counts an end at %p ms as %p days left', (endsAt, expected) => {
    expect(countDaysLeft(endsAt, 0)).toBe(expected);
  });

  it('has a goal without the epilogue and one with it, rounded up', () => {
    expect(listPaceGoals(createPass(2, 50).chapters, 4)).toMatchObject([
      { level: 3, includesEpilogue: false, remainingXp: 150, dailyXp: 38 },
      { level: 5, includesEpilogue: true, remainingXp: 850, dailyXp: 213 },
    ]);
  });

  it('omits a goal that is reached', () => {
    expect(listPaceGoals(createPass(3).chapters, 1)).toMatchObject([
      { level: 5, dailyXp: 700 },
    ]);
  });
});
