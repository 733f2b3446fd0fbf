import { scheduleRetry } from '../../../src/modules/matches/pendingMatches';
import { Failure } from '../../../src/services/failure';
import { DAY_MS } from '../../../src/utils/time';

const NOW = Date.UTC(2026, 0, 15);
const notFound = new Failure('notFound', 'Status 404');
const match = {
  id: 'match',
  startedAt: 0,
  queueId: 'competitive',
  failureCount: 15,
  retryAt: NOW,
};

jest.useFakeTimers({ now: NOW });

test('a match that is still not found after 15 attempts is removed', () => {
  expect(scheduleRetry(match, notFound)).toBeNull();
});

test('an unreadable match stays pending and is retried daily', () => {
  expect(
    scheduleRetry(match, new Failure('unreadable', 'Unexpected response')),
  ).toMatchObject({ retryAt: NOW + DAY_MS });
});

test('a retry before the scheduled time is not counted', () => {
  const scheduledMatch = { ...match, retryAt: NOW + 1 };

  expect(scheduleRetry(scheduledMatch, notFound)).toBe(scheduledMatch);
});
