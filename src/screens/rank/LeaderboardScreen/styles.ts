import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  filters: {
    gap: spacing.sm,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.xs,
  },
});
