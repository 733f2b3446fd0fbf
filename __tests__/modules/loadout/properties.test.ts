import fc from 'fast-check';
import { MELEE_WEAPON_ID } from '../../../src/config/itemTypes';
import { diffLoadouts, findGun } from '../../../src/modules/loadout/changes';
import { resolveChange } from '../../../src/modules/loadout/resolveChange';
import {
  loadoutDocumentSchema,
  patchRawLoadout,
} from '../../../src/modules/loadout/schema';
import {
  inventoryArbitrary,
  presetArbitrary,
  rawLoadoutArbitrary,
  SKINS,
} from './arbitraries';
import { listChangedPaths } from './listChangedPaths';

const EDITABLE_PATH_PATTERN =
  /^(Guns\.\d\.(Skin|SkinLevel|Chroma|Charm|CharmLevel|CharmInstance)|Identity\.Player(Card|Title))ID$/;

const applyPreset = (response, preset, inventory) => {
  const { raw, loadout } = loadoutDocumentSchema.parse(response);
  const { target, skippedItems } = resolveChange(loadout, preset, {
    inventory,
    skins: SKINS,
  });
  const body = patchRawLoadout(raw, diffLoadouts(loadout, target) ?? {});
  return {
    after: JSON.parse(JSON.stringify(body)),
    loadout,
    target,
    skippedItems,
  };
};

const assertForEveryWrite = assertWrite =>
  fc.assert(
    fc.property(
      rawLoadoutArbitrary,
      presetArbitrary,
      inventoryArbitrary,
      (before, preset, inventory) => {
        assertWrite({
          before,
          preset,
          inventory,
          ...applyPreset(before, preset, inventory),
        });
      },
    ),
    { numRuns: 200 },
  );

const listChangedGuns = (before, after, keys) =>
  after.Guns.filter((gun, index) =>
    keys.some(key => gun[key] !== before.Guns[index][key]),
  );

test('a write equips only an owned level and variant of that weapon', () =>
  assertForEveryWrite(({ before, after, inventory }) => {
    for (const gun of listChangedGuns(before, after, [
      'SkinLevelID',
      'ChromaID',
    ])) {
      expect(gun.SkinLevelID.split('/')[0]).toBe(gun.ID);
      expect([
        ...inventory.skinLevelIds,
        `${gun.ID}/standard/level0`,
        `${gun.ID}/standard/level1`,
      ]).toContain(gun.SkinLevelID);
      expect([...inventory.variantIds, `${gun.SkinID}/variant0`]).toContain(
        gun.ChromaID,
      );
    }
  }));

test('a write attaches only owned charm instances, and none to the melee weapon', () =>
  assertForEveryWrite(({ before, after, inventory }) => {
    for (const gun of listChangedGuns(before, after, ['CharmInstanceID'])) {
      expect(gun.ID).not.toBe(MELEE_WEAPON_ID);
      expect([...inventory.charms, {}]).toContainEqual({
        charmId: gun.CharmID,
        levelId: gun.CharmLevelID,
        instanceId: gun.CharmInstanceID,
      });
    }
  }));

test('a write equips only an owned card and title', () =>
  assertForEveryWrite(({ before, after, inventory }) => {
    expect([...inventory.cardIds, before.Identity.PlayerCardID]).toContain(
      after.Identity.PlayerCardID,
    );
    expect([...inventory.titleIds, before.Identity.PlayerTitleID]).toContain(
      after.Identity.PlayerTitleID,
    );
  }));

test('a write never holds one instance on two guns', () =>
  assertForEveryWrite(({ after }) => {
    const instanceIds = after.Guns.flatMap(gun => gun.CharmInstanceID ?? []);
    expect(instanceIds).toEqual([...new Set(instanceIds)]);
  }));

test('a write never changes the privacy settings', () =>
  assertForEveryWrite(({ before, after }) => {
    expect(after.Incognito).toBe(before.Incognito);
    expect(after.Identity.HideAccountLevel).toBe(
      before.Identity.HideAccountLevel,
    );
  }));

test('a write keeps every unknown key', () =>
  assertForEveryWrite(({ before, after }) => {
    expect(
      listChangedPaths(before, after).filter(
        path => !EDITABLE_PATH_PATTERN.test(path),
      ),
    ).toEqual([]);
  }));

test('a write keeps unparseable rows and the weapons that the preset lacks', () =>
  assertForEveryWrite(({ before, after, preset }) => {
    before.Guns.forEach((gun, index) => {
      if (gun.ChromaID === null || !findGun(preset.guns, gun.ID)) {
        expect(listChangedPaths(gun, after.Guns[index])).toEqual([]);
      }
    });
  }));

test('applying twice equals applying once', () =>
  assertForEveryWrite(({ after, preset, inventory }) => {
    expect(applyPreset(after, preset, inventory).after).toEqual(after);
  }));

test('every skin and charm of a preset is equipped or reported as skipped', () =>
  assertForEveryWrite(({ target, preset, skippedItems }) => {
    const skippedIds = skippedItems.map(item => item.id);
    for (const gun of target.guns) {
      const { skin, charm } = findGun(preset.guns, gun.weaponId) ?? gun;
      expect([gun.skin.skinId, ...skippedIds]).toContain(skin.skinId);
      if (gun.weaponId !== MELEE_WEAPON_ID) {
        expect([gun.charm?.charmId, ...skippedIds]).toContain(charm?.charmId);
      }
    }
  }));

test('the inverse of a write restores the response', () =>
  assertForEveryWrite(({ before, after, loadout, target }) => {
    const restored = patchRawLoadout(
      after,
      diffLoadouts(target, loadout) ?? {},
    );
    expect(listChangedPaths(before, restored)).toEqual([]);
  }));
