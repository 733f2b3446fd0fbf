import Gift from 'lucide-react-native/icons/gift';
import Quote from 'lucide-react-native/icons/quote';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CurrencyIcon } from '../../../../components/CurrencyIcon';
import { Icon } from '../../../../components/Icon';
import { Picture } from '../../../../components/Picture';
import { CURRENCIES, CURRENCY_IDS } from '../../../../config/currencies';
import type { RewardItem, TrackReward } from '../../../../modules/pass/types';

interface RewardArtProps {
  reward: TrackReward;
  item: RewardItem | null | undefined;
  /** The size of the icon for a reward without a picture. */
  iconSize?: number;
  /** Must set the size. */
  style: StyleProp<ViewStyle>;
}

export const RewardArt = ({
  reward,
  item,
  iconSize = 40,
  style,
}: RewardArtProps) => {
  const currency = CURRENCIES.find(
    name => CURRENCY_IDS[name] === reward.itemId,
  );

  const renderArt = () => {
    // The catalogue's currency pictures are white, which the light theme would hide.
    if (currency) {
      return (
        <CurrencyIcon currency={currency} size={iconSize} color="accent" />
      );
    }
    if (reward.kind === 'title') {
      return (
        <Icon icon={Quote} size={iconSize} color="gold" fillOpacity={0.25} />
      );
    }
    if (item === undefined) {
      return null;
    }
    if (!item?.imageUrl) {
      return <Icon icon={Gift} size={iconSize} color="text3" />;
    }
    return reward.kind === 'card' ? (
      <Picture
        uri={item.tallImageUrl ?? item.imageUrl}
        resizeMode="cover"
        style={styles.card}
      />
    ) : (
      <Picture
        uri={item.imageUrl}
        style={[
          StyleSheet.absoluteFill,
          reward.kind === 'skin' && styles.tilted,
        ]}
      />
    );
  };

  return <View style={[styles.frame, style]}>{renderArt()}</View>;
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  card: { height: '100%', aspectRatio: 0.6, borderRadius: 8 },
  tilted: { transform: [{ rotate: '-16deg' }] },
});
