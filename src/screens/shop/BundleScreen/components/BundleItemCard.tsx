import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import type { BundleItem } from '../../../../modules/shop/types';
import { useIsWishlisted } from '../../../../modules/wishlist/hooks';
import { spacing } from '../../../../theme';
import { ItemPicture } from '../../components/ItemPicture';
import { OFFER_CARD_HEIGHT, OfferFace } from '../../components/OfferFace';
import { OwnershipTag } from '../../components/OwnershipTag';
import { SalePrice } from '../../components/SalePrice';

interface BundleItemCardProps {
  item: BundleItem;
  /** Not called for a skin, which opens its own screen. */
  onPreview(item: BundleItem): void;
}

export const BundleItemCard = ({ item, onPreview }: BundleItemCardProps) => {
  const { t } = useTranslation();
  const isWishlisted = useIsWishlisted(item.catalogueId);

  if (item.kind === 'skin') {
    return (
      <View style={styles.cell}>
        <OfferFace
          offer={{ ...item, skinLevelId: item.itemId }}
          isWishlisted={isWishlisted}
        />
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPreview(item)} style={styles.cell}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <Text variant="labelSmall" color="text2">
            {t(`common.itemKinds.${item.kind}`)}
          </Text>
          {item.quantity > 1 && (
            <Text variant="labelSmall" color="text2">
              ×{item.quantity}
            </Text>
          )}
        </View>
        <ItemPicture item={item} style={styles.picture} />
        <Text variant="label" numberOfLines={2}>
          {item.name ?? t('common.unknownItem')}
        </Text>
        <View style={styles.row}>
          <SalePrice
            price={item.discountPrice}
            basePrice={item.cost}
            currency={item.currency}
          />
          <OwnershipTag itemId={item.itemId} />
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minHeight: OFFER_CARD_HEIGHT },
  card: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  row: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  picture: { flexGrow: 1, minHeight: 64 },
});
