import { createRange, getCyclic } from '../utils/collections';
import { createUuid } from '../utils/random';
import { DAY_MS, getDayStart } from '../utils/time';
import { formatText } from './text';

const ACT_LENGTH_MS = 63 * DAY_MS;
const ACT_NUMERALS = ['I', 'II', 'III'];
const EPISODE_LENGTH_MS = ACT_NUMERALS.length * ACT_LENGTH_MS;

const createEpisode = (episodeNumber: number, startTime: number) => ({
  id: createUuid('episode', episodeNumber),
  name: formatText(
    'EPISODE {0}|EPISODE {0}|EPISODIO {0}|EPISÓDIO {0}|エピソード{0}|เอพิโซด {0}',
    episodeNumber,
  ),
  startTime,
  endTime: startTime + EPISODE_LENGTH_MS,
  acts: ACT_NUMERALS.map((numeral, index) => ({
    id: createUuid('act', episodeNumber, index),
    name: formatText(
      'ACT {0}|BABAK {0}|ACTO {0}|ATO {0}|アクト{0}|แอ็กต์ {0}',
      numeral,
    ),
    startTime: startTime + index * ACT_LENGTH_MS,
    endTime: startTime + (index + 1) * ACT_LENGTH_MS,
  })),
});

/** Day 0 is the 31st day of episode 14, act II. */
const CURRENT_EPISODE_START = getDayStart(-30) - ACT_LENGTH_MS;

export const EPISODES = [
  // Predates the Ascendant rank, so its tiers use the legacy table.
  createEpisode(3, Date.UTC(2021, 5, 22)),
  ...createRange(5).map(index =>
    createEpisode(
      11 + index,
      CURRENT_EPISODE_START + (index - 3) * EPISODE_LENGTH_MS,
    ),
  ),
];

export const ACTS = EPISODES.flatMap(episode => episode.acts);

export type Act = (typeof ACTS)[number];

export const getActAt = (time: number) =>
  ACTS.findLast(act => act.startTime <= time) ?? getCyclic(ACTS, 0);
