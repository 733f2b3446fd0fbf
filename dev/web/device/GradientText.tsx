import type { CSSProperties } from 'react';
import { Text } from 'react-native';
import type { GradientTextProps } from '../../../src/services/device/types';

const clipStyle: CSSProperties = {
  backgroundClip: 'text',
  WebkitTextFillColor: 'transparent',
};

export const BrowserGradientText = ({
  colors,
  style,
  children,
}: GradientTextProps) => {
  const backgroundImage = `linear-gradient(to right, ${colors.join(', ')})`;
  return (
    <Text style={style}>
      <span style={{ ...clipStyle, backgroundImage }}>{children}</span>
    </Text>
  );
};
