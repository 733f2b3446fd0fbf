import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useDevice } from '../services/device/context';
import { createThemedStyles, MIN_TARGET_SIZE, radii } from '../theme';
import { AccentFill } from './AccentFill';
import { Touchable } from './Touchable';
import { useSlideStyle } from './useSlideStyle';

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

const TRACK_WIDTH = 52;
const TRACK_HEIGHT = 32;

export const Switch = ({ label, value, onChange, isDisabled }: SwitchProps) => {
  const device = useDevice();
  const styles = useStyles();
  const slideStyle = useSlideStyle(value ? TRACK_WIDTH - TRACK_HEIGHT : 0);

  const toggleValue = () => {
    device.triggerHaptic('light');
    onChange(!value);
  };

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={toggleValue}
      style={styles.target}
    >
      <View style={styles.track}>
        {value && <AccentFill />}
        <Animated.View
          style={[styles.thumb, value && styles.thumbOn, slideStyle]}
        />
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: TRACK_WIDTH,
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  track: {
    height: TRACK_HEIGHT,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.text3,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
