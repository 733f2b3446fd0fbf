export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The world is dated from the UTC day of start-up, so every run sees the same data. */
const FIRST_DAY_START = Math.floor(Date.now() / DAY_MS) * DAY_MS;

export const getDayIndex = (time: number) =>
  Math.floor((time - FIRST_DAY_START) / DAY_MS);

export const getDayStart = (dayIndex: number) =>
  FIRST_DAY_START + dayIndex * DAY_MS;

/** The repeating period that contains `time`; `elapsedDays` of period 0 precede day 0. */
export const getPeriod = (
  time: number,
  lengthDays: number,
  elapsedDays = 0,
) => {
  const index = Math.floor((getDayIndex(time) + elapsedDays) / lengthDays);
  const endTime = getDayStart((index + 1) * lengthDays - elapsedDays);
  return {
    index,
    endTime,
    remainingSeconds: Math.ceil((endTime - time) / 1000),
  };
};

export const toIsoDate = (time: number) =>
  new Date(time).toISOString().replace('.000Z', 'Z');
