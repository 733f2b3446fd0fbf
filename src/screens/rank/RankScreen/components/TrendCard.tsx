import ChartSpline from 'lucide-react-native/icons/chart-spline';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { ResourceView } from '../../../../components/ResourceView';
import { Skeleton } from '../../../../components/Skeleton';
import { StateCard } from '../../../../components/StateCard';
import { Tag } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import { mapResource } from '../../../../hooks/resources';
import type { Resource } from '../../../../hooks/types';
import type { RatingUpdate } from '../../../../modules/matches/types';
import { getRatingTrend } from '../../../../modules/rank/ratingTrend';
import { spacing } from '../../../../theme';
import {
  getRatingColor,
  useMatchLabels,
} from '../../../shared/matches/useMatchLabels';
import { RatingChart } from './RatingChart';

export const TrendCard = ({
  updates,
}: {
  updates: Resource<RatingUpdate[]>;
}) => {
  const { t } = useTranslation();
  const { formatRatingChange } = useMatchLabels();

  return (
    <ResourceView
      resource={mapResource(updates, getRatingTrend)}
      skeleton={<Skeleton height={200} />}
      hidesNotice
    >
      {trend =>
        trend ? (
          <Card>
            <View style={styles.header}>
              <Text role="heading" variant="title" style={styles.title}>
                {t('matches.stats.lastMatches', {
                  count: trend.changes.length,
                })}
              </Text>
              <Tag
                icon={trend.totalChange < 0 ? TrendingDown : TrendingUp}
                color={getRatingColor(trend.totalChange)}
                label={formatRatingChange(trend.totalChange)}
              />
            </View>
            <RatingChart trend={trend} />
          </Card>
        ) : (
          <StateCard
            icon={ChartSpline}
            title={t('rank.chart.empty.title')}
            message={t('rank.chart.empty.message')}
          />
        )
      }
    </ResourceView>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
