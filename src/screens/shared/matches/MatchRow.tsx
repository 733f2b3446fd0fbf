import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../../components/Picture';
import { Text } from '../../../components/Text';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { useCatalogueTable } from '../../../modules/catalogue/hooks';
import { useQueueName } from '../../../modules/matches/hooks';
import type { MatchSummary } from '../../../modules/matches/types';
import { createThemedStyles, radii } from '../../../theme';
import { MatchRowFrame } from './MatchRowFrame';
import {
  getRatingColor,
  joinAccessibleName,
  joinDetails,
  useMatchLabels,
} from './useMatchLabels';

interface MatchRowProps {
  summary: MatchSummary;
  ratingEarned?: number;
  onPress?(matchId: string): void;
}

export const MatchRow = memo(
  ({ summary, ratingEarned, onPress }: MatchRowProps) => {
    const { t } = useTranslation();
    const labels = useMatchLabels();
    const getQueueName = useQueueName();
    const styles = useStyles();
    const isNarrow = useIsNarrowScreen();
    const map = useCatalogueTable('maps').data?.findRow(summary.mapId);
    const agent = useCatalogueTable('agents').data?.findRow(summary.agentId);

    const { stats } = summary;
    const { title, color, score } = labels.describeResult(summary);
    const mode = joinDetails(
      getQueueName(summary.queueId),
      summary.isSurrendered && t('matches.surrender'),
    );
    const scores = joinDetails(
      labels.formatCombatScore(summary.combatScore),
      labels.formatPerformanceScore(stats),
    );
    const isRated = ratingEarned !== undefined;
    const ratingChange = isRated && labels.formatRatingChange(ratingEarned);

    return (
      <MatchRowFrame
        label={joinAccessibleName(
          title,
          score,
          map?.name,
          mode,
          agent?.name,
          stats && labels.describeKda(stats),
          scores,
          ratingChange,
        )}
        color={color}
        onPress={onPress && (() => onPress(summary.id))}
      >
        <View style={[styles.art, isNarrow && styles.narrowArt]}>
          <Picture
            uri={map?.imageUrl ?? null}
            resizeMode="cover"
            placeholderIcon={null}
            style={StyleSheet.absoluteFill}
          />
          <Picture
            uri={agent?.imageUrl ?? null}
            placeholderIcon={null}
            style={styles.agent}
          />
        </View>
        <View style={styles.details}>
          <View style={styles.line}>
            <Text variant="title" color={color}>
              {title}
            </Text>
            <Text variant="caption" color="text2">
              {map?.name}
            </Text>
          </View>
          {stats && (
            <View style={styles.line}>
              <Text variant="label">{labels.formatKda(stats)}</Text>
              <Text variant="caption" color="text2">
                {scores}
              </Text>
            </View>
          )}
          <Text variant="caption" color="text3">
            {mode}
          </Text>
        </View>
        <View style={styles.result}>
          <Text variant={summary.placing ? 'title' : 'h3'}>{score}</Text>
          {isRated && (
            <Text variant="labelSmall" color={getRatingColor(ratingEarned)}>
              {ratingChange}
            </Text>
          )}
        </View>
      </MatchRowFrame>
    );
  },
);

const ART_HEIGHT = 58;

const useStyles = createThemedStyles(({ colors }) => ({
  art: {
    width: 76,
    height: ART_HEIGHT,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  narrowArt: { width: ART_HEIGHT },
  agent: { width: ART_HEIGHT, height: ART_HEIGHT },
  details: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  result: { alignItems: 'flex-end' },
}));
