/** Clamps to the range 0 to 1. NaN, as from 0 / 0, becomes 0. */
export const clampProgress = (progress: number) =>
  progress > 0 ? Math.min(progress, 1) : 0;

export const getProgressAccessibilityProps = (
  label: string,
  progress: number,
) =>
  ({
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    // The native accessibility value is an integer.
    'aria-valuenow': Math.round(progress * 100),
  }) as const;
