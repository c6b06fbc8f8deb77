import { formatDriverArrival, formatDriverStall } from '@campus-ride/domain/bookings/position-wording';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { Campus } from '@campus-ride/domain/campuses/schemas';
import type { PaymentMethod } from '@campus-ride/domain/fares/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { formatChargeSubject } from '@campus-ride/domain/wallet/format-charge-subject';
import { getBookingPhase, type BookingPhase } from './booking-phase';

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, string> = { wallet: 'Wallet', cash: 'Cash', pass: 'Pass' };

export function formatLowestFare({ fareTable: { short } }: Campus): string {
  return formatCedis(Math.min(short.discountedPesewas, short.sharedSoloPesewas));
}

export function formatDriverName({ driver }: Booking): string {
  return driver ? getFirstName(driver.name) : 'your driver';
}

export function formatPhase(booking: Booking): string {
  if (booking.isDriverStalled) return formatDriverStall(formatDriverName(booking));

  const phaseTexts: Record<BookingPhase, string> = {
    awaitingGroup: 'Waiting for your group',
    scheduled: 'Booked',
    matching: 'Finding your ride',
    driverEnRoute: `${formatDriverName(booking)} is on the way`,
    driverArrived: formatDriverArrival(formatDriverName(booking), booking),
    onTrip: 'Trip in progress',
    completed: 'Completed',
    cancelled: 'Cancelled',
    noDriver: 'No driver',
  };
  return phaseTexts[getBookingPhase(booking)];
}

/** How the viewer pays, for example `Pass and wallet`. A charge that the wallet will not cover reads as cash. */
export function formatChargeMethod({ charge }: Pick<Booking, 'charge'>): string {
  const remainderMethod = charge.isCashExpected ? 'cash' : charge.remainderMethod;
  if (charge.paymentMethod !== 'pass') return PAYMENT_METHOD_NAMES[remainderMethod];
  return charge.amountDuePesewas > 0 ? `Pass and ${remainderMethod}` : PAYMENT_METHOD_NAMES.pass;
}

/** For example `Kofi’s ride to Main Library`. */
export function formatRideSubject({ guest, dropOff }: Booking): string {
  return formatChargeSubject({ guestName: guest?.name ?? null, destinationName: dropOff.name });
}
