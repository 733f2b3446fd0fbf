import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Text } from '../../../../components/Text';
import { useHasLargeText } from '../../../../components/useHasLargeText';
import { useFormatter } from '../../../../i18n/format';
import type { Chapter, TrackReward } from '../../../../modules/pass/types';
import { spacing } from '../../../../theme';
import { passStyles } from '../styles';
import { RewardTile } from './RewardTile';
import { useChapterName } from './useChapterName';

interface ChapterSectionProps {
  chapter: Chapter;
  onPreview(reward: TrackReward): void;
}

export const ChapterSection = memo(
  ({ chapter, onPreview }: ChapterSectionProps) => {
    const { xp, earnedXp, rewards } = chapter;
    const { t } = useTranslation();
    const { formatNumber } = useFormatter();
    const name = useChapterName(chapter);
    const width = useHasLargeText() ? '50%' : '33.33%';

    return (
      <View style={styles.section}>
        <View style={passStyles.splitRow}>
          <Text role="heading" variant="title" style={passStyles.fill}>
            {name}
          </Text>
          <Text variant="caption" color="text2">
            {t('common.xp', {
              xp: `${formatNumber(earnedXp)} / ${formatNumber(xp)}`,
            })}
          </Text>
        </View>
        <ProgressBar
          label={name}
          progress={earnedXp / xp}
          color={earnedXp === xp ? 'win' : undefined}
          height={4}
        />
        <View style={styles.grid}>
          {rewards.map((reward, index) => (
            // An index key lets a recycled section reuse its tiles.
            <View key={index} style={[styles.cell, { width }]}>
              <RewardTile reward={reward} onPreview={onPreview} />
            </View>
          ))}
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xs,
  },
  cell: { padding: spacing.xs },
});
