import { StyleSheet, View } from 'react-native';
import { Rail } from '../../../../components/Rail';
import { selectNearbyRewards } from '../../../../modules/pass/passState';
import type { BattlePass, TrackReward } from '../../../../modules/pass/types';
import { RewardTile } from './RewardTile';

interface RewardRailProps {
  pass: BattlePass;
  onPreview(reward: TrackReward): void;
}

export const RewardRail = ({ pass, onPreview }: RewardRailProps) => (
  <Rail>
    {selectNearbyRewards(pass).map(reward => (
      <View key={reward.key} style={styles.cell}>
        <RewardTile reward={reward} onPreview={onPreview} />
      </View>
    ))}
  </Rail>
);

const styles = StyleSheet.create({
  cell: { width: 104 },
});
