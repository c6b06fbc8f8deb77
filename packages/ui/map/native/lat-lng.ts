import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { LatLng, Region } from 'react-native-maps';
import { calculateDegreesPerPixel, type Camera, type Size } from '../camera/projection';

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Both platforms fit a region to the area inside `mapPadding`. */
export function convertToRegion(camera: Camera, visibleSize: Size): Region {
  const degreesPerPixel = calculateDegreesPerPixel(camera);
  return {
    ...convertToLatLng(camera.center),
    latitudeDelta: degreesPerPixel.lat * visibleSize.height,
    longitudeDelta: degreesPerPixel.lng * visibleSize.width,
  };
}
