import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  applyAlpha,
  createThemedStyles,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  useTheme,
} from '../theme';
import { AccentFill } from './AccentFill';
import { Glass } from './Glass';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const labelColors = {
  primary: 'onAccent',
  glass: 'text',
  danger: 'loss',
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof labelColors;
  icon?: IconComponent;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
  isCompact?: boolean;
}

export const Button = ({
  label,
  variant = 'primary',
  icon,
  isLoading,
  isCompact,
  onPress,
  style,
  ...props
}: ButtonProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = labelColors[variant];

  const handlePress = () => {
    if (!isLoading) {
      onPress();
    }
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant !== 'glass' && styles[variant],
        style,
      ]}
    >
      {variant === 'primary' && <AccentFill />}
      {variant === 'glass' && <Glass style={StyleSheet.absoluteFill} />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && (
        <Icon icon={icon} size={isCompact ? 18 : 20} color={color} />
      )}
      <Text
        variant={isCompact ? 'label' : 'title'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ accent, colors }) => ({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 22,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.md },
  primary: {
    backgroundColor: accent.from,
    boxShadow: `0 6px 20px ${applyAlpha(accent.to, 0.28)}`,
  },
  danger: {
    borderWidth: 1,
    borderColor: applyAlpha(colors.loss, 0.3),
    backgroundColor: applyAlpha(colors.loss, 0.12),
  },
  label: { flexShrink: 1 },
}));
