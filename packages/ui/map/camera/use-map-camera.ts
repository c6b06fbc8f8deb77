import type { Stop } from '@campus-ride/domain/campuses/schemas';
import { calculateCentroid } from '@campus-ride/domain/geometry/calculate-centroid';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { sortByDistance } from '@campus-ride/domain/geometry/sort-by-distance';
import { useMemo, useState } from 'react';
import type { CampusMapProps } from '../campus-map-props';
import { listRoutePaths } from '../list-route-paths';
import { fitCamera } from './fit-camera';
import type { Camera, Size } from './projection';

const DEFAULT_ZOOM = 14.8;
const PIN_ZOOM = 15.6;

interface MapCamera {
  /** The same object until the framing changes. */
  camera: Camera;
  /** False once the user has moved the map. */
  isFollowing: boolean;
  stopFollowing: () => void;
  resumeFollowing: () => void;
}

/** The inner half of the stops. Fitting an outlying stop would shrink the rest of the campus to a few streets. */
function selectCentralStops(stops: readonly Stop[]): Stop[] {
  return sortByDistance(stops, calculateCentroid(stops)).slice(0, Math.ceil(stops.length / 2));
}

function selectCameraPoints(props: CampusMapProps): readonly Coordinates[] {
  const { cameraPoints, waypoints = [], campus } = props;
  const points = cameraPoints ?? [...waypoints, ...listRoutePaths(props).flat()];
  return points.length > 0 ? points : selectCentralStops(campus.stops);
}

export function useMapCamera(props: CampusMapProps, visibleSize: Size): MapCamera {
  const { cameraKey = '', pin } = props;
  const [cameraKeyAtGesture, setCameraKeyAtGesture] = useState<string | number | null>(null);

  const { center, zoom } = fitCamera(selectCameraPoints(props), visibleSize, pin ? PIN_ZOOM : DEFAULT_ZOOM);
  const { lat, lng } = center;
  const camera = useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);

  return {
    camera,
    isFollowing: cameraKeyAtGesture !== cameraKey,
    stopFollowing: () => setCameraKeyAtGesture(cameraKey),
    resumeFollowing: () => setCameraKeyAtGesture(null),
  };
}
