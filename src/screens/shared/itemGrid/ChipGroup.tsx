import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { SectionHeader } from '../../../components/SectionHeader';
import type { Option } from '../../../components/types';
import { spacing } from '../../../theme';

interface ChipGroupProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange(values: Value[]): void;
}

/** A multiple choice, as chips that wrap. */
export const ChipGroup = <Value extends string>({
  title,
  options,
  values,
  onChange,
}: ChipGroupProps<Value>) => {
  const toggleValue = (value: Value) =>
    onChange(
      values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value],
    );

  return (
    <View role="group" aria-label={title} style={styles.group}>
      <SectionHeader title={title} />
      <View style={styles.chips}>
        {options.map(({ value, label, icon }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            icon={icon}
            isSelected={values.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
