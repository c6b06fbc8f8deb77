import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { Campus } from '@campus-ride/domain/campuses/schemas';
import type { PaymentMethod } from '@campus-ride/domain/fares/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { getBookingPhase, type BookingPhase } from './booking-phase';

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, string> = { wallet: 'Wallet', cash: 'Cash', pass: 'Pass' };

export function formatLowestFare({ fareTable: { short } }: Campus): string {
  return formatCedis(Math.min(short.discountedPesewas, short.sharedSoloPesewas));
}

export function formatDriverName({ driver }: Booking): string {
  return driver ? getFirstName(driver.name) : 'your driver';
}

export function formatPhase(booking: Booking): string {
  const phaseTexts: Record<BookingPhase, string> = {
    awaitingGroup: 'Waiting for your group',
    scheduled: 'Booked',
    matching: 'Finding your ride',
    driverEnRoute: `${formatDriverName(booking)} is on the way`,
    driverArrived: `${formatDriverName(booking)} has arrived`,
    onTrip: 'Trip in progress',
    completed: 'Completed',
    cancelled: 'Cancelled',
    noDriver: 'No driver',
  };
  return phaseTexts[getBookingPhase(booking)];
}
