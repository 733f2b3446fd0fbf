import { StyleSheet, View } from 'react-native';
import { Picture } from '../../../../components/Picture';
import { PreviewFrame } from '../../../../components/PreviewFrame';
import type { TrackReward } from '../../../../modules/pass/types';
import { radii, spacing } from '../../../../theme';
import { RewardArt } from './RewardArt';
import { TitlePreview } from './TitlePreview';
import { useRewardDisplay } from './useRewardDisplay';

export const RewardPreview = ({ reward }: { reward: TrackReward }) => {
  const { item, name, glowColor } = useRewardDisplay(reward);

  const renderContent = () => {
    if (reward.kind === 'title') {
      return <TitlePreview title={name} />;
    }
    if (item?.tallImageUrl && item.wideImageUrl) {
      return (
        <>
          <Picture
            uri={item.tallImageUrl}
            resizeMode="cover"
            style={styles.tallCard}
          />
          <View style={styles.cardColumn}>
            <Picture
              uri={item.wideImageUrl}
              resizeMode="cover"
              style={styles.wideCard}
            />
            <Picture
              uri={item.imageUrl}
              resizeMode="cover"
              style={styles.squareCard}
            />
          </View>
        </>
      );
    }
    return (
      <RewardArt reward={reward} item={item} iconSize={96} style={styles.art} />
    );
  };

  return <PreviewFrame color={glowColor}>{renderContent()}</PreviewFrame>;
};

const styles = StyleSheet.create({
  art: { width: '92%', height: 190 },
  tallCard: { width: 104, height: 248, borderRadius: radii.control },
  cardColumn: { flex: 1, maxWidth: 226, gap: spacing.gutter },
  wideCard: { height: 64, borderRadius: radii.control },
  squareCard: { width: 64, height: 64, borderRadius: radii.control },
});
