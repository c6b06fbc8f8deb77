import { formatRating } from '@campus-ride/domain/bookings/rating';
import { formatRideOptions } from '@campus-ride/domain/fares/format-ride-options';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { CoreContext } from '../context.ts';
import { recordAuditView } from '../features/audit-log/record-audit-entry.ts';
import { getPickupTime } from '../features/booking-records/booking-times.ts';
import { getBookingRecord } from '../features/support/get-booking-record.ts';
import { getCliActor } from './cli-request.ts';
import { formatContact } from './format-contact.ts';
import { formatCorrectionTable } from './format-money-tables.ts';
import { formatTable, formatTimestamp } from './format-table.ts';

export async function printBooking(context: CoreContext, bookingId: string): Promise<void> {
  const { booking, driver, events, charges, earnings, ratings, corrections } = await getBookingRecord(
    context.database,
    bookingId,
  );
  await recordAuditView(context, getCliActor(), { type: 'booking', id: bookingId }, booking.campusId);
  console.log(
    formatTable(
      ['Booking', booking.supportReference],
      [
        ['Id', booking.id],
        ['Status', [booking.status, booking.cancellationReason].filter(Boolean).join(': ')],
        ['Booked for', formatTimestamp(getPickupTime(booking))],
        ['Trip', `${booking.pickup.name} to ${booking.dropOff.name}`],
        ['Ride', formatRideOptions(booking)],
        ['Guest', formatContact(booking.guestName, booking.guestPhone)],
        ['Driver', driver ? (formatContact(driver.name, driver.phone) ?? driver.id) : null],
        ['Rating', ratings.map(formatRating).join('; ') || null],
        ['Fare', formatCedis(booking.farePesewas)],
        ['Driver earned', formatCedis(earnings.grossPesewas - earnings.commissionPesewas)],
        ['Commission', formatCedis(earnings.commissionPesewas)],
      ],
    ),
  );

  const chargeRows = charges.map((charge) => [
    formatContact(charge.name, charge.phone) ?? charge.userId,
    charge.status,
    formatCedis(charge.passCoverPesewas),
    `${formatCedis(charge.amountDuePesewas)} by ${charge.remainderMethod}`,
    formatCedis(charge.refundedPesewas),
  ]);
  console.log(formatTable(['Payer', 'Status', 'Pass cover', 'Charge', 'Refunded'], chargeRows));

  const eventRows = events.map((event) => [formatTimestamp(event.createdAt), event.type, event.status]);
  console.log(formatTable(['Time', 'Event', 'Status'], eventRows));
  if (corrections.length > 0) console.log(formatCorrectionTable(corrections));
}
