import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/format';
import type { MatchSummary, PlayerStats } from '../../../modules/matches/types';

/** Shown in place of a figure that does not exist. */
export const NO_VALUE = '–';

type Part = string | false | null | undefined;

export const joinDetails = (...parts: Part[]) =>
  parts.filter(Boolean).join(' · ');

export const joinAccessibleName = (...parts: Part[]) =>
  parts.filter(Boolean).join(', ');

export const useMatchLabels = () => {
  const { t } = useTranslation();
  const { formatNumber, formatPercent, formatSigned } = useFormatter();

  const formatScore = (score: number | null | undefined) =>
    typeof score === 'number' ? formatNumber(Math.round(score)) : NO_VALUE;

  return {
    formatScore,

    formatRate: (rate: number | null) =>
      rate === null ? NO_VALUE : formatPercent(rate),

    formatKda: ({ kills, deaths, assists }: PlayerStats) =>
      `${kills} / ${deaths} / ${assists}`,

    describeKda: ({ kills, deaths, assists }: PlayerStats) =>
      t('matches.kdaDescription', { kills, deaths, assists }),

    formatCombatScore: (score: number | null) =>
      score !== null && t('matches.acsValue', { value: formatScore(score) }),

    formatPerformanceScore: (stats: PlayerStats | null) =>
      stats?.performanceScore !== undefined &&
      t('matches.performanceValue', {
        value: formatScore(stats.performanceScore),
      }),

    formatHeadshotRate: (rate: number | null) =>
      rate !== null &&
      t('matches.headshotValue', { value: formatPercent(rate) }),

    formatRatingChange: (earned: number) =>
      t('common.rr', { rr: formatSigned(earned) }),

    describeResult: ({ outcome, points, placing }: MatchSummary) => ({
      title: t(`matches.results.${outcome ?? 'none'}`),
      color: outcome ?? 'draw',
      score: placing
        ? t('matches.placing', placing)
        : points && `${points.own}–${points.opposing}`,
    }),
  };
};

export const getRatingColor = (earned: number) => {
  if (earned === 0) {
    return 'draw';
  }
  return earned > 0 ? 'win' : 'loss';
};
