import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Currency } from '../config/currencies';
import { useFormatter } from '../i18n/format';
import { spacing, useTheme, type ColorToken, type TextVariant } from '../theme';
import { CurrencyIcon } from './CurrencyIcon';
import { Text } from './Text';

interface PriceProps {
  /** Null shows a dash. */
  amount: number | null;
  currency?: Currency;
  /** The price before a discount: struck through, without the icon. */
  isStruck?: boolean;
  variant?: TextVariant;
  color?: ColorToken;
}

export const Price = ({
  amount,
  currency = 'points',
  isStruck,
  variant = isStruck ? 'caption' : 'label',
  color = isStruck ? 'text2' : 'text',
}: PriceProps) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { typography } = useTheme();
  const amountText = amount === null ? '–' : formatNumber(amount);
  const label =
    amount === null
      ? t('common.noPrice')
      : t(isStruck ? 'common.previousPrice' : 'common.price', {
          amount: amountText,
          currency: t(`common.currencies.${currency}`),
        });

  return (
    <View accessible role="group" aria-label={label} style={styles.price}>
      {!isStruck && (
        <CurrencyIcon
          currency={currency}
          size={typography[variant].fontSize}
          color={color === 'text' ? 'text2' : color}
        />
      )}
      <Text variant={variant} color={color} style={isStruck && styles.struck}>
        {amountText}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  price: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  struck: { textDecorationLine: 'line-through' },
});
