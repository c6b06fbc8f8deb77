import { listBoundaryRings } from '@campus-ride/domain/campuses/list-boundary-rings';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { parseCoordinates } from '@campus-ride/domain/geometry/parse-coordinates';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import { lazy, Suspense, useMemo, type ReactElement } from 'react';
import { CampusMap } from '../../map/campus-map';
import { MapLine } from '../../map/map-line';
import { WaypointMarker } from '../../map/markers';
import { useCampus } from '../../session/session-context';
import type { BookingForm } from './booking-form';

// A static import would put MapLibre in the main bundle.
const RouteCamera = lazy(async () => ({ default: (await import('../../map/route-camera')).RouteCamera }));

/** About a metre. */
const COORDINATE_DECIMAL_COUNT = 5;

export function BookingMap({ form, routePolyline = '' }: { form: BookingForm; routePolyline?: string }): ReactElement {
  const { stops, boundary } = useCampus();
  const { pickupKind, pickupStopId, pickupCoordinates, dropOffStopId } = form.values;
  const isOffCampus = pickupKind === 'offCampus';
  const pickup = isOffCampus ? parseCoordinates(pickupCoordinates) : stops.find(({ id }) => id === pickupStopId);
  const dropOff = stops.find(({ id }) => id === dropOffStopId);
  const routePath = useMemo(() => decodePolyline(routePolyline), [routePolyline]);
  const boundaryRings = useMemo(() => listBoundaryRings(boundary), [boundary]);

  function setPickupPoint({ lat, lng }: Coordinates): void {
    form.setFieldValue(
      'pickupCoordinates',
      `${lat.toFixed(COORDINATE_DECIMAL_COUNT)}, ${lng.toFixed(COORDINATE_DECIMAL_COUNT)}`,
    );
  }

  return (
    <CampusMap
      label="Map of the trip"
      height={{ base: 320, lg: '100%' }}
      onClick={isOffCampus ? setPickupPoint : undefined}
    >
      {isOffCampus &&
        boundaryRings.map((ring, index) => <MapLine key={index} path={ring} color="mapLabel" width={1} />)}
      {routePath.length > 0 && <MapLine path={routePath} />}
      {pickup && <WaypointMarker kind="pickup" position={pickup} title="Pickup" />}
      {dropOff && <WaypointMarker kind="dropOff" position={dropOff} title={dropOff.name} />}
      <Suspense>
        <RouteCamera path={routePath} />
      </Suspense>
    </CampusMap>
  );
}
