import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AfterFirstFrame } from '../../../components/AfterFirstFrame';
import { CardFace } from '../../../components/CardFace';
import { RarityIcon } from '../../../components/RarityIcon';
import { RarityTag } from '../../../components/RarityTag';
import { Tag } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { useFormatter } from '../../../i18n/format';
import type { NightMarketOffer, Offer } from '../../../modules/shop/types';
import { OwnershipTag } from './OwnershipTag';
import { SalePrice } from './SalePrice';
import { WishlistTag } from './WishlistTag';
import { WishlistStar } from './WishlistStar';

interface OfferHeaderProps {
  offer: Offer & Partial<NightMarketOffer>;
  isWishlisted: boolean;
}

interface OfferFaceProps extends OfferHeaderProps {
  isCompact?: boolean;
}

export const OFFER_CARD_HEIGHT = 192;

const OfferHeader = ({ offer, isWishlisted }: OfferHeaderProps) => {
  const { formatPercent } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const { discountPercent } = offer;
  const isDiscounted = discountPercent !== undefined;

  if (!isDiscounted && (!isWishlisted || isNarrow)) {
    return <RarityTag rarity={offer.rarity} variant="plain" />;
  }
  return (
    <>
      <RarityIcon rarity={offer.rarity} size={16} />
      {isDiscounted ? (
        <Tag
          variant="solid"
          color="win"
          label={`−${formatPercent(discountPercent / 100)}`}
        />
      ) : (
        <WishlistTag style={styles.tag} />
      )}
    </>
  );
};

export const OfferFace = ({
  offer,
  isWishlisted,
  isCompact,
}: OfferFaceProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { catalogueId, skinLevelId, cost, discountPrice = cost } = offer;
  const name = offer.name ?? t('common.unknownItem');

  return (
    <>
      <Touchable
        onPress={() =>
          navigation.navigate('SkinDetail', { skinId: skinLevelId })
        }
        style={styles.card}
      >
        <CardFace
          rarity={offer.rarity}
          imageUri={offer.imageUrl}
          title={name}
          isHighlighted={isWishlisted}
          isCompact={isCompact}
          header={
            <View style={styles.header}>
              <OfferHeader offer={offer} isWishlisted={isWishlisted} />
            </View>
          }
          footer={
            <>
              <SalePrice price={discountPrice} basePrice={cost} />
              {/* The inventory grows with the account, so a launch must not wait for it. */}
              <AfterFirstFrame>
                <OwnershipTag itemId={skinLevelId} />
              </AfterFirstFrame>
            </>
          }
        />
      </Touchable>
      {catalogueId !== null && (
        <WishlistStar
          skinId={catalogueId}
          name={name}
          style={[styles.star, isCompact && styles.compactStar]}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    marginRight: 20,
  },
  tag: { flexShrink: 1 },
  star: { position: 'absolute', top: 0, right: 0 },
  compactStar: { top: -4, right: -2 },
});
