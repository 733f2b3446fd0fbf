import { cleanUpAccounts } from '../modules/accounts/lifecycle';
import { getServices } from '../services/getServices';
import type { Environment } from '../services/types';
import { loadStoredState } from './loadStoredState';

/** May run with no screen mounted. It shares its services with the screens when they are. */
export const runBackgroundTask = async (environment: Environment) => {
  const services = getServices(environment);
  await loadStoredState(services);
  await cleanUpAccounts(services);
};
