import { createAccountScope } from '../../services/account/scope';
import type { AccountScope } from '../../services/account/types';
import { Failure } from '../../services/failure';
import type { Services } from '../../services/types';
import {
  EMPTY_ACCOUNT_LIST,
  getAccountsStore,
} from '../../store/accounts.store';
import {
  clearSignInPrompt,
  requestSignInPrompt,
} from '../../store/signInPrompt.store';
import { memoizeByOwner } from '../../utils/memoizeByOwner';
import { ignoreError } from '../../utils/promises';
import { findAccount, patchAccount } from './accountList';
import { getSlotDatabaseName } from './slots';
import type { Account } from './types';

const getScopesByAccountId = memoizeByOwner(
  (_services: Services) => new Map<string, AccountScope>(),
);

const createScope = (services: Services, { id, region, slot }: Account) => {
  const scope = createAccountScope(services, {
    accountId: id,
    region,
    databaseName: getSlotDatabaseName(slot),
    onSessionStatus: status => {
      if (status === 'valid') {
        clearSignInPrompt(scope);
      } else {
        requestSignInPrompt(scope);
      }
      if (status !== 'blocked') {
        getAccountsStore(services)
          .update(list =>
            patchAccount(list, id, { needsSignIn: status === 'refused' }),
          )
          .catch(ignoreError);
      }
    },
  });
  return scope;
};

/**
 * The one scope of an account, shared by the screens and the background task. It throws for
 * a removed account, whose slot may already belong to another.
 */
export const getAccountScope = (
  services: Services,
  accountId: string,
): AccountScope => {
  const account = findAccount(
    getAccountsStore(services).getState().value ?? EMPTY_ACCOUNT_LIST,
    accountId,
  );
  if (!account) {
    throw new Failure('aborted', 'accountId is not in the account list');
  }
  const scopes = getScopesByAccountId(services);
  const scope = scopes.get(accountId) ?? createScope(services, account);
  scopes.set(accountId, scope);
  return scope;
};

/** Null with no account. */
export const getActiveScope = (services: Services) => {
  const activeId = getAccountsStore(services).getState().value?.activeId;
  return activeId ? getAccountScope(services, activeId) : null;
};

export const closeAccountScope = async (
  services: Services,
  accountId: string,
) => {
  const scopes = getScopesByAccountId(services);
  const scope = scopes.get(accountId);
  scopes.delete(accountId);
  await scope?.close();
};
