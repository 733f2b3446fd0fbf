import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '../../../../components/ProgressRing';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../i18n/format';
import type { PremierSeason } from '../../../../modules/premier/types';
import { spacing } from '../../../../theme';
import { premierStyles } from '../styles';

export const SeasonRecord = ({ season }: { season: PremierSeason }) => {
  const { winCount, matchCount, points } = season;
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const winRate = winCount / Math.max(matchCount, 1);

  return (
    <View style={styles.record}>
      <ProgressRing label={t('matches.stats.winRate')} progress={winRate}>
        <Text variant="h2">
          {matchCount > 0 ? formatPercent(winRate) : '–'}
        </Text>
        <Text variant="caption" color="text2" align="center">
          {t('matches.stats.winRate')}
        </Text>
      </ProgressRing>
      <View accessible style={premierStyles.fill}>
        <Text variant="h2">
          {winCount}–{matchCount - winCount}
        </Text>
        <Text variant="caption" color="text2">
          {t('compete.premier.record')}
        </Text>
      </View>
      <View accessible style={premierStyles.fill}>
        <Text variant="h2">{formatNumber(points)}</Text>
        <Text variant="caption" color="text2">
          {t('compete.premier.points')}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  record: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
