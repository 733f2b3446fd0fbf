import type {
  LocalNotification,
  Notifications,
} from '../../../src/services/device/types';

export const NOTIFICATIONS_STORAGE_KEY = 'notifications';

/** `firstAt` is set for a daily notification, and absent for one that was shown. */
export type PostedNotification = LocalNotification & { firstAt?: number };

export const readNotifications = (): PostedNotification[] =>
  JSON.parse(localStorage.getItem(NOTIFICATIONS_STORAGE_KEY) ?? '[]');

const writeNotifications = async (notifications: PostedNotification[]) =>
  localStorage.setItem(
    NOTIFICATIONS_STORAGE_KEY,
    JSON.stringify(notifications),
  );

const readOthers = (id: string) =>
  readNotifications().filter(notification => notification.id !== id);

const hasPermission = async () =>
  localStorage.getItem('notificationPermission') !== 'denied';

export const browserNotifications: Notifications = {
  hasPermission,
  requestPermission: hasPermission,
  // A repeated id is appended, because a phone alerts the player again when it replaces one.
  show: notification =>
    writeNotifications([...readNotifications(), notification]),
  scheduleDaily: (notification, firstAt) =>
    writeNotifications([
      ...readOthers(notification.id),
      { ...notification, firstAt },
    ]),
  cancel: id => writeNotifications(readOthers(id)),
};
