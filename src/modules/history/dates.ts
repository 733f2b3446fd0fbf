import { DAY_MS, getLocalDayNumber } from '../../utils/time';

/** The local Gregorian date as `YYYY-MM-DD`. */
export const toLocalDate = (timestamp: number) =>
  new Date(getLocalDayNumber(timestamp) * DAY_MS).toISOString().slice(0, 10);

/** Local noon of a `YYYY-MM-DD` date. Unlike midnight, daylight saving never skips it. */
export const toLocalNoon = (date: string) => Date.parse(`${date}T12:00:00`);
