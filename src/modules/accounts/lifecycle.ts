import pLimit from 'p-limit';
import { writeCredentials } from '../../services/account/credentials';
import type { Credentials } from '../../services/account/types';
import type { Services } from '../../services/types';
import {
  EMPTY_ACCOUNT_LIST,
  getAccountsStore,
} from '../../store/accounts.store';
import { getLastTabStore } from '../../store/lastTab.store';
import { memoizeByOwner } from '../../utils/memoizeByOwner';
import {
  activateAccount,
  appendAccount,
  dropAccount,
  findAccount,
  markSlotToClear,
  patchAccount,
} from './accountList';
import { deleteOrphanedData } from './orphanedData';
import { closeAccountScope, getAccountScope } from './registry';
import {
  clearSlot,
  listFreeSlots,
  readSlotOwners,
  writeSlotOwner,
} from './slots';
import type { Account, AccountProfile } from './types';

/** Loading, adding, removing and cleaning up span three stores, so they must not interleave. */
const getLifecycleLock = memoizeByOwner((_services: Services) => pLimit(1));

/** Loads the account list, and rebuilds it from the slots when its record is missing or invalid. */
export const loadAccounts = (services: Services) =>
  getLifecycleLock(services)(async () => {
    const store = getAccountsStore(services);
    const isRecordMissing = (await store.load()) === EMPTY_ACCOUNT_LIST;
    if (isRecordMissing) {
      const owners = await readSlotOwners(services);
      await store.update(list => owners.reduce(appendAccount, list));
    }
  });

/** Finishes an interrupted removal, and deletes keystore entries that iOS kept from an earlier install. */
export const cleanUpAccounts = (services: Services) =>
  getLifecycleLock(services)(() => deleteOrphanedData(services));

const addAccount = async (
  services: Services,
  account: Account,
  credentials: Credentials,
) => {
  const store = getAccountsStore(services);
  // If a later write is interrupted, the next launch empties the slot.
  await store.update(list => markSlotToClear(list, account.slot));
  await clearSlot(services, account.slot);
  await writeCredentials(services.device.keystore, account.id, credentials);
  await writeSlotOwner(services, account);
  getLastTabStore(services).setState('Shop');
  await store.update(list => appendAccount(list, account));
};

const refreshAccount = async (
  services: Services,
  account: Account,
  profile: AccountProfile,
  credentials: Credentials,
) => {
  const scope = getAccountScope(services, profile.id);
  scope.region = profile.region;
  await scope.session.setCredentials(credentials);
  await writeSlotOwner(services, {
    ...account,
    ...profile,
    needsSignIn: false,
  });
  await getAccountsStore(services).update(list =>
    activateAccount(patchAccount(list, profile.id, profile), profile.id),
  );
  void scope.queryClient.invalidateQueries({
    predicate: query => query.state.status === 'error',
  });
};

/** Adds or updates the account and makes it the active one. */
export const saveAccount = (
  services: Services,
  profile: AccountProfile,
  credentials: Credentials,
) =>
  getLifecycleLock(services)(async (): Promise<'saved' | 'limitReached'> => {
    const list = await getAccountsStore(services).load();
    const knownAccount = findAccount(list, profile.id);
    if (knownAccount) {
      await refreshAccount(services, knownAccount, profile, credentials);
      return 'saved';
    }

    const [slot] = listFreeSlots(list.accounts);
    if (slot === undefined) {
      return 'limitReached';
    }
    await addAccount(
      services,
      {
        ...profile,
        slot,
        avatarUrl: null,
        needsSignIn: false,
        addedAt: Date.now(),
      },
      credentials,
    );
    return 'saved';
  });

export const removeAccount = (services: Services, accountId: string) =>
  getLifecycleLock(services)(async () => {
    // Once this write is done, the next launch finishes whatever is interrupted below.
    await getAccountsStore(services).update(list =>
      dropAccount(list, accountId),
    );
    await closeAccountScope(services, accountId);
    await deleteOrphanedData(services);
  });

export const switchAccount = (services: Services, accountId: string) =>
  getAccountsStore(services).update(list => activateAccount(list, accountId));

export const setAccountAvatar = (
  services: Services,
  accountId: string,
  avatarUrl: string,
) =>
  getAccountsStore(services).update(list =>
    patchAccount(list, accountId, { avatarUrl }),
  );
