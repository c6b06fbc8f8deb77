import type { SosDetails } from '@campus-ride/domain/sos/schemas';
import type { Database } from '../../database/schema.ts';
import type { SosEventRow } from '../../database/tables/sos.ts';
import { findRiderBooking } from '../incident-records/find-rider-booking.ts';
import { findBookingCar } from '../rides/find-booking-car.ts';

/**
 * A booking can get its driver after the press, so the current car overrides an open event's snapshot, unless the
 * deletion of the driver's account has erased its plate.
 */
export async function findEventCar(database: Database, event: SosEventRow): Promise<SosDetails['car']> {
  if (event.markedSafeAt) return event.details.car;
  const booking = await findRiderBooking(database, event);
  const currentCar = booking && (await findBookingCar(database, booking));
  return currentCar?.plate ? currentCar : event.details.car;
}
