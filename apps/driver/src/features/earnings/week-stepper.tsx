import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { spacing } from '@campus-ride/ui/theme/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View, StyleSheet } from 'react-native';

interface WeekStepperProps {
  weeksAgo: number;
  hasEarlierWeek: boolean;
  onChange: (weeksAgo: number) => void;
}

export function WeekStepper({ weeksAgo, hasEarlierWeek, onChange }: WeekStepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="filled"
        icon={ChevronLeft}
        accessibilityLabel="Previous week"
        isDisabled={!hasEarlierWeek}
        onPress={() => onChange(weeksAgo + 1)}
      />
      <IconButton
        variant="filled"
        icon={ChevronRight}
        accessibilityLabel="Next week"
        isDisabled={weeksAgo === 0}
        onPress={() => onChange(weeksAgo - 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
