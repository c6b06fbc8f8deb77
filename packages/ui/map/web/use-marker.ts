import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { Marker } from 'maplibre-gl';
import { useLayoutEffect, useState } from 'react';
import { useMap } from './map-context';

function createMarker(zIndex: number): Marker {
  const element = document.createElement('div');
  element.ariaHidden = 'true';
  Object.assign(element.style, { zIndex, pointerEvents: 'none' });
  return new Marker({ element, subpixelPositioning: true });
}

/** An empty marker that is centred on `position`. Render into `getElement()` with a portal. */
export function useMarker({ lat, lng }: Coordinates, zIndex: number): Marker {
  const map = useMap();
  const [marker] = useState(() => createMarker(zIndex));

  useLayoutEffect(() => {
    marker.setLngLat({ lat, lng });
  }, [marker, lat, lng]);

  useLayoutEffect(() => {
    marker.addTo(map);
    return (): void => void marker.remove();
  }, [marker, map]);

  return marker;
}
