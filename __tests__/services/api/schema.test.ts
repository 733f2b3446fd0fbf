import { z } from 'zod';
import {
  createListSchema,
  isoTimeSchema,
  mediaUrlSchema,
} from '../../../src/services/api/schema';

const numbersSchema = createListSchema(z.number());

test('an invalid list item is dropped', () => {
  expect(numbersSchema.parse([1, 'two', 3])).toEqual([1, 3]);
});

test('a null list is empty', () => {
  expect(numbersSchema.parse(null)).toEqual([]);
});

test('a list of only invalid items is an error', () => {
  expect(numbersSchema.safeParse(['one']).success).toBe(false);
});

test.each([
  [
    'https://media.valorant-api.com/a.png',
    'https://media.valorant-api.com/a.png',
  ],
  ['http://static.lolesports.com/a.png', 'https://static.lolesports.com/a.png'],
  ['https://media.valorant-api.com.example.test/a.png', null],
  ['https://media.valorant-api.com@example.test/a.png', null],
  ['file:///a.png', null],
])('the media URL %s becomes %s', (url, expectedUrl) => {
  expect(mediaUrlSchema.parse(url)).toBe(expectedUrl);
});

test.each([
  ['2026-07-01T10:00:00.123456789Z', Date.UTC(2026, 6, 1, 10, 0, 0, 123)],
  ['0001-01-01T00:00:00Z', null],
  ['not a date', null],
])('the time %s becomes %s', (text, expectedTime) => {
  expect(isoTimeSchema.parse(text)).toBe(expectedTime);
});
