import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../i18n/format';
import type { Chapter } from '../../../../modules/pass/types';
import { spacing } from '../../../../theme';
import { passStyles } from '../styles';

/** One segment per level. */
export const ChapterBar = ({ chapter }: { chapter: Chapter }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  return (
    <View style={styles.container}>
      <View style={styles.segments}>
        {chapter.levels.map(({ number, xp, earnedXp, isReached }) => (
          <ProgressBar
            key={number}
            label={t('common.level', { level: number })}
            progress={isReached ? 1 : earnedXp / xp}
            color="white"
            style={passStyles.fill}
          />
        ))}
      </View>
      <View style={passStyles.splitRow}>
        <Text variant="caption" style={passStyles.fill}>
          {t('pass.chapterXp')}
        </Text>
        <Text variant="caption">
          {formatNumber(chapter.earnedXp)} / {formatNumber(chapter.xp)}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: 6 },
  segments: { flexDirection: 'row', gap: spacing.xs },
});
