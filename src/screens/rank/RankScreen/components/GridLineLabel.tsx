import { useTranslation } from 'react-i18next';
import { Text } from '../../../../components/Text';
import { useTierName } from '../../../../modules/rank/hooks';
import { IMMORTAL_TIER, RR_PER_TIER } from '../../../../modules/rank/tiers';
import { applyAlpha, createThemedStyles, spacing } from '../../../../theme';

interface GridLineLabelProps {
  /** A multiple of 100 on the scale of `RatingTrend`. */
  points: number;
  position: { top: number } | { bottom: number };
}

export const GridLineLabel = ({ points, position }: GridLineLabelProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const tierName = useTierName(points / RR_PER_TIER);
  const immortalRr = points - IMMORTAL_TIER * RR_PER_TIER;

  return (
    <Text variant="caption" color="text2" style={[styles.label, position]}>
      {immortalRr > 0 ? t('common.rr', { rr: immortalRr }) : tierName}
    </Text>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    position: 'absolute',
    left: -spacing.xs,
    marginVertical: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    // Keeps the label legible where the curve passes behind it.
    backgroundColor: applyAlpha(colors.surface, 0.8),
  },
}));
