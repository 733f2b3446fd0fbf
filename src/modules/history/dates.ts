/** The local Gregorian date as `YYYY-MM-DD`. */
export const toLocalDate = (timestamp: number) => {
  const date = new Date(timestamp);
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);
};

/** Local noon of a `YYYY-MM-DD` date. Unlike midnight, daylight saving never skips it. */
export const toLocalNoon = (date: string) => Date.parse(`${date}T12:00:00`);
