import { useCallback, useSyncExternalStore } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../services/context';
import {
  DEFAULT_SETTINGS,
  getSettingsStore,
  type Settings,
} from '../../store/settings.store';
import { getLanguage } from './language';

export const useLanguage = () => {
  const services = useServices();
  return useSyncExternalStore(getSettingsStore(services).subscribe, () =>
    getLanguage(services),
  );
};

/** The settings in effect, with the device's theme and language where the player has chosen none. */
export const useSettings = () => {
  const { theme, accent } = useStore(
    getSettingsStore(useServices()),
    state => state.value ?? DEFAULT_SETTINGS,
  );
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return { theme: theme ?? systemTheme, accent, language: useLanguage() };
};

export const useUpdateSettings = () => {
  const store = getSettingsStore(useServices());
  return useCallback(
    (changes: Partial<Settings>) =>
      store.update(settings => ({ ...settings, ...changes })),
    [store],
  );
};
