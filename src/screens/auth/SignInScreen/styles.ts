import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  radii,
  spacing,
} from '../../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  addressBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.sm,
  },
  address: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginLeft: spacing.sm,
    marginRight: MIN_TARGET_SIZE,
  },
  host: { flexShrink: 1 },
  hint: { paddingHorizontal: spacing.margin, paddingBottom: spacing.gutter },
  page: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  pageSkeleton: {
    position: 'absolute',
    inset: 0,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  status: { flexGrow: 1, justifyContent: 'center' },
}));
