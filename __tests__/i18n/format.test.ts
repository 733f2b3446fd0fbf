import fc from 'fast-check';
import { getFormatter } from '../../src/i18n/format';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time';

const english = getFormatter('en');
const parseLocalTime = text => new Date(text).getTime();

test.each([
  ['en', '12,175'],
  ['id', '12.175'],
  ['pt-BR', '12.175'],
])('%s groups thousands as %s', (language, expected) => {
  expect(getFormatter(language).formatNumber(12175)).toBe(expected);
});

test.each([
  [22, '+22'],
  [-16, '−16'],
  [0, '0'],
  [-0.2, '0'],
])('formatSigned(%d) is %s', (value, expected) => {
  expect(english.formatSigned(value)).toBe(expected);
});

test('formatDecimal uses the decimal separator of the language', () => {
  expect(getFormatter('es').formatDecimal(1.2)).toBe('1,20');
});

test('formatPercent takes a ratio', () => {
  expect(english.formatPercent(0.654)).toBe('65%');
});

test('formatTime shows midnight as hour 00', () => {
  expect(english.formatTime(parseLocalTime('2027-01-07T00:05'))).toBe('00:05');
});

test.each([
  ['en', '7 Jan 2027'],
  ['th', '7 ม.ค. 2570'],
])('%s shows a date as %s', (language, expected) => {
  expect(
    getFormatter(language).formatDate(parseLocalTime('2027-01-07T12:00')),
  ).toBe(expected);
});

test.each([
  ['2027-01-01T23:59', 'Today'],
  ['2026-12-31T23:59', 'Yesterday'],
  ['2027-01-02T00:00', 'Tomorrow'],
  ['2026-12-30T23:59', 'Wednesday'],
])('just after midnight on 1 January 2027, %s is %s', (time, expected) => {
  expect(
    english.formatDayLabel(
      parseLocalTime(time),
      parseLocalTime('2027-01-01T00:01'),
    ),
  ).toBe(expected);
});

test.each([
  [3 * DAY_MS + 7 * HOUR_MS, '3d 7h'],
  [HOUR_MS - 1, '1h 0m'],
  [38 * MINUTE_MS, '38 min'],
  [1, '1 min'],
  [-HOUR_MS, '0 min'],
])('formatDuration(%d) is %s', (durationMs, expected) => {
  expect(english.formatDuration(durationMs)).toBe(expected);
});

test('formatCountdown shows the remaining seconds, rounded up and never negative', () => {
  fc.assert(
    fc.property(fc.integer({ min: -DAY_MS, max: 3 * DAY_MS }), durationMs => {
      const [, hours, minutes, seconds] = english
        .formatCountdown(durationMs)
        .match(/^(\d\d):([0-5]\d):([0-5]\d)$/)
        .map(Number);
      expect(hours * 3600 + minutes * 60 + seconds).toBe(
        Math.max(0, Math.ceil(durationMs / 1000)),
      );
    }),
  );
});
