import type { Services } from '../../services/types';
import { getAccountsStore } from '../../store/accounts.store';
import { getShopStore } from '../../store/shop.store';
import { getActiveScope } from '../accounts/registry';

/** Null with no account, and before the active account's first fetch. */
export const loadActiveSnapshot = async (services: Services) => {
  const scope = getActiveScope(services);
  const shop = scope && (await getShopStore(scope).load());
  return shop?.snapshot ?? null;
};

/** Calls `listener` when the account list or the active account's snapshot changes. */
export const subscribeToActiveSnapshot = (
  services: Services,
  listener: () => void,
) => {
  const subscribeToShop = () => {
    const scope = getActiveScope(services);
    return (
      scope &&
      getShopStore(scope).subscribe((state, previous) => {
        if (state.value?.snapshot !== previous.value?.snapshot) {
          listener();
        }
      })
    );
  };

  let unsubscribeFromShop = subscribeToShop();
  const unsubscribeFromAccounts = getAccountsStore(services).subscribe(() => {
    unsubscribeFromShop?.();
    unsubscribeFromShop = subscribeToShop();
    listener();
  });

  return () => {
    unsubscribeFromAccounts();
    unsubscribeFromShop?.();
  };
};
