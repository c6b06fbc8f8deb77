import { ConnectedMap } from '@campus-ride/client/map/connected-map';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { MapContentProps } from '@campus-ride/ui/map/campus-map-props';
import { useEffect, type ReactElement } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useNearbyCars } from '../drivers/queries';
import { formatWalkTime } from '../stops/format-walk-time';
import { useCampusPosition } from '../trip-plan/use-campus-position';
import { StopListFallback } from './stop-list-fallback';

interface HomeMapProps {
  padding: EdgeInsets;
  activeBooking: Booking | undefined;
  /** Receives undefined while the count is unknown. */
  onCarCountChange: (carCount: number | undefined) => void;
}

/** Holds the GPS position and the cars, so that their updates do not re-render the sheet. */
export function HomeMap({ padding, activeBooking, onCarCountChange }: HomeMapProps): ReactElement {
  const { position, nearestStop } = useCampusPosition();
  const cars = useNearbyCars(position);
  const carCount = cars?.length;

  useEffect(() => onCarCountChange(carCount), [carCount, onCarCountChange]);

  function selectContent(): Omit<MapContentProps, 'padding'> {
    if (activeBooking) {
      const { pickup, dropOff, routePolyline } = activeBooking;
      return {
        waypoints: [
          { ...pickup, kind: 'pickup' },
          { ...dropOff, kind: 'dropOff' },
        ],
        routes: [{ polyline: routePolyline }],
      };
    }
    if (!position) return {};
    return {
      waypoints: [{ ...nearestStop, kind: 'pickup', etaLabel: formatWalkTime(position, nearestStop) }],
      cameraPoints: [position],
    };
  }

  return (
    <ConnectedMap
      {...selectContent()}
      padding={padding}
      cars={cars}
      userPosition={position}
      fallback={<StopListFallback carCount={carCount ?? 0} nearestStop={nearestStop} />}
    />
  );
}
