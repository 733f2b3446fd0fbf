import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../i18n/format';
import { useTierName } from '../../../../modules/rank/hooks';
import type { RankInfo } from '../../../../modules/rank/types';
import { useRankGoal } from '../../../../modules/rank/useRankGoal';
import { spacing } from '../../../../theme';
import { useRankStatus } from '../../../shared/rank/useRankStatus';

export const RatingBar = ({ rank }: { rank: RankInfo }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const goal = useRankGoal(rank.tier).data;
  const goalName = useTierName(goal?.tier ?? rank.tier);
  const status = useRankStatus(rank);

  if (!goal) {
    return (
      status !== null && (
        <Text variant="title" color="accent" align="center">
          {status}
        </Text>
      )
    );
  }
  return (
    <View style={styles.bar}>
      <View style={styles.labels}>
        <Text variant="caption" color="text2">
          <Text variant="title">{formatNumber(rank.rr)}</Text>
          {' / '}
          {t('common.rr', { rr: formatNumber(goal.rr) })}
        </Text>
        {goal.rr > rank.rr && (
          <Text variant="caption" color="text2">
            {t('rank.rrToGo', {
              rr: formatNumber(goal.rr - rank.rr),
              rank: goalName,
            })}
          </Text>
        )}
      </View>
      <ProgressBar
        progress={rank.rr / goal.rr}
        label={t('rank.progress', { rank: goalName })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
