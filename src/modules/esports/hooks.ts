import { useQuery } from '@tanstack/react-query';
import { useInvalidateWhen } from '../../hooks/useInvalidateWhen';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { useScope } from '../../services/account/context';
import { MINUTE_MS } from '../../utils/time';
import { useLanguage } from '../settings/hooks';
import { esportsScheduleQuery } from './api';
import type { EsportsSchedule } from './types';

const LIVE_POLL_INTERVAL_MS = 2 * MINUTE_MS;

/** With `enabled: false` only the stored schedule is read. */
export const useEsportsSchedule = ({ enabled = true } = {}) => {
  const language = useLanguage();
  const schedule = useStoredQuery(esportsScheduleQuery, { enabled });
  const isInOtherLanguage =
    schedule.data !== undefined && schedule.data.language !== language;
  useInvalidateWhen(enabled && isInOtherLanguage, esportsScheduleQuery.key);

  return schedule;
};

/** Polls in the foreground while `schedule` has a live match. */
export const useLiveScorePolling = (schedule: EsportsSchedule | undefined) => {
  useQuery({
    ...esportsScheduleQuery.getFetchOptions(useScope()),
    enabled: schedule?.matches.some(match => match.state === 'live') ?? false,
    refetchInterval: LIVE_POLL_INTERVAL_MS,
  });
};
