import type { Campus, CampusMapData } from '@campus-ride/domain/campuses/schemas';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { WaypointKind } from '@campus-ride/domain/rides/schemas';
import type { ReactNode } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

export interface MapRoute {
  polyline: string;
  isDotted?: boolean;
}

export interface MapCar extends Coordinates {
  /** A car is animated between positions while its `markerId` is unchanged. */
  markerId: string;
  headingDegrees: number;
  /** The vehicle's registered colour. Without a known one, the standard taxi is drawn. */
  colorName?: string;
  /** The car is animated along this route, which is drawn from the car onwards. */
  route?: MapRoute;
  /** Fades the car and labels it, for example "Last seen 45 s ago". */
  staleLabel?: string | null;
}

export interface MapWaypoint extends Coordinates {
  kind: WaypointKind;
  /** The callout's text. A waypoint without a name has no callout. */
  name?: string;
  /** The callout's highlighted prefix, for example "3 min". */
  etaLabel?: string | null;
  /** Drawn inside the marker. */
  sequenceNumber?: number;
}

export interface MapPin {
  isValid: boolean;
  isMoving: boolean;
  onMoveStart: () => void;
  /** Receives the position under the pin once the map has stopped. */
  onMoveEnd: (position: Coordinates) => void;
}

/** What a screen draws on the map. No prop needs a stable identity. */
export interface MapContentProps {
  /** The part of the map that the sheet and the top controls cover. */
  padding: EdgeInsets;
  /** Defaults to the waypoints, the routes and each car that has a route; without those, to the central stops. */
  cameraPoints?: readonly Coordinates[];
  /** The camera stops following `cameraPoints` when the user moves the map, and resumes when this key changes. */
  cameraKey?: string | number;
  cars?: readonly MapCar[];
  waypoints?: readonly MapWaypoint[];
  routes?: readonly MapRoute[];
  userPosition?: Coordinates | null;
  /** The centre of the rings that show a search for a driver. */
  pulsePosition?: Coordinates | null;
  /** Fixes a pin at the centre of the visible area and dims everything outside the boundary. */
  pin?: MapPin;
  /** Shown when there is no map. Defaults to a list of the waypoints with their ETAs. */
  fallback?: ReactNode;
}

export interface CampusMapProps extends MapContentProps {
  /** Whether another screen or tab is in front of the map's. */
  isCovered: boolean;
  campus: Pick<Campus, 'boundary' | 'stops'>;
  /** Undefined while loading. */
  mapData: CampusMapData | undefined;
  /** Called when the map cannot be drawn. */
  onError: (error: unknown) => void;
}
