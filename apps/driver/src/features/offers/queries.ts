import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { acceptOfferEndpoint, declineOfferEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { useDriverMutation, type DriverMutation } from '../driver-state/queries';

/** A failure is shown as a toast, because the offer's panel closes when the offer is gone. */
export function useOfferResponseMutation(response: 'accept' | 'decline'): DriverMutation<string> {
  const showToast = useToast();
  const endpoint = response === 'accept' ? acceptOfferEndpoint : declineOfferEndpoint;
  return useDriverMutation(
    (api, offerId) => api.request(endpoint, { params: { id: offerId } }),
    (error) => showToast(getErrorMessage(error)),
  );
}
