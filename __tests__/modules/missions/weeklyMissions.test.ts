import fc from 'fast-check';
import { createCatalogueTable } from '../../../src/modules/catalogue/tables';
import { formatObjective } from '../../../src/modules/missions/objectiveText';
import {
  getMissionTimer,
  listWeeklyMissions,
} from '../../../src/modules/missions/weeklyMissions';

const DEFINITION = {
  id: 'mission',
  name: 'Get 50 headshots',
  isWeekly: true,
  xp: 14_400,
  target: 1,
  objectives: [{ id: 'objective', target: 50 }],
};

const listMissions = ({
  progress = 38,
  isComplete = false,
  expiresAt = null,
  definition = {},
} = {}) =>
  listWeeklyMissions(
    [
      {
        id: 'mission',
        objectives: [{ id: 'objective', progress }],
        isComplete,
        expiresAt,
      },
    ],
    createCatalogueTable([{ ...DEFINITION, ...definition }]),
    createCatalogueTable([{ id: 'objective', template: 'Land {Num} shots' }]),
  );

describe('a weekly mission', () => {
  it('takes its target from its objectives', () => {
    expect(listMissions()).toMatchObject([
      { title: 'Get 50 headshots', progress: 38, target: 50, xp: 14_400 },
    ]);
  });

  it('uses its own target when it has no objectives', () => {
    expect(
      listMissions({ definition: { target: 60, objectives: [] } })[0].target,
    ).toBe(60);
  });

  it('uses its objective’s text when it has no title', () => {
    expect(listMissions({ definition: { name: '' } })[0].title).toBe(
      'Land 50 shots',
    );
  });

  it('is full once complete', () => {
    expect(listMissions({ progress: 0, isComplete: true })[0].progress).toBe(
      50,
    );
  });

  it('never exceeds its target', () => {
    fc.assert(
      fc.property(fc.nat(), fc.boolean(), (progress, isComplete) => {
        expect(
          listMissions({ progress, isComplete })[0].progress,
        ).toBeLessThanOrEqual(50);
      }),
    );
  });

  it('keeps its progress while the catalogue lacks it', () => {
    expect(listMissions({ definition: { id: 'other' } })).toMatchObject([
      { title: null, progress: 38, target: null },
    ]);
  });
});

it('omits a mission that is not weekly', () => {
  expect(listMissions({ definition: { isWeekly: false } })).toEqual([]);
});

it.each([
  [300, 900, { kind: 'refill', remainingMs: 200 }],
  [null, 900, { kind: 'expiry', remainingMs: 800 }],
  [50, 900, { kind: 'expiry', remainingMs: 800 }],
  [50, 100, null],
  [null, null, null],
])(
  'at time 100, a refill at %p and an expiry at %p give the timer %j',
  (refillsAt, expiresAt, expected) => {
    expect(
      getMissionTimer(
        { missions: listMissions({ expiresAt }), refillsAt },
        100,
      ),
    ).toEqual(expected);
  },
);

it.each([
  ['Play {Num} {Num}|plural(one=round,other=rounds)', 1, 'Play 1 round'],
  ['Play {Num} {Num}|plural(one=round, other=rounds)', 5, 'Play 5 rounds'],
  [
    '{Num} {Num}|plural(one="kill, once",other="kills, total")',
    2,
    '2 kills, total',
  ],
  ['{Num}{Num}|plural(other=回)', 1, '1回'],
])('fills the objective template %s with %i', (template, count, expected) => {
  expect(formatObjective(template, count)).toBe(expected);
});
