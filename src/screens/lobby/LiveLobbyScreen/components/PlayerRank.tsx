import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../components/Text';
import { useIsNarrowScreen } from '../../../../components/useIsNarrowScreen';
import { useTierName } from '../../../../modules/rank/hooks';
import { RankBadge } from '../../../shared/rank/RankBadge';

export const PlayerRank = ({ tier }: { tier: number }) => {
  const isNarrow = useIsNarrowScreen();
  const tierName = useTierName(tier);

  return (
    <View style={[styles.rank, isNarrow && styles.stacked]}>
      <Text
        variant={isNarrow ? 'tag' : 'caption'}
        color="text2"
        align="right"
        style={styles.name}
      >
        {tierName}
      </Text>
      <RankBadge tier={tier} size={isNarrow ? 26 : 32} />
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
