import { focusManager } from '@tanstack/react-query';
import { cancelOrphanedNotifications } from '../modules/alerts/hitNotifications';
import { syncReminder } from '../modules/alerts/reminder';
import { subscribeToActiveSnapshot } from '../modules/shop/activeShop';
import { syncWidget } from '../modules/widget/sync';
import type { Services } from '../services/types';
import { getAccountsStore } from '../store/accounts.store';
import { getAlertSettingsStore } from '../store/alerts.store';
import { getSettingsStore } from '../store/settings.store';
import { ignoreError } from '../utils/promises';

/** Updates what the system shows outside the app. Never rejects: the next call repeats a failed part. */
export const syncSystemSurfaces = (services: Services) =>
  Promise.allSettled([
    syncWidget(services),
    syncReminder(services),
    cancelOrphanedNotifications(services),
  ]);

/** Syncs now and after every relevant change, until the returned function is called. */
export const startSystemSurfaceSync = (services: Services) => {
  const handleChange = () => {
    syncWidget(services).catch(ignoreError);
    syncReminder(services).catch(ignoreError);
  };
  const unsubscribers = [
    subscribeToActiveSnapshot(services, handleChange),
    getSettingsStore(services).subscribe(handleChange),
    getAlertSettingsStore(services).subscribe(handleChange),
    services.clock.subscribeToOffset(handleChange),
    // The notification permission and the time zone change outside the app.
    focusManager.subscribe(handleChange),
    getAccountsStore(services).subscribe(() => {
      cancelOrphanedNotifications(services).catch(ignoreError);
    }),
  ];
  void syncSystemSurfaces(services);
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
};
