import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { createOpenEnumSchema } from '../api/open-enum.ts';
import { tripRequestSchema, tripSchema } from '../bookings/trip-schemas.ts';
import { paymentChoiceSchema, paymentMethodSchema, remainderMethodSchema } from '../fares/schemas.ts';
import { DAYS_PER_WEEK, timeOfDaySchema, weekdaySchema } from '../time/calendar-dates.ts';
import { DAY_MS } from '../time/durations.ts';

export const MAX_ROUTINE_COUNT = 20;

/** A routine books each ride this long before its pickup. */
export const ROUTINE_LEAD_TIME_MS = DAY_MS;

const routineScheduleSchema = z.object({
  time: timeOfDaySchema,
  weekdays: z
    .array(weekdaySchema)
    .min(1)
    .max(DAYS_PER_WEEK)
    .overwrite((weekdays) => [...new Set(weekdays)].sort((first, second) => first - second)),
  /** The last date that can have a ride, as `YYYY-MM-DD`. */
  endDate: z.iso.date().nullable(),
});
export type RoutineSchedule = z.infer<typeof routineScheduleSchema>;

/**
 * What to do with a booked ride that a change cannot carry over. A request that needs this and omits it fails with
 * ROUTINE_RIDE_BOOKED, whose details are `firstRideAtMs` and `lastRideAtMs`.
 */
export const bookedRideActionSchema = z.enum(['keep', 'cancel']);
export type BookedRideAction = z.infer<typeof bookedRideActionSchema>;

export const routineRequestSchema = z.object({
  ...tripRequestSchema.shape,
  ...routineScheduleSchema.shape,
  ...paymentChoiceSchema.shape,
  bookedRideAction: bookedRideActionSchema.optional(),
});
export type RoutineRequest = z.infer<typeof routineRequestSchema>;

export const routineStatusSchema = z.enum(['active', 'paused']);
export type RoutineStatus = z.infer<typeof routineStatusSchema>;

const routineDateStatusSchema = z.enum([
  /** It will be booked a day ahead. */
  'planned',
  'booked',
  /** Its search for a driver has started, so changes to the routine no longer apply to it. */
  'dispatched',
  'skipped',
  'closed',
  /** A road closure cuts off its pickup or its drop-off. */
  'roadClosed',
  'tooSoon',
  /** The rider has another pickup close to it. */
  'conflict',
  /** It was refused or cancelled, and the rider can retry it. */
  'notBooked',
  /** Its trip cannot be quoted, as when a stop was removed. */
  'unavailable',
]);
export type RoutineDateStatus = z.infer<typeof routineDateStatusSchema>;

const routineDateSchema = z.object({ rideAt: timestampSchema, status: createOpenEnumSchema(routineDateStatusSchema) });
export type RoutineDate = z.infer<typeof routineDateSchema>;

const routinePaymentSchema = z.object({
  paymentMethod: paymentMethodSchema,
  /** The fare less any pass cover. */
  amountDuePesewas: z.int(),
  /** Why the ride will be paid in cash although the routine has another method. */
  warning: z.enum(['noPass', 'lowBalance']).nullable().catch(null),
});
export type RoutinePayment = z.infer<typeof routinePaymentSchema>;

export const routineSchema = z.object({
  id: idSchema,
  status: routineStatusSchema,
  ...tripSchema.shape,
  ...routineScheduleSchema.shape,
  paymentMethod: paymentMethodSchema,
  remainderMethod: remainderMethodSchema,
  /** The next two weeks, earliest first. */
  dates: z.array(routineDateSchema),
  /** The first of `dates` that is booked or will be. */
  nextRideAt: timestampSchema.nullable(),
  /** How the next ride is paid, or null if the trip cannot be quoted. */
  payment: routinePaymentSchema.nullable(),
});
export type Routine = z.infer<typeof routineSchema>;
