import { sumBy } from '../../utils/collections';
import { DAY_MS } from '../../utils/time';
import type { Chapter } from './types';

/** A partial day counts as one. Null when `endsAt` is unknown or past. */
export const countDaysLeft = (endsAt: number | null, now: number) =>
  endsAt !== null && endsAt > now ? Math.ceil((endsAt - now) / DAY_MS) : null;

/** The unfinished goals: the last regular level, then the end of the epilogue. */
export const listPaceGoals = (chapters: Chapter[], daysLeft: number) => {
  const regularChapters = chapters.filter(chapter => !chapter.isEpilogue);
  const hasEpilogue = regularChapters.length < chapters.length;

  return (hasEpilogue ? [regularChapters, chapters] : [chapters])
    .map(goalChapters => {
      const xp = sumBy(goalChapters, chapter => chapter.xp);
      const earnedXp = sumBy(goalChapters, chapter => chapter.earnedXp);
      return {
        level: sumBy(goalChapters, chapter => chapter.levels.length),
        includesEpilogue: goalChapters.some(chapter => chapter.isEpilogue),
        progress: earnedXp / xp,
        remainingXp: xp - earnedXp,
        dailyXp: Math.ceil((xp - earnedXp) / daysLeft),
      };
    })
    .filter(goal => goal.remainingXp > 0);
};
