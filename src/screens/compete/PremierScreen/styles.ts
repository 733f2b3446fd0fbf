import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const premierStyles = StyleSheet.create({
  fill: { flex: 1 },
  section: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
  },
});
