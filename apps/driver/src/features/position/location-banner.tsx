import { DeviceLocationBanner } from '@campus-ride/client/device/device-location-banner';
import { useIsDeviceLocationOn } from '@campus-ride/client/device/use-is-device-location-on';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { Banner } from '@campus-ride/ui/components/states/banner';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useDriverRuntime } from '../../runtime/driver-runtime';
import { useLocationAccess } from './use-location-access';

const READING_TIMEOUT_MS = 30 * SECOND_MS;
const NO_LOCATION_MESSAGE = 'Without it you get no rides, and riders can’t see you.';

function useHasReadingTimedOut(updatedAtMs: number | null): boolean {
  const [timedOutUpdateMs, setTimedOutUpdateMs] = useState<number | null>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setTimedOutUpdateMs(updatedAtMs), READING_TIMEOUT_MS);
    return (): void => clearTimeout(timeoutId);
  }, [updatedAtMs]);

  return updatedAtMs !== null && updatedAtMs === timedOutUpdateMs;
}

/** Warns an on-duty driver whose position is not being reported. */
export function LocationBanner(): ReactElement | null {
  const { status, requestAccess, disclosureDialog } = useLocationAccess();
  const isDeviceLocationOn = useIsDeviceLocationOn();
  const { updatedAtMs, startFailure } = useStore(useDriverRuntime().positionReporter.store);
  const hasReadingTimedOut = useHasReadingTimedOut(updatedAtMs);

  // This comes first because iOS reports the permission as denied while the device's location is off.
  if (!isDeviceLocationOn || startFailure === 'locationOff') {
    return <DeviceLocationBanner tone="danger" message={NO_LOCATION_MESSAGE} />;
  }
  if (status === 'denied' || status === 'undetermined') {
    return (
      <>
        <Banner
          tone="danger"
          icon={LocateOff}
          title="Allow location"
          message={NO_LOCATION_MESSAGE}
          onPress={requestAccess}
        />
        {disclosureDialog}
      </>
    );
  }
  if (startFailure === null && !hasReadingTimedOut) return null;
  return (
    <Banner tone="warning" icon={LocateOff} title="No GPS signal" message="Check that precise location is turned on." />
  );
}
