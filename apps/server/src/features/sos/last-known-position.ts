import type { SosPosition } from '@campus-ride/domain/sos/schemas';
import { selectNewerPosition } from '@campus-ride/domain/sos/sos-rules';
import type { Database } from '../../database/schema.ts';
import type { SosEventRow } from '../../database/tables/sos.ts';
import { buildCarPosition, findDriverPosition } from '../drivers/position-queries.ts';
import { findRiderBooking } from './find-rider-booking.ts';

type PositionSource = Pick<SosEventRow, 'actorType' | 'actorId' | 'bookingId' | 'position' | 'markedSafeAt'>;

async function findCurrentCarPosition(database: Database, driverId: string): Promise<SosPosition | null> {
  const driverPosition = await findDriverPosition(database, driverId);
  return driverPosition ? buildCarPosition(driverPosition) : null;
}

/** A rider's car counts only while the rider is in it, so the link never follows the driver after the drop-off. */
async function findCarPosition(database: Database, event: PositionSource): Promise<SosPosition | null> {
  if (event.actorType === 'driver') return findCurrentCarPosition(database, event.actorId);
  const booking = await findRiderBooking(database, event);
  if (!booking) return null;

  const { status, driverId, endPosition } = booking;
  return status === 'onTrip' && driverId !== null ? findCurrentCarPosition(database, driverId) : endPosition;
}

/** The newer of the car's position and the one that the actor's device reported. It is fixed once the actor is safe. */
export async function findLastKnownPosition(database: Database, event: PositionSource): Promise<SosPosition | null> {
  if (event.markedSafeAt) return event.position;
  return selectNewerPosition(await findCarPosition(database, event), event.position);
}
