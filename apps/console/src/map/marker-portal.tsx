import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { useMarker } from '@campus-ride/ui/map/web/use-marker';
import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';

export interface MapMarkerProps {
  position: Coordinates;
  zIndex?: number;
  children: ReactNode;
}

export function MarkerPortal({ position, zIndex = 1, children }: MapMarkerProps): ReactElement {
  return createPortal(children, useMarker(position, zIndex).getElement());
}
