import type { Booking } from '@campus-ride/domain/bookings/schemas';

export type BookingChanges = Partial<Omit<Booking, 'charge'>> & { charge?: Partial<Booking['charge']> };

export const VIEW_TIME = new Date('2027-01-11T09:41:00.000Z');
export const VIEW_CAMPUS = {
  id: 'sample',
  name: 'Sample Campus',
  shortMaxMeters: 3000,
  operatorSmsNumber: '+233240000000',
  offCampus: { seatPricePesewas: 1800, minSeatCount: 3 },
  stops: [{ id: 'main-library', name: 'Main Library', lat: 7.424, lng: -0.356 }],
};

const TIMESTAMP = VIEW_TIME.toISOString();

const MATCHED_BOOKING: Booking = {
  id: 'booking',
  supportReference: 'R-7K3M9Q',
  version: 1,
  status: 'driverArriving',
  viewerRole: 'booker',
  campusId: VIEW_CAMPUS.id,
  pickup: { kind: 'stop', stopId: 'unity-hall', name: 'Unity Hall', lat: 7.414, lng: -0.366 },
  dropOff: { kind: 'stop', stopId: 'main-library', name: 'Main Library', lat: 7.424, lng: -0.356 },
  seatCount: 1,
  isShared: true,
  distanceMeters: 2100,
  durationSeconds: 300,
  routePolyline: '',
  tariff: {
    band: 'short',
    sharedSoloPesewas: 800,
    sharedPartyPesewas: 1200,
    ownCarPesewas: 1400,
    discountedPesewas: 700,
    shortMaxMeters: 3000,
    advanceDiscountMinutes: 120,
  },
  baseFarePesewas: 800,
  farePesewas: 800,
  discountKind: null,
  charge: {
    status: 'pending',
    paymentMethod: 'cash',
    remainderMethod: 'cash',
    sharePesewas: 800,
    passCoverPesewas: 0,
    amountDuePesewas: 800,
    isCashExpected: false,
    isCashFallback: false,
    walletBalanceAfterPesewas: null,
    refundedPesewas: 0,
    isBundleRideRestored: false,
    isRefunded: false,
  },
  guest: null,
  hasGuestSmsFailed: false,
  routineId: null,
  isGroup: false,
  isAwaitingGroup: false,
  pickupCode: '4821',
  pickupNote: null,
  driver: {
    name: 'Kwame Mensah',
    vehicle: { model: 'Toyota Vitz', color: 'White', plate: 'AS 4821-24' },
    averageRating: null,
    photoId: null,
  },
  rideId: null,
  matchKind: 'ownCar',
  rematchCount: 0,
  cancellationReason: null,
  starCount: null,
  ratingReason: null,
  createdAt: TIMESTAMP,
  scheduledFor: null,
  searchStartedAt: TIMESTAMP,
  searchDeadlineAt: null,
  isDriverStalled: false,
  arrivedAt: null,
  isArrivalVerified: true,
  noShowAllowedAt: null,
  pickedUpAt: null,
  isStartedByStaff: false,
  endedAt: null,
  dropOffOutcome: null,
  endLocationText: null,
  rideCheck: null,
};

/** Defaults to a GH₵8 cash ride whose driver is on the way. With no route, ride or photo, it needs no server. */
export function buildBookingView(changes: BookingChanges = {}): Booking {
  return { ...MATCHED_BOOKING, ...changes, charge: { ...MATCHED_BOOKING.charge, ...changes.charge } };
}

export function buildCompletedBookingView(changes: BookingChanges = {}) {
  return buildBookingView({
    status: 'completed',
    pickedUpAt: TIMESTAMP,
    endedAt: TIMESTAMP,
    dropOffOutcome: 'atDestination',
    ...changes,
    charge: { status: 'paid', ...changes.charge },
  });
}

export function buildCancelledBookingView(changes: BookingChanges = {}) {
  return buildBookingView({
    status: 'cancelled',
    cancellationReason: 'rider',
    endedAt: TIMESTAMP,
    ...changes,
    charge: { status: 'void', ...changes.charge },
  });
}
