import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Text } from '../../../../components/Text';
import { useIsNarrowScreen } from '../../../../components/useIsNarrowScreen';
import { useFormatter } from '../../../../i18n/format';
import { findRankGoal } from '../../../../modules/rank/calculator';
import { useTierName } from '../../../../modules/rank/hooks';
import { isRankedTier } from '../../../../modules/rank/tiers';
import type { Rating } from '../../../../modules/rank/types';
import { styles } from '../styles';

export const RankSummary = ({ tier, rr }: Rating) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const tierName = useTierName(tier);
  const goal = findRankGoal(tier, []);
  const ratingLabel = t('common.rr', { rr: formatNumber(rr) });

  return (
    <>
      <Text variant={isNarrow ? 'h2' : 'h1'}>{tierName}</Text>
      {isRankedTier(tier) && (
        <View style={styles.rating}>
          {goal && (
            <View aria-hidden style={styles.ratingBar}>
              <ProgressBar
                progress={rr / goal.rr}
                label={ratingLabel}
                color="white"
              />
            </View>
          )}
          <Text variant="caption">{ratingLabel}</Text>
        </View>
      )}
    </>
  );
};
