import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../components/Text';
import { useHasShortLines } from '../../../../components/useHasShortLines';
import { useTierName } from '../../../../modules/rank/hooks';
import { RankBadge } from '../../../shared/rank/RankBadge';

export const PlayerRank = ({ tier }: { tier: number }) => {
  const isStacked = useHasShortLines();
  const tierName = useTierName(tier);

  return (
    <View style={[styles.rank, isStacked && styles.stacked]}>
      <Text
        variant={isStacked ? 'tag' : 'caption'}
        color="text2"
        align="right"
        style={styles.name}
      >
        {tierName}
      </Text>
      <RankBadge tier={tier} size={isStacked ? 26 : 32} />
    </View>
  );
};

const styles = StyleSheet.create({
  rank: {
    maxWidth: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 6,
  },
  stacked: { flexDirection: 'column-reverse' },
  name: { flexShrink: 1 },
});
