import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.gutter },
  menu: { gap: spacing.sm, marginBottom: spacing.xs },
  strip: { flexDirection: 'row' },
  stripItem: {
    flex: 1,
    maxWidth: 84,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
  },
  rating: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: spacing.sm,
  },
  rankSkeleton: { marginTop: spacing.xs, opacity: 0.45 },
  ratingBar: { flex: 1 },
});
