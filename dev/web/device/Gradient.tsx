import type { CSSProperties } from 'react';
import { View } from 'react-native';
import type { GradientProps } from '../../../src/services/device/types';

const cssDirections = {
  horizontal: 'to right',
  vertical: 'to bottom',
  diagonal: 'to bottom right',
};

const fillStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: -1,
  borderRadius: 'inherit',
  pointerEvents: 'none',
};

export const BrowserGradient = ({
  colors,
  locations,
  direction,
  style,
  children,
}: GradientProps) => {
  const stops = colors.map((color, index) => {
    const location = locations?.[index];
    return location === undefined ? color : `${color} ${location * 100}%`;
  });
  const backgroundImage = `linear-gradient(${cssDirections[direction]}, ${stops.join(', ')})`;
  return (
    <View style={style}>
      <div style={{ ...fillStyle, backgroundImage }} />
      {children}
    </View>
  );
};
