import type { SosDetails } from '@campus-ride/domain/sos/schemas';
import type { Database } from '../../database/schema.ts';
import type { SosEventRow } from '../../database/tables/sos.ts';
import { findBookingCar } from '../rides/find-booking-car.ts';
import { findRiderBooking } from './find-rider-booking.ts';

/**
 * A booking can get its driver after the alert, so its current car overrides the snapshot, unless the deletion of the
 * driver's account has erased its plate.
 */
export async function findEventCar(database: Database, event: SosEventRow): Promise<SosDetails['car']> {
  const booking = await findRiderBooking(database, event);
  const currentCar = booking && (await findBookingCar(database, booking));
  return currentCar?.plate ? currentCar : event.details.car;
}
