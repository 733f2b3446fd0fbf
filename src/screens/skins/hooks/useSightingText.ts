import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/format';
import type { SkinSighting } from '../../../modules/history/types';
import type { SkinListing } from '../../../modules/skins/types';

/** When `skin` was last in the player's shop; empty until `sightings` has loaded. */
export const useSightingText = (
  skin: SkinListing | null,
  sightings: ReadonlyMap<string, SkinSighting> | undefined,
): string => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (!skin || !sightings) {
    return '';
  }

  const sighting = sightings.get(skin.firstLevelId);
  if (!sighting) {
    return t(`skins.sightings.${skin.price ? 'never' : 'notSold'}`);
  }
  const { count, lastSeenAt, isInCurrentShop } = sighting;
  return isInCurrentShop
    ? t('skins.sightings.current', { count })
    : t('skins.sightings.past', { count, date: formatDate(lastSeenAt) });
};
