import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollList } from '../../../../components/ScrollList';
import { SectionHeader } from '../../../../components/SectionHeader';
import type { Bundle, BundleItem } from '../../../../modules/shop/types';
import { spacing } from '../../../../theme';
import { BundleCard } from '../../components/BundleCard';
import { ItemPreviewSheet } from '../../components/ItemPreviewSheet';
import { BundleItemCard } from './BundleItemCard';

export const BundleItemList = ({ bundle }: { bundle: Bundle }) => {
  const { t } = useTranslation();
  const [previewItem, setPreviewItem] = useState<BundleItem | null>(null);

  const renderItem = useCallback(
    ({ item }: { item: BundleItem }) => (
      <BundleItemCard item={item} onPreview={setPreviewItem} />
    ),
    [],
  );

  return (
    <>
      <ScrollList
        data={bundle.items}
        renderItem={renderItem}
        numColumns={2}
        gap={spacing.gutter}
        header={
          <>
            <BundleCard bundle={bundle} />
            <SectionHeader
              title={t('shop.bundles.itemCount', {
                count: bundle.items.length,
              })}
              caption={t(
                bundle.isWholesaleOnly
                  ? 'shop.bundles.wholesaleOnly'
                  : 'shop.bundles.priceNote',
              )}
            />
          </>
        }
      />
      {previewItem && (
        <ItemPreviewSheet
          item={previewItem}
          onClose={() => setPreviewItem(null)}
        />
      )}
    </>
  );
};
