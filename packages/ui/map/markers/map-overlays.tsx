import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import { Fragment, useMemo, type ComponentProps, type ReactElement } from 'react';
import { hasRoomForCallouts } from '../camera/fit-camera';
import { projectPath, projectPosition } from '../camera/projection';
import type { MapRoute } from '../campus-map-props';
import { listRoutePaths } from '../list-route-paths';
import type { MapPrimitives, PlatformMapProps } from '../platform-map-props';
import { calculateCalloutAnchor } from './calculate-callout-anchor';
import { Callout } from './callout';
import { listWalkingRoutes } from './list-walking-routes';
import { MARKER_Z_INDEXES } from './marker-z-indexes';
import { MovingCar } from './moving-car';
import { UserLocationSymbol } from './user-location-symbol';
import { WaypointMarkerSymbol } from './waypoint-marker-symbol';

/** Everything that is drawn above the campus: routes, cars, waypoints and their callouts. */
export function MapOverlays(props: PlatformMapProps & { primitives: MapPrimitives }): ReactElement {
  const {
    primitives,
    camera,
    visibleSize,
    routes = [],
    cars = [],
    waypoints = [],
    userPosition,
    pulsePosition,
  } = props;
  const { ViewMarker, SearchPulse } = primitives;
  const markerPositions = userPosition ? [...waypoints, userPosition] : waypoints;
  const obstaclePaths = [...markerPositions.map((position) => [position]), ...listRoutePaths(props)].map((path) =>
    projectPath(camera, path),
  );

  function renderCallout(position: Coordinates, calloutProps: ComponentProps<typeof Callout>): ReactElement | null {
    if (!hasRoomForCallouts(visibleSize)) return null;

    const anchor = calculateCalloutAnchor(projectPosition(camera, position), obstaclePaths, visibleSize.width);
    return (
      <ViewMarker
        position={position}
        anchor={anchor}
        zIndex={MARKER_Z_INDEXES.callout}
        contentKey={JSON.stringify(calloutProps)}
      >
        <Callout {...calloutProps} />
      </ViewMarker>
    );
  }

  return (
    <>
      {[...routes, ...listWalkingRoutes(props)].map((route, index) => (
        <FixedRoute key={index} route={route} primitives={primitives} />
      ))}
      {pulsePosition && <SearchPulse position={pulsePosition} />}
      {userPosition && (
        <ViewMarker position={userPosition} zIndex={MARKER_Z_INDEXES.user}>
          <UserLocationSymbol />
        </ViewMarker>
      )}
      {waypoints.map(({ kind, sequenceNumber, name, etaLabel, ...position }, index) => (
        <Fragment key={index}>
          <ViewMarker position={position} zIndex={MARKER_Z_INDEXES.waypoint} contentKey={[kind, sequenceNumber].join()}>
            <WaypointMarkerSymbol kind={kind} sequenceNumber={sequenceNumber} />
          </ViewMarker>
          {name ? renderCallout(position, { text: name, prefix: etaLabel }) : null}
        </Fragment>
      ))}
      {cars.map((car) => (
        <Fragment key={car.markerId}>
          <MovingCar car={car} primitives={primitives} />
          {car.staleLabel ? renderCallout(car, { text: car.staleLabel, isWarning: true }) : null}
        </Fragment>
      ))}
    </>
  );
}

function FixedRoute({ route, primitives }: { route: MapRoute; primitives: MapPrimitives }): ReactElement | null {
  const path = useMemo(() => decodePolyline(route.polyline), [route.polyline]);
  return path.length > 1 ? <primitives.RouteLine path={path} isDotted={route.isDotted} /> : null;
}
