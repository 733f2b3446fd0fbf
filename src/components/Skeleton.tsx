import { useContext } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { applyAlpha, radii, useTheme } from '../theme';
import { GradientFill } from './GradientFill';
import { SweepContext } from './SkeletonGroup';

interface SkeletonProps {
  height: DimensionValue;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

const Sweep = ({ progress }: { progress: SharedValue<number> }) => {
  const { colors, isDark } = useTheme();
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${progress.get() * 200 - 100}%` }],
  }));
  const opacities = [0, isDark ? 0.06 : 0.6, 0];

  return (
    <Animated.View style={[StyleSheet.absoluteFill, sweepStyle]}>
      <GradientFill
        direction="horizontal"
        colors={opacities.map(alpha => applyAlpha(colors.white, alpha))}
      />
    </Animated.View>
  );
};

/** One placeholder shape. It is animated inside a `SkeletonGroup`, which `ResourceView` provides. */
export const Skeleton = ({
  height,
  width,
  radius = radii.card,
  style,
}: SkeletonProps) => {
  const { colors, isDark } = useTheme();
  const progress = useContext(SweepContext);
  // Translucent in the dark themes, where an opaque shape would be darker than the page's glow.
  const backgroundColor = isDark
    ? applyAlpha(colors.text3, 0.15)
    : colors.raised;

  return (
    <View
      style={[
        styles.shape,
        { width, height, borderRadius: radius, backgroundColor },
        style,
      ]}
    >
      {progress && <Sweep progress={progress} />}
    </View>
  );
};

const styles = StyleSheet.create({
  shape: { overflow: 'hidden' },
});
