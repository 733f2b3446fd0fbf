import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/Card';
import { Glow } from '../../../../components/Glow';
import { ResourceView } from '../../../../components/ResourceView';
import { Skeleton } from '../../../../components/Skeleton';
import { Text } from '../../../../components/Text';
import { mapResource } from '../../../../hooks/resources';
import { getRankUpPlan } from '../../../../modules/rank/calculator';
import type { Rating } from '../../../../modules/rank/types';
import { useRankGoal } from '../../../../modules/rank/useRankGoal';
import { spacing, useTheme } from '../../../../theme';
import { Calculator } from './Calculator';

interface CalculatorCardProps {
  rating: Rating;
  typicalGain: number;
}

export const CalculatorCard = ({
  rating,
  typicalGain,
}: CalculatorCardProps) => {
  const { t } = useTranslation();
  const { pageGlow } = useTheme();
  const rankGoal = useRankGoal(rating.tier);

  return (
    <ResourceView
      resource={mapResource(rankGoal, goal => getRankUpPlan(rating, goal))}
      skeleton={<Skeleton height={208} />}
      hidesNotice
    >
      {plan => (
        <Card style={styles.card}>
          <Glow {...pageGlow} style={styles.glow} />
          <Text role="heading" variant="title">
            {t('rank.calculator.title')}
          </Text>
          {plan.kind === 'reachable' ? (
            <Calculator
              goalTier={plan.goalTier}
              missingRr={plan.missingRr}
              typicalGain={typicalGain}
            />
          ) : (
            <Text variant="bodySmall" color="text2">
              {t(`rank.calculator.${plan.kind}`)}
            </Text>
          )}
        </Card>
      )}
    </ResourceView>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
  glow: { left: -120, bottom: -130, width: 400, height: 260 },
});
