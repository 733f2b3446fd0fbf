import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import type { Lobby } from '../../../../modules/lobby/types';
import {
  applyAlpha,
  createThemedStyles,
  radii,
  spacing,
} from '../../../../theme';
import { TeamSection } from './TeamSection';

export const OpponentSlots = ({
  count,
  lockedCount,
}: NonNullable<Lobby['opponentSlots']>) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const lockStates = Array.from(
    { length: count },
    (_, index) => index < lockedCount,
  );

  return (
    <TeamSection
      side="opponents"
      caption={t('lobby.lockedIn', { locked: lockedCount, total: count })}
    >
      <Card style={styles.card}>
        <View style={styles.slots}>
          {lockStates.map((isLocked, index) => (
            <View key={index} style={[styles.slot, isLocked && styles.locked]}>
              <Icon
                icon={isLocked ? Lock : Ellipsis}
                color={isLocked ? 'loss' : 'text3'}
              />
            </View>
          ))}
        </View>
        <Text variant="caption" color="text2" align="center">
          {t('lobby.opponentsPending')}
        </Text>
      </Card>
    </TeamSection>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.gutter },
  slots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: spacing.sm,
  },
  slot: {
    padding: spacing.gutter,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  locked: { backgroundColor: applyAlpha(colors.loss, 0.14) },
}));
