import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { convertToSmsName, formatSmsName } from '@campus-ride/domain/text/compose-sms';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { formatDateAndTime, formatTime } from '@campus-ride/domain/time/campus-time';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { TrackingLinkRow } from '../../database/tables/tracking.ts';
import { getUser } from '../auth/queries.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { listExpectedCashCharges, sumCashDue } from '../booking-records/cash-due.ts';
import { findBookingCar } from '../rides/find-booking-car.ts';

interface GuestSms {
  /** Equal keys mean that the messages report the same driver, or the same ending. */
  key: string;
  cashDuePesewas: number;
  text: string;
}

/** The phrases that precede a ride's route. */
interface RideWording {
  /** Starts the SMS that names the driver. */
  introduction: string;
  /** Names the ride in any other SMS. */
  subject: string;
}

async function getRideWording(database: Database, booking: BookingRow): Promise<RideWording> {
  const car = await database
    .selectFrom('staffBookings')
    .selectAll()
    .where('bookingId', '=', booking.id)
    .executeTakeFirst();
  if (!car) {
    const booker = await getUser(database, booking.riderId);
    const bookerName = booker.phone === null ? 'Someone' : formatSmsName(booker.name, booker.phone);
    return { introduction: `${bookerName} booked you a Campus Ride`, subject: `the ride ${bookerName} booked for you` };
  }
  if (car.carCount === 1) return { introduction: 'Your Campus Ride', subject: 'your ride' };

  const subject = `car ${car.carNumber} of ${car.carCount} (${formatCount(booking.seatCount, 'seat')})`;
  return { introduction: `Your Campus Ride, ${subject},`, subject };
}

function describeRide(booking: BookingRow, { subject }: RideWording): string {
  const route = `from ${booking.pickup.name} to ${booking.dropOff.name}`;
  return `${subject} ${route} on ${formatDateAndTime(getPickupTime(booking))}`;
}

function describePayment(cashDuePesewas: number): string {
  return cashDuePesewas > 0 ? `Pay the driver ${formatCedis(cashDuePesewas)} in cash.` : 'Nothing to pay.';
}

function composeEndedSms(booking: BookingRow, wording: RideWording): GuestSms {
  const outcome = booking.status === 'noDriver' ? 'found no driver' : 'was cancelled';
  const text = `Campus Ride: ${describeRide(booking, wording)} ${outcome}. Nothing to pay.`;
  return { key: 'ended', cashDuePesewas: 0, text };
}

/** Returns null if the booking has no driver, or was completed, when the job runs. */
export async function composeGuestSms(
  database: Database,
  booking: BookingRow,
  link: Pick<TrackingLinkRow, 'lastSmsKey'> & { url: string },
): Promise<GuestSms | null> {
  const wording = await getRideWording(database, booking);
  if (booking.status === 'cancelled' || booking.status === 'noDriver') return composeEndedSms(booking, wording);

  const car = await findBookingCar(database, booking);
  if (!car || booking.status === 'completed') return null;

  const key = `match-${booking.rematchCount}`;
  const { cashDuePesewas } = sumCashDue(await listExpectedCashCharges(database, [booking.id]), booking.id);
  if (key === link.lastSmsKey) {
    const text = `Campus Ride: payment has changed for ${describeRide(booking, wording)}. ${describePayment(cashDuePesewas)}`;
    return { key, cashDuePesewas, text };
  }

  const pickupTime = booking.scheduledFor ? ` at ${formatTime(booking.scheduledFor)}` : '';
  const driverLabel = booking.rematchCount > 0 ? 'New driver' : 'Driver';
  const carDetails = [convertToSmsName(getFirstName(car.driverName)), car.vehicle, car.plate].filter(Boolean);
  const lines = [
    `${wording.introduction} from ${booking.pickup.name}${pickupTime} to ${booking.dropOff.name}.`,
    `${driverLabel}: ${carDetails.join(', ')}.`,
    `Pickup code: ${booking.pickupCode}.`,
    describePayment(cashDuePesewas),
    `Track: ${link.url}`,
  ];
  return { key, cashDuePesewas, text: lines.join('\n') };
}
