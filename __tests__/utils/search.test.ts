import fc from 'fast-check';
import { createSearch, sortByName } from '../../src/utils/search';

const NAMES = [
  'Saqueador Fantasmá',
  "Gaia's Vengeance Vandal",
  'ヴァンダル',
  'バンド',
  'ハンド',
  'ข้าว',
  'ขาว',
];

const searchNames = createSearch(NAMES, name => name);

test.each([
  ['FANTASMA', 'Saqueador Fantasmá'],
  ['  vandal   gaia’s ', "Gaia's Vengeance Vandal"],
  ['ｖａｎｄａｌ', "Gaia's Vengeance Vandal"],
  ['ｳﾞｧﾝﾀﾞﾙ', 'ヴァンダル'],
  ['ばんど', 'バンド'],
  ['ハ', 'ハンド'],
  ['ข้าว', 'ข้าว'],
])('"%s" finds only "%s"', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test('every text finds itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(createSearch([text], item => item)(text)).toEqual([text]);
    }),
  );
});

test('sortByName ignores case and accents', () => {
  const items = ['Zorro', 'bruma', 'Ámbar'].map(name => ({ name }));

  expect(sortByName(items).map(item => item.name)).toEqual([
    'Ámbar',
    'bruma',
    'Zorro',
  ]);
});
