import type { BookingSummary } from '@campus-ride/domain/console/records';
import { SECONDS_PER_MINUTE } from '@campus-ride/domain/time/durations';
import { formatEta } from '@campus-ride/domain/time/format-eta';
import type { Status } from '../../components/status-badge';

const LONG_ETA_SECONDS = 5 * SECONDS_PER_MINUTE;

export function describeBookingStatus(booking: BookingSummary, pickupEtaSeconds: number | null = null): Status {
  switch (booking.status) {
    case 'requested':
      if (booking.searchingSince) return { label: 'Finding a car', tone: 'warning' };
      return { label: booking.isScheduled ? 'Booked ahead' : 'On hold' };
    case 'matched':
    case 'driverArriving':
      if (booking.arrivedAt) return { label: 'At pickup' };
      if (pickupEtaSeconds === null) return { label: 'Car assigned' };
      return {
        label: `Car in ${formatEta(pickupEtaSeconds)}`,
        tone: pickupEtaSeconds > LONG_ETA_SECONDS ? 'warning' : 'neutral',
      };
    case 'onTrip':
      return { label: 'On trip', tone: 'primary' };
    case 'completed':
      return { label: 'Completed', tone: 'primary' };
    case 'cancelled':
      return { label: booking.isNoShow ? 'No-show' : 'Cancelled' };
    case 'noDriver':
      return { label: 'No driver', tone: 'danger' };
  }
}

export function formatTrip({ pickup, dropOff }: BookingSummary): string {
  return `${pickup.name} to ${dropOff.name}`;
}
