import { StyleSheet } from 'react-native';
import { DISABLED_OPACITY, MIN_TARGET_SIZE, spacing } from '../../../theme';

export const WEAPON_CARD_HEIGHT = 144;

export const styles = StyleSheet.create({
  // As tall as the Undo button, so that the grid does not move when the button appears.
  weaponsHeader: {
    minHeight: MIN_TARGET_SIZE,
    alignContent: 'center',
    paddingVertical: spacing.sm,
    marginTop: -6,
    marginBottom: -spacing.gutter,
  },
  weaponCard: { flexGrow: 1, minHeight: WEAPON_CARD_HEIGHT },
  weaponText: { flex: 1, minHeight: 44, justifyContent: 'center' },
  skinRow: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  skinName: { flex: 1 },
  charmSlot: {
    width: '30%',
    maxWidth: 44,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.xs,
  },
  charmPicture: { position: 'absolute', inset: 3 },
  dimmed: { opacity: DISABLED_OPACITY },
});
