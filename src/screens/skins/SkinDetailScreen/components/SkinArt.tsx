import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glow } from '../../../../components/Glow';
import { Picture } from '../../../../components/Picture';
import { Rings } from '../../../../components/Rings';
import type { Rarity } from '../../../../config/rarities';
import { getRarityColors, spacing, useTheme } from '../../../../theme';

interface SkinArtProps {
  imageUri: string | null;
  rarity: Rarity | null;
}

const MIN_HEIGHT = 180;
const RING_RATIOS = [0.52, 0.74, 1];

/** Takes the height that the text and the pickers leave. */
export const SkinArt = ({ imageUri, rarity }: SkinArtProps) => {
  const { glow, text } = getRarityColors(useTheme(), rarity);
  const [diameter, setDiameter] = useState(MIN_HEIGHT);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setDiameter(Math.min(layout.width, layout.height))
      }
      style={styles.art}
    >
      <Glow color={glow} strength={0.6} />
      <Rings
        diameters={RING_RATIOS.map(ratio => ratio * diameter)}
        color={text}
        strength={0.28}
      />
      <Picture
        uri={imageUri}
        style={[styles.picture, { height: diameter * 0.6 }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  art: { flexGrow: 1, minHeight: MIN_HEIGHT, justifyContent: 'center' },
  picture: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    transform: [{ rotate: '-16deg' }],
  },
});
