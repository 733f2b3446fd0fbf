export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const waitForDelay = (delayMs: number) =>
  new Promise<void>(resolve => setTimeout(resolve, delayMs));

export const getLocalDayStart = (timestamp: number) =>
  new Date(timestamp).setHours(0, 0, 0, 0);

/** Days from 1970-01-01 to the local date; unaffected by 23- and 25-hour days. */
export const getLocalDayNumber = (timestamp: number) => {
  const date = new Date(timestamp);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
};
