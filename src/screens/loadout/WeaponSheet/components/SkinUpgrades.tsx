import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow } from '../../../../components/ChipRow';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import {
  listOwnedLevels,
  listOwnedVariants,
} from '../../../../modules/loadout/ownership';
import { selectSkin } from '../../../../modules/loadout/skinSelection';
import type {
  Gun,
  LoadoutChange,
  Ownership,
} from '../../../../modules/loadout/types';
import { getVariantLabel } from '../../../../modules/skins/names';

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
    label: t('common.level', { level: skin.levels.indexOf(level) + 1 }),
  }));
  const variants = listOwnedVariants(inventory, skin).map((variant, index) => ({
    value: variant.id,
    label: index === 0 ? t('skins.original') : getVariantLabel(variant.name),
  }));
  if (levels.length < 2 && variants.length < 2) {
    return null;
  }

  const selectUpgrade = (key: 'levelId' | 'variantId', id: string) => {
    if (id !== gun.skin[key]) {
      const selection = selectSkin(inventory, skin, { [key]: id });
      onChange({ guns: [{ weaponId: gun.weaponId, skin: selection }] });
    }
  };

  return (
    <View>
      {levels.length > 1 && (
        <ChipRow
          label={t('loadout.picker.levels')}
          options={levels}
          value={gun.skin.levelId}
          isDisabled={!isOnline}
          onChange={id => selectUpgrade('levelId', id)}
        />
      )}
      {variants.length > 1 && (
        <ChipRow
          label={t('loadout.picker.variants')}
          options={variants}
          value={gun.skin.variantId}
          isDisabled={!isOnline}
          onChange={id => selectUpgrade('variantId', id)}
        />
      )}
    </View>
  );
};
