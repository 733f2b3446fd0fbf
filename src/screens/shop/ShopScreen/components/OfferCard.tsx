import { memo } from 'react';
import { showFailureToast } from '../../../../components/toast';
import { useAreRevealed } from '../../../../modules/shop/hooks';
import { revealOffers } from '../../../../modules/shop/reveals';
import type { Offer, OfferSection } from '../../../../modules/shop/types';
import { useIsWishlisted } from '../../../../modules/wishlist/hooks';
import { useScope } from '../../../../services/account/context';
import { getRarityColors, useTheme } from '../../../../theme';
import { OfferFace } from '../../components/OfferFace';
import { isCompactCard } from '../useCardHeight';
import { FlipCard } from './FlipCard';
import { OfferBack } from './OfferBack';

interface OfferCardProps {
  section: OfferSection;
  offer: Offer;
  index: number;
  height: number;
  reserveDelay(): number;
}

export const OfferCard = memo(
  ({ section, offer, index, height, reserveDelay }: OfferCardProps) => {
    const scope = useScope();
    const { fill } = getRarityColors(useTheme(), offer.rarity);
    const isRevealed = useAreRevealed(section, [offer]);
    const isWishlisted = useIsWishlisted(offer.catalogueId);
    const isCompact = isCompactCard(height);

    return (
      <FlipCard
        isFaceUp={isRevealed}
        bloomColor={fill}
        minHeight={height}
        reserveDelay={reserveDelay}
        back={
          <OfferBack
            section={section}
            index={index}
            rarity={offer.rarity}
            isWishlisted={isWishlisted}
            isCompact={isCompact}
            onPress={() =>
              revealOffers(scope, section, [offer]).catch(showFailureToast)
            }
          />
        }
        face={
          <OfferFace
            offer={offer}
            isWishlisted={isWishlisted}
            isCompact={isCompact}
          />
        }
      />
    );
  },
);
