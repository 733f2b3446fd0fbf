import { z } from 'zod';
import { STALE_TIMES } from '../../config/staleTimes';
import { defineStoredQuery } from '../../services/account/storedQuery';
import type { AccountScope } from '../../services/account/types';
import { endpoints } from '../../services/api/endpoints';
import { accountLevelSchema, playerNamesSchema } from './schema';

/** `puuids` must not contain a player who is hidden in the game. */
export const fetchPlayerNames = (
  scope: AccountScope,
  puuids: readonly string[],
) =>
  scope.request(
    endpoints.players.names(scope.region, puuids),
    playerNamesSchema,
  );

export const accountLevelQuery = defineStoredQuery({
  key: ['accountLevel'],
  version: 1,
  schema: z.object({ level: z.number() }),
  staleTime: STALE_TIMES.medium,
  fetchValue: scope =>
    scope.request(
      endpoints.progress.accountLevel(scope.region, scope.accountId),
      accountLevelSchema,
    ),
});
