import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardFrame } from '../../../../components/CardFrame';
import { ItemArt } from '../../../../components/ItemArt';
import { RarityTag } from '../../../../components/RarityTag';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import type { SkinSighting } from '../../../../modules/history/types';
import type { WishlistEntry } from '../../../../modules/wishlist/types';
import { spacing } from '../../../../theme';
import { OwnedTag } from '../../../shared/OwnedTag';
import { SkinPriceLabel } from '../../components/SkinPriceLabel';
import { useSightingText } from '../../hooks/useSightingText';
import { RemoveButton } from './RemoveButton';

interface WishlistRowProps {
  entry: WishlistEntry;
  sightings: ReadonlyMap<string, SkinSighting> | undefined;
}

export const ROW_HEIGHT = 108;

export const WishlistRow = memo(({ entry, sightings }: WishlistRowProps) => {
  const { item, skin, isInCurrentShop } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sightingText = useSightingText(skin, sightings);
  const name = skin?.name ?? t('common.unknownItem');
  const rarity = skin?.rarity ?? null;

  return (
    <View>
      <Touchable
        onPress={() =>
          navigation.navigate('SkinDetail', { skinId: item.skinId })
        }
      >
        <CardFrame rarity={rarity} isHighlighted={isInCurrentShop}>
          <View style={styles.row}>
            <ItemArt
              isTilted
              uri={skin?.imageUrl ?? null}
              rarity={rarity}
              style={styles.art}
            />
            <View style={styles.details}>
              <RarityTag rarity={rarity} variant="plain" />
              <Text variant="title" style={styles.name}>
                {name}
              </Text>
              {skin?.isOwned ? (
                <OwnedTag />
              ) : (
                skin?.price && <SkinPriceLabel price={skin.price} />
              )}
              <Text
                variant="caption"
                color={isInCurrentShop ? 'accent' : 'text2'}
              >
                {sightingText}
              </Text>
            </View>
          </View>
        </CardFrame>
      </Touchable>
      <RemoveButton item={item} name={name} style={styles.removeButton} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
  },
  art: { width: '34%', height: 76 },
  details: { flex: 1, gap: 2 },
  name: { marginRight: spacing.lg },
  removeButton: { position: 'absolute', top: 2, right: 2 },
});
