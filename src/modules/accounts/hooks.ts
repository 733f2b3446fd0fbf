import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/context';
import {
  EMPTY_ACCOUNT_LIST,
  getAccountsStore,
} from '../../store/accounts.store';
import { findAccount } from './accountList';
import { removeAccount, switchAccount } from './lifecycle';
import { createSignInFlow } from './signInFlow';

export const useAccounts = () =>
  useStore(
    getAccountsStore(useServices()),
    ({ value = EMPTY_ACCOUNT_LIST }) => value.accounts,
  );

export const useActiveAccount = () =>
  useStore(getAccountsStore(useServices()), ({ value = EMPTY_ACCOUNT_LIST }) =>
    findAccount(value, value.activeId),
  );

export const useAccountActions = () => {
  const services = useServices();
  return {
    switchAccount: (accountId: string) => switchAccount(services, accountId),
    removeAccount: (accountId: string) => removeAccount(services, accountId),
  };
};

export const useSignInFlow = (accountId?: string) => {
  const services = useServices();
  const flow = useMemo(
    () => createSignInFlow(services, accountId),
    [services, accountId],
  );

  useEffect(() => {
    void flow.openPage();
    return () => {
      void flow.clearCookies();
    };
  }, [flow]);

  return { flow, state: useStore(flow.store) };
};
