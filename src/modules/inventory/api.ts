import { z } from 'zod';
import { STALE_TIMES } from '../../config/staleTimes';
import { defineStoredQuery } from '../../services/account/storedQuery';
import { endpoints } from '../../services/api/endpoints';
import { entitlementsSchema } from './schema';
import type { Inventory } from './types';

const idsSchema = z.array(z.string());

export const inventoryQuery = defineStoredQuery<Inventory>({
  key: ['inventory'],
  version: 1,
  schema: z.object({
    skinLevelIds: idsSchema,
    variantIds: idsSchema,
    charms: z.array(z.object({ levelId: z.string(), instanceId: z.string() })),
    cardIds: idsSchema,
    titleIds: idsSchema,
    sprayIds: idsSchema,
    flexItemIds: idsSchema,
    agentIds: idsSchema,
    passIds: idsSchema,
  }),
  staleTime: STALE_TIMES.medium,
  fetchValue: scope =>
    scope.request(
      endpoints.store.inventory(scope.region, scope.accountId),
      entitlementsSchema,
    ),
});
