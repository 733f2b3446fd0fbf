import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  glow: { top: '-8%', left: '-45%', width: '190%', height: '85%' },
  content: { flexGrow: 1, paddingTop: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  note: { flexShrink: 1 },
});
