import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHaptic } from '../../feedback/haptics';
import { durationMs, radius, size, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/use-layout';
import { useTheme } from '../../theme/use-theme';
import { Icon } from '../symbols/icon';
import { Text } from '../text/text';

const THUMB_INSET = 6;
const THUMB_DIAMETER = size.driverButton - 2 * THUMB_INSET;
const CONFIRM_TRAVEL_FRACTION = 0.7;

interface SlideButtonProps {
  label: string;
  accessibilityLabel: string;
  onConfirm: () => void;
  isLoading?: boolean;
}

/** A tap does nothing. Screen readers and keyboards confirm through their own activate action. */
export function SlideButton({
  label,
  accessibilityLabel,
  onConfirm,
  isLoading = false,
}: SlideButtonProps): ReactElement {
  const { colors } = useTheme();
  const labelVariant = useLayout().isNarrow ? 'subheading' : 'heading';
  const [trackWidth, setTrackWidth] = useState(0);

  function confirmAction(): void {
    if (isLoading) return;
    playHaptic('impact');
    onConfirm();
  }

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    // A browser click that no pointer caused has a click count (`detail`) of 0.
    if ('detail' in nativeEvent && nativeEvent.detail === 0) confirmAction();
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={confirmAction}
      onPress={handlePress}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      style={[styles.track, { backgroundColor: colors.primary }]}
    >
      <Text variant={labelVariant} color="onPrimary" align="center">
        {label}
      </Text>
      <Thumb maxTravel={Math.max(0, trackWidth - size.driverButton)} isLoading={isLoading} onConfirm={confirmAction} />
    </Pressable>
  );
}

interface ThumbProps {
  maxTravel: number;
  isLoading: boolean;
  onConfirm: () => void;
}

function Thumb({ maxTravel, isLoading, onConfirm }: ThumbProps): ReactElement {
  const { colors } = useTheme();
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const panGesture = usePanGesture({
    enabled: !isLoading,
    activeOffsetX: spacing.xs,
    onUpdate: (event) => {
      'worklet';
      offsetX.set(clamp(event.translationX, 0, maxTravel));
    },
    onDeactivate: (event) => {
      'worklet';
      if (!event.canceled && offsetX.get() > maxTravel * CONFIRM_TRAVEL_FRACTION) scheduleOnRN(onConfirm);
      offsetX.set(withTiming(0, { duration: durationMs.transition }));
    },
  });

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.background }, animatedStyle]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon icon={ChevronsRight} color="primary" size={size.largeIcon} />
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: {
    justifyContent: 'center',
    minHeight: size.driverButton,
    paddingLeft: size.driverButton,
    paddingRight: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  thumb: {
    position: 'absolute',
    left: THUMB_INSET,
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
