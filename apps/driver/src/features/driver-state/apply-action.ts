import type { DriverState, DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import type { DriverAction } from '../../runtime/queued-actions';

function applyArrival(state: DriverState, bookingId: string, arrivedAt: string): DriverState {
  const waypoints = state.waypoints.map((waypoint): DriverWaypoint => {
    if (waypoint.bookingId !== bookingId || waypoint.kind !== 'pickup' || waypoint.arrivedAt) return waypoint;
    // The no-show timer starts only when the server hears of the arrival.
    return { ...waypoint, arrivedAt, isStalled: false };
  });
  return { ...state, waypoints };
}

function applyDropOff(state: DriverState, bookingId: string): DriverState {
  const dropOff = state.waypoints.find((waypoint) => waypoint.bookingId === bookingId && waypoint.kind === 'dropOff');
  if (!dropOff) return state;

  const { passengerName, isGroup, cashDuePesewas, cashChargeIds, seatCount } = dropOff;
  const newCollections =
    cashDuePesewas > 0
      ? [{ bookingId, passengerName, isGroup, cashDuePesewas, cashChargeIds, isCashFallback: false }]
      : [];
  return {
    ...state,
    waypoints: state.waypoints.filter((waypoint) => waypoint !== dropOff),
    occupiedSeatCount: state.occupiedSeatCount - seatCount,
    cashCollections: [...state.cashCollections, ...newCollections],
  };
}

function applyCashConfirmation(state: DriverState, confirmedChargeIds: string[]): DriverState {
  const cashCollections = state.cashCollections.filter(({ cashChargeIds }) =>
    cashChargeIds.some((chargeId) => !confirmedChargeIds.includes(chargeId)),
  );
  return { ...state, cashCollections };
}

/** Predicts the server's state after `action`. It changes nothing if `state` already includes the action. */
export function applyAction(state: DriverState, action: DriverAction): DriverState {
  switch (action.type) {
    case 'arrive':
      return applyArrival(state, action.bookingId, action.arrivedAt);
    case 'dropOff':
      return applyDropOff(state, action.bookingId);
    case 'confirmCash':
      return applyCashConfirmation(state, action.cashChargeIds);
    case 'endDuty':
      return { ...state, isOnDuty: false, offer: null, waitingSuggestion: null };
  }
}
