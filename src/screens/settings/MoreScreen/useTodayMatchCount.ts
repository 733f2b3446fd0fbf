import { useClock } from '../../../hooks/useClock';
import { useEsportsSchedule } from '../../../modules/esports/hooks';
import { getLocalDayNumber } from '../../../utils/time';

/** The number of matches in the stored esports schedule that start on the current local date. */
export const useTodayMatchCount = () => {
  const matches = useEsportsSchedule({ enabled: false }).data?.matches ?? [];
  const today = useClock(getLocalDayNumber);
  return matches.filter(match => getLocalDayNumber(match.startsAt) === today)
    .length;
};
