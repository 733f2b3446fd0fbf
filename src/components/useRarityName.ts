import { useTranslation } from 'react-i18next';
import type { Rarity } from '../config/rarities';

export const useRarityName = (rarity: Rarity | null): string => {
  const { t } = useTranslation();
  return t(`common.rarities.${rarity ?? 'unknown'}`);
};
