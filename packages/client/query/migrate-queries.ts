import { z } from 'zod';

// These add the fields that version 1.0.0 did not store. The values are shown only until the first refetch.

/** An ended booking is not migrated, because its receipt has fields that only the server knows. */
export const openBookingMigration = z
  .looseObject({ endedAt: z.null(), charge: z.looseObject({}) })
  .transform((booking): unknown => ({
    supportReference: '',
    hasGuestSmsFailed: false,
    isDriverStalled: false,
    isStartedByStaff: false,
    isArrivalVerified: false,
    noShowAllowedAt: null,
    dropOffOutcome: null,
    endLocationText: null,
    rideCheck: null,
    ...booking,
    charge: { isCashExpected: false, refundedPesewas: 0, isBundleRideRestored: false, ...booking.charge },
  }));

export const driverStateMigration = z
  .looseObject({ waypoints: z.array(z.looseObject({})) })
  .transform((state): unknown => ({
    isOnAnotherDevice: false,
    bookingRemovals: [],
    ...state,
    // An offer expires sooner than an update installs.
    offer: null,
    waypoints: state.waypoints.map((waypoint) => ({ isStalled: false, ...waypoint })),
  }));
