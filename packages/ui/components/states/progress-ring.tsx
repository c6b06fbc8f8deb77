import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/use-theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1, drawn clockwise from the top. */
  progress: SharedValue<number>;
  diameter: number;
  strokeWidth?: number;
  color?: ColorName;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  diameter,
  strokeWidth = 6,
  color = 'primary',
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const ringRadius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circleProps = { cx: diameter / 2, cy: diameter / 2, r: ringRadius, strokeWidth, fill: 'none' };
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <View style={[styles.container, { width: diameter, height: diameter }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circleProps} stroke={colors.border} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
