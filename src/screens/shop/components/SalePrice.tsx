import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Price } from '../../../components/Price';
import { Text } from '../../../components/Text';
import type { Currency } from '../../../config/currencies';

interface SalePriceProps {
  price: number | null;
  /** Struck through beside `price` when they differ. */
  basePrice: number | null;
  currency?: Currency;
}

export const SalePrice = ({ price, basePrice, currency }: SalePriceProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {price === 0 ? (
        <Text variant="label" color="win">
          {t('common.free')}
        </Text>
      ) : (
        <Price amount={price} currency={currency} />
      )}
      {basePrice !== null && basePrice !== price && (
        <Price amount={basePrice} currency={currency} isStruck />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});
