import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Price } from '../../../components/Price';
import { Text } from '../../../components/Text';
import type { SkinPrice } from '../../../modules/skins/types';

interface SkinPriceLabelProps {
  price: SkinPrice;
  isLarge?: boolean;
}

export const SkinPriceLabel = ({ price, isLarge }: SkinPriceLabelProps) => {
  const { t } = useTranslation();
  return (
    <View style={isLarge ? styles.column : styles.row}>
      <Price amount={price.amount} variant={isLarge ? 'h3' : 'label'} />
      {price.isEstimate && (
        <Text variant="caption" color="text2">
          {t('skins.estimate')}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});
