import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemTile } from '../../../../components/ItemTile';
import { useRarityName } from '../../../../components/useRarityName';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import type { GunOption } from '../../../../modules/loadout/options';
import type { LoadoutChange } from '../../../../modules/loadout/types';
import { removeWeaponName } from '../../../../modules/skins/names';
import { useDevice } from '../../../../services/device/context';

interface OptionTileProps {
  option: GunOption;
  weaponName: string;
  onChange(change: LoadoutChange): void;
}

export const OptionTile = memo(
  ({ option, weaponName, onChange }: OptionTileProps) => {
    const {
      name,
      imageUrl,
      rarity = null,
      freeCount,
      isEquipped,
      change,
    } = option;
    const { t } = useTranslation();
    const device = useDevice();
    const isOnline = useIsOnline();
    const rarityName = useRarityName(rarity);
    const detail = freeCount
      ? t('loadout.picker.freeCount', { count: freeCount })
      : rarity && rarityName;
    const subtitle = isEquipped ? t('loadout.equipped') : detail;

    const handlePress = () => {
      if (!isEquipped) {
        device.triggerHaptic('light');
        onChange({ guns: [change] });
      }
    };

    return (
      <ItemTile
        variant={change.skin ? 'weapon' : 'item'}
        title={change.skin ? removeWeaponName(name, weaponName) : name}
        subtitle={subtitle ?? undefined}
        aria-label={subtitle ? `${name}, ${subtitle}` : name}
        imageUri={imageUrl}
        rarity={rarity}
        isSelected={isEquipped}
        isDisabled={!isOnline}
        onPress={handlePress}
      />
    );
  },
);
