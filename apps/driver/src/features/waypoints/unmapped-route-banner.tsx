import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { Banner } from '@campus-ride/ui/components/states/banner';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';

export function UnmappedRouteBanner({ waypoint }: { waypoint: DriverWaypoint }): ReactElement | null {
  if (!waypoint.leg?.hasUnmappedPart || waypoint.arrivedAt !== null) return null;

  return (
    <Banner
      icon={Signpost}
      title="Part of this route is off our map"
      message="The dotted line only shows the direction. Tap the arrow for directions in your maps app."
    />
  );
}
