import fc from 'fast-check';
import {
  advanceCursor,
  getNextIndex,
} from '../../../src/modules/matches/cursor';
import { INITIAL_CURSOR } from '../../../src/store/matches.store';

const PAGE_SIZE = 3;

const stepArbitrary = fc.record({
  newItemCount: fc.oneof(fc.constant(0), fc.nat(8)),
  expiredItemCount: fc.nat(2),
  page: fc.constantFrom('first', 'next'),
});

test('every listed item is read, however reads interleave with new and expired items', () => {
  fc.assert(
    fc.property(
      fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
      steps => {
        let items: number[] = [];
        let time = 0;
        let cursor = INITIAL_CURSOR;
        const readItems = new Set<number>();
        const readPage = (startIndex: number) => {
          const startTimes = items.slice(startIndex, startIndex + PAGE_SIZE);
          startTimes.forEach(item => readItems.add(item));
          const isLast = startIndex + PAGE_SIZE >= items.length;
          cursor = advanceCursor(cursor, { startIndex, startTimes, isLast });
        };

        for (const { newItemCount, expiredItemCount, page } of steps) {
          const newItems = Array.from({ length: newItemCount }, () => ++time);
          items = [
            ...newItems.reverse(),
            ...items.slice(0, items.length - expiredItemCount),
          ];
          readPage(page === 'first' ? 0 : (getNextIndex(cursor) ?? 0));
        }
        readPage(0);
        while (getNextIndex(cursor) !== null) {
          readPage(getNextIndex(cursor));
        }

        expect(items.filter(item => !readItems.has(item))).toEqual([]);
      },
    ),
    { numRuns: 1000 },
  );
});

describe('with unread items', () => {
  const cursor = advanceCursor(INITIAL_CURSOR, {
    startIndex: 0,
    startTimes: [9, 8, 7],
    isLast: false,
  });

  test('a page that does not follow the cursor is ignored', () => {
    expect(
      advanceCursor(cursor, {
        startIndex: 6,
        startTimes: [3, 2, 1],
        isLast: true,
      }),
    ).toBe(cursor);
  });

  test('an empty first page does not mark them as read', () => {
    expect(
      advanceCursor(cursor, { startIndex: 0, startTimes: [], isLast: true }),
    ).toBe(cursor);
  });
});
