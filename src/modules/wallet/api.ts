import { z } from 'zod';
import { CURRENCIES } from '../../config/currencies';
import { STALE_TIMES } from '../../config/staleTimes';
import { defineStoredQuery } from '../../services/account/storedQuery';
import { endpoints } from '../../services/api/endpoints';
import { walletSchema } from './schema';
import type { Wallet } from './types';

export const walletQuery = defineStoredQuery<Wallet>({
  key: ['wallet'],
  version: 1,
  schema: z.record(z.enum(CURRENCIES), z.number()),
  staleTime: STALE_TIMES.medium,
  fetchValue: scope =>
    scope.request(
      endpoints.store.wallet(scope.region, scope.accountId),
      // Keeps the schema's modules out of the first frame.
      z.lazy(() => walletSchema),
    ),
});
