import type { Skin } from '../../../src/modules/catalogue/types';
import { entitlementsSchema } from '../../../src/modules/inventory/schema';
import { listLockedIds } from '../../../src/modules/skins/ownership';
import {
  getInitialPick,
  pickLevel,
  pickVariant,
  resolvePick,
} from '../../../src/modules/skins/pick';

const createOption = (id, hasClip) => ({
  id,
  name: id,
  imageUrl: `${id}.png`,
  videoUrl: hasClip ? `${id}.mp4` : null,
  upgrade: null,
});

const SKIN = { levelIds: ['level1', 'level2', 'level3'] } as Skin;
const DETAIL = {
  id: 'skin',
  levels: [
    createOption('level1', false),
    createOption('level2', true),
    createOption('level3', false),
  ],
  variants: [
    createOption('original', true),
    createOption('red', true),
    createOption('blue', false),
  ],
};

test.each([
  [0, 0, 'level1.png', null],
  [1, 0, 'level2.png', 'level2.mp4'],
  [2, 0, 'level3.png', 'original.mp4'],
  [2, 1, 'red.png', 'red.mp4'],
  [2, 2, 'blue.png', null],
])(
  'level index %i with variant index %i shows %s and plays %s',
  (levelIndex, variantIndex, imageUrl, videoUrl) => {
    expect(resolvePick(DETAIL, { levelIndex, variantIndex })).toMatchObject({
      imageUrl,
      videoUrl,
    });
  },
);

test('picking a variant selects the top level', () => {
  expect(pickVariant(SKIN, 1)).toEqual({ levelIndex: 2, variantIndex: 1 });
});

test('picking a lower level returns to the original colors', () => {
  expect(pickLevel(pickVariant(SKIN, 1), 0)).toEqual({
    levelIndex: 0,
    variantIndex: 0,
  });
});

test('picking the selected level keeps the variant', () => {
  expect(pickLevel(pickVariant(SKIN, 1), 2).variantIndex).toBe(1);
});

test('the initial pick is the highest unlocked level', () => {
  expect(getInitialPick(SKIN, []).levelIndex).toBe(2);
  expect(getInitialPick(SKIN, ['level3', 'red']).levelIndex).toBe(1);
});

test('the original variant is unlocked although entitlements never list it', () => {
  const inventory = {
    ...entitlementsSchema.parse({ EntitlementsByTypes: [] }),
    skinLevelIds: ['level1', 'level2'],
    variantIds: ['red'],
  };

  expect(listLockedIds(DETAIL, inventory)).toEqual(['level3', 'blue']);
});
