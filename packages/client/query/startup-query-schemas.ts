import { bookingSchema } from '@campus-ride/domain/bookings/schemas';
import { campusMapSchema, campusSchema } from '@campus-ride/domain/campuses/schemas';
import { deploymentSchema } from '@campus-ride/domain/deployment/schemas';
import { driverStateSchema } from '@campus-ride/domain/dispatch/driver-state';
import { profileSchema } from '@campus-ride/domain/profile/schemas';
import { z } from 'zod';
import { driverStateMigration, openBookingMigration } from './migrate-queries';

const openBookingSchema = openBookingMigration.pipe(bookingSchema);
const bookingPageSchema = z.object({ items: z.array(openBookingSchema), nextCursor: z.string().nullable() });

/** The data that a ride and SOS need when the first start after an update is offline, by the first element of its key. */
export const STARTUP_QUERY_SCHEMAS = new Map<unknown, z.ZodType>([
  ['profile', profileSchema],
  ['deployment', deploymentSchema],
  ['campuses', campusSchema],
  ['campusMaps', campusMapSchema],
  ['driverState', driverStateMigration.pipe(driverStateSchema)],
  ['bookingSnapshots', openBookingSchema],
  ['bookings', z.object({ pages: z.array(bookingPageSchema), pageParams: z.array(z.string().nullable()) })],
]);
