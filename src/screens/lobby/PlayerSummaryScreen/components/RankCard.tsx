import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { SectionHeader } from '../../../../components/SectionHeader';
import { useTierName } from '../../../../modules/rank/hooks';
import type { RankInfo } from '../../../../modules/rank/types';
import { spacing } from '../../../../theme';
import { PeakRank } from '../../../shared/rank/PeakRank';
import { useRankStatus } from '../../../shared/rank/useRankStatus';
import { RankBadge } from '../../../shared/rank/RankBadge';

export const RankCard = ({ rank }: { rank: RankInfo }) => {
  const tierName = useTierName(rank.tier);
  const status = useRankStatus(rank);

  return (
    <Card style={styles.card}>
      <RankBadge tier={rank.tier} size={56} />
      <View style={styles.text}>
        <SectionHeader title={tierName} caption={status ?? undefined} />
        <PeakRank rank={rank} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  text: { flex: 1, gap: 2 },
});
