import { inventoryQuery } from '../../../src/modules/inventory/api';
import { loadoutQuery } from '../../../src/modules/loadout/api';
import { BLANK_TITLE_ID } from '../../../src/modules/loadout/defaultItems';
import { editLoadout } from '../../../src/modules/loadout/editQueue';
import { getLoadoutUndoStore } from '../../../src/store/loadoutUndo.store';
import { setUpHarness } from '../../support/harness';
import { listChangedPaths, listCharmPaths } from './listChangedPaths';
import { setUpEditing, username } from './setUpEditing';

const harness = setUpHarness();

const listWrittenPaths = async () =>
  (await harness.standIn.getLoadoutWrites()).map(write =>
    listChangedPaths(write.previousLoadout, write.loadout),
  );

test('a charm swap keeps the sprays, the privacy settings and a weapon that the catalogue lacks', async () => {
  await harness.standIn.configureAccount({
    username,
    hasUnknownWeapon: true,
    isIncognito: true,
    hidesAccountLevel: true,
  });
  const { equipCharm, getServerLoadout } = await setUpEditing(harness);

  await equipCharm(0, 'Live Wire');

  expect(await listWrittenPaths()).toEqual([listCharmPaths(0)]);
  expect((await getServerLoadout()).ActiveExpressions).toHaveLength(4);
});

test('a refunded skin that is still equipped is neither changed nor reported', async () => {
  const { loadout, equipCharm, applyChange } = await setUpEditing(harness);
  await harness.standIn.revokeItem({
    username,
    itemId: loadout.guns[0].skin.skinId,
    staysEquipped: true,
  });

  await equipCharm(0, 'Live Wire');
  const { skippedItems } = await applyChange(loadout);

  expect(skippedItems).toEqual([]);
  expect(await listWrittenPaths()).toEqual([
    listCharmPaths(0),
    listCharmPaths(0),
  ]);
});

test('an item revoked since the inventory was fetched is not written', async () => {
  const { scope, findItem, equipCharm } = await setUpEditing(harness);
  const { id } = findItem('charm', 'Live Wire');
  await inventoryQuery.getFreshValue(scope);
  await harness.standIn.revokeItem({ username, itemId: id });

  expect(await equipCharm(0, 'Live Wire')).toEqual({
    skippedItems: [{ kind: 'charm', id, reason: 'notOwned' }],
    undoChange: null,
  });
  expect(await listWrittenPaths()).toEqual([]);
});

test('an owned level and variant are equipped', async () => {
  const { equipSkin, getServerLoadout } = await setUpEditing(harness);

  const { skin } = await equipSkin('Sunsworn Rifle', 4, 2);

  expect((await getServerLoadout()).Guns[0]).toMatchObject({
    SkinID: skin.skinId,
    SkinLevelID: skin.levelId,
    ChromaID: skin.variantId,
  });
});

test('a locked variant of an owned skin is not written', async () => {
  const { equipSkin } = await setUpEditing(harness);

  const { skippedItems } = await equipSkin('Sunsworn Sniper', 1, 1);

  expect(skippedItems).toMatchObject([{ kind: 'skin', reason: 'locked' }]);
  expect(await listWrittenPaths()).toEqual([]);
});

test('a change that is already in effect is not written', async () => {
  const { loadout, applyChange } = await setUpEditing(harness);

  await applyChange({ cardId: loadout.cardId });

  expect(await listWrittenPaths()).toEqual([]);
});

test('undo reverts only the last change, and cannot be undone', async () => {
  const { scope, equipCharm, applyChange, getServerLoadout } =
    await setUpEditing(harness);
  await equipCharm(0, 'Live Wire');
  const expected = await getServerLoadout();
  await applyChange({ titleId: BLANK_TITLE_ID });
  const undoStore = getLoadoutUndoStore(scope);

  await editLoadout(scope, {
    change: undoStore.getState().change,
    isUndo: true,
  });

  expect(listChangedPaths(expected, await getServerLoadout())).toEqual([
    'Version',
  ]);
  expect(undoStore.getState()).toBeNull();
});

test('after a relaunch, the stored loadout has the last write and can be edited', async () => {
  const { loadout, applyChange } = await setUpEditing(harness);
  await applyChange({ titleId: BLANK_TITLE_ID });
  const scope = await harness.relaunchAs(username);

  const stored = await scope.queryClient.fetchQuery(
    loadoutQuery.getReadOptions(scope),
  );
  await editLoadout(scope, { change: { titleId: loadout.titleId } });

  expect(stored.value.titleId).toBe(BLANK_TITLE_ID);
  expect(await listWrittenPaths()).toEqual([
    ['Identity.PlayerTitleID'],
    ['Identity.PlayerTitleID'],
  ]);
});
