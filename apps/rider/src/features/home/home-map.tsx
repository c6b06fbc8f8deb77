import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { ConnectedMap } from '@campus-ride/client/map/connected-map';
import type { Stop } from '@campus-ride/domain/campuses/schemas';
import { calculateCentroid } from '@campus-ride/domain/geometry/calculate-centroid';
import { sortByDistance } from '@campus-ride/domain/geometry/sort-by-distance';
import { useEffect, type ReactElement } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useNearbyCars } from '../drivers/queries';
import { useCampusPosition } from '../trip-plan/use-campus-position';
import { StopListFallback } from './stop-list-fallback';

interface HomeMapProps {
  padding: EdgeInsets;
  /** Receives undefined while the count is unknown. */
  onCarCountChange: (carCount: number | undefined) => void;
}

/** The inner half of the stops. Fitting an outlying stop would shrink the rest of the campus to a few streets. */
function selectCentralStops(stops: readonly Stop[]): Stop[] {
  return sortByDistance(stops, calculateCentroid(stops)).slice(0, Math.ceil(stops.length / 2));
}

/** Holds the GPS position and the cars, so that their updates do not re-render the sheet. */
export function HomeMap({ padding, onCarCountChange }: HomeMapProps): ReactElement {
  const { stops } = useCampus();
  const { position, nearestStop } = useCampusPosition();
  const cars = useNearbyCars(position);
  const carCount = cars?.length;

  useEffect(() => onCarCountChange(carCount), [carCount, onCarCountChange]);

  return (
    <ConnectedMap
      padding={padding}
      cars={cars}
      userPosition={position}
      cameraPoints={position ? [position] : selectCentralStops(stops)}
      fallback={<StopListFallback carCount={carCount ?? 0} nearestStop={nearestStop} />}
    />
  );
}
