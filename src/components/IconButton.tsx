import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, radii, type ColorToken } from '../theme';
import { Glass } from './Glass';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  variant?: 'glass' | 'plain';
  color?: ColorToken;
  isFilled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  variant = 'glass',
  color,
  isFilled,
  style,
  ...props
}: IconButtonProps) => (
  <Touchable aria-label={label} {...props} style={[styles.button, style]}>
    {variant === 'glass' && (
      <Glass radius={radii.control} style={StyleSheet.absoluteFill} />
    )}
    <Icon icon={icon} color={color} fillOpacity={isFilled ? 1 : 0} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
