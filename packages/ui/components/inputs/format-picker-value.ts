import { formatTime, convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import type { DateTimePickerProps } from './date-time-picker-props';

/** For example `Mon 11 Jan` or `7:30 am`. */
export function formatPickerValue({ mode, value }: Pick<DateTimePickerProps, 'mode' | 'value'>): string {
  return mode === 'date' ? convertToCampusTime(value).format('ddd D MMM') : formatTime(value);
}
