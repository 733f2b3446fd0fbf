import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from '../theme';
import { AccentFill } from './AccentFill';
import { Glass } from './Glass';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  isSelected: boolean;
  icon?: IconComponent;
  /** `checkbox` when several chips can be selected together. */
  role?: 'radio' | 'checkbox';
}

export const Chip = ({
  label,
  isSelected,
  icon,
  role = 'radio',
  ...props
}: ChipProps) => {
  const color = isSelected ? 'onAccent' : 'text2';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      {...props}
      style={styles.target}
    >
      <View style={styles.chip}>
        {isSelected ? (
          <AccentFill />
        ) : (
          <Glass style={StyleSheet.absoluteFill} />
        )}
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
});
