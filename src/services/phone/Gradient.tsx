import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../device/types';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = {
  horizontal: { x: 1, y: 0 },
  vertical: { x: 0, y: 1 },
  diagonal: { x: 1, y: 1 },
};

/**
 * `LinearGradient` runs through the legacy interop layer, where unmounting its
 * children can crash on iOS, so `children` are its siblings.
 */
export const Gradient = ({
  colors,
  locations,
  direction,
  style,
  children,
}: GradientProps) => (
  <View style={[styles.container, style]}>
    <LinearGradient
      colors={[...colors]}
      locations={locations && [...locations]}
      start={START_POINT}
      end={END_POINTS[direction]}
      style={StyleSheet.absoluteFill}
      pointerEvents="none"
    />
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
