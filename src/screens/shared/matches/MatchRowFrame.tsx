import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { GradientFill } from '../../../components/GradientFill';
import { Touchable } from '../../../components/Touchable';
import {
  applyAlpha,
  createThemedStyles,
  radii,
  spacing,
  useTheme,
  type ColorToken,
} from '../../../theme';

interface MatchRowFrameProps extends PropsWithChildren {
  /** The accessible name. */
  label: string;
  color: ColorToken;
  onPress?(): void;
}

export const MATCH_ROW_HEIGHT = 76;

const TINT_LOCATIONS = [0.55, 1];

export const MatchRowFrame = ({
  label,
  color,
  onPress,
  children,
}: MatchRowFrameProps) => {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const content = (
    <>
      <GradientFill
        direction="horizontal"
        colors={[0, isDark ? 0.14 : 0.08].map(alpha =>
          applyAlpha(colors[color], alpha),
        )}
        locations={TINT_LOCATIONS}
      />
      {children}
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.frame}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.frame}>
      {content}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    minHeight: MATCH_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
