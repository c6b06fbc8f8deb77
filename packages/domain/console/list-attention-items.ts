import { PICKUP_TOLERANCE_SECONDS } from '../bookings/pickup-tolerance.ts';
import { SECOND_MS, SECONDS_PER_MINUTE } from '../time/durations.ts';
import type { LiveBooking, LiveCar, LiveState } from './live.ts';

const SLOW_SEARCH_SECONDS = 30;
const LONG_WAIT_SECONDS = 10 * SECONDS_PER_MINUTE;
const RIDER_ABSENT_SECONDS = 2 * SECONDS_PER_MINUTE;

/** Most urgent first. */
const PROBLEM_KINDS = [
  'carOffline',
  'noDriver',
  'driverStalled',
  'latePickup',
  'guestSmsFailed',
  'riderAbsent',
] as const;

interface Problem {
  kind: (typeof PROBLEM_KINDS)[number];
  /** How long the problem has lasted, or 0 if that is unknown. */
  durationSeconds: number;
}

export interface AttentionItem extends Problem {
  booking: LiveBooking;
}

function findProblem(booking: LiveBooking, car: LiveCar | undefined, nowMs: number): Problem | null {
  const getAgeSeconds = (timestamp: string | null | undefined): number =>
    timestamp ? Math.floor((nowMs - Date.parse(timestamp)) / SECOND_MS) : 0;

  if (car && !car.isOnline) return { kind: 'carOffline', durationSeconds: getAgeSeconds(car.position?.reportedAt) };
  if (booking.status === 'onTrip') return null;

  const searchSeconds = getAgeSeconds(booking.searchingSince);
  if (searchSeconds >= SLOW_SEARCH_SECONDS) return { kind: 'noDriver', durationSeconds: searchSeconds };
  if (booking.isDriverStalled) return { kind: 'driverStalled', durationSeconds: 0 };

  const waitSeconds = getAgeSeconds(booking.pickupAt);
  const maxWaitSeconds = booking.isScheduled ? PICKUP_TOLERANCE_SECONDS : LONG_WAIT_SECONDS;
  if (!booking.arrivedAt && waitSeconds > maxWaitSeconds) return { kind: 'latePickup', durationSeconds: waitSeconds };
  if (booking.hasGuestSmsFailed) return { kind: 'guestSmsFailed', durationSeconds: 0 };

  const absenceSeconds = Math.min(getAgeSeconds(booking.arrivedAt), waitSeconds);
  return absenceSeconds >= RIDER_ABSENT_SECONDS ? { kind: 'riderAbsent', durationSeconds: absenceSeconds } : null;
}

/** Each booking's most urgent problem, ordered by urgency and then by duration. */
export function listAttentionItems({ activeBookings, cars, generatedAt }: LiveState): AttentionItem[] {
  const items = activeBookings.flatMap((booking) => {
    const car = cars.find(({ driverId }) => driverId === booking.driver?.id);
    const problem = findProblem(booking, car, Date.parse(generatedAt));
    return problem ? [{ ...problem, booking }] : [];
  });
  return items.sort(
    (first, second) =>
      PROBLEM_KINDS.indexOf(first.kind) - PROBLEM_KINDS.indexOf(second.kind) ||
      second.durationSeconds - first.durationSeconds,
  );
}
