import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSTransitionProperties,
} from 'react-native-reanimated';
import { DISABLED_OPACITY } from '../theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut' | 'disabled'
> {
  onPress(): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

// A CSS transition needs no shared value or worklet per instance, which keeps long grids cheap.
const pressTransition: CSSTransitionProperties = {
  transitionProperty: 'transform',
  transitionDuration: 120,
};

export const Touchable = ({
  onPress,
  isDisabled,
  style,
  ...props
}: TouchableProps) => {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={isDisabled}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        pressTransition,
        isPressed && !isMotionReduced ? styles.scaledDown : styles.unscaled,
        style,
        isPressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  unscaled: { transform: [{ scale: 1 }] },
  scaledDown: { transform: [{ scale: 0.97 }] },
  pressed: { opacity: 0.8 },
  disabled: { opacity: DISABLED_OPACITY },
});
