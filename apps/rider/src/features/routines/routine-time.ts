import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';

/** Converts a routine's `HH:mm` to an instant, on an arbitrary date, for pickers and formatting. */
export function parseRoutineTime(time: string): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

export function formatRoutineTime(date: Date): string {
  return convertToCampusTime(date).format('HH:mm');
}
