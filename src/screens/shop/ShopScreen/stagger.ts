const STAGGER_MS = 110;

/** Returns a function that gives each reveal its delay: none when alone, staggered in a burst. */
export const createStagger = () => {
  let nextStartAt = 0;

  return () => {
    const now = Date.now();
    const delayMs = Math.max(nextStartAt - now, 0);
    nextStartAt = now + delayMs + STAGGER_MS;
    return delayMs;
  };
};
