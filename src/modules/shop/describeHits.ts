import type { TFunction } from 'i18next';
import type { SkinListing } from './types';

/** Null without hits. `detail` is the name of a single skin that is face up. */
export const describeHits = (hits: readonly SkinListing[], t: TFunction) => {
  const [firstHit] = hits;
  if (!firstHit) {
    return null;
  }
  const count = new Set(hits.map(hit => hit.skinId)).size;
  return count > 1
    ? { message: t('shop.hits.several', { count }) }
    : {
        message: t(`shop.hits.${firstHit.section}`),
        detail: firstHit.visibleName ?? undefined,
      };
};
