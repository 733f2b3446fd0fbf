import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const AVATAR_SIZE = 40;

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: {
    minHeight: 52,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  besideOptions: { paddingRight: 0 },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
  addIcon: { width: AVATAR_SIZE, alignItems: 'center' },
});
