import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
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

function selectCameraPoints(props: CampusMapProps): readonly Coordinates[] {
  const { cameraPoints, waypoints = [], campus } = props;
  const points = cameraPoints ?? [...waypoints, ...listRoutePaths(props).flat()];
  return points.length > 0 ? points : campus.stops;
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
