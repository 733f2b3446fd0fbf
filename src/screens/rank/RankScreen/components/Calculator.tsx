import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../../components/Divider';
import { GradientText } from '../../../../components/GradientText';
import { Text } from '../../../../components/Text';
import { useAnnouncement } from '../../../../components/useAnnouncement';
import { useIsNarrowScreen } from '../../../../components/useIsNarrowScreen';
import {
  countMatchesNeeded,
  parseGain,
  stepGain,
} from '../../../../modules/rank/calculator';
import { useTierName } from '../../../../modules/rank/hooks';
import { spacing } from '../../../../theme';
import { NO_VALUE } from '../../../shared/matches/useMatchLabels';
import { RankBadge } from '../../../shared/rank/RankBadge';
import { GainField } from './GainField';

interface CalculatorProps {
  goalTier: number;
  missingRr: number;
  /** The field shows it until the player types or steps. */
  typicalGain: number;
}

export const Calculator = ({
  goalTier,
  missingRr,
  typicalGain,
}: CalculatorProps) => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const goalName = useTierName(goalTier);
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? String(typicalGain);
  const gain = parseGain(text);
  const result =
    gain === null
      ? null
      : t('rank.calculator.matches', {
          count: countMatchesNeeded(missingRr, gain),
        });
  useAnnouncement(typedText === null ? null : result);

  return (
    <>
      <GainField
        value={text}
        isInvalid={gain === null}
        onChangeText={setTypedText}
        onStep={direction =>
          setTypedText(String(stepGain(gain ?? typicalGain, direction)))
        }
      />
      <Divider />
      <View accessible role="status" style={styles.result}>
        <View style={styles.text}>
          <GradientText variant={isNarrow ? 'h1' : 'display'}>
            {result ?? NO_VALUE}
          </GradientText>
          <Text variant="bodySmall" color="text2">
            {t('rank.calculator.goal', { rank: goalName })}
          </Text>
        </View>
        <RankBadge tier={goalTier} size={64} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
