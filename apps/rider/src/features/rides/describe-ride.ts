import { DRIVER_STALL_ADVICE } from '@campus-ride/domain/bookings/position-wording';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { RideView } from '@campus-ride/domain/rides/schemas';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { formatArrivalTime, formatEta } from '@campus-ride/domain/time/format-eta';
import { formatDriverName, formatPhase } from '../bookings/format-booking';

interface RideDescription {
  title: string;
  subtitle: string;
  /** A shared booking that has the car to itself so far. */
  canOthersJoin: boolean;
}

/** The headline of a booking that has a driver. `ride` is undefined until its first snapshot arrives. */
export function describeRide(booking: Booking, ride: RideView | undefined): RideDescription {
  if (booking.status === 'onTrip') return { ...describeTrip(booking, ride), canOthersJoin: false };

  const meetingPoint = formatNextStop(booking);
  if (booking.isDriverStalled) {
    return {
      title: formatPhase(booking),
      subtitle: prefixBookedTime(booking, DRIVER_STALL_ADVICE),
      canOthersJoin: false,
    };
  }
  if (booking.noShowAllowedAt !== null) {
    const deadline = formatTime(booking.noShowAllowedAt);
    return { title: formatPhase(booking), subtitle: `${meetingPoint} by ${deadline}`, canOthersJoin: false };
  }

  const isSharing = ride?.isSharing ?? booking.matchKind === 'pooled';
  const details = [
    meetingPoint,
    isSharing ? 'Sharing with another rider' : 'Your own car',
    ride && formatPrecedingStops(ride),
  ];
  return {
    title: formatPickupTitle(booking, ride?.etaSeconds ?? null),
    subtitle: details.filter(Boolean).join(' · '),
    canOthersJoin: booking.isShared && !isSharing,
  };
}

function prefixBookedTime({ scheduledFor }: Booking, text: string): string {
  return scheduledFor === null ? text : `Booked for ${formatTime(scheduledFor)} · ${text}`;
}

export function formatNextStop(booking: Booking): string {
  const { status, guest, pickup, dropOff } = booking;
  if (status === 'onTrip')
    return guest ? `Taking ${getFirstName(guest.name)} to ${dropOff.name}` : `Heading to ${dropOff.name}`;
  const action = guest ? `Picking up ${getFirstName(guest.name)}` : 'Meet';
  return prefixBookedTime(booking, `${action} at ${pickup.name}`);
}

function formatPickupTitle(booking: Booking, etaSeconds: number | null): string {
  if (etaSeconds === null) return formatPhase(booking);
  return `${formatDriverName(booking)} arrives in ${formatEta(etaSeconds)}`;
}

function describeTrip(booking: Booking, ride: RideView | undefined): Omit<RideDescription, 'canOthersJoin'> {
  const destination = formatNextStop(booking);
  const etaSeconds = ride?.etaSeconds ?? null;
  if (!ride || etaSeconds === null) return { title: 'On the way', subtitle: destination };

  const arrivalTime = Date.parse(ride.position.reportedAt) + etaSeconds * SECOND_MS;
  return {
    title: `Arriving around ${formatArrivalTime(arrivalTime)}`,
    subtitle: [destination, formatPrecedingStops(ride)].filter(Boolean).join(' · '),
  };
}

function formatPrecedingStops({ precedingPickupCount, precedingDropOffCount }: RideView): string | null {
  const stopCount = precedingPickupCount + precedingDropOffCount;
  if (stopCount === 0) return null;
  if (stopCount > 1) return `${stopCount} stops before yours`;
  return precedingPickupCount === 1 ? 'One pickup before yours' : 'One drop-off before yours';
}
