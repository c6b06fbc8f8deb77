import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { findNearestStop } from '@campus-ride/domain/campuses/find-nearest-stop';
import { calculateCentroid } from '@campus-ride/domain/geometry/calculate-centroid';
import { calculateDistanceMeters, type Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { MapContentProps, MapPin } from '@campus-ride/ui/map/campus-map-props';
import { useState } from 'react';
import { useCampusPosition } from '../trip-plan/use-campus-position';

// A map reports a slightly different centre after each layout change, which must not count as a new pin.
const MIN_MOVE_METERS = 1;

interface PinPosition {
  position: Coordinates;
  /** The pin is where it starts for every rider, and nobody has chosen that position. */
  isAtDefault: boolean;
  mapProps: Pick<MapContentProps, 'cameraPoints' | 'cameraKey' | 'userPosition'>;
  pinProps: Omit<MapPin, 'isValid'>;
  /** Null when the rider is not at the campus. */
  moveToUser: (() => void) | null;
}

/** The pin starts at `initialPosition`, else at the rider, else at the most central stop. */
export function usePinPosition(initialPosition: Coordinates | null): PinPosition {
  const { stops } = useCampus();
  const userPosition = useCampusPosition().position;
  const [camera, setCamera] = useState({ target: initialPosition, key: 0 });
  const [movedPosition, setMovedPosition] = useState<Coordinates | null>(null);
  const [isMoving, setIsMoving] = useState(false);

  // Only the first GPS fix moves the pin.
  if (!camera.target && userPosition) setCamera({ ...camera, target: userPosition });

  const centroid = calculateCentroid(stops);
  const cameraTarget = camera.target ?? findNearestStop(stops, centroid) ?? centroid;
  const position = movedPosition ?? cameraTarget;

  function handleMoveEnd(nextPosition: Coordinates): void {
    setIsMoving(false);
    // Two moves can end before the next render, so `position` may be stale here.
    setMovedPosition((previous) =>
      calculateDistanceMeters(previous ?? cameraTarget, nextPosition) < MIN_MOVE_METERS ? previous : nextPosition,
    );
  }

  function moveToUser(): void {
    setCamera({ target: userPosition, key: camera.key + 1 });
    setMovedPosition(null);
  }

  return {
    position,
    isAtDefault: movedPosition === null && initialPosition === null,
    mapProps: { cameraPoints: [cameraTarget], cameraKey: camera.key, userPosition },
    pinProps: { isMoving, onMoveStart: () => setIsMoving(true), onMoveEnd: handleMoveEnd },
    moveToUser: userPosition && moveToUser,
  };
}
