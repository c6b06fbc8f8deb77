import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import type { PaymentChoice } from '@campus-ride/domain/fares/schemas';
import type { RoutineSchedule, RoutineStatus } from '@campus-ride/domain/routines/schemas';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

interface RoutinesTable extends RoutineSchedule, PaymentChoice {
  id: string;
  riderId: string;
  campusId: string;
  status: Generated<RoutineStatus>;
  pickup: JSONColumnType<TripLocation>;
  dropOff: JSONColumnType<TripLocation>;
  seatCount: number;
  isShared: boolean;
  /** When the routine was created or last resumed. Earlier no-shows do not count towards a pause. */
  activatedAt: Date;
  /** When the next occurrence is due to be booked. Null while paused, and after the last occurrence. */
  nextRunAt: Date | null;
}
export type RoutineRow = Selectable<RoutinesTable>;

/** The primary key makes each routine and date book at most once. */
export interface RoutineOccurrenceRow {
  routineId: string;
  /** `YYYY-MM-DD`. */
  date: string;
  /** `skipped` by the rider, or `failed` because the booking was refused. */
  outcome: 'booked' | 'skipped' | 'failed';
  bookingId: string | null;
  /** When the date was first booked. A later booking of the date measures its discount from this time. */
  requestedAt: Date | null;
}

export interface RoutineTables {
  routines: RoutinesTable;
  routineOccurrences: RoutineOccurrenceRow;
}
