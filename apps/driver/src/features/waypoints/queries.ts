import { reportBreakdownEndpoint, reportNoShowEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import { cancelAssignmentEndpoint, pickUpRiderEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { useDriverMutation, type DriverMutation } from '../driver-state/queries';

const PROBLEM_ENDPOINTS = {
  cancelPickup: cancelAssignmentEndpoint,
  noShow: reportNoShowEndpoint,
  breakdown: reportBreakdownEndpoint,
};

export type RideProblem = keyof typeof PROBLEM_ENDPOINTS;

export function usePickUpMutation(bookingId: string): DriverMutation<string> {
  return useDriverMutation((api, pickupCode) =>
    api.request(pickUpRiderEndpoint, { params: { id: bookingId }, body: { pickupCode } }),
  );
}

export function useReportProblemMutation(bookingId: string): DriverMutation<RideProblem> {
  return useDriverMutation((api, problem) => api.request(PROBLEM_ENDPOINTS[problem], { params: { id: bookingId } }));
}
