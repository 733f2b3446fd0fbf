import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glow } from '../../../components/Glow';
import { GradientFill } from '../../../components/GradientFill';
import { Icon } from '../../../components/Icon';
import { OverArt } from '../../../components/OverArt';
import { Picture } from '../../../components/Picture';
import { Rings } from '../../../components/Rings';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useHasShortLines } from '../../../components/useHasShortLines';
import { useFormatter } from '../../../i18n/format';
import type { Bundle } from '../../../modules/shop/types';
import { useWishlist } from '../../../modules/wishlist/hooks';
import {
  fixedColors,
  mixColors,
  radii,
  spacing,
  useTheme,
} from '../../../theme';
import { SalePrice } from './SalePrice';
import { TimeLeft } from './TimeLeft';
import { WishlistTag } from './WishlistTag';

const RING_DIAMETERS = [84, 128, 176];
const MAX_PICTURE_COUNT = 2;

const listPicturedItems = ({ items }: Bundle) =>
  items.filter(item => item.imageUrl !== null).slice(0, MAX_PICTURE_COUNT);

export const BundleCard = ({ bundle }: { bundle: Bundle }) => {
  const { t } = useTranslation();
  const { formatNumber, formatDecimal } = useFormatter();
  const { accent } = useTheme();
  const hasShortLines = useHasShortLines();
  const picturedItems = listPicturedItems(bundle);
  const { discountPercent } = bundle;
  const percent = Number.isInteger(discountPercent)
    ? formatNumber(discountPercent)
    : formatDecimal(discountPercent, 1);
  const hasWishlistedSkin = useWishlist().data?.some(({ skinId }) =>
    bundle.items.some(item => item.catalogueId === skinId),
  );

  return (
    <OverArt>
      <View style={styles.card}>
        <GradientFill
          direction="horizontal"
          colors={[
            fixedColors.heroEnd,
            mixColors(fixedColors.heroEnd, accent.textOnLight, 0.7),
            accent.to,
          ]}
        />
        <View style={styles.content}>
          <View style={styles.tags}>
            {discountPercent > 0 && (
              <Tag
                variant="solid"
                color="white"
                label={t('shop.bundles.saving', { percent })}
              />
            )}
            {hasWishlistedSkin && <WishlistTag />}
          </View>
          <Text variant="h3">{bundle.name ?? t('shop.bundles.unnamed')}</Text>
          <SalePrice
            price={bundle.price}
            basePrice={bundle.basePrice}
            currency={bundle.currency}
          />
          <TimeLeft endsAt={bundle.endsAt} />
        </View>
        <View style={[styles.art, hasShortLines && styles.narrowArt]}>
          <Glow color={accent.glow} strength={0.4} style={styles.glow} />
          <Rings
            diameters={RING_DIAMETERS}
            color={fixedColors.white}
            strength={0.2}
          />
          {picturedItems.length === 0 && <Icon icon={Package} size={40} />}
          {picturedItems.map(item => (
            <Picture
              key={item.itemId}
              uri={item.imageUrl}
              placeholderIcon={null}
              style={styles.picture}
            />
          ))}
        </View>
      </View>
    </OverArt>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: fixedColors.heroEnd,
    overflow: 'hidden',
  },
  content: { flex: 1, gap: 3, zIndex: 1 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  art: {
    width: '48%',
    height: 108,
    alignItems: 'center',
    justifyContent: 'center',
  },
  narrowArt: { width: '38%' },
  glow: { inset: -spacing.xl },
  picture: {
    flex: 1,
    alignSelf: 'stretch',
    marginVertical: -2,
    transform: [{ rotate: '-10deg' }],
  },
});
