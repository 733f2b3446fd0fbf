import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../theme';
import { AccentFill } from './AccentFill';
import { Icon } from './Icon';

interface SelectionMarkProps {
  /** Which right-hand corner holds the check mark. */
  corner?: 'top' | 'bottom';
}

/** The accent outline and check mark of a selected tile. Render it as the tile's last child. */
export const SelectionMark = ({ corner = 'top' }: SelectionMarkProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.outline, styles[corner]]}>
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
  top: { justifyContent: 'flex-start' },
  bottom: { justifyContent: 'flex-end', padding: 3 },
  badge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
