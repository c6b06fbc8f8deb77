import { setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { useDriverMutation, type DriverMutation } from '../driver-state/queries';

export function useStartDutyMutation(): DriverMutation {
  return useDriverMutation((api) => api.request(setDutyEndpoint, { body: { isOnDuty: true } }));
}
