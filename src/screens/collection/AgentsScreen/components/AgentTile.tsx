import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientFill } from '../../../../components/GradientFill';
import { Icon } from '../../../../components/Icon';
import { Picture } from '../../../../components/Picture';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import type { RosterAgent } from '../../../../modules/agents/types';
import {
  applyAlpha,
  createThemedStyles,
  DISABLED_OPACITY,
  radii,
  spacing,
  useTheme,
} from '../../../../theme';

export const AgentTile = memo(({ agent }: { agent: RosterAgent }) => {
  const { id, name, role, imageUrl, isUnlocked } = agent;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accent } = useTheme();
  const styles = useStyles();
  const status = t(`collection.agents.${isUnlocked ? 'unlocked' : 'locked'}`);

  return (
    <Touchable
      aria-label={[name, role?.name, status].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('AgentDetail', { agentId: id })}
      style={styles.tile}
    >
      <View style={styles.art}>
        {isUnlocked && (
          <GradientFill
            direction="vertical"
            colors={[applyAlpha(accent.from, 0.1), applyAlpha(accent.to, 0.45)]}
          />
        )}
        <Picture
          uri={imageUrl}
          resizeMode="cover"
          placeholderIcon={UserRound}
          style={[styles.picture, !isUnlocked && styles.lockedPicture]}
        />
        {!isUnlocked && (
          <View style={styles.lock}>
            <Icon icon={Lock} size={14} color="white" />
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <Text variant="label" align="center">
          {name}
        </Text>
        <Text variant="caption" color="text2" align="center">
          {role?.name}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  art: { aspectRatio: 1, backgroundColor: colors.raised },
  picture: { flex: 1 },
  lockedPicture: { opacity: DISABLED_OPACITY },
  lock: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.glassOverArt,
  },
  caption: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
}));
