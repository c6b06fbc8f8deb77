import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { createTextSchema } from '../text/text-schema.ts';
import { timeOfDaySchema, weekdaySchema } from '../time/calendar-dates.ts';

const MAX_CLOSURE_MESSAGE_LENGTH = 160;
const MAX_PICKUP_CAPACITY = 10_000;

/** A period whose `closesAt` is not after its `opensAt` ends on the day after `weekday`. */
const servicePeriodSchema = z.object({ weekday: weekdaySchema, opensAt: timeOfDaySchema, closesAt: timeOfDaySchema });
export type ServicePeriod = z.infer<typeof servicePeriodSchema>;

/** `endsAt` is exclusive. */
export const closureSchema = z.object({
  id: idSchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  message: z.string(),
});
export type Closure = z.infer<typeof closureSchema>;

export const closureMessageSchema = createTextSchema(MAX_CLOSURE_MESSAGE_LENGTH);

/** The number of scheduled pickups that one slot can hold. */
export const pickupCapacitySchema = z.int().min(1).max(MAX_PICKUP_CAPACITY);

export const serviceCalendarSchema = z.object({
  /** Empty for a campus that is always open. */
  serviceHours: z.array(servicePeriodSchema),
  /** The closures that have not ended, earliest first. */
  closures: z.array(closureSchema),
});
export type ServiceCalendar = z.infer<typeof serviceCalendarSchema>;

export const pickupAvailabilitySchema = serviceCalendarSchema.extend({
  /** The start of each slot that has reached the campus's capacity. */
  fullSlots: z.array(timestampSchema),
});
export type PickupAvailability = z.infer<typeof pickupAvailabilitySchema>;
