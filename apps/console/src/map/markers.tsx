import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import carImageUrl from '@campus-ride/ui/map/markers/car-image.png';
import type { ReactElement } from 'react';
import { MapMarker } from './map-marker';
import classes from './markers.module.css';

const Z_INDEXES = { incident: 1, waypoint: 2, car: 3 };

interface MarkerProps {
  position: Coordinates;
  /** Shown on hover. */
  title: string;
  onClick?: () => void;
}

interface CarMarkerProps extends MarkerProps {
  headingDegrees: number;
  occupiedSeatCount?: number;
  isStale?: boolean;
}

export function CarMarker({
  position,
  title,
  headingDegrees,
  occupiedSeatCount = 0,
  isStale,
  onClick,
}: CarMarkerProps): ReactElement {
  return (
    <MapMarker position={position} zIndex={Z_INDEXES.car}>
      <div className={classes.car} title={title} data-stale={isStale || undefined} onClick={onClick}>
        <img src={carImageUrl} alt="" style={{ rotate: `${headingDegrees}deg` }} />
        {occupiedSeatCount > 0 && <span>{occupiedSeatCount}</span>}
      </div>
    </MapMarker>
  );
}

export function WaypointMarker({
  position,
  title,
  kind,
  onClick,
}: MarkerProps & { kind: 'pickup' | 'dropOff' | 'unmatchedPickup' }): ReactElement {
  return (
    <MapMarker position={position} zIndex={Z_INDEXES.waypoint}>
      <div className={classes.waypoint} title={title} data-kind={kind} onClick={onClick} />
    </MapMarker>
  );
}

export function IncidentMarker({ position, title, onClick }: MarkerProps): ReactElement {
  return (
    <MapMarker position={position} zIndex={Z_INDEXES.incident}>
      <div className={classes.incident} title={title} onClick={onClick} />
    </MapMarker>
  );
}
