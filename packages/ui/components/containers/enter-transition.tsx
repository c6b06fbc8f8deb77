import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durationMs, spacing } from '../../theme/tokens';

interface EnterTransitionProps {
  /** The vertical distance from which the content moves into position. */
  offsetY?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and slides its content in on mount, unless the system requests reduced motion. */
export function EnterTransition({ offsetY = spacing.sm, style, children }: EnterTransitionProps): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs.transition, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
