import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

const PERIOD_MS = 3600;
const REPEAT_FOREVER = -1;

export const PULSE_PHASES = [1 / 6, 3 / 6, 5 / 6];
export const MAX_PULSE_OPACITY = 0.3;

/** Cycles from 0 to 1, starting at `phase`. Under reduced motion it stays at `phase`. */
export function usePulseProgress(phase: number): DerivedValue<number> {
  const isMotionReduced = useReducedMotion();
  const cycle = useSharedValue(0);

  useEffect(() => {
    if (isMotionReduced) return;
    cycle.set(withRepeat(withTiming(1, { duration: PERIOD_MS, easing: Easing.linear }), REPEAT_FOREVER));
    return (): void => cancelAnimation(cycle);
  }, [isMotionReduced, cycle]);

  return useDerivedValue(() => (cycle.get() + phase) % 1);
}
