export const spacing = {
  xs: 4,
  sm: 8,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
  /** Between cards. */
  gutter: 12,
  /** Between content and the screen's edge. */
  margin: 16,
} as const;

export const radii = {
  control: 16,
  tile: 20,
  card: 24,
  tabBar: 28,
  hero: 32,
  pill: 999,
} as const;

export const MIN_TARGET_SIZE = 44;

export const DISABLED_OPACITY = 0.4;
