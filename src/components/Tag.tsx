import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  applyAlpha,
  getTheme,
  radii,
  spacing,
  useTheme,
  type ColorToken,
  type Theme,
} from '../theme';
import { AccentFill } from './AccentFill';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon?: IconComponent;
  variant?: 'soft' | 'solid' | 'gradient';
  color?: ColorToken;
  /** A computed color, such as a rarity's; overrides `color`. */
  tint?: string;
  allowFontScaling?: boolean;
  style?: StyleProp<ViewStyle>;
}

const getTagColors = (
  { colors, accent, accentName, language }: Theme,
  { variant = 'soft', color = 'accent', tint }: TagProps,
) => {
  switch (variant) {
    case 'soft': {
      const textColor = tint ?? colors[color];
      return { textColor, backgroundColor: applyAlpha(textColor, 0.12) };
    }
    case 'solid': {
      // Only the dark theme's colors are bright enough to sit behind ink.
      const brightColors = getTheme('dark', accentName, language).colors;
      return {
        textColor: colors.ink,
        backgroundColor: tint ?? brightColors[color],
      };
    }
    case 'gradient':
      return { textColor: colors.onAccent, backgroundColor: accent.from };
  }
};

export const Tag = (props: TagProps) => {
  const { label, icon, variant, allowFontScaling, style } = props;
  const { textColor, backgroundColor } = getTagColors(useTheme(), props);
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.tag, { backgroundColor }]}>
        {variant === 'gradient' && <AccentFill />}
        {icon && <Icon icon={icon} size={12} tint={textColor} />}
        <Text
          variant="tag"
          tint={textColor}
          allowFontScaling={allowFontScaling}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Keeps the tag at its content size in both row and column parents.
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  tag: {
    minHeight: 22,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
