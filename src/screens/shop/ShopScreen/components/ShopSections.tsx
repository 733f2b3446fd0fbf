import { memo } from 'react';
import { AfterFirstFrame } from '../../../../components/AfterFirstFrame';
import type { ShopContent } from '../../../../modules/shop/types';
import { DailyHeader } from './DailyHeader';
import { InventoryLoader } from './InventoryLoader';
import { OfferGrid } from './OfferGrid';
import { SecondarySections } from './SecondarySections';

interface ShopSectionsProps {
  shop: ShopContent;
  cardHeight: number;
}

export const ShopSections = memo(({ shop, cardHeight }: ShopSectionsProps) => {
  const { snapshot } = shop;

  return (
    <>
      <DailyHeader snapshot={snapshot} />
      <OfferGrid
        key={snapshot.id}
        section="daily"
        offers={snapshot.offers}
        cardHeight={cardHeight}
      />
      <AfterFirstFrame>
        <InventoryLoader />
        <SecondarySections shop={shop} />
      </AfterFirstFrame>
    </>
  );
});
