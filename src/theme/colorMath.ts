const CHANNEL_OFFSETS = [1, 3, 5];

const parseChannel = (color: string, offset: number) =>
  parseInt(color.slice(offset, offset + 2), 16);

const formatChannel = (value: number) =>
  Math.round(value).toString(16).padStart(2, '0').toUpperCase();

/** Sets the opacity (0 to 1) of a `#RRGGBB` or `#RRGGBBAA` color. */
export const applyAlpha = (color: string, alpha: number) =>
  color.slice(0, 7) + formatChannel(alpha * 255);

/** The opaque color that results from drawing `overlay` at `alpha` on `base`. */
export const mixColors = (base: string, overlay: string, alpha: number) => {
  const channels = CHANNEL_OFFSETS.map(
    offset =>
      parseChannel(base, offset) * (1 - alpha) +
      parseChannel(overlay, offset) * alpha,
  );
  return `#${channels.map(formatChannel).join('')}`;
};
