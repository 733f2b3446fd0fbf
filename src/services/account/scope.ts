import type { Region } from '../../config/regions';
import { createQueryClient } from '../api/queryClient';
import type { Services } from '../types';
import { createGameRequest } from './gameRequest';
import { createSession } from './session';
import type { AccountScope, SessionStatus } from './types';

interface ScopeOptions {
  accountId: string;
  region: Region;
  databaseName: string;
  onSessionStatus(status: SessionStatus): void;
}

export const createAccountScope = (
  services: Services,
  { accountId, region, databaseName, onSessionStatus }: ScopeOptions,
): AccountScope => {
  const abortController = new AbortController();
  const { signal } = abortController;
  const records = services.openRecords(databaseName);
  const queryClient = createQueryClient();
  const session = createSession(services, {
    accountId,
    signal,
    onStatus: onSessionStatus,
  });

  const scope: AccountScope = {
    accountId,
    region,
    services,
    records,
    queryClient,
    session,
    request: createGameRequest(services, {
      getRegion: () => scope.region,
      session,
      signal,
    }),
    close: async () => {
      abortController.abort();
      await Promise.all([records.close(), session.waitUntilIdle()]);
      queryClient.clear();
    },
  };
  return scope;
};
