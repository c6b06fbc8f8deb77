import { DELETED_ACCOUNT_NAME, type TimelineItem } from '@campus-ride/domain/console/records';
import type { RideCheckReason } from '@campus-ride/domain/ride-checks/schemas';
import type { Database } from '../../database/schema.ts';
import type { OfferRow } from '../../database/tables/dispatch.ts';
import { listAuditEntries } from '../audit-log/list-audit-entries.ts';
import { describeBookingEvent } from './describe-booking-event.ts';
import type { RedactedBookingRow } from './get-booking-record.ts';
import { buildTimelineItem, sortTimeline } from './record-views.ts';

const MAX_STAFF_ACTION_COUNT = 100;

const OFFER_OUTCOMES: Record<OfferRow['status'], string | null> = {
  open: 'Waiting for an answer',
  declined: 'Declined',
  expired: 'No answer',
  withdrawn: 'Withdrawn',
  // The booking's own events record an acceptance.
  accepted: null,
  cancelled: null,
};

const RIDE_CHECK_TITLES: Record<RideCheckReason, string> = {
  stationary: 'The car stopped for a long time',
  delay: 'The trip ran late',
  deviation: 'The car left its route',
  earlyDropOff: 'Ride check after the drop-off',
  unverifiedDropOff: 'Ride check after the drop-off',
};

function listArrivalItems({ arrivedAt, isArrivalVerified }: RedactedBookingRow): TimelineItem[] {
  const title = isArrivalVerified ? 'The car reached the pickup' : 'The driver said they had arrived';
  return arrivedAt ? [buildTimelineItem(arrivedAt, { title })] : [];
}

async function listEventItems(database: Database, booking: RedactedBookingRow): Promise<TimelineItem[]> {
  const events = await database
    .selectFrom('bookingEvents')
    .leftJoin('users', 'users.id', 'driverId')
    .select(['type', 'bookingEvents.createdAt', 'name'])
    .where('bookingId', '=', booking.id)
    .orderBy('bookingEvents.id')
    .execute();
  // The arrival has no event row. It belongs to the last driver who accepted.
  const lastMatch = events.findLast(({ type }) => type === 'match');

  return events.flatMap((event) => {
    const text = describeBookingEvent(booking, event.type, event.name ?? DELETED_ACCOUNT_NAME);
    if (!text) return [];
    return [buildTimelineItem(event.createdAt, text), ...(event === lastMatch ? listArrivalItems(booking) : [])];
  });
}

async function listRideCheckItems(database: Database, bookingId: string): Promise<TimelineItem[]> {
  const checks = await database.selectFrom('rideChecks').selectAll().where('bookingId', '=', bookingId).execute();
  return checks.map(({ reason, createdAt, answeredAt }) =>
    buildTimelineItem(createdAt, {
      title: RIDE_CHECK_TITLES[reason],
      detail: answeredAt ? 'The rider said they were OK' : 'The rider was asked if they were OK',
      severity: 'warning',
    }),
  );
}

async function listOfferItems(database: Database, bookingId: string): Promise<TimelineItem[]> {
  const offers = await database
    .selectFrom('offers')
    .innerJoin('users', 'users.id', 'driverId')
    .select(['status', 'offers.createdAt', 'expiresAt', 'name'])
    .where('bookingId', '=', bookingId)
    .execute();
  return offers.flatMap(({ status, createdAt, expiresAt, name }) => {
    const text = { title: `Offered to ${name ?? DELETED_ACCOUNT_NAME}`, detail: OFFER_OUTCOMES[status] };
    return text.detail ? [buildTimelineItem(createdAt ?? expiresAt, text)] : [];
  });
}

async function listStaffItems(database: Database, subjectId: string): Promise<TimelineItem[]> {
  const { items } = await listAuditEntries(database, { kind: 'changes', subjectId, limit: MAX_STAFF_ACTION_COUNT });
  return items
    .toReversed()
    .map(({ createdAt, actorName, actionLabel, reason }) =>
      buildTimelineItem(new Date(createdAt), { title: `${actorName} ${actionLabel.toLowerCase()}`, detail: reason }),
    );
}

/** The booking's changes of status and its ride checks, oldest first. */
export async function listTripTimeline(database: Database, booking: RedactedBookingRow): Promise<TimelineItem[]> {
  return sortTimeline([
    ...(await listEventItems(database, booking)),
    ...(await listRideCheckItems(database, booking.id)),
  ]);
}

/** Adds the offers that no driver accepted, and the actions of staff, to `listTripTimeline`. */
export async function listBookingTimeline(database: Database, booking: RedactedBookingRow): Promise<TimelineItem[]> {
  return sortTimeline([
    ...(await listTripTimeline(database, booking)),
    ...(await listOfferItems(database, booking.id)),
    ...(await listStaffItems(database, booking.id)),
  ]);
}
