import type { Skin, SkinDetail } from '../catalogue/types';
import type { SkinPick } from './types';

/** The highest level that is not in `lockedIds`, in the original colors. */
export const getInitialPick = (
  { levelIds }: Skin,
  lockedIds: readonly string[],
): SkinPick => ({
  levelIndex: levelIds.filter(id => !lockedIds.includes(id)).length - 1,
  variantIndex: 0,
});

/** The catalogue shows a variant at the top level only, so picking one selects that level. */
export const pickVariant = (
  { levelIds }: Skin,
  variantIndex: number,
): SkinPick => ({ variantIndex, levelIndex: levelIds.length - 1 });

/** A level below the top has the original colors. */
export const pickLevel = (pick: SkinPick, levelIndex: number): SkinPick =>
  levelIndex === pick.levelIndex ? pick : { levelIndex, variantIndex: 0 };

/** A variant never uses a level's picture or clip, which would show the wrong colors. */
export const resolvePick = (
  { levels, variants }: SkinDetail,
  { levelIndex, variantIndex }: SkinPick,
) => {
  const level = levels[levelIndex];
  const variant = variants[variantIndex];
  const source = variantIndex === 0 ? level : variant;
  const isTopLevel = levelIndex === levels.length - 1;
  const variantVideoUrl = isTopLevel ? variant?.videoUrl : null;

  return {
    level,
    variant,
    name: source?.name ?? '',
    imageUrl: source?.imageUrl ?? null,
    videoUrl: source?.videoUrl ?? variantVideoUrl ?? null,
  };
};

export const hasAnyClip = ({ levels, variants }: SkinDetail) =>
  [...levels, ...variants].some(({ videoUrl }) => videoUrl !== null);
