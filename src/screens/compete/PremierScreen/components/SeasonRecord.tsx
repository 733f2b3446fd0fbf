import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../i18n/format';
import type { PremierSeason } from '../../../../modules/premier/types';
import { spacing } from '../../../../theme';
import { OutcomeStrip } from '../../../shared/matches/OutcomeStrip';
import { premierStyles } from '../styles';

export const SeasonRecord = ({ season }: { season: PremierSeason }) => {
  const { winCount, matchCount, points, matches } = season;
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const outcomes = matches.flatMap(match => match.outcome ?? []);
  const figures = [
    { label: t('compete.premier.points'), value: formatNumber(points) },
    {
      label: t('compete.premier.record'),
      value: `${winCount}–${matchCount - winCount}`,
    },
    {
      label: t('matches.stats.winRate'),
      value: matchCount > 0 ? formatPercent(winCount / matchCount) : '–',
    },
  ];

  return (
    <Card style={premierStyles.section}>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label} ${value}`}
            style={premierStyles.fill}
          >
            <Text variant="h2" align="center">
              {value}
            </Text>
            <Text variant="caption" color="text2" align="center">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {outcomes.length > 0 && <OutcomeStrip outcomes={outcomes} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: spacing.sm },
});
