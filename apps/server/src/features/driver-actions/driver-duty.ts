import { ApiError } from '@campus-ride/domain/api/api-error';
import type { DutyUpdate } from '@campus-ride/domain/dispatch/schemas';
import type { GpsFix } from '@campus-ride/domain/drivers/schemas';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { DriverRow } from '../../database/tables/drivers.ts';
import { lockCampus, lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { isOnAnotherDevice, type DriverSession } from '../drivers/duty-session.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';
import { getDriver } from '../drivers/queries.ts';
import { savePositions } from '../drivers/save-positions.ts';
import { enqueuePush } from '../notifications/send-push.ts';
import { resumeSearch } from '../offers/driver-search.ts';
import { offerWaitingBookings } from '../offers/offer-bookings.ts';
import { closeOffer, findOpenOffer } from '../offers/offers.ts';
import { rematchBookings } from '../offers/rematch-bookings.ts';
import { findActiveRide, listDriverWaypoints } from '../rides/queries.ts';
import { assertDocumentsValid, claimVehicle } from './duty-requirements.ts';

const REPLACEMENT_PUSH_LIFETIME_MS = 5 * MINUTE_MS;

async function lockDriver({ database }: TransactionContext, driverId: string): Promise<DriverRow> {
  const { campusId } = await getDriver(database, driverId);
  await lockCampus(database, campusId);
  return database
    .selectFrom('drivers')
    .selectAll()
    .where('userId', '=', driverId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

function notifyReplacedDevice(transaction: TransactionContext, driver: DriverRow): Promise<void> {
  return enqueuePush(transaction, driver.userId, {
    sessionId: driver.dutySessionId,
    title: 'You’re on duty on another phone',
    body: 'This phone no longer gets your offers or shares your location.',
    target: { type: 'drive' },
    channel: 'updates',
    expiresAt: addMilliseconds(transaction.now, REPLACEMENT_PUSH_LIFETIME_MS),
  });
}

async function startDriverDuty(
  transaction: TransactionContext,
  driver: DriverRow,
  sessionId: string,
  fix: GpsFix | undefined,
): Promise<void> {
  const { database, now } = transaction;
  const driverId = driver.userId;
  if (driver.suspendedAt) throw new ApiError('DRIVER_NOT_REGISTERED', `driver ${driverId} is suspended`);

  if (!driver.onDutySince) {
    assertDocumentsValid(driver, now);
    for (const timedOutDriverId of await claimVehicle(transaction, driver)) {
      await endDriverDuty(transaction, timedOutDriverId);
    }
    // The previous duty period's position is outdated, and its marker id must not link the two periods.
    await database.deleteFrom('driverPositions').where('driverId', '=', driverId).execute();
  }
  if (!driver.onDutySince || driver.dutySessionId !== sessionId) {
    await markDriverChanged(transaction, driverId, { onDutySince: now, dutySessionId: sessionId, missedOfferCount: 0 });
  }
  if (isOnAnotherDevice(driver, sessionId)) await notifyReplacedDevice(transaction, driver);
  if (!fix) return;

  await savePositions(database, [{ driverId, fixes: [fix] }], now);
  await offerWaitingBookings(transaction, driver.campusId);
}

/** Takes the driver off duty, and passes their offer and waiting riders to other drivers. Riders aboard stay aboard. */
export async function endDriverDuty(transaction: TransactionContext, driverId: string): Promise<void> {
  await lockDriver(transaction, driverId);
  await markDriverChanged(transaction, driverId, { onDutySince: null, suggestedStopId: null });

  const waypoints = await listDriverWaypoints(transaction.database, driverId);
  const waitingBookingIds = waypoints.filter(({ kind }) => kind === 'pickup').map(({ bookingId }) => bookingId);
  await rematchBookings(transaction, driverId, waitingBookingIds);

  const offer = await findOpenOffer(transaction.database, 'driverId', driverId);
  if (!offer) return;
  await closeOffer(transaction, offer, 'withdrawn');
  await resumeSearch(transaction, await lockCampusAndBooking(transaction.database, offer.bookingId));
}

/** True if another device went on duty after this session queued its end of duty at `performedAt`. */
function isSuperseded(driver: DriverRow, sessionId: string, performedAt: string): boolean {
  const { onDutySince } = driver;
  return isOnAnotherDevice(driver, sessionId) && onDutySince !== null && new Date(performedAt) <= onDutySince;
}

export async function setDuty(
  transaction: TransactionContext,
  { id: driverId, sessionId }: DriverSession,
  { isOnDuty, fix, performedAt }: DutyUpdate,
): Promise<void> {
  const driver = await lockDriver(transaction, driverId);
  if (isOnDuty) return startDriverDuty(transaction, driver, sessionId, fix);
  if (performedAt && isSuperseded(driver, sessionId, performedAt)) return;

  if (await findActiveRide(transaction.database, driverId)) {
    throw new ApiError('DRIVER_HAS_ACTIVE_RIDE', `driver ${driverId} has waypoints remaining`);
  }
  return endDriverDuty(transaction, driverId);
}
