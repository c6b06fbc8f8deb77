import type { ConsoleRow } from './console-row.ts';
import { STAFF_ROWS } from './staff-rows.ts';

// prettier-ignore
export const CONSOLE_TABLE: ConsoleRow[] = [
  ...STAFF_ROWS,
];
