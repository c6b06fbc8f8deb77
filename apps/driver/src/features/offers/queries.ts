import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import type { Offer } from '@campus-ride/domain/dispatch/driver-state';
import { acceptOfferEndpoint, declineOfferEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { findNextWaypoint } from '../driver-state/find-next-waypoint';
import { useDriverMutation, type DriverMutation } from '../driver-state/queries';

/** A failure is shown as a toast, because the offer's panel closes when the offer is gone. */
export function useOfferResponseMutation(response: 'accept' | 'decline'): DriverMutation<Offer> {
  const showToast = useToast();
  const endpoint = response === 'accept' ? acceptOfferEndpoint : declineOfferEndpoint;
  return useDriverMutation({
    sendRequest: (api, { id }) => api.request(endpoint, { params: { id } }),
    isApplied: (state, { id, bookingId }) =>
      response === 'accept' ? findNextWaypoint(state, bookingId) !== undefined : state.offer?.id !== id,
    onError: (error) => showToast(getErrorMessage(error)),
  });
}
