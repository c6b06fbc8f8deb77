import { findPickupTimeRefusal } from '@campus-ride/domain/service-calendar/alternative-times';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { getServiceCalendar } from './get-service-calendar.ts';
import { listFullSlots } from './pickup-capacity.ts';

/** Locks the campus, so the time stays bookable until the transaction ends. A null `scheduledFor` is a ride now. */
export async function assertPickupTime(
  { database, now }: TransactionContext,
  campusId: string,
  scheduledFor: Date | null,
): Promise<void> {
  await lockCampus(database, campusId);
  const calendar = await getServiceCalendar(database, campusId, now);
  const fullSlots = scheduledFor
    ? await listFullSlots(database, campusId, { from: scheduledFor, to: scheduledFor })
    : [];

  const refusal = findPickupTimeRefusal({ ...calendar, fullSlots }, scheduledFor, now);
  if (refusal) throw refusal;
}
