import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollList } from '../../../../components/ScrollList';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { TextButton } from '../../../../components/TextButton';
import { rankSightings } from '../../../../modules/history/sightings';
import type { HistoryEntry } from '../../../../modules/history/types';
import { spacing } from '../../../../theme';
import type { SkinTable } from '../describeOffer';
import { InsightRow } from './InsightRow';

interface InsightsRankingProps {
  entries: HistoryEntry[];
  skins: SkinTable;
}

const TOP_SKIN_COUNT = 3;

/** The most seen skins, and a sheet with all of them. */
export const InsightsRanking = ({ entries, skins }: InsightsRankingProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ranking = useMemo(() => rankSightings(entries), [entries]);
  const [mostSeen] = ranking;

  const openSkin = useCallback(
    (skinId: string) => {
      setIsSheetOpen(false);
      navigation.navigate('SkinDetail', { skinId });
    },
    [navigation],
  );

  if (!mostSeen) {
    return (
      <Text variant="bodySmall" color="text2">
        {t('history.insights.empty')}
      </Text>
    );
  }

  const rowProps = { maxCount: mostSeen.count, skins, onOpen: openSkin };
  return (
    <>
      {ranking.slice(0, TOP_SKIN_COUNT).map(sighting => (
        <InsightRow
          key={sighting.offer.skinLevelId}
          sighting={sighting}
          {...rowProps}
        />
      ))}
      {ranking.length > TOP_SKIN_COUNT && (
        <TextButton
          label={t('history.insights.showAll', { count: ranking.length })}
          icon={ChevronDown}
          onPress={() => setIsSheetOpen(true)}
          style={styles.showAll}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        isTall
        title={t('history.insights.title')}
        subtitle={t('history.insights.shopCount', { count: entries.length })}
        onClose={() => setIsSheetOpen(false)}
      >
        <ScrollList
          data={ranking}
          gap={spacing.xs}
          keyExtractor={sighting => sighting.offer.skinLevelId}
          renderItem={({ item }) => (
            <InsightRow sighting={item} {...rowProps} />
          )}
        />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  showAll: { marginBottom: -spacing.sm },
});
