import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  getMaxFontScale,
  useTheme,
  type ColorToken,
  type TextVariant,
} from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** A computed color, such as a rarity's; overrides `color`. */
  tint?: string;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for countdowns and columns. */
  isTabular?: boolean;
}

export const Text = ({
  variant = 'body',
  color = 'text',
  tint,
  align,
  isTabular,
  style,
  ...props
}: TextProps) => {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        typography[variant],
        { color: tint ?? colors[color], textAlign: align },
        isTabular && styles.tabular,
        props.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  // iOS shrinks the font but not a fixed line, so a frame that rounds down would reduce it to 4 points.
  fitted: { lineHeight: undefined },
});
