import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Price } from '../../../../components/Price';
import { Skeleton } from '../../../../components/Skeleton';
import { Text } from '../../../../components/Text';
import { CURRENCIES } from '../../../../config/currencies';
import { useWallet } from '../../../../modules/wallet/hooks';

export const Balances = () => {
  const { t } = useTranslation();
  const { data: wallet, failure } = useWallet();

  if (!wallet) {
    return failure ? (
      <Text variant="caption" color="text3">
        {t('shop.wallet.unavailable')}
      </Text>
    ) : (
      <Skeleton width={140} height={14} />
    );
  }
  return (
    <View role="group" aria-label={t('shop.wallet.title')} style={styles.row}>
      {CURRENCIES.map(currency => (
        <Price
          key={currency}
          amount={wallet[currency]}
          currency={currency}
          variant="labelSmall"
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
});
