import { useContext } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, useTheme } from '../theme';
import { GradientFill } from './GradientFill';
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
  const { colors } = useTheme();
  const styles = useStyles();
  const isOverArt = useContext(IsOverArtContext);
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
          colors={[colors.glassTop, colors.glassBottom]}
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
