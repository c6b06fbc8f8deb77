import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { tripRequestSchema, tripSchema } from '../bookings/trip-schemas.ts';
import { paymentChoiceSchema, paymentMethodSchema, remainderMethodSchema } from '../fares/schemas.ts';
import { DAY_MS } from '../time/durations.ts';

export const MAX_ROUTINE_COUNT = 20;
export const DAYS_PER_WEEK = 7;

/** A routine books each ride this long before its pickup. */
export const ROUTINE_LEAD_TIME_MS = DAY_MS;

const routineScheduleSchema = z.object({
  /** `HH:mm` in campus time. */
  time: z.iso.time({ precision: -1 }),
  /** ISO 8601 weekdays: 1 is Monday and 7 is Sunday. */
  weekdays: z
    .array(z.int().min(1).max(DAYS_PER_WEEK))
    .min(1)
    .max(DAYS_PER_WEEK)
    .overwrite((weekdays) => [...new Set(weekdays)].sort((first, second) => first - second)),
  /** The last date that can have a ride, as `YYYY-MM-DD`. */
  endDate: z.iso.date().nullable(),
});
export type RoutineSchedule = z.infer<typeof routineScheduleSchema>;

export const routineRequestSchema = z.object({
  ...tripRequestSchema.shape,
  ...routineScheduleSchema.shape,
  ...paymentChoiceSchema.shape,
});
export type RoutineRequest = z.infer<typeof routineRequestSchema>;

export const routineStatusSchema = z.enum(['active', 'paused']);
export type RoutineStatus = z.infer<typeof routineStatusSchema>;

export const routineSchema = z.object({
  id: idSchema,
  status: routineStatusSchema,
  ...tripSchema.shape,
  ...routineScheduleSchema.shape,
  paymentMethod: paymentMethodSchema,
  remainderMethod: remainderMethodSchema,
  /** Null while the routine is paused, and after its last ride. */
  nextRideAt: timestampSchema.nullable(),
  /** The current fare of a ride booked a day ahead, or null if the trip cannot be quoted. */
  farePesewas: z.int().nullable(),
});
export type Routine = z.infer<typeof routineSchema>;
