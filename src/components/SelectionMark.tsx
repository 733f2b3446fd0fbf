import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../theme';
import { AccentFill } from './AccentFill';
import { Icon } from './Icon';

/** The accent outline and check mark of a selected tile. Render it as the tile's last child. */
export const SelectionMark = () => {
  const styles = useStyles();
  return (
    <View style={styles.outline}>
      <View style={styles.badge}>
        <AccentFill />
        <Icon icon={Check} size={13} color="onAccent" />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: 6,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  badge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
