import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { useLanguage } from '../settings/hooks';
import { esportsScheduleQuery } from './api';

/** With `enabled: false` only the stored schedule is read. */
export const useEsportsSchedule = ({ enabled = true } = {}) => {
  const queryClient = useQueryClient();
  const language = useLanguage();
  const schedule = useStoredQuery(esportsScheduleQuery, { enabled });
  const needsTranslation =
    enabled &&
    schedule.data !== undefined &&
    schedule.data.language !== language;

  useEffect(() => {
    if (needsTranslation) {
      void queryClient.invalidateQueries(
        { queryKey: esportsScheduleQuery.key },
        { cancelRefetch: false },
      );
    }
  }, [needsTranslation, queryClient]);

  return schedule;
};
