import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Bar } from 'react-native-progress';
import { radii, useTheme, type ColorToken } from '../theme';
import { GradientFill } from './GradientFill';
import { clampProgress, getProgressAccessibilityProps } from './progress';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  /** A solid fill instead of the accent gradient. */
  color?: ColorToken;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export const ProgressBar = ({
  progress,
  label,
  color,
  height = 8,
  style,
}: ProgressBarProps) => {
  const { accent, colors } = useTheme();
  const ratio = clampProgress(progress);
  const endColor = color ? colors[color] : accent.glow;

  return (
    <View {...getProgressAccessibilityProps(label, ratio)} style={style}>
      <Bar
        progress={ratio}
        animated={false}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={endColor}
        unfilledColor={colors.track}
      >
        {ratio > 0 && (
          // `Bar` draws a solid fill with a square end; this layer adds the round cap and the gradient.
          <View style={[styles.overlay, { width: `${ratio * 100}%` }]}>
            <View
              style={[
                styles.cap,
                {
                  width: height,
                  right: -height / 2,
                  backgroundColor: endColor,
                },
              ]}
            />
            {!color && (
              <GradientFill
                direction="horizontal"
                colors={[accent.from, endColor]}
              />
            )}
          </View>
        )}
      </Bar>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  cap: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.pill },
});
