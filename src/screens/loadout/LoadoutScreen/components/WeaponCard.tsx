import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardFace } from '../../../../components/CardFace';
import { RarityIcon } from '../../../../components/RarityIcon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useHasShortLines } from '../../../../components/useHasShortLines';
import { useRarityName } from '../../../../components/useRarityName';
import { canHoldCharm } from '../../../../modules/loadout/charms';
import type { Gun, GunTables } from '../../../../modules/loadout/types';
import { removeWeaponName } from '../../../../modules/skins/names';
import { useGunDescription } from '../../hooks/useGunDescription';
import { styles } from '../styles';
import { CharmSlot } from './CharmSlot';

interface WeaponCardProps {
  gun: Gun;
  tables: GunTables;
  onOpen(weaponId: string): void;
}

export const WeaponCard = memo(({ gun, tables, onOpen }: WeaponCardProps) => {
  const { t } = useTranslation();
  const { weaponName, skinName, rarity, imageUrl, charm } = useGunDescription(
    gun,
    tables,
  );
  const rarityName = useRarityName(rarity);
  const hasShortLines = useHasShortLines();
  const hasCharmSlot = canHoldCharm(gun.weaponId);
  const labelParts = [
    weaponName,
    skinName,
    rarity && rarityName,
    hasCharmSlot && (charm?.name ?? t('loadout.picker.noCharm')),
  ];

  const skinRow = (
    <View style={styles.skinRow}>
      {rarity && <RarityIcon rarity={rarity} size={12} />}
      <Text
        variant="caption"
        color="text2"
        numberOfLines={1}
        style={styles.skinName}
      >
        {removeWeaponName(skinName, weaponName)}
      </Text>
    </View>
  );

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onOpen(gun.weaponId)}
      style={styles.weaponCard}
    >
      <CardFace
        rarity={rarity}
        imageUri={imageUrl}
        header={null}
        footer={
          <>
            <View style={styles.weaponText}>
              <Text variant="title" numberOfLines={2}>
                {weaponName}
              </Text>
              {!hasShortLines && skinRow}
            </View>
            {hasCharmSlot && <CharmSlot charm={charm} />}
            {hasShortLines && skinRow}
          </>
        }
      />
    </Touchable>
  );
});
