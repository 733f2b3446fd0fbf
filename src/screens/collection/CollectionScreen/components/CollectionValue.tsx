import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CurrencyIcon } from '../../../../components/CurrencyIcon';
import { GradientText } from '../../../../components/GradientText';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../i18n/format';
import type { Collection } from '../../../../modules/collection/types';
import { spacing } from '../../../../theme';
import { RarityBreakdown } from './RarityBreakdown';

export const CollectionValue = ({ collection }: { collection: Collection }) => {
  const { t } = useTranslation();
  const amount = useFormatter().formatNumber(collection.estimatedValue);

  return (
    <View>
      <Text variant="label" color="text2" align="center">
        {t('collection.estimatedValue')}
      </Text>
      <View
        accessible
        role="group"
        aria-label={t('common.price', {
          amount,
          currency: t('common.currencies.points'),
        })}
        style={styles.amount}
      >
        <CurrencyIcon currency="points" size={30} color="accent" />
        <GradientText>{amount}</GradientText>
      </View>
      <Text variant="caption" color="text3" align="center">
        {t('collection.valueNote')}
      </Text>
      {collection.hasUnknownSkins && (
        <Text variant="caption" color="warning" align="center">
          {t('collection.unknownSkinsNote')}
        </Text>
      )}
      {collection.skins.length > 0 && (
        <RarityBreakdown rarityCounts={collection.rarityCounts} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  amount: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
