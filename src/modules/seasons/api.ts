import { z } from 'zod';
import { STALE_TIMES } from '../../config/staleTimes';
import { defineStoredQuery } from '../../services/account/storedQuery';
import { endpoints } from '../../services/api/endpoints';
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
