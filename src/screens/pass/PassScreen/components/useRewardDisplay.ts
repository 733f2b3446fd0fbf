import { useTranslation } from 'react-i18next';
import { useRewardItem } from '../../../../modules/pass/hooks';
import type { TrackReward } from '../../../../modules/pass/types';
import { getRarityColors, useTheme } from '../../../../theme';

/** A reward that the catalogue cannot name is called by its kind. */
export const useRewardDisplay = (reward: TrackReward) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const item = useRewardItem(reward);
  const kindName = t(`common.itemKinds.${reward.kind}`);

  return {
    item,
    kindName,
    name: item?.name || kindName,
    levelName: t('common.level', { level: reward.level }),
    trackName: t(reward.isFree ? 'common.free' : 'pass.paid'),
    statusName: t(`pass.statuses.${reward.status}`),
    glowColor: item?.rarity
      ? getRarityColors(theme, item.rarity).glow
      : theme.accent.glow,
  };
};
