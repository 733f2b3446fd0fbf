import type { ViewStyle } from 'react-native';
import { useReducedMotion, type CSSStyle } from 'react-native-reanimated';

const SLIDE_DURATION_MS = 180;

/** A style for an `Animated.View` that slides to `translateX` whenever it changes. */
export const useSlideStyle = (
  translateX: number | `${number}%`,
): CSSStyle<ViewStyle> => ({
  transform: [{ translateX }],
  transitionProperty: 'transform',
  transitionDuration: useReducedMotion() ? 0 : SLIDE_DURATION_MS,
  transitionTimingFunction: 'ease-out',
});
