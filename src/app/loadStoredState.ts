import { applyLanguage } from '../i18n';
import { loadAccounts } from '../modules/accounts/lifecycle';
import { getLanguage } from '../modules/settings/language';
import type { Services } from '../services/types';
import { getSettingsStore } from '../store/settings.store';

/** Reads the few small records that every screen and the background task depend on. */
export const loadStoredState = async (services: Services) => {
  await Promise.all([
    getSettingsStore(services).load(),
    loadAccounts(services),
    services.clock.load(),
    services.gameVersion.load(),
  ]);
  applyLanguage(getLanguage(services));
};
