import { ConnectedMap } from '@campus-ride/client/map/connected-map';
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

/** Holds the GPS position and the cars, so that their updates do not re-render the sheet. */
export function HomeMap({ padding, onCarCountChange }: HomeMapProps): ReactElement {
  const { position, nearestStop } = useCampusPosition();
  const cars = useNearbyCars(position);
  const carCount = cars?.length;

  useEffect(() => onCarCountChange(carCount), [carCount, onCarCountChange]);

  return (
    <ConnectedMap
      padding={padding}
      cars={cars}
      userPosition={position}
      cameraPoints={position ? [position] : []}
      fallback={<StopListFallback carCount={carCount ?? 0} nearestStop={nearestStop} />}
    />
  );
}
