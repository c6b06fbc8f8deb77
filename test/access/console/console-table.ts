import { CAMPUS_ROWS } from './campus-rows.ts';
import type { ConsoleRow } from './console-row.ts';
import { DRIVER_ROWS } from './driver-rows.ts';
import { MONEY_ROWS } from './money-rows.ts';
import { STAFF_BOOKING_ROWS } from './staff-booking-rows.ts';
import { STAFF_ROWS } from './staff-rows.ts';
import { SUPPORT_ROWS } from './support-rows.ts';

// prettier-ignore
export const CONSOLE_TABLE: ConsoleRow[] = [
  ...CAMPUS_ROWS,
  ...DRIVER_ROWS,
  ...MONEY_ROWS,
  ...STAFF_BOOKING_ROWS,
  ...STAFF_ROWS,
  ...SUPPORT_ROWS,
];
