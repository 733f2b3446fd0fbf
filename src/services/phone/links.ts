import { Linking } from 'react-native';
import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type { Links } from '../device/types';

const listeners = new Set<(link: string) => void>();

const emitLink = (link: string) =>
  listeners.forEach(listener => listener(link));

const getNotificationLink = (notification: Notification | undefined) => {
  const link = notification?.data?.link;
  return typeof link === 'string' ? link : null;
};

const handleNotificationEvent = async ({ type, detail }: Event) => {
  const link = getNotificationLink(detail.notification);
  if (type === EventType.PRESS && link !== null && listeners.size > 0) {
    emitLink(link);
    // Android keeps a press until it is read, and would report it again at the next launch.
    await notifee.getInitialNotification();
  }
};

// The library allows one background handler and cannot remove it, so every
// source is subscribed once, for the life of the process.
notifee.onBackgroundEvent(handleNotificationEvent);
notifee.onForegroundEvent(handleNotificationEvent);
Linking.addEventListener('url', ({ url }) => emitLink(url));

export const links: Links = {
  getInitialLink: async () => {
    const [press, url] = await Promise.all([
      notifee.getInitialNotification(),
      Linking.getInitialURL(),
    ]);
    return getNotificationLink(press?.notification) ?? url ?? null;
  },
  subscribe: listener => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  },
};
