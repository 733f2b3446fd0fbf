import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GradientFill } from '../../../components/GradientFill';
import { OverArt } from '../../../components/OverArt';
import { Picture } from '../../../components/Picture';
import { Text } from '../../../components/Text';
import { useActiveAccount } from '../../../modules/accounts/hooks';
import { useCatalogueTable } from '../../../modules/catalogue/hooks';
import { useAccountLevel } from '../../../modules/players/hooks';
import { applyAlpha, fixedColors, radii, spacing } from '../../../theme';

interface BannerProps extends PropsWithChildren {
  cardId: string;
  titleId: string;
}

export const BANNER_HEIGHT = 124;

/** Keeps the text readable on any card. */
const SCRIM_COLORS = [0.9, 0.66, 0].map(alpha =>
  applyAlpha(fixedColors.heroEnd, alpha),
);
const SCRIM_LOCATIONS = [0, 0.45, 0.75];

/** The player's card with their name, title and level. `children` are its buttons. */
export const Banner = ({ cardId, titleId, children }: BannerProps) => {
  const { t } = useTranslation();
  const account = useActiveAccount();
  const level = useAccountLevel();
  const card = useCatalogueTable('cards').data?.findRow(cardId);
  const title = useCatalogueTable('titles').data?.findRow(titleId);
  const caption = [title?.name, level && t('common.level', { level })]
    .filter(Boolean)
    .join(' · ');

  return (
    <OverArt>
      <View style={styles.banner}>
        <Picture
          uri={card?.wideImageUrl ?? null}
          resizeMode="cover"
          placeholderIcon={null}
          style={StyleSheet.absoluteFill}
        />
        <GradientFill
          direction="horizontal"
          colors={SCRIM_COLORS}
          locations={SCRIM_LOCATIONS}
        />
        <View style={styles.rim} />
        <View style={styles.identity}>
          <Text variant="h3">{account?.gameName}</Text>
          <Text variant="caption">{caption}</Text>
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
    </OverArt>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: BANNER_HEIGHT,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
    borderRadius: radii.card,
    backgroundColor: fixedColors.heroEnd,
    overflow: 'hidden',
  },
  rim: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: applyAlpha(fixedColors.white, 0.14),
  },
  identity: { maxWidth: '70%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
