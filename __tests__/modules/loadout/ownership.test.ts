import { getSkinAvailability } from '../../../src/modules/loadout/ownership';
import { EMPTY_INVENTORY, SKINS } from './arbitraries';

const inventory = {
  ...EMPTY_INVENTORY,
  skinLevelIds: [
    'rifle/red/level0',
    'smg/red/level0',
    'rifle/uncatalogued/level0',
  ],
};

test.each([
  ['rifle/standard', 'level0', 'variant0', 'owned'],
  ['rifle/red', 'level0', 'variant0', 'owned'],
  ['rifle/red', 'level1', 'variant0', 'locked'],
  ['rifle/red', 'level0', 'variant1', 'locked'],
  ['rifle/blue', 'level0', 'variant0', 'notOwned'],
  ['smg/red', 'level0', 'variant0', 'notOwned'],
  ['rifle/uncatalogued', 'level0', 'variant0', 'owned'],
  ['rifle/uncatalogued', 'level1', 'variant0', 'notOwned'],
])('on the rifle, %s at %s in %s is %s', (skinId, level, variant, expected) => {
  const skin = {
    skinId,
    levelId: `${skinId}/${level}`,
    variantId: `${skinId}/${variant}`,
  };
  expect(getSkinAvailability({ inventory, skins: SKINS }, 'rifle', skin)).toBe(
    expected,
  );
});
