import fc from 'fast-check';
import { RARITIES } from '../../../src/config/rarities';
import {
  applySkinFilters,
  DEFAULT_SKIN_FILTERS,
} from '../../../src/modules/skins/filters';

const createListing = (name, rarity, weaponId, isOwned, amount) => ({
  name,
  rarity,
  weaponId,
  isOwned,
  price: amount && { amount },
});

const SKINS = [
  createListing('A', 'select', 'knife', true, 1750),
  createListing('B', 'deluxe', 'rifle', false, 1275),
  createListing('C', 'ultra', 'rifle', true, null),
  createListing('D', 'deluxe', 'pistol', false, 1275),
];

const listNames = (skins, filters) =>
  applySkinFilters(skins, { ...DEFAULT_SKIN_FILTERS, ...filters }).map(
    skin => skin.name,
  );

test.each([
  [{ sortOrder: 'rarity' }, 'CBDA'],
  [{ sortOrder: 'name' }, 'ABCD'],
  [{ sortOrder: 'price' }, 'ABDC'],
  [{ ownership: 'owned' }, 'CA'],
  [{ ownership: 'notOwned' }, 'BD'],
  [{ rarities: ['select', 'deluxe'] }, 'BDA'],
  [{ weaponIds: ['rifle'] }, 'CB'],
  [{ weaponIds: ['rifle'], rarities: ['deluxe'] }, 'B'],
  [{ weaponIds: ['pistol'], ownership: 'owned' }, ''],
])('%j gives "%s"', (filters, expectedNames) => {
  expect(listNames(SKINS, filters).join('')).toBe(expectedNames);
});

test('sorting by rarity equals a stable sort, rarest first', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(null, ...RARITIES)), rarities => {
      const skins = rarities.map((rarity, index) => ({
        name: String(index),
        rarity,
      }));
      const expectedNames = skins
        .toSorted(
          (a, b) => RARITIES.indexOf(b.rarity) - RARITIES.indexOf(a.rarity),
        )
        .map(skin => skin.name);

      expect(listNames(skins, { sortOrder: 'rarity' })).toEqual(expectedNames);
    }),
  );
});
