import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Picture } from '../../../../components/Picture';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useCatalogueTable } from '../../../../modules/catalogue/hooks';
import { TABLES_BY_ITEM_KIND } from '../../../../modules/catalogue/items';
import type { SkippedItem } from '../../../../modules/loadout/types';
import { useStyles } from '../styles';

export interface SkippedItemsReport {
  title: string;
  items: SkippedItem[];
}

const SkippedItemRow = ({ kind, id, reason }: SkippedItem) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const item = useCatalogueTable(TABLES_BY_ITEM_KIND[kind]).data?.findRow(id);

  return (
    <View accessible style={styles.row}>
      <Picture uri={item?.imageUrl ?? null} style={styles.thumbnail} />
      <View style={styles.rowText}>
        <Text variant="title">{item?.name ?? t('common.unknownItem')}</Text>
        <Text variant="caption" color="warning">
          {t(`loadout.skipped.${reason}`)}
        </Text>
      </View>
    </View>
  );
};

export const SkippedItemsSheet = ({
  title,
  items,
  onClose,
}: SkippedItemsReport & { onClose(): void }) => {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen
      title={title}
      subtitle={t('loadout.skipped.count', { count: items.length })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {items.map(item => (
        <SkippedItemRow key={item.id} {...item} />
      ))}
    </Sheet>
  );
};
