import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useCatalogueTable } from '../../../modules/catalogue/hooks';
import { useTierName } from '../../../modules/rank/hooks';
import type { RankInfo } from '../../../modules/rank/types';
import { joinDetails } from '../matches/useMatchLabels';
import { RankBadge } from './RankBadge';

/** Renders nothing for a player who has never been ranked. */
export const PeakRank = ({ rank }: { rank: RankInfo }) => {
  const { t } = useTranslation();
  const tierName = useTierName(rank.peakTier);
  const act = useCatalogueTable('acts').data?.findRow(rank.peakActId);

  if (rank.peakActId === null) {
    return null;
  }
  return (
    <View style={styles.peak}>
      <RankBadge tier={rank.peakTier} size={22} />
      <Text variant="caption" color="text2" style={styles.text}>
        {joinDetails(t('rank.peak', { rank: tierName }), act?.name)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  peak: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
});
