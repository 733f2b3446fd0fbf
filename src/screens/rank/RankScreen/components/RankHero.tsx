import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../components/Text';
import { useTierName } from '../../../../modules/rank/hooks';
import type { RankInfo } from '../../../../modules/rank/types';
import { RankBadge } from '../../../shared/rank/RankBadge';
import { PeakRank } from '../../../shared/rank/PeakRank';

export const RankHero = ({ rank }: { rank: RankInfo }) => {
  const tierName = useTierName(rank.tier);
  return (
    <View style={styles.hero}>
      <RankBadge tier={rank.tier} size={132} />
      <Text role="heading" variant="h1" align="center">
        {tierName}
      </Text>
      <PeakRank rank={rank} />
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
});
