import { memo, useDeferredValue } from 'react';
import type { ShopContent } from '../../../../modules/shop/types';
import { DailyHeader } from './DailyHeader';
import { OfferGrid } from './OfferGrid';
import { SecondarySections } from './SecondarySections';

interface ShopSectionsProps {
  shop: ShopContent;
  cardHeight: number;
}

export const ShopSections = memo(({ shop, cardHeight }: ShopSectionsProps) => {
  const { snapshot } = shop;
  // The first frame draws only the daily offers.
  const deferredShop = useDeferredValue<ShopContent | null>(shop, null);

  return (
    <>
      <DailyHeader snapshot={snapshot} />
      <OfferGrid
        key={snapshot.id}
        section="daily"
        offers={snapshot.offers}
        cardHeight={cardHeight}
      />
      {deferredShop && <SecondarySections shop={deferredShop} />}
    </>
  );
});
