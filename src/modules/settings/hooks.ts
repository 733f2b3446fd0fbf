import { useCallback, useLayoutEffect, useSyncExternalStore } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../services/context';
import {
  DEFAULT_SETTINGS,
  getSettingsStore,
  type Settings,
} from '../../store/settings.store';
import { getLanguage } from './language';

const COLOR_SCHEMES = { light: 'light', dark: 'dark', black: 'dark' } as const;

export const useLanguage = () => {
  const services = useServices();
  return useSyncExternalStore(getSettingsStore(services).subscribe, () =>
    getLanguage(services),
  );
};

const useStoredSettings = () =>
  useStore(
    getSettingsStore(useServices()),
    state => state.value ?? DEFAULT_SETTINGS,
  );

/** The settings in effect, with the device's theme and language where the player has chosen none. */
export const useSettings = () => {
  const { theme, accent } = useStoredSettings();
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return { theme: theme ?? systemTheme, accent, language: useLanguage() };
};

/**
 * Makes the keyboard and native dialogs match the chosen theme. An override hides the system's
 * scheme from `useColorScheme`, so there is none until the player chooses.
 */
export const useNativeColorScheme = () => {
  const { theme } = useStoredSettings();
  const colorScheme = theme ? COLOR_SCHEMES[theme] : 'unspecified';

  useLayoutEffect(() => {
    Appearance.setColorScheme(colorScheme);
  }, [colorScheme]);
};

export const useUpdateSettings = () => {
  const store = getSettingsStore(useServices());
  return useCallback(
    (changes: Partial<Settings>) =>
      store.update(settings => ({ ...settings, ...changes })),
    [store],
  );
};
