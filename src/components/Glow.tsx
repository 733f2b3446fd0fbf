import { memo, useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

interface GlowProps {
  color: string;
  /** The opacity at the center. */
  strength?: number;
  /** Absolute position and size; the glow fills its parent by default. */
  style?: StyleProp<ViewStyle>;
}

export const Glow = memo(
  ({ color, strength = 0.5, style = StyleSheet.absoluteFill }: GlowProps) => {
    const gradientId = useId();
    return (
      <View aria-hidden style={[styles.glow, style]}>
        <View style={styles.canvas}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 100 100"
            preserveAspectRatio="none"
          >
            <Defs>
              <RadialGradient id={gradientId}>
                <Stop offset={0} stopColor={color} stopOpacity={strength} />
                <Stop
                  offset={0.5}
                  stopColor={color}
                  stopOpacity={strength * 0.35}
                />
                <Stop offset={1} stopColor={color} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Rect width={100} height={100} fill={`url(#${gradientId})`} />
          </Svg>
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // An SVG is rasterized on the CPU at its layout size. A quarter-size one has 1/16 of the pixels.
  canvas: { width: '25%', height: '25%', transform: [{ scale: 4 }] },
});
