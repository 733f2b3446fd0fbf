import { Failure } from '../../services/failure';
import { getQuarantinePrefix } from '../../services/storage/recordDatabase';
import type { Services } from '../../services/types';
import {
  ACCOUNT_LIST_KEY,
  type AccountList,
  getAccountsStore,
} from '../../store/accounts.store';
import { findAccount } from './accountList';
import { clearSlot } from './slots';

const deleteOrphanedCredentials = async (
  { device: { keystore } }: Services,
  list: AccountList,
) => {
  try {
    const orphanedKeys = (await keystore.listKeys()).filter(
      key => !findAccount(list, key),
    );
    await Promise.all(orphanedKeys.map(key => keystore.remove(key)));
  } catch {
    throw new Failure('storage', 'Deleting orphaned keystore entries failed');
  }
};

/** An unreadable account list still names its accounts, and the slots have replaced its content. */
const deleteQuarantinedLists = async ({ deviceRecords }: Services) => {
  const keys = await deviceRecords.listKeys(
    getQuarantinePrefix(ACCOUNT_LIST_KEY),
  );
  await Promise.all(keys.map(key => deviceRecords.remove(key)));
};

/** Deletes what belongs to no account in the list. The caller must hold the lifecycle lock. */
export const deleteOrphanedData = async (services: Services) => {
  const store = getAccountsStore(services);
  const list = await store.load();
  await deleteOrphanedCredentials(services, list);

  if (list.slotsToClear.length > 0) {
    await Promise.all(list.slotsToClear.map(slot => clearSlot(services, slot)));
    await deleteQuarantinedLists(services);
    await store.update(current => ({ ...current, slotsToClear: [] }));
  }
};
