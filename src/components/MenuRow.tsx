import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface MenuRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconComponent;
  value?: string;
  /** A chevron by default; null for none. */
  trailingIcon?: IconComponent | null;
  isDestructive?: boolean;
}

const ROW_HEIGHT = 52;

export const MenuRow = ({
  label,
  icon,
  value,
  trailingIcon = ChevronRight,
  isDestructive,
  style,
  ...props
}: MenuRowProps) => {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.row, style]}>
      {icon && <Icon icon={icon} color={isDestructive ? 'loss' : 'accent'} />}
      <View style={styles.texts}>
        <Text variant="title" color={isDestructive ? 'loss' : 'text'}>
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="bodySmall" color="text2">
            {value}
          </Text>
        )}
      </View>
      {trailingIcon && <Icon icon={trailingIcon} size={18} color="text2" />}
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: ROW_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  // The value moves below the label when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginLeft: spacing.xs,
  },
}));
