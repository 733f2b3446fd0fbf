import { StyleSheet, View } from 'react-native';
import {
  applyAlpha,
  fixedColors,
  getRarityColors,
  mixColors,
  spacing,
  useTheme,
} from '../theme';
import { CardEmblem } from './CardEmblem';
import { CardFrame, type CardFrameProps } from './CardFrame';
import { GradientFill } from './GradientFill';
import { Text } from './Text';
import { useRarityName } from './useRarityName';

interface CardBackProps extends CardFrameProps {
  hasLabel?: boolean;
  /** Shrinks the emblem for a short card. */
  isCompact?: boolean;
}

const SHEEN_COLORS = [0.06, 0.04, 0, 0].map(alpha =>
  applyAlpha(fixedColors.white, alpha),
);
const SHEEN_LOCATIONS = [0, 0.32, 0.322, 1];

/** A face-down offer, which shows only its rarity. */
export const CardBack = ({
  rarity,
  hasLabel = true,
  isCompact,
  ...frameProps
}: CardBackProps) => {
  const rarityName = useRarityName(rarity);
  const { deep } = getRarityColors(useTheme(), rarity);
  return (
    <CardFrame rarity={rarity} {...frameProps}>
      <GradientFill
        direction="diagonal"
        colors={[deep, mixColors(fixedColors.cardBackEnd, deep, 0.25)]}
      />
      <GradientFill
        direction="diagonal"
        colors={SHEEN_COLORS}
        locations={SHEEN_LOCATIONS}
      />
      <View style={styles.content}>
        <View style={isCompact && styles.compactEmblem}>
          <CardEmblem rarity={rarity} />
        </View>
        {hasLabel && (
          <Text variant="title" color="white" align="center">
            {rarityName}
          </Text>
        )}
      </View>
    </CardFrame>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: spacing.xs,
  },
  compactEmblem: { margin: -19, transform: [{ scale: 0.7 }] },
});
