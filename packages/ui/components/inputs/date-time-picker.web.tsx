import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { useTheme } from '../../theme/use-theme';
import { Chip } from '../buttons/chip';
import type { DateTimePickerProps } from './date-time-picker-props';
import { formatPickerValue } from './format-picker-value';

/** The browser's input is transparent until focused, because its own format may put the month before the day. */
export function DateTimePicker({ label, mode, value, onChange, minimumDate }: DateTimePickerProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleChange(inputValue: string): void {
    const inputValues = { ...formatInputValues(value), [mode]: inputValue };
    // Campus time is UTC. The result is invalid while the input is incomplete.
    const nextValue = new Date(`${inputValues.date}T${inputValues.time}Z`);
    if (!Number.isNaN(nextValue.getTime())) onChange(nextValue);
  }

  return (
    <View style={styles.picker}>
      <View aria-hidden>
        <Chip label={formatPickerValue({ mode, value })} hasChevron />
      </View>
      <input
        type={mode}
        aria-label={label}
        required
        value={formatInputValues(value)[mode]}
        min={minimumDate && formatInputValues(minimumDate).date}
        onChange={(event) => handleChange(event.target.value)}
        onClick={mode === 'date' ? (event): void => event.currentTarget.showPicker() : undefined}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          ...inputStyle,
          opacity: isFocused ? 1 : 0,
          color: colors.text,
          backgroundColor: colors.surfaceMuted,
        }}
      />
    </View>
  );
}

function formatInputValues(value: Date): Record<DateTimePickerProps['mode'], string> {
  const campusTime = convertToCampusTime(value);
  return { date: campusTime.format('YYYY-MM-DD'), time: campusTime.format('HH:mm') };
}

const styles = StyleSheet.create({
  picker: { minWidth: 164 },
});

const inputStyle: CSSProperties = {
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  paddingBlock: 0,
  paddingInline: spacing.lg,
  border: 0,
  borderRadius: radius.pill,
  fontFamily: typography.label.fontFamily,
  fontSize: typography.label.fontSize,
};
