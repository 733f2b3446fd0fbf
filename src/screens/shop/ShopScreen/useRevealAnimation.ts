import { useEffect, useState } from 'react';
import {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDevice } from '../../../services/device/context';

const SHAKE_MS = 320;
const FLIP_MS = 420;
const BLOOM_MS = 300;
const FADE_MS = 150;

// The values of `progress` at which the phases end. It starts at 0.
const SHAKEN = 1;
const EDGE_ON = 1.5;
const FLIPPED = 2;
const SETTLED = 3;

const SHAKE_STOPS = [0, 0.2, 0.4, 0.6, 0.8, SHAKEN];
const SHAKE_DEGREES = [0, -4, 4, -3, 3, 0];

/** Plays once, when `isFaceUp` becomes true. A card that mounts face up is already settled. */
export const useRevealAnimation = (
  isFaceUp: boolean,
  reserveDelay: () => number,
) => {
  const { triggerHaptic } = useDevice();
  const isMotionReduced = useReducedMotion();
  const [hasFlipped, setHasFlipped] = useState(isFaceUp);
  const progress = useSharedValue(isFaceUp ? SETTLED : 0);

  useEffect(() => {
    if (!isFaceUp || hasFlipped) {
      return;
    }
    const finishFlip = () => {
      'worklet';
      scheduleOnRN(setHasFlipped, true);
    };
    const fade = { duration: FADE_MS, reduceMotion: ReduceMotion.Never };
    const flip = { duration: FLIP_MS, easing: Easing.out(Easing.quad) };

    progress.set(
      isMotionReduced
        ? withTiming(SETTLED, fade, finishFlip)
        : withDelay(
            reserveDelay(),
            withSequence(
              withTiming(SHAKEN, { duration: SHAKE_MS, easing: Easing.linear }),
              withTiming(FLIPPED, flip, finishFlip),
              withTiming(SETTLED, { duration: BLOOM_MS }),
            ),
          ),
    );
  }, [isFaceUp, hasFlipped, isMotionReduced, progress, reserveDelay]);

  useAnimatedReaction(
    () => progress.get(),
    (current, previous) => {
      if (previous !== null && previous < EDGE_ON && current >= EDGE_ON) {
        scheduleOnRN(triggerHaptic, 'medium');
      } else if (previous === 0 && current > 0 && !isMotionReduced) {
        scheduleOnRN(triggerHaptic, 'light');
      }
    },
  );

  const cardStyle = useAnimatedStyle(() => {
    const value = isMotionReduced ? 0 : progress.get();
    const shake = interpolate(value, SHAKE_STOPS, SHAKE_DEGREES, 'clamp');
    const turn = interpolate(value, [SHAKEN, FLIPPED], [0, 180], 'clamp');
    const scale = interpolate(
      value,
      [0, SHAKEN, EDGE_ON, FLIPPED, SETTLED],
      [1, 0.96, 1.08, 1.05, 1],
    );
    return {
      transform: [
        { perspective: 900 },
        { scale },
        { rotateZ: `${shake}deg` },
        // The second half turns in from −90°, so that the face is not mirrored.
        { rotateY: `${value < EDGE_ON ? turn : turn - 180}deg` },
      ],
    };
  });

  const getFaceOpacity = (value: number) => {
    'worklet';
    return isMotionReduced ? value / SETTLED : Number(value >= EDGE_ON);
  };
  const faceStyle = useAnimatedStyle(() => ({
    opacity: getFaceOpacity(progress.get()),
  }));
  const backStyle = useAnimatedStyle(() => ({
    opacity: 1 - getFaceOpacity(progress.get()),
  }));

  const bloomStyle = useAnimatedStyle(() => {
    const value = isMotionReduced ? 0 : progress.get();
    const stops = [EDGE_ON, FLIPPED, SETTLED];
    return {
      opacity: interpolate(value, stops, [0, 1, 0], 'clamp'),
      transform: [{ scale: interpolate(value, stops, [0.6, 1.5, 2], 'clamp') }],
    };
  });

  return { hasFlipped, cardStyle, faceStyle, backStyle, bloomStyle };
};
