import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../theme';
import { Glow } from './Glow';
import { Rings } from './Rings';

interface PreviewFrameProps extends PropsWithChildren {
  /** The accent's glow by default. */
  color?: string;
}

const RING_DIAMETERS = [150, 200, 250];

/** Centers an item's large picture on a glow and rings. */
export const PreviewFrame = ({ color, children }: PreviewFrameProps) => {
  const { accent } = useTheme();
  const glowColor = color ?? accent.glow;
  return (
    <View style={styles.frame}>
      <Glow color={glowColor} />
      <Rings diameters={RING_DIAMETERS} color={glowColor} />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    minHeight: 264,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
  },
});
