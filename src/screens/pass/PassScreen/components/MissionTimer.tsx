import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { useClock } from '../../../../hooks/useClock';
import { useFormatter } from '../../../../i18n/format';
import type { WeeklyMissions } from '../../../../modules/missions/types';
import { getMissionTimer } from '../../../../modules/missions/weeklyMissions';
import { spacing } from '../../../../theme';

export const MissionTimer = ({
  weeklyMissions,
}: {
  weeklyMissions: WeeklyMissions;
}) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const label = useClock(now => {
    const timer = getMissionTimer(weeklyMissions, now);
    return (
      timer &&
      t(`pass.missions.timers.${timer.kind}`, {
        duration: formatDuration(timer.remainingMs),
      })
    );
  });

  return label === null ? null : (
    <View style={styles.timer}>
      <Icon icon={Clock} size={14} color="text2" />
      <Text variant="caption" color="text2">
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
