import { sumBy } from '../../utils/collections';
import type { PassDefinition, PassReward } from '../catalogue/types';
import type { Chapter, ContractProgress, TrackReward } from './types';

type Progress = Pick<ContractProgress, 'level' | 'xpIntoLevel'>;

const listLevels = ({ chapters }: PassDefinition, progress: Progress) =>
  chapters
    .flatMap(chapter => chapter.levels.map(level => ({ ...level, chapter })))
    .map((level, index) => {
      const isReached = index < progress.level;
      const partialXp =
        index === progress.level ? Math.min(progress.xpIntoLevel, level.xp) : 0;
      return {
        ...level,
        number: index + 1,
        isReached,
        earnedXp: isReached ? level.xp : partialXp,
      };
    });

/** `ownedIds` is undefined while the inventory is unknown. */
export const createChapters = (
  definition: PassDefinition,
  progress: Progress,
  ownedIds: ReadonlySet<string> | undefined,
): Chapter[] => {
  const allLevels = listLevels(definition, progress);

  const getStatus = (
    { itemId }: PassReward,
    level: number,
    isFree: boolean,
  ): TrackReward['status'] => {
    if (level > progress.level) {
      return level === progress.level + 1 && !isFree ? 'next' : 'upcoming';
    }
    if (isFree || ownedIds?.has(definition.id) || ownedIds?.has(itemId)) {
      return 'earned';
    }
    return ownedIds ? 'needsPremium' : 'reached';
  };

  return definition.chapters.map((chapter, chapterIndex) => {
    const levels = allLevels.filter(level => level.chapter === chapter);
    // The game grants a chapter's free rewards with its last level.
    const lastLevel = levels.at(-1)?.number ?? 0;
    const grants = [
      ...levels.map(({ reward, number }) => ({
        reward,
        level: number,
        isFree: false,
      })),
      ...chapter.freeRewards.map(reward => ({
        reward,
        level: lastLevel,
        isFree: true,
      })),
    ];

    return {
      number: chapterIndex + 1,
      isEpilogue: chapter.isEpilogue,
      xp: sumBy(levels, level => level.xp),
      earnedXp: sumBy(levels, level => level.earnedXp),
      levels,
      rewards: grants.map(({ reward, level, isFree }, index) => ({
        ...reward,
        key: `${chapterIndex}/${index}`,
        level,
        isFree,
        isEpilogue: chapter.isEpilogue,
        status: getStatus(reward, level, isFree),
        remainingXp: sumBy(
          allLevels.slice(0, level),
          ({ xp, earnedXp }) => xp - earnedXp,
        ),
      })),
    };
  });
};
