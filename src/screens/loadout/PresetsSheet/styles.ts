import { createThemedStyles, radii } from '../../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 10,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  thumbnail: { width: 48, height: 48, borderRadius: 12, marginRight: 6 },
  rowText: { flex: 1, paddingHorizontal: 6 },
  menuButton: { marginRight: -6 },
}));
