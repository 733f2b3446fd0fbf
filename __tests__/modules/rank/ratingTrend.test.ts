import { getRatingTrend } from '../../../src/modules/rank/ratingTrend';

const createUpdate = (
  [tierBefore, ratingBefore],
  [tierAfter, ratingAfter],
  earned,
  actId = 'current',
) => ({
  matchId: 'match',
  startedAt: 0,
  actId,
  tierBefore,
  ratingBefore,
  tierAfter,
  ratingAfter,
  earned,
});

test('draws a promotion as a rise across the tier boundary', () => {
  expect(getRatingTrend([createUpdate([18, 96], [19, 15], 19)])).toEqual({
    points: [1896, 1915],
    gridLines: [1900],
    changes: [19],
    totalChange: 19,
  });
});

test('adds no jump for a promotion within Immortal', () => {
  expect(getRatingTrend([createUpdate([24, 80], [25, 98], 18)]).points).toEqual(
    [2480, 2498],
  );
});

test('starts at the first rating after placements', () => {
  expect(getRatingTrend([createUpdate([0, 0], [12, 10], 0)])).toMatchObject({
    points: [1210, 1210],
    gridLines: [1200],
  });
});

test('lists the matches of the latest act only, oldest first', () => {
  const updates = [
    createUpdate([12, 30], [12, 14], -16),
    createUpdate([12, 10], [12, 30], 20),
    createUpdate([15, 50], [15, 72], 22, 'previous'),
  ];

  expect(getRatingTrend(updates).changes).toEqual([20, -16]);
});

test('is null without updates', () => {
  expect(getRatingTrend([])).toBeNull();
});
