import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { Skeleton } from '../../../../components/Skeleton';
import { Tag } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../i18n/format';
import { useCatalogueTable } from '../../../../modules/catalogue/hooks';
import { useQueueName, useXpRequest } from '../../../../modules/matches/hooks';
import { getTierMovement } from '../../../../modules/matches/rating';
import type {
  MatchSummary,
  RatingChange,
} from '../../../../modules/matches/types';
import { useTierName } from '../../../../modules/rank/hooks';
import { UNRANKED_TIER } from '../../../../modules/rank/tiers';
import { RankBadge } from '../../../shared/rank/RankBadge';
import { MatchRowFrame } from '../../../shared/matches/MatchRowFrame';
import {
  getRatingColor,
  joinAccessibleName,
  joinDetails,
  useMatchLabels,
} from '../../../shared/matches/useMatchLabels';

interface ProgressRowProps {
  summary: MatchSummary;
  rating: RatingChange | undefined;
  xp: number | null | undefined;
  onPress(matchId: string): void;
}

const BADGE_SIZE = 48;

export const ProgressRow = memo(
  ({ summary, rating, xp, onPress }: ProgressRowProps) => {
    const { t } = useTranslation();
    const { formatNumber, formatSigned } = useFormatter();
    const labels = useMatchLabels();
    const mode = useQueueName()(summary.queueId);
    const tierName = useTierName(rating?.tierAfter ?? UNRANKED_TIER);
    const map = useCatalogueTable('maps').data?.findRow(summary.mapId);
    const xpRequest = useXpRequest(summary, xp);

    const title = rating ? tierName : mode;
    const movement = rating && getTierMovement(rating);
    const movementName = movement && t(`matches.progress.${movement}`);
    const standing =
      rating && t('common.rr', { rr: formatNumber(rating.ratingAfter) });
    const result = joinDetails(labels.describeResult(summary).title, map?.name);
    const ratingChange = rating && labels.formatRatingChange(rating.earned);
    const ratingColor = getRatingColor(rating?.earned ?? 0);
    const xpGain =
      typeof xp === 'number' && t('common.xp', { xp: formatSigned(xp) });
    const xpFailure = xpRequest.isError && t('matches.progress.xpNotLoaded');

    return (
      <MatchRowFrame
        label={joinAccessibleName(
          movementName,
          title,
          standing,
          result,
          ratingChange,
          xpGain,
          xpFailure,
        )}
        color={ratingColor}
        onPress={() => onPress(summary.id)}
      >
        <View style={styles.badge}>
          {rating ? (
            <RankBadge tier={rating.tierAfter} size={BADGE_SIZE} />
          ) : (
            <Icon icon={Sparkles} size={24} color="accent" />
          )}
        </View>
        <View style={styles.details}>
          <View style={styles.titleLine}>
            <Text variant="title">{title}</Text>
            {standing && (
              <Text variant="caption" color="text2">
                {standing}
              </Text>
            )}
          </View>
          <Text variant="caption" color="text2">
            {result}
          </Text>
          {movementName && (
            <Tag
              label={movementName}
              color={movement === 'demoted' ? 'loss' : 'win'}
            />
          )}
        </View>
        <View style={styles.gains}>
          {rating && (
            <Text variant="title" color={ratingColor}>
              {ratingChange}
            </Text>
          )}
          {xpGain && (
            <Text variant="labelSmall" color="accent">
              {xpGain}
            </Text>
          )}
          {xpFailure && (
            <Text variant="caption" color="text3">
              {xpFailure}
            </Text>
          )}
          {!xpGain && xpRequest.isLoading && (
            <Skeleton width={60} height={16} />
          )}
        </View>
      </MatchRowFrame>
    );
  },
);

const styles = StyleSheet.create({
  badge: { width: BADGE_SIZE, alignItems: 'center' },
  details: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  gains: { alignItems: 'flex-end', gap: 2 },
});
