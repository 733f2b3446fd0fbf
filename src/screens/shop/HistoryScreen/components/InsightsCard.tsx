import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { ResourceView } from '../../../../components/ResourceView';
import { SkeletonGrid } from '../../../../components/SkeletonGrid';
import { Switch } from '../../../../components/Switch';
import { Text } from '../../../../components/Text';
import { useHistoryEntries } from '../../../../modules/history/hooks';
import { radii, spacing } from '../../../../theme';
import type { SkinTable } from '../describeOffer';
import { InsightsRanking } from './InsightsRanking';

export const InsightsCard = ({ skins }: { skins: SkinTable }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const history = useHistoryEntries('all', { enabled: isExpanded });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="h3">
            {t('history.insights.title')}
          </Text>
          <Text variant="caption" color="text2">
            {history.data
              ? t('history.insights.shopCount', { count: history.data.length })
              : t('history.insights.hint')}
          </Text>
        </View>
        <Switch
          label={t('history.insights.title')}
          value={isExpanded}
          onChange={setIsExpanded}
        />
      </View>
      {isExpanded && (
        <ResourceView
          resource={history}
          skeleton={
            <SkeletonGrid rowCount={3} height={48} radius={radii.control} />
          }
        >
          {entries => <InsightsRanking entries={entries} skins={skins} />}
        </ResourceView>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
