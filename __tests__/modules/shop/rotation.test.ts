import fc from 'fast-check';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../src/utils/time';
import {
  createCost,
  createRawOffer,
  receiveResponse,
} from '../../support/storefront';

const MIDNIGHT = Date.UTC(2027, 1, 1);
const FIRST_FETCH_AT = MIDNIGHT - HOUR_MS;

const createNightMarketSections = remainingSeconds => ({
  BonusStore: {
    BonusStoreOffers: [
      {
        Offer: createRawOffer('n'),
        DiscountPercent: 20,
        DiscountCosts: createCost(1420),
      },
    ],
    BonusStoreRemainingDurationInSeconds: remainingSeconds,
  },
});

/** Its daily offers end at `MIDNIGHT`, and its night market an hour later. */
const revealedShop = {
  ...receiveResponse(null, FIRST_FETCH_AT, {
    sections: createNightMarketSections(7200),
  }),
  revealedIds: { daily: ['a'], nightMarket: ['n'] },
};

test('reset times either side of midnight give one snapshot id', () => {
  const ids = [340, -495].map(
    errorMs => receiveResponse(null, FIRST_FETCH_AT + errorMs).snapshot.id,
  );

  expect(ids).toEqual([MIDNIGHT, MIDNIGHT]);
});

test('a refetch keeps the snapshot, whatever the reset time', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 288 }),
      fc.integer({ min: -3000, max: 3000 }),
      (fiveMinuteCount, errorMs) => {
        const options = { remainingSeconds: fiveMinuteCount * 300 };
        const shop = receiveResponse(null, MIDNIGHT, options);

        expect(
          receiveResponse(shop, MIDNIGHT + errorMs, options).snapshot,
        ).toEqual(shop.snapshot);
      },
    ),
  );
});

test('the old offers with no time left are never a new snapshot', () => {
  fc.assert(
    fc.property(
      fc.nat(2 * DAY_MS),
      fc.integer({ min: -999, max: 0 }),
      (overdueMs, remainingSeconds) => {
        const shop = receiveResponse(revealedShop, MIDNIGHT + overdueMs, {
          remainingSeconds,
        });

        expect(shop.snapshot).toEqual(revealedShop.snapshot);
        expect(shop.revealedIds.daily).toEqual(['a']);
      },
    ),
  );
});

test('a daily rotation resets the daily reveals only, even for a repeated skin', () => {
  const shop = receiveResponse(revealedShop, MIDNIGHT, {
    remainingSeconds: DAY_MS / SECOND_MS,
    sections: createNightMarketSections(3600),
  });

  expect(shop.snapshot.id).toBe(MIDNIGHT + DAY_MS);
  expect(shop.revealedIds).toEqual({ daily: [], nightMarket: ['n'] });
});

test('the next night market starts face down', () => {
  const shop = receiveResponse(revealedShop, MIDNIGHT + 60 * DAY_MS, {
    sections: createNightMarketSections(3600),
  });

  expect(shop.revealedIds.nightMarket).toEqual([]);
});

test('an absent night market has ended', () => {
  expect(receiveResponse(revealedShop, FIRST_FETCH_AT)).toMatchObject({
    nightMarket: null,
    isPartial: false,
  });
});

test('an unreadable night market keeps the stored one and is reported', () => {
  const sections = { BonusStore: { BonusStoreOffers: 'changed' } };

  expect(receiveResponse(revealedShop, FIRST_FETCH_AT, { sections })).toEqual({
    ...revealedShop,
    isPartial: true,
  });
});
