import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemTile } from '../../../../components/ItemTile';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import type { GunOption } from '../../../../modules/loadout/options';
import type { LoadoutChange } from '../../../../modules/loadout/types';
import { useDevice } from '../../../../services/device/context';

interface OptionTileProps {
  option: GunOption;
  onChange(change: LoadoutChange): void;
}

export const OptionTile = memo(({ option, onChange }: OptionTileProps) => {
  const { name, imageUrl, rarity, freeCount, isEquipped, change } = option;
  const { t } = useTranslation();
  const device = useDevice();
  const isOnline = useIsOnline();
  const availability = freeCount
    ? t('loadout.picker.freeCount', { count: freeCount })
    : undefined;

  const handlePress = () => {
    if (!isEquipped) {
      device.triggerHaptic('light');
      onChange({ guns: [change] });
    }
  };

  return (
    <ItemTile
      variant={change.skin ? 'weapon' : 'item'}
      title={name}
      subtitle={isEquipped ? t('loadout.equipped') : availability}
      imageUri={imageUrl}
      rarity={rarity}
      isSelected={isEquipped}
      isDisabled={!isOnline}
      onPress={handlePress}
    />
  );
});
