import { useId, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { spacing, useTheme } from '../theme';
import { clampProgress, getProgressAccessibilityProps } from './progress';

interface ProgressRingProps extends PropsWithChildren {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  size?: number;
}

const STROKE_WIDTH = 8;

export const ProgressRing = ({
  progress,
  label,
  size = 108,
  children,
}: ProgressRingProps) => {
  const { accent, colors } = useTheme();
  const gradientId = useId();
  const ratio = clampProgress(progress);
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View
      {...getProgressAccessibilityProps(label, ratio)}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Defs>
          <LinearGradient id={gradientId} x1="1" y1="1" x2="0" y2="0">
            <Stop offset={0.2} stopColor={accent.from} />
            <Stop offset={0.8} stopColor={accent.glow} />
          </LinearGradient>
        </Defs>
        <Circle {...circleProps} stroke={colors.track} />
        {ratio > 0 && (
          <Circle
            {...circleProps}
            stroke={`url(#${gradientId})`}
            strokeLinecap="round"
            strokeDasharray={[circumference * ratio, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
  },
});
