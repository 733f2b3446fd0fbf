/** Returns a function that reserves one token and gives the delay until that token is available. */
export const createTokenBucket = (
  capacity: number,
  refillIntervalMs: number,
) => {
  let fullAt = 0;

  return (now: number) => {
    fullAt = Math.max(fullAt, now) + refillIntervalMs;
    return Math.max(0, fullAt - now - capacity * refillIntervalMs);
  };
};
