import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import type { RouteLeg } from '@campus-ride/domain/dispatch/driver-state';
import { MOVING_REPORT_INTERVAL_MS } from '@campus-ride/domain/drivers/schemas';
import { calculatePathLengthMeters } from '@campus-ride/domain/geometry/calculate-path-length';
import { calculateDistanceMeters, type Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import { calculateRouteProgress } from '@campus-ride/domain/rides/route-progress';
import { useEffect } from 'react';
import { refetchDriverState } from '../../runtime/driver-state-cache';
import { useDriverState } from '../driver-state/use-driver-state';
import { useCarPosition } from './use-car-position';

/** A car parked away from the road is off its route too, but needs no new one. */
const MIN_REROUTE_MOVEMENT_METERS = 30;

interface LegProgress {
  remainingPath: Coordinates[];
  etaSeconds: number;
  isOffRoute: boolean;
}

function measureProgress(leg: RouteLeg, carPosition: Coordinates): LegProgress {
  const { remainingPath, isOffRoute } = calculateRouteProgress(decodePolyline(leg.polyline), carPosition);
  const remainingFraction = calculatePathLengthMeters(remainingPath) / Math.max(1, leg.distanceMeters);
  return { remainingPath, etaSeconds: leg.durationSeconds * remainingFraction, isOffRoute };
}

/** Follows the car along `leg`, and requests a new route when the car leaves it, or while part of it is unmapped. */
export function useLegProgress(leg: RouteLeg | null): LegProgress | null {
  const runtime = useAppRuntime();
  const legOrigin = useDriverState().position;
  const carPosition = useCarPosition();

  const progress = leg && carPosition && measureProgress(leg, carPosition);
  const movementMeters = legOrigin && carPosition ? calculateDistanceMeters(legOrigin, carPosition) : 0;
  const isRouteStale = progress?.isOffRoute === true || leg?.hasUnmappedPart === true;
  const needsNewRoute = isRouteStale && movementMeters > MIN_REROUTE_MOVEMENT_METERS;

  useEffect(() => {
    if (!needsNewRoute) return undefined;
    // The server routes from the last reported position, so a refetch helps only after the next report.
    const intervalId = setInterval(() => refetchDriverState(runtime), MOVING_REPORT_INTERVAL_MS);
    return (): void => clearInterval(intervalId);
  }, [needsNewRoute, runtime]);

  return progress;
}
