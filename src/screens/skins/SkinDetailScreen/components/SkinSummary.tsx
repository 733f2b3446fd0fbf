import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RarityTag } from '../../../../components/RarityTag';
import { Tag } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import { useIsNarrowScreen } from '../../../../components/useIsNarrowScreen';
import { useSkinSightings } from '../../../../modules/history/hooks';
import type { SkinListing } from '../../../../modules/skins/types';
import { createThemedStyles, spacing } from '../../../../theme';
import { OwnedTag } from '../../../shared/OwnedTag';
import { SkinPriceLabel } from '../../components/SkinPriceLabel';
import { useSightingText } from '../../hooks/useSightingText';

interface SkinSummaryProps {
  skin: SkinListing;
  /** The number of levels and variants that the skin's owner lacks. */
  lockedCount: number;
}

export const SkinSummary = ({ skin, lockedCount }: SkinSummaryProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const sightingText = useSightingText(skin, useSkinSightings('all').data);

  return (
    <View>
      <View style={styles.tags}>
        <RarityTag rarity={skin.rarity} />
        {skin.isOwned && <OwnedTag />}
        {lockedCount > 0 && (
          <Tag
            icon={Lock}
            color="text2"
            label={t('skins.lockedUpgrades', { count: lockedCount })}
          />
        )}
      </View>
      <View style={styles.heading}>
        <Text
          role="heading"
          aria-level={1}
          variant={isNarrow ? 'h2' : 'h1'}
          style={styles.name}
        >
          {skin.name}
        </Text>
        {skin.price && <SkinPriceLabel price={skin.price} isLarge />}
      </View>
      <Text variant="bodySmall" color="text2" style={styles.sighting}>
        {sightingText}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(({ typography }) => ({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginBottom: spacing.sm,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
  },
  name: { flex: 1 },
  // Reserves the line while the history is being read.
  sighting: { minHeight: typography.bodySmall.lineHeight },
}));
