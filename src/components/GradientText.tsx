import { StyleSheet, View } from 'react-native';
import { useDevice } from '../services/device/context';
import { getMaxFontScale, useTheme } from '../theme';
import { Text, type TextProps } from './Text';

interface GradientTextProps extends Pick<
  TextProps,
  'variant' | 'isTabular' | 'style'
> {
  align?: 'center';
  children: string;
}

/** The one large figure of a screen. It is solid in the light theme, where the gradient lacks contrast. */
export const GradientText = ({
  variant = 'display',
  align,
  isTabular,
  style,
  children,
}: GradientTextProps) => {
  const device = useDevice();
  const { isDark, colors, accent, typography } = useTheme();
  const textStyle = [
    typography[variant],
    { color: colors.accent, textAlign: align },
    isTabular && styles.tabular,
    style,
  ];

  return (
    <View style={styles[align ?? 'start']}>
      {isDark ? (
        <device.GradientText
          colors={[colors.text, colors.accent, accent.glow]}
          maxFontSizeMultiplier={getMaxFontScale(variant)}
          style={textStyle}
        >
          {children}
        </device.GradientText>
      ) : (
        <Text variant={variant} style={textStyle}>
          {children}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
