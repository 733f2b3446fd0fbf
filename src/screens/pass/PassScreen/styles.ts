import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const passStyles = StyleSheet.create({
  fill: { flex: 1 },
  section: { gap: 6, marginTop: spacing.xs },
  groupRow: { gap: 10, padding: spacing.md },
  splitRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.gutter,
  },
});
