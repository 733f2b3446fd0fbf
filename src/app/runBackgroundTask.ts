import { cleanUpAccounts } from '../modules/accounts/lifecycle';
import { checkAllShops } from '../modules/alerts/shopChecks';
import { getServices } from '../services/getServices';
import type { Environment } from '../services/types';
import { loadStoredState } from './loadStoredState';
import { refreshSystemState } from './systemState';
import { startSystemSurfaceSync, syncSystemSurfaces } from './systemSurfaces';

/** May run with no screen mounted. It shares its services with the screens when they are. */
export const runBackgroundTask = async (environment: Environment) => {
  const services = getServices(environment);
  await Promise.all([refreshSystemState(), loadStoredState(services)]);

  // The widget must not wait for a slow account, since the system may end the task first.
  const stopSync = startSystemSurfaceSync(services);
  await Promise.allSettled([
    cleanUpAccounts(services),
    checkAllShops(services),
  ]);
  stopSync();
  await syncSystemSurfaces(services);
};
