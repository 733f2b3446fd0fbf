import { useQuery } from '@tanstack/react-query';
import { useClock } from '../../hooks/useClock';
import { useInvalidateWhen } from '../../hooks/useInvalidateWhen';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { useScope } from '../../services/account/context';
import { MINUTE_MS } from '../../utils/time';
import { useLanguage } from '../settings/hooks';
import { esportsScheduleQuery } from './api';
import { hasLiveOrDueMatch } from './schedule';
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

/** Polls in the foreground while a match of `schedule` is live or due to start. */
export const useLiveScorePolling = (schedule: EsportsSchedule | undefined) => {
  const isPolling = useClock(now =>
    hasLiveOrDueMatch(schedule?.matches ?? [], now),
  );

  useQuery({
    ...esportsScheduleQuery.getFetchOptions(useScope()),
    enabled: isPolling,
    refetchInterval: LIVE_POLL_INTERVAL_MS,
  });
};
