import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../i18n/format';
import { calculateStats } from '../../../modules/matches/stats';
import type { MatchSummary } from '../../../modules/matches/types';
import { spacing } from '../../../theme';
import { OutcomeStrip } from '../../shared/matches/OutcomeStrip';
import { NO_VALUE, useMatchLabels } from '../../shared/matches/useMatchLabels';

interface StatsHeaderProps {
  /** Newest first. */
  summaries: MatchSummary[];
  caption: 'lastMatches' | 'savedMatches';
}

interface FigureProps extends Pick<ViewProps, 'style'> {
  label: string;
  value: string;
}

const Figure = ({ label, value, style }: FigureProps) => (
  <View
    accessible
    role="group"
    aria-label={`${label} ${value}`}
    style={[styles.figure, style]}
  >
    <Text variant="h2">{value}</Text>
    <Text variant="caption" color="text2">
      {label}
    </Text>
  </View>
);

export const StatsHeader = memo(({ summaries, caption }: StatsHeaderProps) => {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const labels = useMatchLabels();
  const stats = calculateStats(summaries);
  const hasMatches = stats.matchCount > 0;

  return (
    <View style={styles.header}>
      <ProgressRing
        progress={stats.winRate ?? 0}
        label={t('matches.stats.winRate')}
      >
        <Text variant="h2">{labels.formatRate(stats.winRate)}</Text>
        <Text
          variant="caption"
          color="text2"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {t('matches.stats.winRate')}
        </Text>
      </ProgressRing>
      <View style={styles.details}>
        <View style={styles.figures}>
          <Figure
            label={t('matches.stats.killDeathRatio')}
            value={hasMatches ? formatDecimal(stats.killDeathRatio) : NO_VALUE}
          />
          <Figure
            label={t('matches.stats.combatScore')}
            value={labels.formatScore(stats.meanCombatScore)}
            style={styles.wrappingFigure}
          />
        </View>
        <OutcomeStrip
          outcomes={summaries.flatMap(summary => summary.outcome ?? [])}
        />
        <View style={styles.captions}>
          <Text variant="caption" color="text3">
            {hasMatches
              ? t(`matches.stats.${caption}`, { count: stats.matchCount })
              : NO_VALUE}
          </Text>
          <Text variant="caption" color="text2">
            {stats.headshotRate !== null &&
              t('matches.stats.headshots', {
                value: labels.formatRate(stats.headshotRate),
              })}
          </Text>
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: 6 },
  figures: { flexDirection: 'row', gap: spacing.gutter },
  figure: { flexGrow: 1, minWidth: 48 },
  wrappingFigure: { flexShrink: 1 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
