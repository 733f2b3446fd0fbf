import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { LocalNotification, Notifications } from '../device/types';

const isAuthorized = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

// The library renders the title and body as HTML on Android.
const escapeText = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

/** Also creates the Android channel, or renames it after a language change. */
const prepareNotification = async ({
  id,
  title,
  body,
  link,
  channel,
}: LocalNotification): Promise<Notification> => {
  await notifee.createChannel(channel);
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { link },
    android: { channelId: channel.id, smallIcon: 'ic_spark' },
    ios: { sound: 'default' },
  };
};

export const notifications: Notifications = {
  hasPermission: async () =>
    isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () =>
    isAuthorized(await notifee.requestPermission()),
  show: async notification => {
    await notifee.displayNotification(await prepareNotification(notification));
  },
  scheduleDaily: async (notification, firstAt) => {
    await notifee.createTriggerNotification(
      await prepareNotification(notification),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: firstAt,
        repeatFrequency: RepeatFrequency.DAILY,
        // The default alarm type is exact, which needs a special permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },
  cancel: id => notifee.cancelNotification(id),
};
