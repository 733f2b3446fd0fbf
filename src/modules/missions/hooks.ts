import { combineResources } from '../../hooks/resources';
import type { Resource } from '../../hooks/types';
import { useClock } from '../../hooks/useClock';
import { useInvalidateWhen } from '../../hooks/useInvalidateWhen';
import { Failure } from '../../services/failure';
import { useCatalogueTable } from '../catalogue/hooks';
import { contractsQuery } from '../pass/api';
import type { Contracts } from '../pass/types';
import type { WeeklyMissions } from './types';
import { listWeeklyMissions } from './weeklyMissions';

const UNREADABLE_MISSIONS_FAILURE = new Failure(
  'unreadable',
  'Unexpected response at Missions',
);

export const useWeeklyMissions = (
  contracts: Resource<Contracts>,
): Resource<WeeklyMissions> => {
  const missionTable = useCatalogueTable('missions');
  const objectiveTable = useCatalogueTable('objectives');
  const sources = combineResources({ contracts, missionTable });

  const refillsAt = contracts.data?.refillsAt ?? null;
  const isRefillDue = useClock(now => refillsAt !== null && refillsAt <= now);
  useInvalidateWhen(isRefillDue, contractsQuery.key);

  if (!sources.data) {
    return { ...sources, data: undefined };
  }
  if (!sources.data.contracts.missions) {
    return {
      ...sources,
      data: undefined,
      failure: UNREADABLE_MISSIONS_FAILURE,
    };
  }

  const missions = listWeeklyMissions(
    sources.data.contracts.missions,
    sources.data.missionTable,
    objectiveTable.data,
  );
  return { ...sources, data: { missions, refillsAt } };
};
