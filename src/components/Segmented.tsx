import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '../theme';
import { Glass } from './Glass';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { SingleChoiceProps } from './types';
import { useSlideStyle } from './useSlideStyle';

export const Segmented = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) => {
  const styles = useStyles();
  const selectedIndex = options.findIndex(option => option.value === value);
  const slideStyle = useSlideStyle(`${selectedIndex * 100}%`);

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <Glass style={StyleSheet.absoluteFill} />
      {selectedIndex >= 0 && (
        <Animated.View
          style={[
            styles.thumbSlot,
            { width: `${100 / options.length}%` },
            slideStyle,
          ]}
        >
          <View style={styles.thumb} />
        </Animated.View>
      )}
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'bg' : 'text2';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {option.icon && <Icon icon={option.icon} size={16} color={color} />}
            <Text
              variant="label"
              color={color}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row' },
  thumbSlot: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    padding: spacing.xs,
  },
  thumb: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.text },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
