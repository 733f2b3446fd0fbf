import type { RatingChange } from './types';

/** Unranked and placement matches are listed with zeros in every field. */
export const isRatedUpdate = ({ tierAfter }: RatingChange) => tierAfter > 0;

export const getTierMovement = ({ tierBefore, tierAfter }: RatingChange) => {
  if (tierAfter === tierBefore) {
    return null;
  }
  if (tierBefore === 0) {
    return 'placed';
  }
  return tierAfter > tierBefore ? 'promoted' : 'demoted';
};
