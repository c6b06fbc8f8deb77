import type { DriverState, DriverWaypoint, Offer } from '@campus-ride/domain/dispatch/driver-state';
import { VIEW_CAMPUS } from './booking-views.ts';

const UNITY_HALL = { name: 'Unity Hall', lat: 7.414, lng: -0.366 };
const MAIN_LIBRARY = { name: 'Main Library', lat: 7.424, lng: -0.356 };

export const IDLE_DRIVER_STATE: DriverState = {
  version: 1,
  campusId: VIEW_CAMPUS.id,
  isOnDuty: true,
  isOffDutyForMissedOffers: false,
  isOnAnotherDevice: false,
  vehicle: { model: 'Toyota Vitz', color: 'White', plate: 'AS 4821-24', seatCapacity: 4 },
  documents: { licenseExpiresOn: null, insuranceExpiresOn: null },
  averageRating: null,
  position: null,
  occupiedSeatCount: 0,
  offer: null,
  waypoints: [],
  cashCollections: [],
  bookingRemovals: [],
  waitingSuggestion: null,
};

/** Defaults to a GH₵8 cash ride without commission. */
export function buildOfferView(changes: Partial<Offer> = {}): Offer {
  return {
    id: 'offer',
    bookingId: 'booking',
    expiresAt: '2027-01-11T09:41:15.000Z',
    isShared: true,
    seatCount: 1,
    farePesewas: 800,
    earningsPesewas: 800,
    cashDuePesewas: 800,
    scheduledFor: null,
    pickup: UNITY_HALL,
    dropOff: MAIN_LIBRARY,
    tripDistanceMeters: 2100,
    pickupLeg: null,
    tripLeg: null,
    ...changes,
  };
}

/** Defaults to the pickup of Ama's GH₵8 cash ride, before the arrival. */
export function buildWaypointView(changes: Partial<DriverWaypoint> = {}): DriverWaypoint {
  return {
    bookingId: 'booking',
    kind: 'pickup',
    location: changes.kind === 'dropOff' ? MAIN_LIBRARY : UNITY_HALL,
    passengerName: 'Ama',
    isGuest: false,
    isGroup: false,
    isAccountless: false,
    pickupNote: null,
    seatCount: 1,
    cashDuePesewas: 800,
    cashChargeIds: ['charge'],
    scheduledFor: null,
    arrivedAt: null,
    noShowAllowedAt: null,
    isStalled: false,
    leg: null,
    ...changes,
  };
}
