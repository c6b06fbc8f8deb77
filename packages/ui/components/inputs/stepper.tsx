import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { playHaptic } from '../../feedback/haptics';
import { radius, size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { IconButton } from '../buttons/icon-button';
import { Text } from '../text/text';

interface StepperProps {
  /** `value` with its unit, for example `2 seats`. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  decrementLabel: string;
  incrementLabel: string;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  decrementLabel,
  incrementLabel,
}: StepperProps): ReactElement {
  const { colors } = useTheme();

  function changeValue(delta: number): void {
    playHaptic('selection');
    onChange(value + delta);
  }

  return (
    <View style={[styles.stepper, { backgroundColor: colors.surfaceMuted }]}>
      <IconButton
        icon={Minus}
        iconSize={size.smallIcon}
        accessibilityLabel={decrementLabel}
        isDisabled={value <= min}
        onPress={() => changeValue(-1)}
      />
      <Text variant="captionStrong" align="center" aria-live="polite" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon={Plus}
        iconSize={size.smallIcon}
        accessibilityLabel={incrementLabel}
        isDisabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', borderRadius: radius.pill },
  // minWidth keeps the buttons stationary as the label changes between singular and plural.
  label: { minWidth: 52, marginHorizontal: -spacing.sm, pointerEvents: 'none' },
});
