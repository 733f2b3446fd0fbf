import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glass } from '../../../../components/Glass';
import { useFormatter } from '../../../../i18n/format';
import {
  createThemedStyles,
  radii,
  spacing,
  type ColorToken,
} from '../../../../theme';
import {
  getRatingColor,
  NO_VALUE,
  useMatchLabels,
} from '../../../shared/matches/useMatchLabels';
import type { ShareCardContent } from '../useShareCard';
import { ShareCardText } from './ShareCardText';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorToken;
  isFirst?: boolean;
}

const Figure = ({ label, value, color, isFirst }: FigureProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.figure, !isFirst && styles.divided]}>
      <ShareCardText variant="h3" color={color}>
        {value}
      </ShareCardText>
      <ShareCardText variant="caption" color="text2">
        {label}
      </ShareCardText>
    </View>
  );
};

export const ShareCardFigures = ({
  summary: { stats, combatScore },
  rating,
}: Pick<ShareCardContent, 'summary' | 'rating'>) => {
  const { t } = useTranslation();
  const { formatSigned } = useFormatter();
  const { formatKda, formatScore } = useMatchLabels();
  const styles = useStyles();

  return (
    <Glass radius={radii.tile} style={styles.figures}>
      <Figure
        isFirst
        label={t('matches.kda')}
        value={stats ? formatKda(stats) : NO_VALUE}
      />
      {combatScore !== null && (
        <Figure label={t('matches.acs')} value={formatScore(combatScore)} />
      )}
      {stats?.performanceScore !== undefined && (
        <Figure
          label={t('matches.performance')}
          value={formatScore(stats.performanceScore)}
        />
      )}
      {rating && (
        <Figure
          label={t('matches.rr')}
          value={formatSigned(rating.earned)}
          color={getRatingColor(rating.earned)}
        />
      )}
    </Glass>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  figures: { flexDirection: 'row', paddingVertical: spacing.gutter },
  figure: { flexGrow: 1, alignItems: 'center' },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.line },
}));
