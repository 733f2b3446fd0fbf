import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeroCard } from '../../../../components/HeroCard';
import { Text } from '../../../../components/Text';
import { useIsNarrowScreen } from '../../../../components/useIsNarrowScreen';
import { useFormatter } from '../../../../i18n/format';
import { useDaysLeft, useRewardItem } from '../../../../modules/pass/hooks';
import type { BattlePass } from '../../../../modules/pass/types';
import { ChapterBar } from './ChapterBar';
import { RewardArt } from './RewardArt';
import { useChapterName } from './useChapterName';

export const LevelHero = ({ pass }: { pass: BattlePass }) => {
  const { level, currentChapter, featuredReward, isFinished } = pass;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const chapterName = useChapterName(currentChapter);
  const daysLeft = useDaysLeft(pass);
  const item = useRewardItem(featuredReward);

  const describeNextStep = () => {
    if (isFinished) {
      return t('pass.finished');
    }
    // The first level costs no XP.
    if (featuredReward.remainingXp === 0) {
      return t('pass.playToUnlock');
    }
    return t('pass.xpToReward', {
      xp: formatNumber(featuredReward.remainingXp),
      reward: item?.name || t('common.level', { level: featuredReward.level }),
    });
  };

  return (
    <HeroCard
      art={<RewardArt reward={featuredReward} item={item} style={styles.art} />}
      footer={<ChapterBar chapter={currentChapter} />}
    >
      <Text variant="caption">
        {chapterName}
        {daysLeft !== null && ` · ${t('pass.daysLeft', { count: daysLeft })}`}
      </Text>
      <Text role="heading" variant={isNarrow ? 'h1' : 'display'}>
        {t('common.level', { level })}
      </Text>
      <Text variant="bodySmall">{describeNextStep()}</Text>
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  art: { width: '100%', height: '86%' },
});
