import { createCatalogueTable } from '../../../src/modules/catalogue/tables';
import { listCharmOptions } from '../../../src/modules/loadout/options';
import { resolveChange } from '../../../src/modules/loadout/resolveChange';
import type { EquippedCharm } from '../../../src/modules/loadout/types';
import { createCharm, EMPTY_INVENTORY } from './arbitraries';

const cat = createCharm('cat');
const secondCat = createCharm('cat', 1);
const gem = createCharm('gem');

const createLoadout = (charmsByWeapon: Record<string, EquippedCharm>) => ({
  version: 1,
  guns: Object.entries(charmsByWeapon).map(([weaponId, charm]) => ({
    weaponId,
    skin: { skinId: 'skin', levelId: 'level', variantId: 'variant' },
    charm,
  })),
  cardId: 'card',
  titleId: 'title',
  reservedInstanceIds: [],
});

test.each([
  {
    name: 'two guns exchange their charms',
    owned: [cat, gem],
    equipped: { rifle: cat, smg: gem },
    preset: { rifle: gem, smg: cat },
    expected: { rifle: gem, smg: cat },
  },
  {
    name: 'the saved instance is used when it is free',
    owned: [cat, secondCat],
    equipped: { rifle: null },
    preset: { rifle: secondCat },
    expected: { rifle: secondCat },
  },
  {
    name: 'another instance is used when a newer weapon has the saved one',
    owned: [cat, secondCat],
    equipped: { rifle: null, newer: cat },
    preset: { rifle: cat },
    expected: { rifle: secondCat, newer: cat },
  },
  {
    name: 'a charm whose only instance is on a newer weapon is skipped',
    owned: [cat, gem],
    equipped: { rifle: gem, newer: cat },
    preset: { rifle: cat },
    expected: { rifle: gem, newer: cat },
    skippedItems: [{ kind: 'charm', id: 'cat', reason: 'inUse' }],
  },
  {
    name: 'an unowned charm is reported once, and both guns keep theirs',
    owned: [gem],
    equipped: { rifle: gem, smg: null },
    preset: { rifle: cat, smg: secondCat },
    expected: { rifle: gem, smg: null },
    skippedItems: [{ kind: 'charm', id: 'cat', reason: 'notOwned' }],
  },
  {
    name: 'a refunded charm stays on its gun',
    owned: [],
    equipped: { rifle: cat },
    preset: { rifle: cat },
    expected: { rifle: cat },
  },
])('$name', ({ owned, equipped, preset, expected, skippedItems = [] }) => {
  const ownership = {
    inventory: { ...EMPTY_INVENTORY, charms: owned },
    skins: [],
  };
  expect(
    resolveChange(createLoadout(equipped), createLoadout(preset), ownership),
  ).toEqual({ target: createLoadout(expected), skippedItems });
});

test('the picker offers the equipped charm and known charms with a free instance', () => {
  const bolt = createCharm('bolt');
  const loadout = createLoadout({ rifle: gem, smg: cat, pistol: bolt });
  const charms = [cat, secondCat, gem, bolt, createCharm('unknown')];
  const table = createCatalogueTable(
    [cat, gem, bolt].map(({ charmId, levelId }) => ({
      id: charmId,
      name: charmId,
      imageUrl: null,
      levelIds: [levelId],
    })),
  );

  expect(
    listCharmOptions(
      loadout.guns[0],
      loadout,
      { ...EMPTY_INVENTORY, charms },
      table,
    ),
  ).toMatchObject([
    {
      name: 'cat',
      isEquipped: false,
      freeCount: 1,
      change: { weaponId: 'rifle', charm: secondCat },
    },
    { name: 'gem', isEquipped: true, freeCount: 0 },
  ]);
});
