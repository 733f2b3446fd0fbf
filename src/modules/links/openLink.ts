import type { Services } from '../../services/types';
import { getLastTabStore } from '../../store/lastTab.store';
import { getShopRequestStore } from '../../store/shopRequest.store';
import { switchAccount } from '../accounts/lifecycle';
import { getActiveScope } from '../accounts/registry';
import { parseShopLink } from './shopLink';

/** An unknown account id opens the active account's shop. Idempotent: a cold start may deliver a link twice. */
export const openLink = async (services: Services, link: string) => {
  const target = parseShopLink(link);
  if (!target) {
    return;
  }
  if (target.accountId !== null) {
    // A switch remounts the tabs, which start on the last tab.
    getLastTabStore(services).setState('Shop');
    await switchAccount(services, target.accountId);
  }
  const scope = getActiveScope(services);
  if (scope) {
    getShopRequestStore(scope).setState({ isRequested: true });
  }
};
