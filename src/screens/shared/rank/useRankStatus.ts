import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/format';
import { isRankedTier } from '../../../modules/rank/tiers';
import type { RankInfo } from '../../../modules/rank/types';

/** The RR of a ranked player, or the placement matches that an unranked one has left. */
export const useRankStatus = ({ tier, rr, placementMatchesLeft }: RankInfo) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  if (isRankedTier(tier)) {
    return t('common.rr', { rr: formatNumber(rr) });
  }
  return placementMatchesLeft > 0
    ? t('rank.placementsLeft', { count: placementMatchesLeft })
    : null;
};
