import { Banner } from '@campus-ride/ui/components/states/banner';
import { playHaptic } from '@campus-ride/ui/feedback/haptics';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, type ReactElement } from 'react';
import { useDriverState } from '../driver-state/use-driver-state';

export function StallBanner(): ReactElement | null {
  const pickup = useDriverState().waypoints.find(({ isStalled }) => isStalled);
  const stalledBookingId = pickup?.bookingId;

  useEffect(() => {
    if (stalledBookingId) playHaptic('warning');
  }, [stalledBookingId]);

  if (!pickup) return null;
  return (
    <Banner
      tone="warning"
      icon={Hourglass}
      title="Are you on your way?"
      message={`${pickup.passengerName} is waiting at ${pickup.location.name}. Head there now, or the pickup may go to another driver.`}
    />
  );
}
