import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  preview: { height: 140 },
  narrowPreview: { height: 96 },
  previewGlow: { top: -4, bottom: -24, left: -16, right: -16 },
  previewWeapon: { flex: 1, margin: spacing.gutter },
  previewCharm: {
    position: 'absolute',
    right: '12%',
    bottom: 0,
    height: '54%',
    aspectRatio: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  statusText: { flexShrink: 1, marginRight: spacing.sm },
  doneButton: { flexGrow: 1 },
  status: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
});
