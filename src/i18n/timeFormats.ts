import type { TFunction } from 'i18next';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time';

const joinClockFields = (...fields: number[]) =>
  fields.map(field => String(field).padStart(2, '0')).join(':');

/** Rounds up, so that the time left reads zero only when it has run out. */
const roundDurationUp = (durationMs: number, unitMs: number) =>
  Math.ceil(Math.max(durationMs, 0) / unitMs) * unitMs;

export const createTimeFormats = (t: TFunction) => ({
  /** Local 24-hour `14:05` */
  formatTime: (timestamp: number) => {
    const date = new Date(timestamp);
    return joinClockFields(date.getHours(), date.getMinutes());
  },
  /** `07:42:18` */
  formatCountdown: (durationMs: number) => {
    const roundedMs = roundDurationUp(durationMs, SECOND_MS);
    return joinClockFields(
      Math.floor(roundedMs / HOUR_MS),
      Math.floor((roundedMs % HOUR_MS) / MINUTE_MS),
      (roundedMs % MINUTE_MS) / SECOND_MS,
    );
  },
  /** `3d 7h`, `7h 42m`, `38 min` */
  formatDuration: (durationMs: number): string => {
    const roundedMs = roundDurationUp(durationMs, MINUTE_MS);
    const days = Math.floor(roundedMs / DAY_MS);
    const hours = Math.floor((roundedMs % DAY_MS) / HOUR_MS);
    const minutes = (roundedMs % HOUR_MS) / MINUTE_MS;
    if (days > 0) {
      return t('common.durations.daysHours', { days, hours });
    }
    return hours > 0
      ? t('common.durations.hoursMinutes', { hours, minutes })
      : t('common.durations.minutes', { minutes });
  },
});
