import { formatRating } from '@campus-ride/domain/bookings/rating';
import type { BookingDetails, PayerCharge, SmsStatusView } from '@campus-ride/domain/console/bookings';
import { DELETED_ACCOUNT_NAME, type Person } from '@campus-ride/domain/console/records';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import type { Database } from '../../database/schema.ts';
import { isWalletDebited } from '../cash/reverse-debit.ts';
import { listCarPositions } from '../incident-records/record-incident-ride.ts';
import { describePerson } from '../incidents/describe-incident.ts';
import { getBookingSummary } from './booking-summaries.ts';
import { listBookingTimeline } from './booking-timeline.ts';
import type { BookingRecord } from './get-booking-record.ts';
import { listBookingIncidents } from './incident-summaries.ts';
import { buildCorrectionView, buildPositionView, buildTimelineItem, sortTimeline } from './record-views.ts';

async function listPeople(database: Database, { booking, charges, driver }: BookingRecord): Promise<Person[]> {
  const { guestName, guestPhone, rideId } = booking;
  const people: Person[] = charges.map(({ userId, name, phone }) => ({
    name: name ?? DELETED_ACCOUNT_NAME,
    description: describePerson({ role: guestName === null ? 'rider' : 'booker' }),
    phone,
    account: { type: 'rider', id: userId },
  }));
  if (guestName !== null) {
    people.unshift({
      name: guestName,
      description: describePerson({ role: 'guest' }),
      phone: guestPhone,
      account: null,
    });
  }

  const ride = await database.selectFrom('rides').selectAll().where('id', '=', rideId).executeTakeFirst();
  if (driver && ride) {
    const vehicle = formatVehicle({ color: ride.vehicleColor, model: ride.vehicleModel });
    people.push({
      name: driver.name ?? DELETED_ACCOUNT_NAME,
      description: describePerson({ role: 'driver', vehicle, plate: ride.plate }),
      phone: driver.phone,
      account: { type: 'driver', id: driver.id },
    });
  }
  return people;
}

async function listSmsStatuses(database: Database, bookingId: string): Promise<SmsStatusView[]> {
  const messages = await database
    .selectFrom('smsMessages')
    .select(['id', 'recipient', 'status', 'createdAt'])
    .where('bookingId', '=', bookingId)
    .orderBy('createdAt')
    .execute();
  return messages.map((message) => ({ ...message, createdAt: message.createdAt.toISOString() }));
}

function buildChargeView(charge: BookingRecord['charges'][number]): PayerCharge {
  return {
    userId: charge.userId,
    payerName: charge.name ?? DELETED_ACCOUNT_NAME,
    hasAccount: charge.email !== null,
    status: charge.status,
    remainderMethod: charge.remainderMethod,
    passCoverPesewas: charge.passCoverPesewas,
    amountDuePesewas: charge.amountDuePesewas,
    refundedPesewas: charge.refundedPesewas,
    isRefundable: charge.status === 'paid' && charge.refundedAt === null,
    isWalletDebited: isWalletDebited(charge),
  };
}

/** Adds the timeline, positions, SMS statuses and incidents that the console shows beside `record`. */
export async function getBookingDetails(database: Database, record: BookingRecord): Promise<BookingDetails> {
  const { booking } = record;
  // A ride can begin long before this booking joins it.
  const trackStartAt = booking.searchStartedAt ?? booking.createdAt;
  const positions = await listCarPositions(database, booking);
  const carTrack = positions.filter((position) => position.recordedAt >= trackStartAt || position === positions.at(-1));
  const ratingItems = record.ratings.map((rating) =>
    buildTimelineItem(rating.createdAt, { title: 'Rated', detail: formatRating(rating) }),
  );

  return {
    booking: await getBookingSummary(database, booking),
    isShared: booking.isShared,
    routePolyline: booking.routePolyline,
    carTrack: carTrack.map(buildPositionView),
    timeline: sortTimeline([...(await listBookingTimeline(database, booking)), ...ratingItems]),
    people: await listPeople(database, record),
    smsStatuses: await listSmsStatuses(database, booking.id),
    charges: record.charges.map(buildChargeView),
    earnings: record.earnings,
    corrections: record.corrections.map(buildCorrectionView),
    incidents: await listBookingIncidents(database, booking),
  };
}
