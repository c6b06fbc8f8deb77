import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playHaptic } from '../../feedback/haptics';
import { durationMs, radius, shadow, size } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Touchable } from '../buttons/touchable';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 2;
const THUMB_DIAMETER = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_DIAMETER - 2 * TRACK_PADDING;

interface SwitchProps {
  accessibilityLabel: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** React Native's Switch is below the minimum touch target on iOS and web. */
export function Switch({ accessibilityLabel, value, onValueChange, isDisabled = false }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationMs.press }) }],
  }));

  function toggleValue(): void {
    playHaptic('selection');
    onValueChange(!value);
  }

  return (
    <Touchable
      role="switch"
      accessibilityLabel={accessibilityLabel}
      aria-checked={value}
      disabled={isDisabled}
      onPress={toggleValue}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.borderStrong }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.onBrandSurface }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: size.minTouchTarget },
  disabled: { opacity: 0.5 },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radius.pill },
  thumb: { width: THUMB_DIAMETER, height: THUMB_DIAMETER, borderRadius: radius.pill, boxShadow: shadow.raised },
});
