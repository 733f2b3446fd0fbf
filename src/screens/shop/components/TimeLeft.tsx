import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useClock } from '../../../hooks/useClock';
import { useFormatter } from '../../../i18n/format';
import { spacing } from '../../../theme';

export const TimeLeft = ({ endsAt }: { endsAt: number }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const duration = useClock(now =>
    now < endsAt ? formatDuration(endsAt - now) : null,
  );

  return (
    <View
      accessible
      role="timer"
      aria-label={duration ? t('shop.timeLeft', { duration }) : t('shop.ended')}
      style={styles.row}
    >
      <Icon icon={Clock} size={14} color="text2" />
      <Text variant="caption" color="text2">
        {duration ?? t('shop.ended')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
