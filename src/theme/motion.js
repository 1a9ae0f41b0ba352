import { useEffect, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const easeOut = Easing.out(Easing.cubic);

let isMotionReduced = false;
const listeners = new Set();

const setMotionReduced = isEnabled => {
  isMotionReduced = Boolean(isEnabled);
  listeners.forEach(listener => listener());
};

let nativeSubscription;

/** All components share one native subscription, and later ones know the value on first render. */
const subscribeToReducedMotion = listener => {
  if (listeners.size === 0) {
    AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced);
    nativeSubscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setMotionReduced,
    );
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      nativeSubscription.remove();
    }
  };
};

export const useReducedMotion = () =>
  useSyncExternalStore(subscribeToReducedMotion, () => isMotionReduced);

/** Returns an Animated.Value that eases to `toValue`, or jumps to it when motion is reduced. */
export const useTimingValue = (
  toValue,
  { duration, initialValue = toValue, useNativeDriver = true },
) => {
  const shouldReduceMotion = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    if (shouldReduceMotion) {
      animatedValue.setValue(toValue);
      return undefined;
    }
    const animation = Animated.timing(animatedValue, {
      toValue,
      duration,
      easing: easeOut,
      useNativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [animatedValue, duration, shouldReduceMotion, toValue, useNativeDriver]);

  return animatedValue;
};
