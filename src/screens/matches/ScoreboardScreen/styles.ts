import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const PLAYER_ROW_HEIGHT = 52;

/** Keeps the column titles above the figures of each row. */
export const columnStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: 14,
  },
  name: { flex: 1 },
  score: { minWidth: 40 },
});
