import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon } from '../components/symbols/icon';
import { durationMs, radius, shadow } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import type { MapPin } from './campus-map-props';

const HEAD_DIAMETER = 40;
const STEM_HEIGHT = 22;
const LIFT_HEIGHT = 10;

/** The tip of the pin is at the centre of its parent. */
export function CenterPin({ isValid, isMoving }: Pick<MapPin, 'isValid' | 'isMoving'>): ReactElement {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: isValid ? colors.primary : colors.danger };
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isMoving ? -LIFT_HEIGHT : 0, { duration: durationMs.transition }) }],
  }));

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={[styles.shadow, { backgroundColor: colors.backdrop }]} />
      <Animated.View style={[styles.pin, liftStyle]}>
        <View style={[styles.head, colorStyle, { borderColor: colors.background }]}>
          {isValid ? (
            <View style={[styles.dot, { backgroundColor: colors.onPrimary }]} />
          ) : (
            <Icon icon={X} color="onDanger" strokeWidth={2.5} />
          )}
        </View>
        <View style={[styles.stem, colorStyle]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  shadow: { width: 6, height: 6, borderRadius: radius.pill },
  pin: { position: 'absolute', bottom: '50%', alignItems: 'center' },
  head: {
    width: HEAD_DIAMETER,
    height: HEAD_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
  },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  stem: { width: 3, height: STEM_HEIGHT, borderBottomLeftRadius: 2, borderBottomRightRadius: 2 },
});
