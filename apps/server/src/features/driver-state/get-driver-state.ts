import { MAX_MISSED_OFFER_COUNT, type DriverState } from '@campus-ride/domain/dispatch/driver-state';
import { calculateAverageRating } from '@campus-ride/domain/drivers/rating';
import type { CoreContext } from '../../context.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getRoutingTime } from '../booking-records/booking-times.ts';
import { listUncollectedCash } from '../booking-records/cash-due.ts';
import { getNetEarnings } from '../booking-records/get-net-earnings.ts';
import { getStop } from '../campuses/queries.ts';
import { isOnAnotherDevice, type DriverSession } from '../drivers/duty-session.ts';
import { listBookingRemovals } from '../rides/booking-removals.ts';
import { listDriverWaypoints } from '../rides/queries.ts';
import { countOccupiedSeats } from '../rides/ride-plan.ts';
import type { Router } from '../routing/router.ts';
import { getDriverBookingMap, getDriverStateRow, type DriverStateRow } from './queries.ts';
import { buildOffer, buildRouteLeg, buildWaitingSuggestion, buildWaypoint } from './views.ts';

type Itinerary = Pick<DriverState, 'offer' | 'waypoints' | 'occupiedSeatCount' | 'waitingSuggestion'>;

const EMPTY_ITINERARY: Itinerary = { offer: null, waypoints: [], occupiedSeatCount: 0, waitingSuggestion: null };

async function getItinerary(context: CoreContext, driver: DriverStateRow): Promise<Itinerary> {
  const { database } = context;
  const { offer, position } = driver;
  const waypoints = await listDriverWaypoints(database, driver.userId);
  if (!offer && waypoints.length === 0 && !driver.suggestedStopId) return EMPTY_ITINERARY;

  const campus = { id: driver.campusId, version: driver.campusVersion };
  const getRouter = (booking: Pick<BookingRow, 'scheduledFor'>): Promise<Router> =>
    context.routerProvider.getRouter(campus, getRoutingTime(booking, context.clock.now()));
  const router = await getRouter(waypoints[0] ?? { scheduledFor: null });
  const bookingIds = (offer ? [...waypoints, offer] : waypoints).map(({ bookingId }) => bookingId);
  const bookingById = await getDriverBookingMap(database, bookingIds);
  const offeredBooking = offer && bookingById.get(offer.bookingId);
  const suggestedStop =
    waypoints.length === 0 && driver.suggestedStopId && (await getStop(database, driver.suggestedStopId));

  return {
    offer: offeredBooking
      ? buildOffer(await getRouter(offeredBooking), position, offer, {
          ...offeredBooking,
          earningsPesewas: await getNetEarnings(database, offer.bookingId),
        })
      : null,
    waypoints: waypoints.flatMap((waypoint, index) => {
      const booking = bookingById.get(waypoint.bookingId);
      const leg = buildRouteLeg(router, waypoints[index - 1]?.location ?? position, waypoint.location);
      return booking ? [buildWaypoint(waypoint, booking, leg)] : [];
    }),
    occupiedSeatCount: countOccupiedSeats(waypoints),
    waitingSuggestion: suggestedStop ? buildWaitingSuggestion(router, position, suggestedStop) : null,
  };
}

export async function getDriverState(
  context: CoreContext,
  { id: driverId, sessionId }: DriverSession,
): Promise<DriverState> {
  const { database } = context;
  // The version is read first. A concurrent change can then make the rest newer than it, but never older.
  const driver = await getDriverStateRow(database, driverId);
  const isOtherDevice = isOnAnotherDevice(driver, sessionId);
  const [itinerary, cashCollections, bookingRemovals] = await Promise.all([
    getItinerary(context, isOtherDevice ? { ...driver, offer: undefined } : driver),
    listUncollectedCash(database, driverId),
    listBookingRemovals(database, driverId),
  ]);

  return {
    version: driver.stateVersion,
    campusId: driver.campusId,
    isOnDuty: driver.onDutySince !== null,
    isOnAnotherDevice: isOtherDevice,
    vehicle: {
      model: driver.vehicleModel,
      color: driver.vehicleColor,
      plate: driver.plate,
      seatCapacity: driver.seatCapacity,
    },
    documents: { licenseExpiresOn: driver.licenseExpiresOn, insuranceExpiresOn: driver.insuranceExpiresOn },
    isOffDutyForMissedOffers: driver.missedOfferCount >= MAX_MISSED_OFFER_COUNT,
    averageRating: calculateAverageRating(driver),
    position: driver.position ?? null,
    ...itinerary,
    cashCollections,
    bookingRemovals,
  };
}
