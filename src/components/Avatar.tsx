import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { createThemedStyles, mixColors } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Picture } from './Picture';

interface AvatarProps {
  uri: string | null;
  size?: number;
  /** Accounts are circles; agents are rounded squares. */
  shape?: 'circle' | 'rounded';
  hasRing?: boolean;
  badgeIcon?: IconComponent;
}

const RING_WIDTH = 2;
const RING_GAP = 2;

export const Avatar = ({
  uri,
  size = 44,
  shape = 'circle',
  hasRing,
  badgeIcon,
}: AvatarProps) => {
  const styles = useStyles();
  const outerRadius = shape === 'circle' ? size / 2 : size / 3;
  const innerRadius = hasRing
    ? outerRadius - RING_WIDTH - RING_GAP
    : outerRadius;
  return (
    <View
      style={[
        { width: size, height: size, borderRadius: outerRadius },
        hasRing && styles.ring,
      ]}
    >
      <Picture
        uri={uri}
        resizeMode="cover"
        placeholderIcon={UserRound}
        style={[styles.picture, { borderRadius: innerRadius }]}
      />
      {badgeIcon && (
        <View style={styles.badge}>
          <Icon icon={badgeIcon} size={10} />
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ accent, colors }) => ({
  ring: { padding: RING_GAP, borderWidth: RING_WIDTH, borderColor: accent.to },
  picture: {
    flex: 1,
    backgroundColor: mixColors(colors.raised, accent.from, 0.25),
  },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.bg,
    backgroundColor: colors.raised,
  },
}));
