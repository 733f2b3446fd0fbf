import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardBack } from '../../../../components/CardBack';
import { Touchable } from '../../../../components/Touchable';
import { useRarityName } from '../../../../components/useRarityName';
import type { Rarity } from '../../../../config/rarities';
import type { OfferSection } from '../../../../modules/shop/types';
import { spacing } from '../../../../theme';
import { WishlistTag } from '../../components/WishlistTag';

interface OfferBackProps {
  section: OfferSection;
  index: number;
  rarity: Rarity | null;
  isWishlisted: boolean;
  isCompact: boolean;
  onPress(): void;
}

export const OfferBack = ({
  section,
  index,
  rarity,
  isWishlisted,
  isCompact,
  onPress,
}: OfferBackProps) => {
  const { t } = useTranslation();
  const label = t(`shop.${section}.reveal`, {
    position: index + 1,
    rarity: useRarityName(rarity),
  });

  return (
    <Touchable
      aria-label={isWishlisted ? `${label}, ${t('shop.onWishlist')}` : label}
      onPress={onPress}
      style={styles.card}
    >
      <CardBack
        rarity={rarity}
        isHighlighted={isWishlisted}
        isCompact={isCompact}
      />
      {isWishlisted && <WishlistTag style={styles.tag} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  tag: { position: 'absolute', top: -spacing.sm, alignSelf: 'center' },
});
