import { findAccount } from '../modules/accounts/accountList';
import { getAccountScope } from '../modules/accounts/registry';
import type { Services } from '../services/types';
import { getAccountsStore } from '../store/accounts.store';
import { getShopStore } from '../store/shop.store';
import { ignoreError } from '../utils/promises';

/** Lets the first frame draw the cards instead of a skeleton. The Shop reports a failed read. */
export const preloadShop = async (services: Services) => {
  const accountList = await getAccountsStore(services).load();
  const account = findAccount(accountList, accountList.activeId);
  if (account) {
    const scope = getAccountScope(services, account.id);
    await getShopStore(scope).load().catch(ignoreError);
  }
};
