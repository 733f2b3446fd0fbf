import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Price } from '../../../components/Price';
import { Text } from '../../../components/Text';
import type { SkinPrice } from '../../../modules/skins/types';
import type { TextVariant } from '../../../theme';

interface SkinPriceLabelProps {
  price: SkinPrice;
  variant?: TextVariant;
}

export const SkinPriceLabel = ({ price, variant }: SkinPriceLabelProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <Price amount={price.amount} variant={variant} />
      {price.isEstimate && (
        <Text variant="caption" color="text2">
          {t('skins.estimate')}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});
