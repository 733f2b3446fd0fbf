import { StyleSheet, View } from 'react-native';
import { applyAlpha } from '../theme';

interface RingsProps {
  /** Innermost first. */
  diameters: readonly number[];
  color: string;
  /** The opacity of the innermost ring; the others fade outwards. */
  strength?: number;
}

const FADE_PER_RING = 0.74;

/** Concentric circles around the center of the parent. */
export const Rings = ({ diameters, color, strength = 0.3 }: RingsProps) => (
  <View style={styles.rings}>
    {diameters.map((diameter, index) => (
      <View
        key={diameter}
        style={[
          styles.ring,
          {
            width: diameter,
            height: diameter,
            borderRadius: diameter / 2,
            borderColor: applyAlpha(color, strength * FADE_PER_RING ** index),
          },
        ]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  rings: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  ring: { position: 'absolute', borderWidth: 1 },
});
