import type { PassDefinition } from '../catalogue/types';
import type { Act } from '../seasons/types';
import { createChapters } from './chapters';
import type { BattlePass, Contracts, PassState } from './types';

/** The publisher has no row for a pass in which the player has earned no XP. */
const NO_PROGRESS = { level: 0, xpIntoLevel: 0 };

const NEARBY_REWARD_COUNT = 10;
const MIN_NEARBY_REWARD_COUNT = 3;

interface PassSources {
  act: Act | null;
  definitions: readonly PassDefinition[];
  contracts: Contracts;
  ownedIds: ReadonlySet<string> | undefined;
}

export const getPassState = ({
  act,
  definitions,
  contracts,
  ownedIds,
}: PassSources): PassState => {
  if (!act) {
    return { status: 'betweenActs' };
  }
  const definition = definitions.find(({ actId }) => actId === act.id);
  if (!definition) {
    return { status: 'notInCatalogue' };
  }

  const progress =
    contracts.progress.find(({ contractId }) => contractId === definition.id) ??
    NO_PROGRESS;
  const chapters = createChapters(definition, progress, ownedIds);
  const openChapter = chapters.find(({ levels }) =>
    levels.some(level => !level.isReached),
  );
  const currentChapter = openChapter ?? chapters.at(-1);
  const featuredReward =
    currentChapter?.rewards.find(({ status }) => status === 'next') ??
    currentChapter?.rewards.at(-1);
  if (!currentChapter || !featuredReward) {
    return { status: 'notInCatalogue' };
  }

  return {
    status: 'active',
    pass: {
      level: progress.level,
      endsAt: act.endsAt,
      chapters,
      currentChapter,
      featuredReward,
      isFinished: !openChapter,
    },
  };
};

/** The collapsed track: the reward before the featured one, and those that follow. */
export const selectNearbyRewards = ({
  chapters,
  featuredReward,
}: BattlePass) => {
  const rewards = chapters.flatMap(chapter => chapter.rewards);
  const startIndex = Math.max(
    Math.min(
      rewards.indexOf(featuredReward) - 1,
      rewards.length - MIN_NEARBY_REWARD_COUNT,
    ),
    0,
  );
  return rewards.slice(startIndex, startIndex + NEARBY_REWARD_COUNT);
};
