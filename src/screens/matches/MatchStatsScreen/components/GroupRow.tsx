import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Picture } from '../../../../components/Picture';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../i18n/format';
import { useCatalogueTable } from '../../../../modules/catalogue/hooks';
import type { GroupField } from '../../../../modules/matches/stats';
import type { MatchStats } from '../../../../modules/matches/types';
import { createThemedStyles, radii, spacing } from '../../../../theme';
import {
  joinAccessibleName,
  joinDetails,
  useMatchLabels,
} from '../../../shared/matches/useMatchLabels';

interface GroupRowProps {
  field: GroupField;
  id: string | null;
  stats: MatchStats;
}

export const GroupRow = memo(({ field, id, stats }: GroupRowProps) => {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const labels = useMatchLabels();
  const styles = useStyles();
  const isAgent = field === 'agentId';
  const item = useCatalogueTable(isAgent ? 'agents' : 'maps').data?.findRow(id);

  const name =
    item?.name ?? t(isAgent ? 'matches.unknownAgent' : 'matches.unknownMap');
  const winRate = labels.formatRate(stats.winRate);
  const record = t('matches.stats.record', stats.outcomeCounts);
  const figures = joinDetails(
    t('matches.stats.killDeathValue', {
      value: formatDecimal(stats.killDeathRatio),
    }),
    labels.formatCombatScore(stats.meanCombatScore),
    labels.formatHeadshotRate(stats.headshotRate),
  );

  return (
    <Card
      accessible
      role="group"
      aria-label={joinAccessibleName(
        name,
        `${t('matches.stats.winRate')} ${winRate}`,
        record,
        figures,
      )}
      style={styles.row}
    >
      <Picture
        uri={item?.imageUrl ?? null}
        resizeMode="cover"
        style={styles.picture}
      />
      <View style={styles.details}>
        <View style={styles.heading}>
          <View style={styles.name}>
            <Text variant="title">{name}</Text>
            <Text variant="caption" color="text3">
              {record}
            </Text>
          </View>
          <Text variant="h3">{winRate}</Text>
        </View>
        <ProgressBar
          progress={stats.winRate ?? 0}
          label={t('matches.stats.winRate')}
          height={6}
        />
        <Text variant="caption" color="text2">
          {figures}
        </Text>
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
    paddingRight: spacing.md,
  },
  picture: {
    width: 68,
    height: 68,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  details: { flex: 1, gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
}));
