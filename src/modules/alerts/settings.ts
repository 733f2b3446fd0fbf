import type { Services } from '../../services/types';
import {
  type AlertKind,
  getAlertSettingsStore,
} from '../../store/alerts.store';

export const PERMISSION_QUERY_KEY = ['notificationPermission'] as const;

export const canSendAlert = async (services: Services, kind: AlertKind) => {
  const settings = await getAlertSettingsStore(services).load();
  return !!settings[kind] && services.device.notifications.hasPermission();
};

const saveChoice = (services: Services, kind: AlertKind, isOn: boolean) =>
  getAlertSettingsStore(services).update(settings => ({
    ...settings,
    [kind]: isOn,
  }));

/**
 * Resolves to whether the system permits notifications. The choice is saved either way, so
 * that alerts start as soon as the player grants the permission in the system settings.
 */
export const enableAlert = async (services: Services, kind: AlertKind) => {
  const hasPermission = await services.device.notifications.requestPermission();
  services.queryClient.setQueryData(PERMISSION_QUERY_KEY, hasPermission);
  await saveChoice(services, kind, true);
  return hasPermission;
};

export const disableAlert = (services: Services, kind: AlertKind) =>
  saveChoice(services, kind, false);
