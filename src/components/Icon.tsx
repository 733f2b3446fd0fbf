import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, useTheme, type ColorToken } from '../theme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorToken;
  /** A computed color, such as a rarity's; overrides `color`. */
  tint?: string;
  /** From 0 (outline) to 1 (solid). */
  fillOpacity?: number;
}

const SMALL_ICON_SIZE = 16;

export const Icon = memo(
  ({
    icon: Glyph,
    size = 20,
    color = 'text',
    tint,
    fillOpacity = 0,
  }: IconProps) => {
    const { colors } = useTheme();
    const strokeColor = tint ?? colors[color];
    return (
      <View aria-hidden style={styles.icon}>
        <Glyph
          size={size}
          color={strokeColor}
          strokeWidth={size <= SMALL_ICON_SIZE ? 2.4 : 2}
          fill={fillOpacity > 0 ? applyAlpha(strokeColor, fillOpacity) : 'none'}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  icon: { pointerEvents: 'none' },
});
