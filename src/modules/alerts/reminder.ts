import { focusManager } from '@tanstack/react-query';
import pLimit from 'p-limit';
import type { Language } from '../../config/languages';
import { getTranslator } from '../../i18n';
import { getFormatter } from '../../i18n/format';
import type { LocalNotification } from '../../services/device/types';
import type { Services } from '../../services/types';
import { memoizeByOwner } from '../../utils/memoizeByOwner';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/time';
import { getActiveScope } from '../accounts/registry';
import { createShopLink } from '../links/shopLink';
import { getLanguage } from '../settings/language';
import { loadActiveSnapshot } from '../shop/activeShop';
import { canSendAlert } from './settings';

const REMINDER_ID = 'resetReminder';

/** Android may deliver an inexact alarm this late. */
const MAX_ALARM_DELAY_MS = HOUR_MS;

const getSyncState = memoizeByOwner((_services: Services) => ({
  runExclusively: pLimit(1),
  /** The language and local time that this process last scheduled; `none` after a cancellation. */
  scheduleKey: '',
}));

/** The first time after `now` that is about a minute past a daily reset, on a whole minute. */
export const getNextReminderTime = (resetAt: number, now: number) => {
  const remindAt = (Math.round(resetAt / MINUTE_MS) + 1) * MINUTE_MS;
  return remindAt + (Math.floor((now - remindAt) / DAY_MS) + 1) * DAY_MS;
};

const createReminder = (language: Language): LocalNotification => {
  const t = getTranslator(language);
  return {
    id: REMINDER_ID,
    title: t('alerts.newShop.title'),
    body: t('alerts.newShop.detail'),
    link: createShopLink(null),
    channel: { id: REMINDER_ID, name: t('alerts.resetReminder.title') },
  };
};

const cancelReminder = async (services: Services) => {
  const state = getSyncState(services);
  if (state.scheduleKey !== 'none') {
    await services.device.notifications.cancel(REMINDER_ID);
    state.scheduleKey = 'none';
  }
};

/**
 * The reminder repeats at a local time while the reset is fixed in UTC, so it is rescheduled
 * after a change of time zone or daylight saving. `resetAt` is in device time.
 */
const scheduleReminder = async (services: Services, resetAt: number) => {
  const state = getSyncState(services);
  const now = Date.now();
  const firstAt = getNextReminderTime(resetAt, now);
  const language = getLanguage(services);
  const scheduleKey = `${language} ${getFormatter(language).formatTime(firstAt)}`;
  // Rescheduling would drop today's reminder if its alarm has not fired yet.
  const mayDropAlarm =
    !focusManager.isFocused() && firstAt - now > DAY_MS - MAX_ALARM_DELAY_MS;

  if (scheduleKey !== state.scheduleKey && !mayDropAlarm) {
    const reminder = createReminder(language);
    await services.device.notifications.scheduleDaily(reminder, firstAt);
    state.scheduleKey = scheduleKey;
  }
};

/** The reminder stays as it is while the active account has no shop to take the reset time from. */
export const syncReminder = (services: Services) =>
  getSyncState(services).runExclusively(async () => {
    const isOn = await canSendAlert(services, 'resetReminder');
    if (!isOn || !getActiveScope(services)) {
      await cancelReminder(services);
      return;
    }
    const snapshot = await loadActiveSnapshot(services);
    if (snapshot) {
      const resetAt = services.clock.toDeviceTime(snapshot.nextResetAt);
      await scheduleReminder(services, resetAt);
    }
  });
