import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { useMarker } from '@campus-ride/ui/map/web/use-marker';
import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';

interface MapMarkerProps {
  position: Coordinates;
  zIndex?: number;
  children: ReactNode;
}

/** Centres `children` on `position`. Screen readers and the keyboard skip it, so the page must also list what it marks. */
export function MapMarker({ position, zIndex = 1, children }: MapMarkerProps): ReactElement {
  return createPortal(children, useMarker(position, zIndex).getElement());
}
