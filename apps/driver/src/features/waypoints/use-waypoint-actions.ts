import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { getRoadPoint } from '@campus-ride/domain/dispatch/get-road-point';
import { getWaypointProximity, type WaypointProximity } from '@campus-ride/domain/drivers/action-report';
import { formatDistance } from '@campus-ride/domain/fares/format-distance';
import { calculateDistanceMeters } from '@campus-ride/domain/geometry/coordinates';
import { useDriverRuntime } from '../../runtime/driver-runtime';

interface WaypointDistance {
  proximity: WaypointProximity;
  /** For example `You’re 1.7 km from Unity Hall.` */
  distanceText: string;
}

interface WaypointActions {
  measureDistance: () => WaypointDistance;
  enqueueArrival: () => void;
  enqueueDropOff: (options: { isRequestedByRider: boolean }) => void;
}

/** Each function reads the time and the car's position when it is called. */
export function useWaypointActions(waypoint: DriverWaypoint): WaypointActions {
  const { serverClock } = useAppRuntime();
  const { actionQueue, positionReporter } = useDriverRuntime();
  const { bookingId, location } = waypoint;

  return {
    measureDistance(): WaypointDistance {
      const position = positionReporter.findCurrentPosition();
      const roadPoint = getRoadPoint(waypoint);
      const proximity = getWaypointProximity(position, roadPoint);
      if (!position || proximity === 'unknown') return { proximity, distanceText: 'We can’t see where you are.' };
      if (proximity === 'near') return { proximity, distanceText: `You’re at ${location.name}.` };

      const distance = formatDistance(calculateDistanceMeters(position, roadPoint));
      return { proximity, distanceText: `You’re ${distance} from ${location.name}.` };
    },
    enqueueArrival(): void {
      const position = positionReporter.findCurrentPosition();
      actionQueue.enqueueAction({ type: 'arrive', bookingId, position, arrivedAt: serverClock.now().toISOString() });
    },
    enqueueDropOff({ isRequestedByRider }): void {
      const position = positionReporter.findCurrentPosition();
      const performedAt = serverClock.now().toISOString();
      actionQueue.enqueueAction({ type: 'dropOff', bookingId, position, performedAt, isRequestedByRider });
    },
  };
}
