import { groupBy, sumBy } from '../../utils/collections';
import type { MatchStats, MatchSummary, Outcome, PlayerStats } from './types';

const divideOrNull = (dividend: number, divisor: number) =>
  divisor > 0 ? dividend / divisor : null;

export const getHeadshotRate = (stats: readonly PlayerStats[]) =>
  divideOrNull(
    sumBy(stats, ({ headshots }) => headshots),
    sumBy(stats, ({ hits }) => hits),
  );

const hasOutcome = (summary: MatchSummary) => summary.outcome !== null;

/** Matches without an outcome are left out. */
export const calculateStats = (
  summaries: readonly MatchSummary[],
): MatchStats => {
  const matches = summaries.filter(hasOutcome);
  const stats = matches.flatMap(match => match.stats ?? []);
  const combatScores = matches.flatMap(match => match.combatScore ?? []);
  const countOutcome = (outcome: Outcome) =>
    matches.filter(match => match.outcome === outcome).length;
  const killCount = sumBy(stats, ({ kills }) => kills);
  const deathCount = sumBy(stats, ({ deaths }) => deaths);

  return {
    matchCount: matches.length,
    outcomeCounts: {
      win: countOutcome('win'),
      loss: countOutcome('loss'),
      draw: countOutcome('draw'),
    },
    winRate: divideOrNull(countOutcome('win'), matches.length),
    killDeathRatio: killCount / Math.max(deathCount, 1),
    meanCombatScore: divideOrNull(
      sumBy(combatScores, score => score),
      combatScores.length,
    ),
    headshotRate: getHeadshotRate(stats),
  };
};

export type GroupField = 'agentId' | 'mapId';

/** The stats of each agent or map, most played first. */
export const calculateGroupStats = (
  summaries: readonly MatchSummary[],
  field: GroupField,
) =>
  [...groupBy(summaries.filter(hasOutcome), summary => summary[field])]
    .map(([id, group]) => ({ id, stats: calculateStats(group) }))
    .sort((first, second) => second.stats.matchCount - first.stats.matchCount);
