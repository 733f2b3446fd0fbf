import { shallow } from 'zustand/vanilla/shallow';
import type { AccountList } from '../../store/accounts.store';
import type { Account } from './types';

export const findAccount = (list: AccountList, accountId: string | null) =>
  list.accounts.find(account => account.id === accountId);

export const activateAccount = (
  list: AccountList,
  accountId: string,
): AccountList =>
  accountId !== list.activeId && findAccount(list, accountId)
    ? { ...list, activeId: accountId }
    : list;

/** Returns `list` itself when the account is gone or nothing changes, so that nothing is written. */
export const patchAccount = (
  list: AccountList,
  accountId: string,
  changes: Partial<Account>,
): AccountList => {
  const account = findAccount(list, accountId);
  if (!account || shallow(account, { ...account, ...changes })) {
    return list;
  }
  return {
    ...list,
    accounts: list.accounts.map(other =>
      other === account ? { ...account, ...changes } : other,
    ),
  };
};

export const markSlotToClear = (
  list: AccountList,
  slot: number,
): AccountList => ({
  ...list,
  slotsToClear: [...list.slotsToClear, slot],
});

export const appendAccount = (
  list: AccountList,
  account: Account,
): AccountList => ({
  accounts: [...list.accounts, account],
  activeId: account.id,
  slotsToClear: list.slotsToClear.filter(slot => slot !== account.slot),
});

export const dropAccount = (
  list: AccountList,
  accountId: string,
): AccountList => {
  const account = findAccount(list, accountId);
  if (!account) {
    return list;
  }
  const accounts = list.accounts.filter(other => other !== account);
  return {
    ...markSlotToClear(list, account.slot),
    accounts,
    activeId:
      list.activeId === accountId ? (accounts[0]?.id ?? null) : list.activeId,
  };
};
