import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemArt } from '../../../../components/ItemArt';
import { ProgressBar } from '../../../../components/ProgressBar';
import { RarityIcon } from '../../../../components/RarityIcon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import type { SkinSighting } from '../../../../modules/history/types';
import { spacing } from '../../../../theme';
import { describeOffer, type SkinTable } from '../describeOffer';

interface InsightRowProps {
  sighting: SkinSighting;
  /** The count that fills the bar. */
  maxCount: number;
  skins: SkinTable;
  onOpen(skinLevelId: string): void;
}

export const InsightRow = memo(
  ({
    sighting: { offer, count },
    maxCount,
    skins,
    onOpen,
  }: InsightRowProps) => {
    const { t } = useTranslation();
    const { name, rarity, imageUrl } = describeOffer(offer, skins, t);

    return (
      <Touchable
        aria-label={t('history.insights.seenCount', { name, count })}
        onPress={() => onOpen(offer.skinLevelId)}
        style={styles.row}
      >
        <ItemArt uri={imageUrl} rarity={rarity} isTilted style={styles.art} />
        <View aria-hidden style={styles.details}>
          <View style={styles.labels}>
            <RarityIcon rarity={rarity} />
            <Text variant="label" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Text variant="title" isTabular>
              {count}×
            </Text>
          </View>
          <ProgressBar progress={count / maxCount} label={name} height={6} />
        </View>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
  },
  art: { width: 84, height: 48 },
  details: { flex: 1, gap: 6, paddingVertical: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flex: 1 },
});
