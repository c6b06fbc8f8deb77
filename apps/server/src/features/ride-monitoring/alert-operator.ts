import { findNearestStop } from '@campus-ride/domain/campuses/find-nearest-stop';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { RideRow } from '../../database/tables/rides.ts';
import { getUser } from '../auth/queries.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { enqueueSms } from '../sms/enqueue-sms.ts';

export const OPERATOR_ALERT_TIMEOUT_MS = 10 * MINUTE_MS;

export async function alertOperator(
  transaction: TransactionContext,
  ride: RideRow,
  lastPosition: Coordinates | undefined,
): Promise<void> {
  const { database, now } = transaction;
  const campus = await getCampus(database, ride.campusId);
  const driver = await getUser(database, ride.driverId);
  const nearestStop = lastPosition && findNearestStop(campus.stops, lastPosition);

  const sentences = [
    `Campus Ride: no position from ${ride.plate} for ${OPERATOR_ALERT_TIMEOUT_MS / MINUTE_MS} minutes with a rider aboard.`,
    nearestStop && `Last seen near ${nearestStop.name}.`,
    driver.phone && `Call ${driver.name ?? 'the driver'} on ${formatPhoneNumber(driver.phone)}.`,
  ];
  await enqueueSms(transaction, {
    to: campus.operatorSmsNumber,
    text: sentences.filter(Boolean).join(' '),
    purpose: 'operatorAlert',
  });
  await database.updateTable('rides').set({ operatorAlertedAt: now }).where('id', '=', ride.id).execute();
}
