import { toCampusTime } from '@campus-ride/domain/time/campus-time';
import type { CSSProperties, ReactElement } from 'react';
import { radius, size, spacing } from '../theme/tokens';
import { typography } from '../theme/typography';
import { useTheme } from '../theme/use-theme';
import type { DateTimePickerProps } from './date-time-picker-props';

export function DateTimePicker({
  label,
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();

  function handleChange(inputValue: string): void {
    const inputValues = { ...formatInputValues(value), [mode]: inputValue };
    // Campus time is UTC. The result is invalid while the input is incomplete.
    const nextValue = new Date(`${inputValues.date}T${inputValues.time}Z`);
    if (!Number.isNaN(nextValue.getTime())) onChange(nextValue);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      required
      value={formatInputValues(value)[mode]}
      min={minimumDate && formatInputValues(minimumDate).date}
      max={maximumDate && formatInputValues(maximumDate).date}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        ...inputStyle,
        color: colors.text,
        backgroundColor: colors.surfaceMuted,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

function formatInputValues(value: Date): Record<DateTimePickerProps['mode'], string> {
  const campusTime = toCampusTime(value);
  return { date: campusTime.format('YYYY-MM-DD'), time: campusTime.format('HH:mm') };
}

const inputStyle: CSSProperties = {
  minHeight: size.minTouchTarget,
  paddingBlock: 0,
  paddingInline: spacing.lg,
  border: 0,
  borderRadius: radius.pill,
  fontFamily: typography.label.fontFamily,
  fontSize: typography.label.fontSize,
};
