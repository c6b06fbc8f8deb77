import { setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { useDriverMutation, type DriverMutation } from '../driver-state/queries';

export function useSetDutyMutation(): DriverMutation<{ isOnDuty: boolean }> {
  return useDriverMutation((api, body) => api.request(setDutyEndpoint, { body }));
}
