import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { useStore } from 'zustand';
import { useDriverRuntime } from '../../runtime/driver-runtime';
import { isDutyDevice } from '../../runtime/is-duty-device';
import { useDriverState } from '../driver-state/use-driver-state';

/** The device's latest usable reading, or the server's last position until there is one. Null off duty. */
export function useCarPosition(): (Coordinates & { headingDegrees: number }) | null {
  const driverState = useDriverState();
  const serverPosition = driverState.position;
  const reading = useStore(useDriverRuntime().positionReporter.store, (state) => state.reading);

  const position = reading ?? serverPosition;
  if (!isDutyDevice(driverState) || !position) return null;
  return {
    lat: position.lat,
    lng: position.lng,
    headingDegrees: position.headingDegrees ?? serverPosition?.headingDegrees ?? 0,
  };
}
