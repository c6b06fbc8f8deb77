import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/tokens';
import { toneColors, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/use-theme';

interface ToneCircleProps {
  tone: Tone;
  diameter: number;
  children: ReactNode;
}

export function ToneCircle({ tone, diameter, children }: ToneCircleProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[toneColors[tone].background];

  return (
    <View aria-hidden style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
