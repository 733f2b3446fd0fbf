import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ItemTile } from '../../../components/ItemTile';
import { useRarityName } from '../../../components/useRarityName';
import { removeWeaponName } from '../../../modules/skins/names';
import type { SkinListing } from '../../../modules/skins/types';
import { useIsWishlisted } from '../../../modules/wishlist/hooks';
import { spacing } from '../../../theme';

interface SkinTileProps {
  skin: SkinListing;
  hasOwnedMark: boolean;
}

export const SkinTile = memo(({ skin, hasOwnedMark }: SkinTileProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWishlisted = useIsWishlisted(skin.id);
  const labelParts = [
    skin.name,
    useRarityName(skin.rarity),
    hasOwnedMark && t('common.owned'),
    isWishlisted && t('skins.wishlist.added'),
  ];

  return (
    <View style={styles.cell}>
      <ItemTile
        variant="weapon"
        title={removeWeaponName(skin.name, skin.weaponName)}
        subtitle={skin.weaponName}
        imageUri={skin.imageUrl}
        rarity={skin.rarity}
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('SkinDetail', { skinId: skin.id })}
      />
      <View style={styles.marks}>
        {hasOwnedMark && (
          <Icon icon={CircleCheck} size={16} color="win" fillOpacity={0.16} />
        )}
        {isWishlisted && (
          <Icon icon={Star} size={16} color="accent" fillOpacity={1} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  marks: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
});
