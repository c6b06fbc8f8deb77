import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../../theme/use-theme';
import { Chip } from '../buttons/chip';
import type { DateTimePickerProps } from './date-time-picker-props';
import { formatPickerValue } from './format-picker-value';

const CAMPUS_TIME_ZONE = 'Africa/Accra';

export function DateTimePicker({ label, onChange, ...valueProps }: DateTimePickerProps): ReactElement {
  const { colors } = useTheme();
  const pickerProps = {
    ...valueProps,
    timeZoneName: CAMPUS_TIME_ZONE,
    onValueChange: (_event: unknown, date: Date): void =>
      onChange(convertToCampusTime(date).startOf('minute').toDate()),
  };

  if (Platform.OS === 'ios') {
    return (
      <NativeDateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        accentColor={colors.primary}
      />
    );
  }

  const valueText = formatPickerValue(valueProps);
  return (
    <Chip
      label={valueText}
      accessibilityLabel={`${label}, ${valueText}`}
      hasChevron
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
