import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow } from '../../../../components/ChipRow';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import {
  listOwnedLevels,
  listOwnedVariants,
} from '../../../../modules/loadout/ownership';
import type {
  EquippedSkin,
  Gun,
  LoadoutChange,
  Ownership,
} from '../../../../modules/loadout/types';

interface SkinUpgradesProps {
  gun: Gun;
  ownership: Ownership;
  onChange(change: LoadoutChange): void;
}

/** The owned levels and variants of the equipped skin, where there is a choice. */
export const SkinUpgrades = ({
  gun,
  ownership: { inventory, skins },
  onChange,
}: SkinUpgradesProps) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const skin = skins.find(({ id }) => id === gun.skin.skinId);
  if (!skin) {
    return null;
  }

  const levels = listOwnedLevels(inventory, skin).map(level => ({
    value: level.id,
    label: t('loadout.level', { level: skin.levels.indexOf(level) + 1 }),
  }));
  const variants = listOwnedVariants(inventory, skin).map((variant, index) => ({
    value: variant.id,
    label: index === 0 ? t('loadout.picker.baseVariant') : variant.name,
  }));
  if (levels.length < 2 && variants.length < 2) {
    return null;
  }

  const changeSkin = (ids: Partial<EquippedSkin>) =>
    onChange({
      guns: [{ weaponId: gun.weaponId, skin: { ...gun.skin, ...ids } }],
    });

  return (
    <View>
      {levels.length > 1 && (
        <ChipRow
          label={t('loadout.picker.levels')}
          options={levels}
          value={gun.skin.levelId}
          isDisabled={!isOnline}
          onChange={levelId => changeSkin({ levelId })}
        />
      )}
      {variants.length > 1 && (
        <ChipRow
          label={t('loadout.picker.variants')}
          options={variants}
          value={gun.skin.variantId}
          isDisabled={!isOnline}
          onChange={variantId => changeSkin({ variantId })}
        />
      )}
    </View>
  );
};
