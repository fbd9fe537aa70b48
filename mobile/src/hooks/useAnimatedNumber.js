import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

/** The native driver keeps animation off the JavaScript thread, which renders audio. Browsers have no such driver. */
export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';
export const TRANSITION_MS = 220;

/** Returns an Animated.Value that follows `toValue`, at once when motion is reduced. */
export function useAnimatedNumber(
  toValue,
  { initialValue = toValue, durationMs = TRANSITION_MS, isSpring = false } = {},
) {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(isMotionReduced ? toValue : initialValue));

  useEffect(() => {
    if (isMotionReduced) {
      animatedValue.setValue(toValue);
      return undefined;
    }
    const config = { toValue, useNativeDriver: HAS_NATIVE_DRIVER };
    const animation = isSpring
      ? Animated.spring(animatedValue, { ...config, speed: 16, bounciness: 10 })
      : Animated.timing(animatedValue, { ...config, duration: durationMs, easing: Easing.out(Easing.cubic) });
    animation.start();
    return () => animation.stop();
  }, [animatedValue, toValue, durationMs, isSpring, isMotionReduced]);

  return animatedValue;
}

/** Maps an animated value that runs from 0 to 1 onto `start` to `end`. */
export const interpolateRange = (animatedValue, start, end) =>
  animatedValue.interpolate({ inputRange: [0, 1], outputRange: [start, end] });
