import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { ComponentType, ReactNode } from 'react';
import type { Camera, ScreenPoint, Size } from './camera/projection';
import type { CampusMapProps } from './campus-map-props';
import type { CarMotion } from './markers/use-car-motion';

export interface PlatformMapProps extends CampusMapProps {
  camera: Camera;
  /** While true, the map moves to `camera` whenever it changes. */
  isFollowing: boolean;
  /** The size of the area inside `padding`. */
  visibleSize: Size;
  onGesture: () => void;
}

export interface ViewMarkerProps {
  position: Coordinates;
  /** The point of the view that lies on `position`, as fractions of its size. Defaults to its centre. */
  anchor?: ScreenPoint;
  zIndex: number;
  /** Must change when the appearance of `children` does: Android draws them once, into a bitmap. */
  contentKey?: string;
  children: ReactNode;
}

export interface CarMarkerProps {
  initialPosition: Coordinates;
  motion: CarMotion;
  opacity: number;
  paintColor: string | undefined;
}

export interface RouteLineProps {
  path: readonly Coordinates[];
  isDotted?: boolean;
}

/** What each map library implements so that `MapOverlays` draws the same things on all platforms. */
export interface MapPrimitives {
  ViewMarker: ComponentType<ViewMarkerProps>;
  CarMarker: ComponentType<CarMarkerProps>;
  RouteLine: ComponentType<RouteLineProps>;
  SearchPulse: ComponentType<{ position: Coordinates }>;
}
