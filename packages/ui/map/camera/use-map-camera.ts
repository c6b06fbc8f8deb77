import type { Stop } from '@campus-ride/domain/campuses/schemas';
import { calculateCentroid } from '@campus-ride/domain/geometry/calculate-centroid';
import { sortByDistance } from '@campus-ride/domain/geometry/sort-by-distance';
import { useMemo, useState } from 'react';
import type { CampusMapProps } from '../campus-map-props';
import { listRoutePaths } from '../list-route-paths';
import { fitCamera } from './fit-camera';
import type { Camera, Size } from './projection';

const DEFAULT_ZOOM = 14.8;
const PIN_ZOOM = 15.6;
// Below this zoom, the markers of cars on different streets overlap.
const MIN_OVERVIEW_ZOOM = 13.6;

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

function calculateCamera(props: CampusMapProps, visibleSize: Size): Camera {
  const { cameraPoints, waypoints = [], campus, pin } = props;
  const points = cameraPoints ?? [...waypoints, ...listRoutePaths(props).flat()];
  const singlePointZoom = pin ? PIN_ZOOM : DEFAULT_ZOOM;
  if (points.length > 0) return fitCamera(points, visibleSize, singlePointZoom);

  const { center, zoom } = fitCamera(selectCentralStops(campus.stops), visibleSize, singlePointZoom);
  return { center, zoom: Math.max(zoom, MIN_OVERVIEW_ZOOM) };
}

export function useMapCamera(props: CampusMapProps, visibleSize: Size): MapCamera {
  const { cameraKey = '' } = props;
  const [cameraKeyAtGesture, setCameraKeyAtGesture] = useState<string | number | null>(null);

  const { center, zoom } = calculateCamera(props, visibleSize);
  const { lat, lng } = center;
  const camera = useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);

  return {
    camera,
    isFollowing: cameraKeyAtGesture !== cameraKey,
    stopFollowing: () => setCameraKeyAtGesture(cameraKey),
    resumeFollowing: () => setCameraKeyAtGesture(null),
  };
}
