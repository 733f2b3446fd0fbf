import { createWidgetRecord } from '../../../src/modules/widget/record';

const createOffer = (name, cost, rarity = null) => ({ name, cost, rarity });

const createRecord = offers =>
  createWidgetRecord({
    language: 'en',
    accountId: 'abc',
    offers,
    resetAt: 1000,
  });

test('the best offer is the one with the highest cost', () => {
  const offers = [
    createOffer('Cheap', 875, 'ultra'),
    createOffer('Expensive', 2175, 'select'),
    createOffer('Unpriced', null, 'ultra'),
  ];

  expect(createRecord(offers)).toEqual({
    version: 1,
    resetAt: 1000,
    countdownLabel: 'Resets in',
    title: 'Expensive',
    detail: 'Best offer · 2,175',
    expiredTitle: 'New shop is ready',
    expiredDetail: 'Tap to see your offers',
    link: 'buyphase://shop?account=abc',
  });
});

test('a tie in cost goes to the higher rarity', () => {
  const offers = [
    createOffer('Unknown', 2175),
    createOffer('Premium', 2175, 'premium'),
    createOffer('Exclusive', 2175, 'exclusive'),
  ];

  expect(createRecord(offers).title).toBe('Exclusive');
});

test('a tie in cost and rarity goes to the first', () => {
  const offers = [
    createOffer('First', 1775, 'premium'),
    createOffer('Second', 1775, 'premium'),
  ];

  expect(createRecord(offers).title).toBe('First');
});

test('an offer that the catalogue lacks keeps its price', () => {
  expect(createRecord([createOffer(null, 4350)])).toMatchObject({
    title: 'Unknown item',
    detail: 'Best offer · 4,350',
  });
});

test('with no account the record asks for a sign-in', () => {
  expect(
    createWidgetRecord({
      language: 'en',
      accountId: null,
      offers: [],
      resetAt: null,
    }),
  ).toMatchObject({
    resetAt: null,
    title: 'Not signed in',
    detail: 'Tap to sign in',
    link: 'buyphase://shop',
  });
});
