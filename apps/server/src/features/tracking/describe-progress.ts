import {
  formatDriverArrival,
  formatDriverStall,
  formatEarlyDropOff,
} from '@campus-ride/domain/bookings/position-wording';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { formatDayAndTime, formatTime } from '@campus-ride/domain/time/campus-time';
import { formatEta } from '@campus-ride/domain/time/format-eta';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { CarDetails } from '../rides/find-booking-car.ts';

interface ProgressInput {
  booking: BookingRow;
  car: CarDetails | null;
  etaSeconds: number | null;
  now: Date;
}

export interface RideProgress {
  headline: string;
  detail: string;
  /** Of four: requested, driver on the way, on the trip, arrived. 0 if the booking ended without a ride. */
  stepCount: number;
}

function describeSearch({ booking, now }: ProgressInput): RideProgress {
  const { scheduledFor, searchStartedAt, pickup } = booking;
  const headline = scheduledFor && !searchStartedAt ? formatDayAndTime(scheduledFor, now) : 'Finding a driver';
  return { headline, detail: `Pickup at ${pickup.name}`, stepCount: 1 };
}

function formatApproach({ booking, car, etaSeconds }: ProgressInput): string {
  const driverName = car ? getFirstName(car.driverName) : 'The driver';
  if (booking.stallStatus === 'riderNotified') return formatDriverStall(driverName);
  if (booking.arrivedAt) return formatDriverArrival(driverName, booking);
  return etaSeconds === null ? `${driverName} is on the way` : `${driverName} arrives in ${formatEta(etaSeconds)}`;
}

function describeDropOff(booking: BookingRow, endTime: string): RideProgress {
  const { dropOffOutcome, dropOff } = booking;
  if (dropOffOutcome === 'early') {
    return {
      headline: formatEarlyDropOff(booking),
      detail: `Ended at ${endTime}, away from ${dropOff.name}`,
      stepCount: 3,
    };
  }
  if (dropOffOutcome === 'unverified') {
    return {
      headline: 'The driver ended this ride',
      detail: `Ended at ${endTime}. We couldn’t see where.`,
      stepCount: 3,
    };
  }
  return { headline: `Arrived at ${dropOff.name}`, detail: `Dropped off at ${endTime}`, stepCount: 4 };
}

export function describeProgress(input: ProgressInput): RideProgress {
  const { booking, etaSeconds, now } = input;
  const endTime = formatTime(booking.endedAt ?? now);

  switch (booking.status) {
    case 'requested':
      return describeSearch(input);
    case 'matched':
    case 'driverArriving':
      return { headline: formatApproach(input), detail: `Pickup at ${booking.pickup.name}`, stepCount: 2 };
    case 'onTrip': {
      const headline = etaSeconds === null ? 'On the way' : `Arriving in ${formatEta(etaSeconds)}`;
      return { headline, detail: `Heading to ${booking.dropOff.name}`, stepCount: 3 };
    }
    case 'completed':
      return describeDropOff(booking, endTime);
    case 'cancelled': {
      const headline = booking.pickedUpAt ? 'This ride ended early' : 'This ride was cancelled';
      return { headline, detail: `Ended at ${endTime}`, stepCount: 0 };
    }
    case 'noDriver':
      return { headline: 'No driver was found', detail: `Ended at ${endTime}`, stepCount: 0 };
  }
}
