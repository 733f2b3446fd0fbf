import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Radio from 'lucide-react-native/icons/radio';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccentFill } from '../../components/AccentFill';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCatalogueTable } from '../../modules/catalogue/hooks';
import type { Lobby } from '../../modules/lobby/types';
import { applyAlpha, createThemedStyles, radii, spacing } from '../../theme';
import { joinDetails } from './matches/useMatchLabels';

export const LiveBannerButton = memo(
  ({ phase, mapId }: Pick<Lobby, 'phase' | 'mapId'>) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useStyles();
    const mapName = useCatalogueTable('maps').data?.findRow(mapId)?.name;

    return (
      <Touchable
        onPress={() => navigation.navigate('LiveLobby')}
        style={styles.banner}
      >
        <AccentFill />
        <View style={styles.icon}>
          <Icon icon={Radio} color="onAccent" />
        </View>
        <View style={styles.text}>
          <Text variant="label" color="onAccent">
            {joinDetails(t(`lobby.phases.${phase}`), mapName)}
          </Text>
          <Text variant="caption" color="onAccent">
            {t('lobby.bannerHint')}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="onAccent" />
      </Touchable>
    );
  },
);

const useStyles = createThemedStyles(({ accent, colors }) => ({
  banner: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.margin,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: 10,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: accent.from,
  },
  icon: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: applyAlpha(colors.onAccent, 0.18),
  },
  text: { flex: 1 },
}));
