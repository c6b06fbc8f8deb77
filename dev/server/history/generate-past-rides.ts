import { randomUUID } from 'node:crypto';
import { calculateLeadTimeMs, DISPATCH_LEAD_TIME_MS } from '@campus-ride/domain/bookings/booking-window';
import { calculateFare, type Fare } from '@campus-ride/domain/fares/calculate-fare';
import type { RemainderMethod } from '@campus-ride/domain/fares/schemas';
import { getIsoWeekday, getStartOfDay } from '@campus-ride/domain/time/calendar-dates';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { SEARCH_TIMEOUT_MS } from '@campus-ride/server/features/offers/driver-search';
import type { QuotedTrip } from '@campus-ride/server/features/quotes/quote-trip';
import { range } from 'd3-array';
import { chooseRandomItem, type RandomSource } from '../../choose-random-item.ts';

export const HISTORY_DAY_COUNT = 30;
const WEEKDAY_RIDE_COUNT = 17;
const WEEKEND_RIDE_COUNT = 7;
const LAST_ISO_WEEKDAY = 5;
const BOARDING_DURATION_MS = 40 * SECOND_MS;

// A value's probability is its share of its list.
const REQUEST_HOURS = [6, 7, 7, 7, 7, 8, 8, 9, 9, 10, 11, 12, 13, 13, 14, 15, 16, 17, 17, 17, 18, 18, 19, 20, 21];
const BOOKINGS_PER_RIDE = [1, 1, 1, 2];
const SEAT_COUNTS = [1, 1, 1, 1, 2];
const STAR_COUNTS = [null, null, null, null, null, 5, 5, 5, 5, 5, 5, 5, 4, 4, 3];
const PAYMENT_METHODS = ['wallet', 'cash'] as const;
const UNSERVED_SHARE = 0.03;
const CANCELLED_SHARE = 0.05;
const SCHEDULED_SHARE = 0.2;
const OWN_CAR_SHARE = 0.15;

export interface PastBooking {
  id: string;
  riderId: string;
  seatCount: number;
  paymentMethod: RemainderMethod;
  fare: Fare;
  starCount: number | null;
}

/** The bookings of one ride share its trip and times. The driver, arrival and pickup apply only if it was completed. */
export interface PastRide {
  id: string;
  status: 'completed' | 'cancelled' | 'noDriver';
  driverId: string;
  trip: QuotedTrip;
  bookings: PastBooking[];
  createdAt: Date;
  scheduledFor: Date | null;
  searchStartedAt: Date;
  arrivedAt: Date;
  pickedUpAt: Date;
  endedAt: Date;
}

interface HistorySource {
  trips: QuotedTrip[];
  riderIds: string[];
  driverIds: string[];
  random: RandomSource;
}

function chooseStatus(random: RandomSource): PastRide['status'] {
  const statusSample = random();
  if (statusSample < UNSERVED_SHARE) return 'noDriver';
  return statusSample < UNSERVED_SHARE + CANCELLED_SHARE ? 'cancelled' : 'completed';
}

function generateBookings({ riderIds, random }: HistorySource, trip: QuotedTrip, leadTimeMs: number): PastBooking[] {
  const bookerIds = new Set(
    range(chooseRandomItem(BOOKINGS_PER_RIDE, random)).map(() => chooseRandomItem(riderIds, random)),
  );
  const isShared = bookerIds.size > 1 || random() >= OWN_CAR_SHARE;

  return [...bookerIds].map((riderId) => {
    const seatCount = chooseRandomItem(SEAT_COUNTS, random);
    const paymentMethod = chooseRandomItem(PAYMENT_METHODS, random);
    const fare = calculateFare(trip.tariff, { seatCount, isShared, paymentMethod, leadTimeMs });
    return {
      id: randomUUID(),
      riderId,
      seatCount,
      paymentMethod,
      fare,
      starCount: chooseRandomItem(STAR_COUNTS, random),
    };
  });
}

function generateRide(source: HistorySource, requestedAt: Date): PastRide {
  const { random } = source;
  const status = chooseStatus(random);
  const trip = chooseRandomItem(source.trips, random);
  const scheduledFor = random() < SCHEDULED_SHARE ? requestedAt : null;
  const createdAt = scheduledFor ? addMilliseconds(requestedAt, -DAY_MS) : requestedAt;
  // The product of two uniform values makes long waits rare.
  const waitMs = 7 * MINUTE_MS * random() * random() + (scheduledFor ? -MINUTE_MS : MINUTE_MS);
  const arrivedAt = addMilliseconds(requestedAt, waitMs);
  const pickedUpAt = addMilliseconds(arrivedAt, BOARDING_DURATION_MS);
  const droppedOffAt = addMilliseconds(pickedUpAt, trip.durationSeconds * SECOND_MS);

  return {
    id: randomUUID(),
    status,
    driverId: chooseRandomItem(source.driverIds, random),
    trip,
    bookings: generateBookings(source, trip, calculateLeadTimeMs(scheduledFor, createdAt)),
    createdAt,
    scheduledFor,
    searchStartedAt: scheduledFor ? addMilliseconds(scheduledFor, -DISPATCH_LEAD_TIME_MS) : createdAt,
    arrivedAt,
    pickedUpAt,
    endedAt: status === 'completed' ? droppedOffAt : addMilliseconds(requestedAt, SEARCH_TIMEOUT_MS),
  };
}

/** The rides that ended on the last `HISTORY_DAY_COUNT` days up to `now`, earliest first. */
export function generatePastRides(source: HistorySource, now: Date): PastRide[] {
  const { random } = source;
  const requestTimes = range(1 - HISTORY_DAY_COUNT, 1).flatMap((dayOffset) => {
    const day = addMilliseconds(getStartOfDay(now), dayOffset * DAY_MS);
    const meanRideCount = getIsoWeekday(day) <= LAST_ISO_WEEKDAY ? WEEKDAY_RIDE_COUNT : WEEKEND_RIDE_COUNT;
    return range(meanRideCount * (0.75 + random() / 2)).map(() =>
      addMilliseconds(day, (chooseRandomItem(REQUEST_HOURS, random) + random()) * HOUR_MS),
    );
  });

  return requestTimes
    .map((requestedAt) => generateRide(source, requestedAt))
    .filter(({ endedAt }) => endedAt < now)
    .sort((first, second) => first.endedAt.getTime() - second.endedAt.getTime());
}
