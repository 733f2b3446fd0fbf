import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { View } from 'react-native';
import { Glow } from '../../../../components/Glow';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import type { TrackReward } from '../../../../modules/pass/types';
import { createThemedStyles, radii, spacing } from '../../../../theme';
import { RewardArt } from './RewardArt';
import { useRewardDisplay } from './useRewardDisplay';

interface RewardTileProps {
  reward: TrackReward;
  onPreview(reward: TrackReward): void;
}

export const RewardTile = memo(({ reward, onPreview }: RewardTileProps) => {
  const { level, status, isFree } = reward;
  const { item, name, levelName, trackName, statusName, glowColor } =
    useRewardDisplay(reward);
  const styles = useStyles();

  return (
    <Touchable
      aria-label={[levelName, name, trackName, statusName].join(', ')}
      onPress={() => onPreview(reward)}
      style={[styles.tile, status === 'next' && styles.nextTile]}
    >
      <Glow color={glowColor} strength={status === 'next' ? 0.4 : 0.24} />
      <View style={styles.header}>
        <Text variant="labelSmall" color="text2" style={styles.level}>
          {level}
        </Text>
        {isFree && (
          <Text variant="labelSmall" color="text2">
            {trackName}
          </Text>
        )}
        {status === 'next' && (
          <Text variant="labelSmall" color="accent">
            {statusName}
          </Text>
        )}
        {status === 'earned' && (
          <Icon icon={CircleCheck} size={16} color="win" />
        )}
        {status === 'reached' && (
          <Icon icon={CircleCheck} size={16} color="text3" />
        )}
        {status === 'needsPremium' && (
          <Icon icon={Lock} size={14} color="warning" />
        )}
      </View>
      <RewardArt reward={reward} item={item} style={styles.art} />
      <View style={styles.name}>
        <Text variant="labelSmall" align="center" numberOfLines={3}>
          {name}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.sm + 1,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  nextTile: { padding: spacing.sm, borderWidth: 2, borderColor: colors.accent },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  level: { flexGrow: 1 },
  art: { height: 64 },
  name: { flexGrow: 1, minHeight: 32, justifyContent: 'center' },
}));
