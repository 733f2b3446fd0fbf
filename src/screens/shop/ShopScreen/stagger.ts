const STAGGER_MS = 110;

/** Returns a function that gives each reveal its delay. Reveals in the same task are staggered. */
export const createStagger = () => {
  let revealCount = 0;

  return () => {
    const delayMs = revealCount * STAGGER_MS;
    revealCount += 1;
    setTimeout(() => {
      revealCount = 0;
    }, 0);
    return delayMs;
  };
};
