import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Easing, useSharedValue, withSequence, withTiming, type SharedValue } from 'react-native-reanimated';
import { planCarMotion, type CarPose } from './plan-car-motion';

const MIN_DURATION_MS = SECOND_MS;
const MAX_DURATION_MS = 5 * SECOND_MS;
const POSE_KEYS = ['lat', 'lng', 'headingDegrees'] as const;

export type CarMotion = Record<keyof CarPose, SharedValue<number>>;

/** Animates to each reported pose for as long as that report took to arrive, so a moving car never pauses. */
export function useCarMotion({ lat, lng, headingDegrees }: CarPose, routePath: readonly Coordinates[]): CarMotion {
  const motion = { lat: useSharedValue(lat), lng: useSharedValue(lng), headingDegrees: useSharedValue(headingDegrees) };
  const previousReportMs = useRef<number | null>(null);

  const animateToPose = useEffectEvent((target: CarPose, elapsedMs: number) => {
    const current = { lat: motion.lat.get(), lng: motion.lng.get(), headingDegrees: motion.headingDegrees.get() };
    const keyframes = planCarMotion(current, target, routePath);
    const durationMs = Math.min(Math.max(elapsedMs, MIN_DURATION_MS), MAX_DURATION_MS);
    const timing = { duration: durationMs / keyframes.length, easing: Easing.linear };
    for (const key of POSE_KEYS) {
      motion[key].set(withSequence(...keyframes.map((keyframe) => withTiming(keyframe[key], timing))));
    }
  });

  useEffect(() => {
    const nowMs = performance.now();
    if (previousReportMs.current !== null)
      animateToPose({ lat, lng, headingDegrees }, nowMs - previousReportMs.current);
    previousReportMs.current = nowMs;
  }, [lat, lng, headingDegrees]);

  return motion;
}
