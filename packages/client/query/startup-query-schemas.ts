import { createPageSchema } from '@campus-ride/domain/api/pagination';
import { bookingSchema } from '@campus-ride/domain/bookings/schemas';
import { campusMapSchema, campusSchema } from '@campus-ride/domain/campuses/schemas';
import { driverStateSchema } from '@campus-ride/domain/dispatch/driver-state';
import { profileSchema } from '@campus-ride/domain/profile/schemas';
import { z } from 'zod';

/** The data that a ride and SOS need when the first start after an update is offline, by the first element of its key. */
export const STARTUP_QUERY_SCHEMAS = new Map<unknown, z.ZodType>([
  ['profile', profileSchema],
  ['campuses', campusSchema],
  ['campusMaps', campusMapSchema],
  ['driverState', driverStateSchema],
  ['bookingSnapshots', bookingSchema],
  [
    'bookings',
    z.object({ pages: z.array(createPageSchema(bookingSchema)), pageParams: z.array(z.string().nullable()) }),
  ],
]);
