import { StyleSheet } from 'react-native';
import { useDevice } from '../services/device/context';
import type { GradientProps } from '../services/device/types';

type GradientFillProps = Pick<
  GradientProps,
  'colors' | 'locations' | 'direction'
>;

/** A background layer that fills its parent. The parent clips the corners. */
export const GradientFill = (props: GradientFillProps) => {
  const { Gradient } = useDevice();
  return <Gradient {...props} style={StyleSheet.absoluteFill} />;
};
