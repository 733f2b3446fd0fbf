import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Offer, OfferSection } from '../../../../modules/shop/types';
import { useDevice } from '../../../../services/device/context';
import { spacing } from '../../../../theme';
import { createStagger } from '../stagger';
import { OfferCard } from './OfferCard';
import { RevealAllButton } from './RevealAllButton';

interface OfferGridProps {
  section: OfferSection;
  offers: Offer[];
  cardHeight: number;
}

/** A card flips only once, so the caller must key the grid by its rotation. */
export const OfferGrid = ({ section, offers, cardHeight }: OfferGridProps) => {
  const device = useDevice();
  const [reserveDelay] = useState(createStagger);

  useEffect(() => {
    device.prefetchImages(offers.flatMap(offer => offer.imageUrl ?? []));
  }, [device, offers]);

  return (
    <>
      <View style={styles.grid}>
        {offers.map((offer, index) => (
          <View key={offer.skinLevelId} style={styles.cell}>
            <OfferCard
              section={section}
              offer={offer}
              index={index}
              height={cardHeight}
              reserveDelay={reserveDelay}
            />
          </View>
        ))}
      </View>
      <RevealAllButton section={section} offers={offers} />
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.gutter / 2 },
  cell: { width: '50%', padding: spacing.gutter / 2 },
});
