import fc from 'fast-check';
import { getNextReminderTime } from '../../../src/modules/alerts/reminder';
import { DAY_MS, SECOND_MS } from '../../../src/utils/time';

const timestamp = fc.integer({
  min: Date.UTC(2020, 0),
  max: Date.UTC(2040, 0),
});

test('the next reminder is in the future, within a day', () => {
  fc.assert(
    fc.property(timestamp, timestamp, (resetAt, now) => {
      const delayMs = getNextReminderTime(resetAt, now) - now;
      expect(delayMs).toBeGreaterThan(0);
      expect(delayMs).toBeLessThanOrEqual(DAY_MS);
    }),
  );
});

test.each([-2, 0, 2])(
  'a past reset that is off by %d seconds gives the same time of day',
  errorSeconds => {
    const resetAt = Date.parse('2027-01-02T00:00Z') + errorSeconds * SECOND_MS;

    expect(getNextReminderTime(resetAt, Date.parse('2027-01-07T12:00Z'))).toBe(
      Date.parse('2027-01-08T00:01Z'),
    );
  },
);
