import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../../theme/tokens';
import { Icon } from '../symbols/icon';
import { Text } from '../text/text';
import { DateTimePicker } from './date-time-picker';
import type { DateTimePickerProps } from './date-time-picker-props';

/** A labelled row with the platform's picker. */
export function DateTimeField(pickerProps: DateTimePickerProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon icon={pickerProps.mode === 'date' ? Calendar : Clock} />
      <Text variant="label" style={styles.label}>
        {pickerProps.label}
      </Text>
      <DateTimePicker {...pickerProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.minTouchTarget,
  },
  label: { flexGrow: 1 },
});
