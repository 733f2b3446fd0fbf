import { createThemedStyles, radii, spacing } from '../../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  pinnedPreview: {
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  tile: {
    flexGrow: 1,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  tileArt: { aspectRatio: 1, backgroundColor: colors.raised },
  tileText: { flexGrow: 1, justifyContent: 'center', padding: spacing.sm },
  tileTag: { position: 'absolute', left: 6, right: 6, bottom: 6 },
}));
