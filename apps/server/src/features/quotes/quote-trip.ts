import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Quote, QuoteRequest } from '@campus-ride/domain/bookings/trip-schemas';
import type { Campus } from '@campus-ride/domain/campuses/schemas';
import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import { selectTariff } from '@campus-ride/domain/fares/select-tariff';
import { calculateDistanceMeters } from '@campus-ride/domain/geometry/coordinates';
import { encodePolyline } from '@campus-ride/domain/geometry/polyline';
import type { Database } from '../../database/schema.ts';
import type { TripLocations } from '../booking-records/location-views.ts';
import { assertCampusLive } from '../campuses/get-campus.ts';
import { resolveLocation } from '../pins/resolve-location.ts';
import type { Route, Router, RouterProvider } from '../routing/router.ts';

/** Both `CoreContext` and `TransactionContext` satisfy this. */
export interface QuoteContext {
  database: Database;
  routerProvider: RouterProvider;
}

export type QuotedTrip = Quote & TripLocations;

interface TimedTrip extends Pick<QuoteRequest, 'pickup' | 'dropOff'> {
  /** Selects the road closures. Null ignores them, for a saved trip or a routine, which outlasts any closure. */
  pickupAt: Date | null;
}

async function callRouter<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw Object.assign(new ApiError('ROUTER_UNAVAILABLE', 'router failed'), { cause: error });
  }
}

async function getTripRoute(router: Router, pickup: TripLocation, dropOff: TripLocation): Promise<Route> {
  if (router.isCutOff(pickup)) throw new ApiError('PICKUP_ROAD_CLOSED', 'a road closure cuts off pickup');
  if (router.isCutOff(dropOff)) throw new ApiError('DROP_OFF_ROAD_CLOSED', 'a road closure cuts off dropOff');
  const route = await callRouter(() => router.route(pickup, dropOff));

  // Two different points can snap to one position on the road.
  if (calculateDistanceMeters(pickup, dropOff) === 0 || route?.distanceMeters === 0) {
    throw new ApiError('SAME_PICKUP_AND_DROP_OFF', 'pickup and dropOff must be different locations');
  }
  if (!route) throw new ApiError('NO_ROUTE', 'no route exists from pickup to dropOff');
  return route;
}

/** Routes and prices locations that are already validated. */
export async function quoteLocations(
  { routerProvider }: QuoteContext,
  campus: Campus,
  locations: TripLocations,
  pickupAt: TimedTrip['pickupAt'],
): Promise<QuotedTrip> {
  const router = await callRouter(() => routerProvider.getRouter(campus, pickupAt));
  const route = await getTripRoute(router, locations.pickup, locations.dropOff);

  return {
    ...locations,
    distanceMeters: route.distanceMeters,
    durationSeconds: Math.round(route.durationSeconds),
    routePolyline: encodePolyline(route.geometry),
    tariff: selectTariff(campus, route.distanceMeters),
  };
}

export async function quoteTrip(
  context: QuoteContext,
  { campus, userId }: { campus: Campus; userId: string },
  request: TimedTrip,
): Promise<QuotedTrip> {
  const { database, routerProvider } = context;
  assertCampusLive(campus);

  const router = await callRouter(() => routerProvider.getRouter(campus, null));
  const pickup = await resolveLocation(database, { campus, router, userId }, request.pickup);
  const dropOff = await resolveLocation(database, { campus, router, userId }, request.dropOff);
  const locations = {
    pickup: pickup.location,
    pickupLabel: pickup.privateLabel,
    dropOff: dropOff.location,
    dropOffLabel: dropOff.privateLabel,
  };
  return quoteLocations(context, campus, locations, request.pickupAt);
}
