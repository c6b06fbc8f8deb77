import { ApiError } from '@campus-ride/domain/api/api-error';
import { reportBreakdownEndpoint, reportNoShowEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import { cancelAssignmentEndpoint, pickUpRiderEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { useDriverRuntime } from '../../runtime/driver-runtime';
import { findNextWaypoint } from '../driver-state/find-next-waypoint';
import { useDriverMutation, type DriverMutation } from '../driver-state/queries';

const PROBLEM_ENDPOINTS = {
  cancelPickup: cancelAssignmentEndpoint,
  noShow: reportNoShowEndpoint,
  breakdown: reportBreakdownEndpoint,
};

export type RideProblem = keyof typeof PROBLEM_ENDPOINTS;

export function usePickUpMutation(bookingId: string): DriverMutation<string> {
  return useDriverMutation({
    sendRequest: (api, pickupCode) =>
      api.request(pickUpRiderEndpoint, { params: { id: bookingId }, body: { pickupCode } }),
    isApplied: (state) => findNextWaypoint(state, bookingId)?.kind === 'dropOff',
  });
}

export function useRideProblemMutation(bookingId: string): DriverMutation<RideProblem> {
  const { actionQueue } = useDriverRuntime();
  return useDriverMutation({
    sendRequest(api, problem) {
      if (problem === 'breakdown' && actionQueue.hasQueuedDropOff()) {
        throw new ApiError('SERVICE_UNAVAILABLE', 'a breakdown report would void the fare of a queued drop-off');
      }
      return api.request(PROBLEM_ENDPOINTS[problem], { params: { id: bookingId } });
    },
    isApplied: (state, problem) => (problem === 'breakdown' ? !state.isOnDuty : !findNextWaypoint(state, bookingId)),
  });
}
