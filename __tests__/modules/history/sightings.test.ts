import fc from 'fast-check';
import { toLocalDate, toLocalNoon } from '../../../src/modules/history/dates';
import { groupEntriesByDay } from '../../../src/modules/history/days';
import { getVisiblePrices } from '../../../src/modules/history/prices';
import {
  countSightings,
  createHistoryEntries,
  rankSightings,
} from '../../../src/modules/history/sightings';
import { DAY_MS, HOUR_MS } from '../../../src/utils/time';
import { receiveResponse } from '../../support/storefront';

const NOW = toLocalNoon('2027-01-08');

const createSnapshot = (fetchedAt, ids?) =>
  receiveResponse(null, fetchedAt, { ids }).snapshot;

const shop = {
  ...receiveResponse(null, NOW, { ids: ['revealed', 'repeated', 'new'] }),
  revealedIds: { daily: ['revealed'], nightMarket: [] },
};

test('sightings leave out the face-down offers of the current shop', () => {
  const snapshots = [shop.snapshot, createSnapshot(NOW - DAY_MS, ['repeated'])];

  const sightings = countSightings(createHistoryEntries(snapshots, shop, NOW));

  expect([...sightings]).toMatchObject([
    ['revealed', { count: 1, lastSeenAt: NOW, isInCurrentShop: true }],
    [
      'repeated',
      { count: 1, lastSeenAt: NOW - DAY_MS, isInCurrentShop: false },
    ],
  ]);
});

test('a running snapshot that the Shop has not stored is face down', () => {
  const entries = createHistoryEntries([shop.snapshot], null, NOW);

  expect(countSightings(entries).size).toBe(0);
});

test('prices leave out the face-down offers', () => {
  expect(getVisiblePrices(shop)).toEqual({ revealed: 1775 });
});

test('the ranking counts the snapshots that hold each skin, most first', () => {
  const shopsArbitrary = fc.array(
    fc.subarray([...'abcdefgh'], { minLength: 4, maxLength: 4 }),
  );
  fc.assert(
    fc.property(shopsArbitrary, idLists => {
      const snapshots = idLists.map((ids, index) =>
        createSnapshot(NOW - (index + 1) * DAY_MS, ids),
      );
      const countShops = id => idLists.filter(ids => ids.includes(id)).length;
      const expectedCounts = [...new Set(idLists.flat())]
        .map(countShops)
        .sort((first, second) => second - first);

      const ranking = rankSightings(createHistoryEntries(snapshots, null, NOW));

      expect(ranking.map(({ count }) => count)).toEqual(expectedCounts);
      expect(ranking.map(({ offer }) => countShops(offer.skinLevelId))).toEqual(
        expectedCounts,
      );
    }),
  );
});

test('two shops first fetched on one local date share a day', () => {
  const snapshots = [NOW, NOW - 3 * HOUR_MS, NOW - DAY_MS].map(time =>
    createSnapshot(time),
  );

  const days = groupEntriesByDay(createHistoryEntries(snapshots, null, NOW));

  expect(days.map(day => [day.date, day.entries.length])).toEqual([
    ['2027-01-08', 2],
    ['2027-01-07', 1],
  ]);
});

test('the local date changes at local midnight', () => {
  const midnight = new Date(2027, 0, 1).getTime();

  expect([midnight - 1, midnight].map(toLocalDate)).toEqual([
    '2026-12-31',
    '2027-01-01',
  ]);
});
