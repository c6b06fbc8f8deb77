import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { MAX_PULSE_OPACITY, PULSE_PHASES, usePulseProgress } from './use-pulse-progress';

const DIAMETER = 300;

export function PulseRings(): ReactElement {
  return (
    <View style={styles.container}>
      {PULSE_PHASES.map((phase) => (
        <PulseRing key={phase} phase={phase} />
      ))}
    </View>
  );
}

function PulseRing({ phase }: { phase: number }): ReactElement {
  const { colors } = useTheme();
  const progress = usePulseProgress(phase);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: MAX_PULSE_OPACITY * (1 - progress.get()),
    transform: [{ scale: progress.get() }],
  }));

  return <Animated.View style={[styles.ring, { backgroundColor: colors.primary }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  container: { width: DIAMETER, height: DIAMETER },
  ring: { position: 'absolute', width: DIAMETER, height: DIAMETER, borderRadius: radius.pill },
});
