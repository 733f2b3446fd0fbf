import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Radio from 'lucide-react-native/icons/radio';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccentFill } from '../../components/AccentFill';
import { Glass } from '../../components/Glass';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCatalogueTable } from '../../modules/catalogue/hooks';
import type { Lobby } from '../../modules/lobby/types';
import {
  applyAlpha,
  createThemedStyles,
  MIN_TARGET_SIZE,
  radii,
  spacing,
} from '../../theme';
import { joinDetails } from './matches/useMatchLabels';

interface LiveBannerButtonProps extends Pick<Lobby, 'phase' | 'mapId'> {
  /** The accent gradient and a hint, in place of one line on glass. */
  isProminent: boolean;
}

export const LiveBannerButton = memo(
  ({ phase, mapId, isProminent }: LiveBannerButtonProps) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useStyles();
    const mapName = useCatalogueTable('maps').data?.findRow(mapId)?.name;
    const title = joinDetails(t(`lobby.phases.${phase}`), mapName);
    const hint = t('lobby.bannerHint');
    const color = isProminent ? 'onAccent' : 'text';

    return (
      <Touchable
        aria-label={`${title}, ${hint}`}
        onPress={() => navigation.navigate('LiveLobby')}
        style={[styles.banner, isProminent && styles.prominentBanner]}
      >
        {isProminent ? (
          <AccentFill />
        ) : (
          <Glass style={StyleSheet.absoluteFill} />
        )}
        <View style={[styles.icon, isProminent && styles.prominentIcon]}>
          <Icon icon={Radio} color={isProminent ? 'onAccent' : 'win'} />
        </View>
        <View style={styles.text}>
          <Text variant="label" color={color}>
            {title}
          </Text>
          {isProminent && (
            <Text variant="caption" color={color}>
              {hint}
            </Text>
          )}
        </View>
        <Icon icon={ChevronRight} color={color} />
      </Touchable>
    );
  },
);

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.margin,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    padding: 6,
    paddingRight: spacing.md,
  },
  prominentBanner: { padding: 10 },
  icon: {
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: applyAlpha(colors.win, 0.14),
  },
  prominentIcon: {
    padding: spacing.sm,
    backgroundColor: applyAlpha(colors.onAccent, 0.18),
  },
  text: { flex: 1 },
}));
