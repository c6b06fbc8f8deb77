import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import { calculateRouteProgress } from '@campus-ride/domain/rides/route-progress';
import { useMemo, useState, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MapCar } from '../campus-map-props';
import type { MapPrimitives, RouteLineProps } from '../platform-map-props';
import { calculateRouteHeading } from './plan-car-motion';
import { useCarMotion, type CarMotion } from './use-car-motion';

const STALE_OPACITY = 0.6;

// About 11 m. The car's image covers that much of its route, so the route need not be redrawn on every frame.
const TRIM_STEP_DEGREES = 0.0001;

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
      />
    </>
  );
}

function formatGridCell(lat: number, lng: number): string {
  'worklet';
  return `${Math.round(lat / TRIM_STEP_DEGREES)},${Math.round(lng / TRIM_STEP_DEGREES)}`;
}

type RemainingRouteProps = MovingCarProps & RouteLineProps & { motion: CarMotion };

function RemainingRoute({ car, motion: { lat, lng }, path, isDotted, primitives }: RemainingRouteProps): ReactElement {
  const [drawnPosition, setDrawnPosition] = useState<Coordinates>(car);
  const remainingPath = useMemo(() => calculateRouteProgress(path, drawnPosition).remainingPath, [path, drawnPosition]);
  const drawnGridCell = formatGridCell(drawnPosition.lat, drawnPosition.lng);

  useAnimatedReaction(
    () => formatGridCell(lat.get(), lng.get()),
    (gridCell, previousGridCell) => {
      // The car can move before the first reaction, which has no `previousGridCell`.
      const hasMoved = gridCell !== (previousGridCell ?? drawnGridCell);
      if (hasMoved) scheduleOnRN(setDrawnPosition, { lat: lat.get(), lng: lng.get() });
    },
  );

  return <primitives.RouteLine path={remainingPath} isDotted={isDotted} />;
}
