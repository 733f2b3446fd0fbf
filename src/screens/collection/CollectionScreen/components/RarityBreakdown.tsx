import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RarityIcon } from '../../../../components/RarityIcon';
import { Text } from '../../../../components/Text';
import type { Collection } from '../../../../modules/collection/types';
import { getRarityColors, radii, spacing, useTheme } from '../../../../theme';

export const RarityBreakdown = ({
  rarityCounts,
}: Pick<Collection, 'rarityCounts'>) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const segments = rarityCounts.filter(({ count }) => count > 0);

  return (
    <View style={styles.breakdown}>
      <View aria-hidden style={styles.bar}>
        {segments.map(({ rarity, count }) => (
          <View
            key={rarity}
            style={[
              styles.segment,
              {
                flexGrow: count,
                backgroundColor: getRarityColors(theme, rarity).fill,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ rarity, count }) => (
          <View
            key={rarity}
            accessible
            role="group"
            aria-label={`${t(`common.rarities.${rarity}`)}, ${count}`}
            style={styles.legendEntry}
          >
            <RarityIcon rarity={rarity} size={16} />
            <Text variant="label">{count}</Text>
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  breakdown: { gap: 10, marginTop: spacing.gutter },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 8, height: 8, borderRadius: radii.pill },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
