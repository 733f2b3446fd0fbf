import fc from 'fast-check';
import {
  countMatchesNeeded,
  findRankGoal,
  getRankUpPlan,
  getTypicalGain,
  parseGain,
  stepGain,
} from '../../../src/modules/rank/calculator';

const THRESHOLDS = [
  { tier: 25, rr: 90 },
  { tier: 27, rr: 450 },
];

test.each([
  ['1', 1],
  ['50', 50],
  [' 20 ', 20],
  ['+20', 20],
  ['17.5', 17.5],
  ['17,5', 17.5],
  ['17,', 17],
  ['２０', 20],
  ['１７．５', 17.5],
])('parses "%s" as %d', (text, expected) => {
  expect(parseGain(text)).toBe(expected);
});

test.each(['', ' ', '0', '0,9', '50.1', '-5', '1e1', '0x10', '2 0', '1,2,3'])(
  'rejects "%s"',
  text => {
    expect(parseGain(text)).toBeNull();
  },
);

test.each([
  [17.5, 1, 18],
  [17.5, -1, 17],
  [50, 1, 50],
  [1, -1, 1],
] as const)('steps %d by %d to %d', (gain, direction, expected) => {
  expect(stepGain(gain, direction)).toBe(expected);
});

test('counts the fewest matches that cover the missing RR', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 500 }),
      fc.integer({ min: 10, max: 500 }),
      (missingRr, gainInTenths) => {
        expect(countMatchesNeeded(missingRr, gainInTenths / 10)).toBe(
          Math.ceil((missingRr * 10) / gainInTenths),
        );
      },
    ),
    { examples: [[21, 14]] },
  );
});

test('needs one match at exactly 100 RR', () => {
  expect(countMatchesNeeded(0, 20)).toBe(1);
});

test.each([
  [19, 40, { kind: 'reachable', goalTier: 20, missingRr: 60 }],
  [24, 40, { kind: 'reachable', goalTier: 25, missingRr: 50 }],
  [26, 312, { kind: 'reachable', goalTier: 27, missingRr: 138 }],
  [26, 480, { kind: 'thresholdMet' }],
  [25, 120, { kind: 'noThreshold' }],
  [27, 901, { kind: 'radiant' }],
  [0, 0, { kind: 'unranked' }],
])('plans from tier %d at %d RR', (tier, rr, expected) => {
  expect(getRankUpPlan({ tier, rr }, findRankGoal(tier, THRESHOLDS))).toEqual(
    expected,
  );
});

test('starts at the mean gain of the wins, without defeats and draws', () => {
  expect(getTypicalGain([22, -16, 3, 26].map(earned => ({ earned })))).toBe(24);
});

test('starts at 20 without a win', () => {
  expect(getTypicalGain([{ earned: -16 }])).toBe(20);
});
