import { useContext } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, useTheme } from '../theme';
import { GradientFill } from './GradientFill';
import { IsInSheetContext } from './layoutContexts';
import { IsOverArtContext } from './OverArt';

interface GlassProps extends ViewProps {
  radius?: number;
}

export const Glass = ({
  radius = radii.pill,
  style,
  children,
  ...props
}: GlassProps) => {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const isOverArt = useContext(IsOverArtContext);
  // White glass would not show on a white sheet.
  const isOnWhite = useContext(IsInSheetContext) && !isDark;
  return (
    <View
      {...props}
      style={[
        styles.glass,
        isOverArt && styles.overArt,
        { borderRadius: radius },
        style,
      ]}
    >
      {!isOverArt && (
        <GradientFill
          direction="vertical"
          colors={
            isOnWhite
              ? [colors.bg, colors.raised]
              : [colors.glassTop, colors.glassBottom]
          }
        />
      )}
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  glass: {
    borderWidth: 1,
    borderColor: colors.glassBorder,
    overflow: 'hidden',
  },
  overArt: { backgroundColor: colors.glassOverArt },
}));
