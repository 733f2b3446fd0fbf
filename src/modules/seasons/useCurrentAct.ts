import { mapResource } from '../../hooks/resources';
import { useClock } from '../../hooks/useClock';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { actsQuery } from './api';
import { findCurrentAct } from './currentAct';

/** `data` is null between acts. */
export const useCurrentAct = () => {
  const acts = useStoredQuery(actsQuery);
  const actId = useClock(
    now =>
      findCurrentAct(acts.data ?? [], { fetchedAt: acts.updatedAt ?? now, now })
        ?.id ?? null,
  );

  return mapResource(acts, rows => rows.find(act => act.id === actId) ?? null);
};
