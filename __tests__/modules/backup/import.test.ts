import { importBackup } from '../../../src/modules/backup/importBackup';
import { getPresetsStore } from '../../../src/store/presets.store';
import { setUpHarness } from '../../support/harness';
import {
  createAccountBackup,
  createBackup,
  createId,
  createPreset,
  importAccount,
  importText,
} from './fixtures';

const harness = setUpHarness();
let scope;

const copyStores = () => structuredClone(harness.phone.stores);

const readPresetNames = async () =>
  (await getPresetsStore(scope).load()).map(preset => preset.name);

const createWishlist = (firstIndex: number, length: number) =>
  Array.from({ length }, (_, index) => ({
    skinId: createId(firstIndex + index),
    addedAt: 1,
  }));

beforeEach(async () => {
  scope = await harness.launchSignedIn();
});

test('the report counts what was added', async () => {
  expect(await importAccount(harness, scope)).toEqual({
    addedCounts: { snapshots: 2, wishlist: 1, presets: 1, matches: 1 },
    skippedPresetCount: 0,
  });
});

test('importing twice changes nothing', async () => {
  await importAccount(harness, scope);
  const expectedStores = copyStores();

  const { addedCounts } = await importAccount(harness, scope);

  expect(Object.values(addedCounts)).toEqual([0, 0, 0, 0]);
  expect(harness.phone.stores).toEqual(expectedStores);
});

test('an entry that a file repeats is added once', async () => {
  const account = createAccountBackup();
  const doubledLists = ['snapshots', 'wishlist', 'presets', 'matches'].map(
    key => [key, [...account[key], ...account[key]]],
  );

  const { addedCounts } = await importAccount(
    harness,
    scope,
    Object.fromEntries(doubledLists),
  );

  expect(addedCounts).toEqual({
    snapshots: 2,
    wishlist: 1,
    presets: 1,
    matches: 1,
  });
});

test('an account that is not signed in is named and not stored', async () => {
  const identity = { id: createId(9), gameName: 'Tiny Anvil', tag: '777' };
  const text = JSON.stringify(createBackup([createAccountBackup(identity)]));
  const expectedStores = copyStores();

  const reports = await importText(harness, scope.services, text);

  expect(reports).toEqual([{ ...identity, result: null }]);
  expect(harness.phone.stores).toEqual(expectedStores);
});

test('a file over 100 MB is refused unread', async () => {
  const readText = jest.fn();
  harness.phone.fileToPick = { sizeBytes: 100_000_001, readText };

  await expect(importBackup(scope.services)).rejects.toMatchObject({
    problem: 'tooLarge',
  });
  expect(readText).not.toHaveBeenCalled();
});

test('a file over 100 MB is refused when its provider reports no size', async () => {
  await expect(
    importText(harness, scope.services, ' '.repeat(100_000_001)),
  ).rejects.toMatchObject({ problem: 'tooLarge' });
});

test('a dismissed picker is not an error', async () => {
  expect(await importBackup(scope.services)).toBeNull();
});

test('a record that would exceed 1 MB once merged stops the import before any write', async () => {
  const other = await harness.signIn(scope.services, 'immortal');
  await importAccount(harness, scope, { wishlist: createWishlist(0, 10_000) });
  const expectedStores = copyStores();
  const backup = createBackup([
    createAccountBackup({ id: other.accountId }),
    createAccountBackup({ wishlist: createWishlist(10_000, 10_000) }),
  ]);

  await expect(
    importText(harness, scope.services, JSON.stringify(backup)),
  ).rejects.toMatchObject({ problem: 'recordTooLarge', location: 'wishlist' });
  expect(harness.phone.stores).toEqual(expectedStores);
});

describe('presets', () => {
  const importPresets = presets => importAccount(harness, scope, { presets });

  test('a stored preset keeps its name', async () => {
    await importPresets([createPreset(1, 'Renamed')]);

    await importPresets([createPreset(1, 'Eco')]);

    expect(await readPresetNames()).toEqual(['Renamed']);
  });

  test('a preset with the same name and loadout is a duplicate', async () => {
    const preset = createPreset(1, 'Eco');

    await importPresets([preset, { ...preset, id: createId(2), name: 'ECO' }]);

    expect(await readPresetNames()).toEqual(['Eco']);
  });

  test('a different preset with a taken name is numbered within the length limit', async () => {
    const name = 'x'.repeat(30);

    await importPresets([createPreset(2, name), createPreset(1, name)]);

    expect(await readPresetNames()).toEqual([name, `${'x'.repeat(26)} (2)`]);
  });

  test('presets past the limit are reported as skipped', async () => {
    const presets = Array.from({ length: 53 }, (_, index) =>
      createPreset(index),
    );

    expect(await importPresets(presets)).toMatchObject({
      addedCounts: { presets: 50 },
      skippedPresetCount: 3,
    });
  });
});
