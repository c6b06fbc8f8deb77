import { findPaintColor } from '@campus-ride/domain/drivers/find-paint-color';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import { calculateRouteProgress } from '@campus-ride/domain/rides/route-progress';
import { useMemo, useState, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MapCar } from '../campus-map-props';
import type { MapPrimitives, RouteLineProps } from '../platform-map-props';
import { formatGridCell, hasChangedGridCell } from './grid-cell';
import { calculateRouteHeading } from './plan-car-motion';
import { useCarMotion, type CarMotion } from './use-car-motion';

const STALE_OPACITY = 0.6;

interface MovingCarProps {
  car: MapCar;
  primitives: MapPrimitives;
}

export function MovingCar({ car, primitives }: MovingCarProps): ReactElement {
  const polyline = car.route?.polyline ?? '';
  const path = useMemo(() => decodePolyline(polyline), [polyline]);
  const motion = useCarMotion({ ...car, headingDegrees: calculateRouteHeading(car, path) }, path);
  const [initialPosition] = useState<Coordinates>(car);

  return (
    <>
      {path.length > 1 && (
        <RemainingRoute car={car} motion={motion} path={path} isDotted={car.route?.isDotted} primitives={primitives} />
      )}
      <primitives.CarMarker
        initialPosition={initialPosition}
        motion={motion}
        opacity={car.staleLabel ? STALE_OPACITY : 1}
        paintColor={findPaintColor(car.colorName ?? '')}
      />
    </>
  );
}

type RemainingRouteProps = MovingCarProps & RouteLineProps & { motion: CarMotion };

function RemainingRoute({ car, motion: { lat, lng }, path, isDotted, primitives }: RemainingRouteProps): ReactElement {
  const [drawnPosition, setDrawnPosition] = useState<Coordinates>(car);
  const remainingPath = useMemo(() => calculateRouteProgress(path, drawnPosition).remainingPath, [path, drawnPosition]);
  const drawnGridCell = formatGridCell(drawnPosition.lat, drawnPosition.lng);

  useAnimatedReaction(
    () => formatGridCell(lat.get(), lng.get()),
    (gridCell, previousGridCell) => {
      const hasMoved = hasChangedGridCell(gridCell, previousGridCell, drawnGridCell);
      if (hasMoved) scheduleOnRN(setDrawnPosition, { lat: lat.get(), lng: lng.get() });
    },
  );

  return <primitives.RouteLine path={remainingPath} isDotted={isDotted} />;
}
