import { setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { useDriverRuntime } from '../../runtime/driver-runtime';
import { isDutyDevice } from '../../runtime/is-duty-device';
import { useDriverMutation, type DriverMutation } from '../driver-state/queries';

export function useStartDutyMutation(): DriverMutation {
  const { actionQueue } = useDriverRuntime();
  return useDriverMutation({
    sendRequest(api) {
      // An `endDuty` action that is still queued after a server error would end the new duty period.
      actionQueue.cancelEndDuty();
      return api.request(setDutyEndpoint, { body: { isOnDuty: true } });
    },
    isApplied: isDutyDevice,
  });
}
