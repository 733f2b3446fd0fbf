import type { Account } from '../state/Account';
import type { StandInState } from '../state/StandInState';
import { createUuid } from '../utils/random';
import { getActAt, type Act } from '../world/seasons';

/** The act that the publisher reports as active to `account`. */
export const getActiveAct = (state: StandInState, account: Account): Act => {
  const act = getActAt(state.getTime());
  return account.config.isActUnknownToCatalogue
    ? { ...act, id: createUuid('unknown', 'act'), name: 'ACT IV' }
    : act;
};
