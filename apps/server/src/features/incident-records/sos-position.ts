import { SOS_LINK_LIFETIME_MS, type SosPosition } from '@campus-ride/domain/sos/schemas';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import type { Database } from '../../database/schema.ts';
import type { SosEventRow, StoredSosPosition } from '../../database/tables/sos.ts';
import { findDriverPosition } from '../drivers/position-queries.ts';
import { findRiderBooking } from './find-rider-booking.ts';
import type { TimedPosition } from './incident-positions.ts';

/** The actor may have fled a car whose trip continues, so the car's position must be this much newer to be used. */
const DEVICE_PRIORITY_MS = 30 * SECOND_MS;

type PositionSource = Pick<SosEventRow, 'actorType' | 'actorId' | 'bookingId' | 'position' | 'markedSafeAt'>;

function calculatePriority({ reportedAt, isFromCar }: StoredSosPosition): number {
  return Date.parse(reportedAt) + (isFromCar ? 0 : DEVICE_PRIORITY_MS);
}

/** Of two positions with the same priority, returns `second`. */
export function selectActorPosition(
  first: StoredSosPosition | null,
  second: StoredSosPosition | null,
): StoredSosPosition | null {
  if (!first || !second) return first ?? second;
  return calculatePriority(first) > calculatePriority(second) ? first : second;
}

/** Dated by its fix, because a driver's phone repeats its last fix while it has no usable new one. */
async function findCurrentCarPosition(database: Database, driverId: string): Promise<SosPosition | null> {
  const position = await findDriverPosition(database, driverId);
  return position ? { lat: position.lat, lng: position.lng, reportedAt: position.recordedAt.toISOString() } : null;
}

/** A rider's car counts only while the rider is in it: not after the drop-off, and not if it carries their guest. */
async function findCarPosition(database: Database, event: PositionSource): Promise<SosPosition | null> {
  if (event.actorType === 'driver') return findCurrentCarPosition(database, event.actorId);

  const booking = await findRiderBooking(database, event);
  if (!booking || booking.guestName !== null) return null;
  const { status, driverId, endPosition } = booking;
  return status === 'onTrip' && driverId !== null ? findCurrentCarPosition(database, driverId) : endPosition;
}

/** The stored position, or the car's if it has priority. It is fixed once the actor is safe. */
export async function findLastKnownPosition(
  database: Database,
  event: PositionSource,
): Promise<StoredSosPosition | null> {
  if (event.markedSafeAt) return event.position;

  const carPosition = await findCarPosition(database, event);
  return selectActorPosition(event.position, carPosition && { ...carPosition, isFromCar: true });
}

/** What the link of the incident's latest open SOS event shows. Null if it is newer than that link's expiry. */
export async function findOpenSosPosition(database: Database, incidentId: string): Promise<TimedPosition | null> {
  const event = await database
    .selectFrom('sosEvents')
    .selectAll()
    .where('incidentId', '=', incidentId)
    .where('markedSafeAt', 'is', null)
    .orderBy('triggeredAt', 'desc')
    .executeTakeFirst();
  const position = event && (await findLastKnownPosition(database, event));
  if (!position) return null;

  const recordedAt = new Date(position.reportedAt);
  const hasExpired = recordedAt.getTime() >= event.triggeredAt.getTime() + SOS_LINK_LIFETIME_MS;
  return hasExpired ? null : { lat: position.lat, lng: position.lng, recordedAt };
}
