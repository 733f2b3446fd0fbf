import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  content: { paddingTop: spacing.gutter },
  section: { gap: 6 },
  fill: { flex: 1 },
  themes: { flexDirection: 'row', gap: spacing.sm },
  swatches: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: 10,
    borderRadius: radii.pill,
  },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gutter,
  },
  about: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  aboutText: { flex: 1, gap: spacing.xs },
});
