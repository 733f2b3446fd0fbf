import { STALE_TIMES } from '../../config/staleTimes';
import { defineStoredQuery } from '../../services/account/storedQuery';
import { endpoints } from '../../services/api/endpoints';
import { storedContractsSchema } from './records';
import { playerContractsSchema } from './schema';

/** Pass progress and missions, which the publisher sends in one response. */
export const contractsQuery = defineStoredQuery({
  key: ['contracts'],
  version: 1,
  schema: storedContractsSchema,
  staleTime: STALE_TIMES.short,
  fetchValue: scope =>
    scope.request(
      endpoints.progress.contracts(scope.region, scope.accountId),
      playerContractsSchema,
    ),
});
