import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const HALF_PERIOD_MS = 800;
const MIN_OPACITY = 0.45;
const REPEAT_FOREVER = -1;

interface PulseProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A view whose opacity oscillates, unless the system requests reduced motion. */
export function Pulse({ style, children }: PulseProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: HALF_PERIOD_MS }), REPEAT_FOREVER, true));
    return (): void => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
