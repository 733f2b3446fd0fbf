import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface FieldProps extends Omit<InputProps, 'isInvalid' | 'style'> {
  error?: string;
  /** Shown beside the text box, such as a Save button. */
  trailing?: ReactNode;
}

export const Field = ({ label, error, trailing, ...props }: FieldProps) => (
  <View style={styles.field}>
    <Text variant="label" color="text2">
      {label}
    </Text>
    <View style={styles.row}>
      <Input
        {...props}
        label={label}
        isInvalid={Boolean(error)}
        style={styles.input}
      />
      {trailing}
    </View>
    {error ? <FieldError message={error} /> : null}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1, minWidth: 0 },
});
