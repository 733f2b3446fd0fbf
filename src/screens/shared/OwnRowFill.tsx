import { GradientFill } from '../../components/GradientFill';
import { applyAlpha, useTheme } from '../../theme';

/** The background that marks the player's own row in a list of players. */
export const OwnRowFill = () => {
  const { accent, isDark } = useTheme();
  const opacities = [isDark ? 0.26 : 0.16, 0.04];
  return (
    <GradientFill
      direction="horizontal"
      colors={opacities.map(alpha => applyAlpha(accent.from, alpha))}
    />
  );
};
