import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '../../../../components/FieldError';
import { IconButton } from '../../../../components/IconButton';
import { Input } from '../../../../components/Input';
import { Text } from '../../../../components/Text';
import { useHasShortLines } from '../../../../components/useHasShortLines';
import { MAX_GAIN, MIN_GAIN } from '../../../../modules/rank/calculator';
import {
  createThemedStyles,
  getMaxFontScale,
  spacing,
} from '../../../../theme';

interface GainFieldProps {
  value: string;
  isInvalid: boolean;
  onChangeText(text: string): void;
  onStep(direction: 1 | -1): void;
}

const GAIN_RANGE = { min: MIN_GAIN, max: MAX_GAIN };

export const GainField = ({ onStep, ...inputProps }: GainFieldProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useHasShortLines();

  return (
    <View style={styles.field}>
      {/* The error precedes the input because the keyboard can cover what is below it. */}
      <View style={isStacked ? styles.fullLine : styles.fill}>
        <Text variant="label">{t('rank.calculator.gain')}</Text>
        {inputProps.isInvalid ? (
          <FieldError message={t('rank.calculator.invalidGain', GAIN_RANGE)} />
        ) : (
          <Text variant="caption" color="text2">
            {t('rank.calculator.gainHint', GAIN_RANGE)}
          </Text>
        )}
      </View>
      <IconButton
        icon={Minus}
        label={t('rank.calculator.decrease')}
        onPress={() => onStep(-1)}
      />
      <Input
        {...inputProps}
        label={t('rank.calculator.gain')}
        inputMode="decimal"
        enterKeyHint="done"
        selectTextOnFocus
        maxFontSizeMultiplier={getMaxFontScale('h2')}
        style={[styles.input, isStacked && styles.fill]}
      />
      <IconButton
        icon={Plus}
        label={t('rank.calculator.increase')}
        onPress={() => onStep(1)}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ typography }) => ({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  fill: { flex: 1 },
  fullLine: { width: '100%' },
  input: {
    width: 62,
    paddingHorizontal: spacing.xs,
    textAlign: 'center',
    fontFamily: typography.h3.fontFamily,
    fontSize: typography.h3.fontSize,
    fontWeight: typography.h3.fontWeight,
  },
}));
