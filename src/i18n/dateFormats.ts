import type { TFunction } from 'i18next';
import { getLocalDayNumber } from '../utils/time';

export const createDateFormats = (locale: string, t: TFunction) => {
  const createLazyFormat = (options: Intl.DateTimeFormatOptions) => {
    let format: Intl.DateTimeFormat | undefined;
    return (timestamp: number) => {
      format ??= new Intl.DateTimeFormat(locale, options);
      return format.format(timestamp);
    };
  };

  const dayAndMonth = { day: 'numeric', month: 'short' } as const;
  const formatWeekday = createLazyFormat({ weekday: 'long' });

  return {
    /** `7 Jan 2027` */
    formatDate: createLazyFormat({ ...dayAndMonth, year: 'numeric' }),
    /** `7 Jan` */
    formatShortDate: createLazyFormat(dayAndMonth),
    /** `Thu 7 Jan` */
    formatWeekdayDate: createLazyFormat({ ...dayAndMonth, weekday: 'short' }),
    /** `January 2027` */
    formatMonth: createLazyFormat({ month: 'long', year: 'numeric' }),
    /** `Today`, `Yesterday`, `Tomorrow`, or else the weekday. */
    formatDayLabel: (timestamp: number, now: number): string => {
      switch (getLocalDayNumber(timestamp) - getLocalDayNumber(now)) {
        case -1:
          return t('common.yesterday');
        case 0:
          return t('common.today');
        case 1:
          return t('common.tomorrow');
        default:
          return formatWeekday(timestamp);
      }
    },
  };
};
