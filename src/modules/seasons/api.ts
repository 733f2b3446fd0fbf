import { z } from 'zod';
import { STALE_TIMES } from '../../config/staleTimes';
import { defineStoredQuery } from '../../services/account/storedQuery';
import type { AccountScope } from '../../services/account/types';
import { endpoints } from '../../services/api/endpoints';
import { findCurrentAct } from './currentAct';
import { seasonsSchema } from './schema';
import type { Act } from './types';

/** The publisher's list of acts, which knows a new act before the catalogue does. */
export const actsQuery = defineStoredQuery<Act[]>({
  key: ['acts'],
  version: 1,
  schema: z.array(
    z.object({
      id: z.string(),
      startsAt: z.number().nullable(),
      endsAt: z.number().nullable(),
      isActive: z.boolean(),
    }),
  ),
  staleTime: STALE_TIMES.long,
  fetchValue: scope =>
    scope.request(endpoints.progress.seasons(scope.region), seasonsSchema),
});

/** Resolves to undefined between acts. */
export const fetchCurrentAct = async (scope: AccountScope) => {
  const { value: acts, fetchedAt } = await scope.queryClient.fetchQuery(
    actsQuery.getFetchOptions(scope),
  );
  return findCurrentAct(acts, {
    fetchedAt,
    now: scope.services.clock.getTime(),
  });
};
