import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';

export const Card = ({ style, ...props }: ViewProps) => {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
