import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Price } from '../../../../components/Price';
import { Rail } from '../../../../components/Rail';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import type { ShopItem } from '../../../../modules/shop/types';
import { createThemedStyles, radii, spacing } from '../../../../theme';
import { ItemPicture } from '../../components/ItemPicture';
import { ItemPreviewSheet } from '../../components/ItemPreviewSheet';

export const AccessoryRail = ({ items }: { items: ShopItem[] }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [previewId, setPreviewId] = useState<string | null>(null);
  const previewItem = items.find(item => item.itemId === previewId);

  return (
    <>
      <Rail>
        {items.map(item => (
          <Touchable
            key={item.itemId}
            onPress={() => setPreviewId(item.itemId)}
            style={styles.tile}
          >
            <ItemPicture item={item} style={styles.picture} />
            <View>
              <Text variant="label" numberOfLines={2} style={styles.name}>
                {item.name ?? t(`common.itemKinds.${item.kind}`)}
              </Text>
              <Price
                amount={item.cost}
                currency={item.currency}
                variant="caption"
                color="text2"
              />
            </View>
          </Touchable>
        ))}
      </Rail>
      {previewItem && (
        <ItemPreviewSheet
          item={previewItem}
          onClose={() => setPreviewId(null)}
        />
      )}
    </>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minWidth: 148,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 7,
    paddingRight: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  picture: { width: 42, height: 42, borderRadius: 12 },
  name: { maxWidth: 200 },
}));
