import { View } from 'react-native';
import { Rail } from '../../../../components/Rail';
import { useHasLargeText } from '../../../../components/useHasLargeText';
import { selectNearbyRewards } from '../../../../modules/pass/passState';
import type { BattlePass, TrackReward } from '../../../../modules/pass/types';
import { RewardTile } from './RewardTile';

interface RewardRailProps {
  pass: BattlePass;
  onPreview(reward: TrackReward): void;
}

export const RewardRail = ({ pass, onPreview }: RewardRailProps) => {
  const width = useHasLargeText() ? 148 : 104;
  return (
    <Rail>
      {selectNearbyRewards(pass).map(reward => (
        <View key={reward.key} style={{ width }}>
          <RewardTile reward={reward} onPreview={onPreview} />
        </View>
      ))}
    </Rail>
  );
};
