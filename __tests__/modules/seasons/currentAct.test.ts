import { findCurrentAct } from '../../../src/modules/seasons/currentAct';

const ACTS = [
  { id: 'flagged', startsAt: 100, endsAt: 200, isActive: true },
  { id: 'next', startsAt: 210, endsAt: 300, isActive: false },
];

it.each([
  ['the flagged act while it runs', 150, 199, 'flagged'],
  ['the next act once a stored flag is outdated', 150, 210, 'next'],
  ['no act between two acts', 150, 205, undefined],
  [
    'an act that the publisher still flags after its end date',
    220,
    230,
    'flagged',
  ],
])('finds %s', (_description, fetchedAt, now, expectedId) => {
  expect(findCurrentAct(ACTS, { fetchedAt, now })?.id).toBe(expectedId);
});
