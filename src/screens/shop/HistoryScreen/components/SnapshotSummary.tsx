import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Price } from '../../../../components/Price';
import { Text } from '../../../../components/Text';
import { getTotalValue } from '../../../../modules/history/prices';
import type { HistoryEntry } from '../../../../modules/history/types';
import { spacing } from '../../../../theme';
import type { SkinTable } from '../describeOffer';
import { OfferThumbnail } from './OfferThumbnail';

interface SnapshotSummaryProps {
  entry: HistoryEntry;
  heading: ReactNode;
  skins: SkinTable;
}

/** The total is withheld while an offer is face down, since it would give that price away. */
export const SnapshotSummary = ({
  entry: { snapshot, faceDownIds },
  heading,
  skins,
}: SnapshotSummaryProps) => {
  const { t } = useTranslation();
  const { offers } = snapshot;

  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <View style={styles.heading}>{heading}</View>
        {faceDownIds.length > 0 ? (
          <Text variant="caption" color="text2">
            {t('history.faceDownCount', { count: faceDownIds.length })}
          </Text>
        ) : (
          <Price amount={getTotalValue(offers)} />
        )}
      </View>
      <View style={styles.offers}>
        {offers.map((offer, index) => (
          <OfferThumbnail
            key={index}
            offer={offer}
            isFaceDown={faceDownIds.includes(offer.skinLevelId)}
            skins={skins}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  offers: { flexDirection: 'row', gap: 6 },
});
