import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { LatLng, Region } from 'react-native-maps';
import { calculateDegreesPerPixel, type Camera, type Size } from '../camera/projection';

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Both platforms fit a region to the area inside `mapPadding`. */
export function toRegion(camera: Camera, visibleSize: Size): Region {
  const degreesPerPixel = calculateDegreesPerPixel(camera);
  return {
    ...toLatLng(camera.center),
    latitudeDelta: degreesPerPixel.lat * visibleSize.height,
    longitudeDelta: degreesPerPixel.lng * visibleSize.width,
  };
}
