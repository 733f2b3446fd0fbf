import {
  getVariantLabel,
  removeWeaponName,
} from '../../../src/modules/skins/names';
import { getUpgradeKind } from '../../../src/modules/skins/upgrades';
import { parseCapturedRows } from '../../support/capturedCatalogue';
import { describeWithCaptures } from '../../support/captures';

test.each([
  ['Sunsworn Rifle', 'Rifle', 'Sunsworn'],
  ['Fusil Solar', 'Fusil', 'Solar'],
  ['Sunsworn Axe', 'Melee', 'Sunsworn Axe'],
  ['Rifleman', 'Rifle', 'Rifleman'],
  ['Melee', 'Melee', 'Melee'],
  ['Sunsworn Rifle', '', 'Sunsworn Rifle'],
])(
  '"%s" without the weapon name "%s" is "%s"',
  (skinName, weaponName, expectedName) => {
    expect(removeWeaponName(skinName, weaponName)).toBe(expectedName);
  },
);

test.each([
  ['Sunsworn Rifle Level 4 (Variant 1 Red)', 'Variant 1 Red'],
  ['ライフル （バリエーション1 レッド）', 'バリエーション1 レッド'],
  ['Sunsworn Rifle Red', 'Sunsworn Rifle Red'],
])('the variant "%s" is labelled "%s"', (variantName, expectedLabel) => {
  expect(getVariantLabel(variantName)).toBe(expectedLabel);
});

test.each([
  [null, 0, 'Base'],
  ['Finisher', 3, 'Finisher'],
  [null, 2, 'Other'],
  ['AddedInALaterPatch', 1, 'Other'],
])(
  'the upgrade %s at level index %i is of kind %s',
  (upgrade, levelIndex, expectedKind) => {
    expect(getUpgradeKind(upgrade, levelIndex)).toBe(expectedKind);
  },
);

describeWithCaptures('the recorded catalogue', () => {
  test.each(['weapons', 'weapons.zh-CN'])(
    'every upgrade in %s has a translation',
    fileName => {
      const untranslatedLevels = parseCapturedRows('skinDetails', fileName)
        .flatMap(detail => detail.levels)
        .filter(
          ({ upgrade }) => upgrade && getUpgradeKind(upgrade, 1) === 'Other',
        );

      expect(untranslatedLevels).toEqual([]);
    },
  );
});
