import { z } from 'zod';
import { endpoints } from '../../src/services/api/endpoints';
import { getAccountsStore } from '../../src/store/accounts.store';

export const RENEWAL_PATH = '/api/v1/authorization';

export const FIVE_USERNAMES = [
  'collector',
  'newcomer',
  'immortal',
  'placements',
  'cyrillic',
] as const;

/** The smallest authorised request. */
export const requestWallet = scope =>
  scope.request(
    endpoints.store.wallet(scope.region, scope.accountId),
    z.object({ Balances: z.unknown() }),
  );

/** Waits for the updates that are already queued. */
export const readAccountList = services =>
  getAccountsStore(services).update(list => list);

export const readGameNames = async services =>
  (await readAccountList(services)).accounts.map(account => account.gameName);
