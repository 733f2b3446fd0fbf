import { useTranslation } from 'react-i18next';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { useCatalogueTable } from '../catalogue/hooks';
import { ownRankQuery } from './api';
import { getDivision, isRankedTier } from './tiers';

export const useOwnRank = () => useStoredQuery(ownRankQuery);

/** The names are bundled, so they show without the catalogue's rank table. */
export const useTierName = (tier: number): string => {
  const { t } = useTranslation();
  const division = getDivision(tier);

  if (!division) {
    return t(isRankedTier(tier) ? 'rank.radiant' : 'rank.unranked');
  }
  return t('rank.tier', {
    division: t(`rank.divisions.${division.name}`),
    step: division.step,
  });
};

/** `badgeUrl` is null until the catalogue's rank table is loaded. */
export const useTier = (tier: number) => {
  const ranks = useCatalogueTable('ranks').data;
  return {
    name: useTierName(tier),
    badgeUrl: ranks?.findRow(String(tier))?.imageUrl ?? null,
  };
};
