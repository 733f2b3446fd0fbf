import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Follows the label. */
  icon?: IconComponent;
}

export const TextButton = ({
  label,
  icon,
  style,
  ...props
}: TextButtonProps) => (
  <Touchable {...props} style={[styles.button, style]}>
    <Text variant="label" color="accent" style={styles.label}>
      {label}
    </Text>
    {icon && <Icon icon={icon} size={16} color="accent" />}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
