import type { Services } from '../../services/types';
import { Failure } from '../../services/failure';
import { accountSchema } from '../../store/accounts.store';
import type { Account } from './types';

export const MAX_ACCOUNT_COUNT = 5;

const SLOTS = Array.from({ length: MAX_ACCOUNT_COUNT }, (_, slot) => slot);

/** A copy of the account in its own database, from which a lost account list is rebuilt. */
const ownerRecord = { key: 'owner', version: 1, schema: accountSchema };

export const getSlotDatabaseName = (slot: number) => `account-${slot}`;

export const listFreeSlots = (accounts: readonly Account[]) =>
  SLOTS.filter(slot => accounts.every(account => account.slot !== slot));

export const clearSlot = (services: Services, slot: number) =>
  services.device
    .openDatabase(getSlotDatabaseName(slot))
    .clear()
    .catch(error => {
      throw new Failure('storage', `Clearing slot ${slot} failed: ${error}`);
    });

export const writeSlotOwner = (services: Services, account: Account) =>
  services
    .openRecords(getSlotDatabaseName(account.slot))
    .write(ownerRecord, account);

export const readSlotOwners = async (services: Services) => {
  const owners = await Promise.all(
    SLOTS.map(slot =>
      services.openRecords(getSlotDatabaseName(slot)).read(ownerRecord),
    ),
  );
  return owners.filter(owner => owner !== undefined);
};
