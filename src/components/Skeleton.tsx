import { useContext } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { applyAlpha, radii, useTheme } from '../theme';
import { GradientFill } from './GradientFill';
import { SweepContext } from './SkeletonGroup';

interface SkeletonProps {
  height: DimensionValue;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder shape. It is animated inside a `SkeletonGroup`, which `ResourceView` provides. */
export const Skeleton = ({
  height,
  width,
  radius = radii.card,
  style,
}: SkeletonProps) => {
  const { colors, isDark } = useTheme();
  const progress = useContext(SweepContext);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(progress?.get() ?? 0) * 200 - 100}%` }],
  }));
  // Translucent in the dark themes, where an opaque shape would be darker than the page's glow.
  const backgroundColor = isDark
    ? applyAlpha(colors.text3, 0.15)
    : colors.raised;
  const sweepOpacities = [0, isDark ? 0.06 : 0.6, 0];

  return (
    <View
      style={[
        styles.shape,
        { width, height, borderRadius: radius, backgroundColor },
        style,
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, sweepStyle]}>
        <GradientFill
          direction="horizontal"
          colors={sweepOpacities.map(alpha => applyAlpha(colors.white, alpha))}
        />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  shape: { overflow: 'hidden' },
});
