import { useIsFocused } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glass } from '../../../../components/Glass';
import { GradientText } from '../../../../components/GradientText';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { useIsNarrowScreen } from '../../../../components/useIsNarrowScreen';
import { useClock } from '../../../../hooks/useClock';
import { useFormatter } from '../../../../i18n/format';
import { MIN_TARGET_SIZE, spacing } from '../../../../theme';

interface CountdownProps {
  nextResetAt: number;
}

const useCountdown = (nextResetAt: number) => {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatter();
  // The Shop stays mounted under other tabs and screens.
  const isPaused = !useIsFocused();
  const time = useClock(now => formatCountdown(nextResetAt - now), {
    isPaused,
  });
  return { time, label: t('shop.daily.countdown', { time }) };
};

export const Countdown = ({ nextResetAt }: CountdownProps) => {
  const { time, label } = useCountdown(nextResetAt);
  return (
    <View accessible role="timer" aria-label={label}>
      <GradientText isTabular>{time}</GradientText>
    </View>
  );
};

export const CountdownPill = ({ nextResetAt }: CountdownProps) => {
  const { time, label } = useCountdown(nextResetAt);
  const isNarrow = useIsNarrowScreen();
  return (
    <Glass accessible role="timer" aria-label={label} style={styles.pill}>
      {!isNarrow && <Icon icon={Timer} size={16} color="accent" />}
      <Text
        variant={isNarrow ? 'label' : 'title'}
        color="accent"
        isTabular
        maxFontSizeMultiplier={1.25}
      >
        {time}
      </Text>
    </Glass>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gutter,
  },
});
