import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GradientText } from '../../../components/GradientText';
import { Picture } from '../../../components/Picture';
import { PreviewFrame } from '../../../components/PreviewFrame';
import { Price } from '../../../components/Price';
import { Sheet } from '../../../components/Sheet';
import { useCatalogueTable } from '../../../modules/catalogue/hooks';
import type { ShopItem } from '../../../modules/shop/types';
import { spacing } from '../../../theme';
import { OwnershipTag } from './OwnershipTag';

interface ItemPreviewSheetProps {
  item: ShopItem;
  onClose(): void;
}

const PlayerCardArt = ({ item }: { item: ShopItem }) => {
  const card = useCatalogueTable('cards').data?.findRow(item.itemId);
  return (
    <Picture uri={card?.tallImageUrl ?? item.imageUrl} style={styles.cardArt} />
  );
};

const PreviewArt = ({ item }: { item: ShopItem }) => {
  if (item.kind === 'card') {
    return <PlayerCardArt item={item} />;
  }
  if (item.kind === 'title' && item.name) {
    return (
      <View aria-hidden style={styles.titleArt}>
        <GradientText variant="h1" align="center">
          {item.name}
        </GradientText>
      </View>
    );
  }
  return <Picture uri={item.imageUrl} style={styles.art} />;
};

/** Open while it is mounted. */
export const ItemPreviewSheet = ({ item, onClose }: ItemPreviewSheetProps) => {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen
      title={item.name ?? t('common.unknownItem')}
      subtitle={t(`common.itemKinds.${item.kind}`)}
      onClose={onClose}
    >
      <PreviewFrame>
        <PreviewArt item={item} />
      </PreviewFrame>
      <View style={styles.footer}>
        <Price amount={item.cost} currency={item.currency} variant="h3" />
        <OwnershipTag itemId={item.itemId} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  art: { flex: 1, height: 190 },
  cardArt: { flex: 1, height: 264 },
  titleArt: { flex: 1 },
  footer: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
