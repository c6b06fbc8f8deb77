import { buildNamedLocation } from '@campus-ride/domain/campuses/named-location';
import type { Stop } from '@campus-ride/domain/campuses/schemas';
import type { DriverWaypoint, Offer, RouteLeg, WaitingSuggestion } from '@campus-ride/domain/dispatch/driver-state';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { encodePolyline } from '@campus-ride/domain/geometry/polyline';
import type { StoredWaypoint } from '../rides/queries.ts';
import type { Router } from '../routing/router.ts';
import type { DriverBooking, OpenOffer } from './queries.ts';

const MIN_RELOCATION_METERS = 50;

export function buildRouteLeg(router: Router, from: Coordinates | undefined, to: Coordinates): RouteLeg | null {
  const route = from && router.route(from, to);
  if (!route) return null;
  return {
    distanceMeters: route.distanceMeters,
    durationSeconds: Math.round(route.durationSeconds),
    polyline: encodePolyline(route.geometry),
    hasUnmappedPart: route.hasUnmappedPart === true,
  };
}

export function buildOffer(
  router: Router,
  carPosition: Coordinates | undefined,
  offer: OpenOffer,
  booking: DriverBooking & Pick<Offer, 'earningsPesewas'>,
): Offer {
  return {
    id: offer.id,
    bookingId: booking.id,
    expiresAt: offer.expiresAt.toISOString(),
    isShared: booking.isShared,
    seatCount: booking.seatCount,
    farePesewas: booking.farePesewas,
    earningsPesewas: booking.earningsPesewas,
    cashDuePesewas: booking.cashDuePesewas,
    scheduledFor: booking.scheduledFor?.toISOString() ?? null,
    pickup: buildNamedLocation(booking.pickup),
    dropOff: buildNamedLocation(booking.dropOff),
    tripDistanceMeters: booking.distanceMeters,
    pickupLeg: buildRouteLeg(router, carPosition, booking.pickup),
    tripLeg: buildRouteLeg(router, booking.pickup, booking.dropOff),
  };
}

export function buildWaypoint(waypoint: StoredWaypoint, booking: DriverBooking, leg: RouteLeg | null): DriverWaypoint {
  const isPickup = waypoint.kind === 'pickup';
  const arrivedAt = isPickup ? waypoint.arrivedAt : null;
  const noShowAllowedAt = isPickup ? booking.noShowAllowedAt : null;
  return {
    bookingId: booking.id,
    kind: waypoint.kind,
    location: buildNamedLocation(waypoint.location),
    passengerName: booking.passengerName,
    isGuest: booking.guestName !== null,
    isGroup: booking.isGroup,
    isAccountless: booking.isAccountless,
    pickupNote: isPickup ? booking.pickupNote : null,
    seatCount: booking.seatCount,
    cashDuePesewas: booking.cashDuePesewas,
    cashChargeIds: booking.cashChargeIds,
    scheduledFor: booking.scheduledFor?.toISOString() ?? null,
    arrivedAt: arrivedAt?.toISOString() ?? null,
    noShowAllowedAt: noShowAllowedAt?.toISOString() ?? null,
    isStalled: isPickup && booking.stallStatus !== null,
    leg,
  };
}

/** Returns null once the car is at the stop. */
export function buildWaitingSuggestion(
  router: Router,
  carPosition: Coordinates | undefined,
  stop: Stop,
): WaitingSuggestion | null {
  const leg = buildRouteLeg(router, carPosition, stop);
  if (leg && leg.distanceMeters < MIN_RELOCATION_METERS) return null;
  return { stopId: stop.id, location: buildNamedLocation(stop), leg };
}
