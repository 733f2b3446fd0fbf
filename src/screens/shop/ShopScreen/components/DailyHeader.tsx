import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../components/Text';
import { useClock } from '../../../../hooks/useClock';
import { useRevealedCount } from '../../../../modules/shop/hooks';
import type { Offer, Snapshot } from '../../../../modules/shop/types';
import { spacing } from '../../../../theme';
import { Balances } from './Balances';
import { Countdown } from './Countdown';

const RevealProgress = ({ offers }: { offers: Offer[] }) => {
  const { t } = useTranslation();
  const revealed = useRevealedCount('daily', offers);
  return (
    <Text variant="caption" color="text2" align="right" style={styles.progress}>
      {t('shop.daily.progress', { revealed, total: offers.length })}
    </Text>
  );
};

export const DailyHeader = ({ snapshot }: { snapshot: Snapshot }) => {
  const { t } = useTranslation();
  const hasEnded = useClock(now => snapshot.nextResetAt <= now);

  return (
    <View>
      <View style={styles.labelRow}>
        <Text variant="label" color={hasEnded ? 'warning' : 'text2'}>
          {t(hasEnded ? 'shop.daily.ended' : 'shop.daily.newOffersIn')}
        </Text>
        <Balances />
      </View>
      <View style={styles.countdownRow}>
        <Countdown nextResetAt={snapshot.nextResetAt} />
        <RevealProgress offers={snapshot.offers} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  countdownRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
  progress: { flex: 1, marginBottom: 6 },
});
