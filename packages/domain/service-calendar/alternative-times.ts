import { ApiError, type ErrorDetails } from '../api/api-error.ts';
import { calculateLeadTimeMs, MAX_LEAD_TIME_MS } from '../bookings/booking-window.ts';
import { addMilliseconds, HOUR_MS } from '../time/durations.ts';
import { getNextOpenTime } from './opening-times.ts';
import { findPickupTimeError } from './pickup-time.ts';
import type { PickupAvailability } from './schemas.ts';
import { getSlotStart, SLOT_DURATION_MS } from './slots.ts';

/** A free time further than this from the requested one is not offered. */
export const MAX_ALTERNATIVE_OFFSET_MS = 6 * HOUR_MS;

function findFreeSlot(time: Date, direction: 1 | -1, isFree: (candidate: Date) => boolean): Date | null {
  for (let offsetMs = SLOT_DURATION_MS; offsetMs <= MAX_ALTERNATIVE_OFFSET_MS; offsetMs += SLOT_DURATION_MS) {
    const candidate = addMilliseconds(getSlotStart(time), direction * offsetMs);
    if (isFree(candidate)) return candidate;
  }
  return null;
}

/** The details of PICKUP_TIME_FULL: `earlierPickupAtMs` and `laterPickupAtMs`, each only if such a slot exists. */
export function findNearestFreeTimes(time: Date, isFree: (candidate: Date) => boolean): ErrorDetails {
  const earlierTime = findFreeSlot(time, -1, isFree);
  const laterTime = findFreeSlot(time, 1, isFree);
  return {
    ...(earlierTime && { earlierPickupAtMs: earlierTime.getTime() }),
    ...(laterTime && { laterPickupAtMs: laterTime.getTime() }),
  };
}

/** Reads the result of `findNearestFreeTimes`, earliest first. */
export function listNearestFreeTimes({ earlierPickupAtMs, laterPickupAtMs }: ErrorDetails): Date[] {
  return [earlierPickupAtMs, laterPickupAtMs].flatMap((timeMs) => (timeMs === undefined ? [] : new Date(timeMs)));
}

/** The result of `findPickupTimeError` with its alternatives: `opensAtMs`, or the nearest free times. */
export function findPickupTimeRefusal(
  availability: PickupAvailability,
  scheduledFor: Date | null,
  requestedAt: Date,
): ApiError | null {
  const code = findPickupTimeError(availability, scheduledFor, requestedAt);
  if (!code) return null;

  const pickupAt = scheduledFor ?? requestedAt;
  const message = `pickup time ${pickupAt.toISOString()} cannot be booked at ${requestedAt.toISOString()}`;
  if (code === 'SERVICE_CLOSED') {
    return new ApiError(code, message, { opensAtMs: getNextOpenTime(availability, pickupAt).getTime() });
  }
  if (code === 'PICKUP_TIME_FULL') {
    const isFree = (candidate: Date): boolean => findPickupTimeError(availability, candidate, requestedAt) === null;
    return new ApiError(code, message, findNearestFreeTimes(pickupAt, isFree));
  }
  return new ApiError(code, message);
}

/** The first slot or opening time from `earliestTime` on that can be booked, or null if the booking window has none. */
export function findFirstBookableTime(availability: PickupAvailability, earliestTime: Date, now: Date): Date | null {
  let slotStart = getSlotStart(addMilliseconds(earliestTime, SLOT_DURATION_MS - 1));
  while (calculateLeadTimeMs(slotStart, now) <= MAX_LEAD_TIME_MS) {
    const candidate = getNextOpenTime(availability, slotStart);
    if (findPickupTimeError(availability, candidate, now) === null) return candidate;
    slotStart = addMilliseconds(getSlotStart(candidate), SLOT_DURATION_MS);
  }
  return null;
}
