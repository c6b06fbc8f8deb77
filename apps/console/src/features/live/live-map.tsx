import type { UrgentIncident } from '@campus-ride/domain/console/incidents';
import type { LiveState } from '@campus-ride/domain/console/live';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { CampusMap } from '../../map/campus-map';
import { CarMarker, IncidentMarker, WaypointMarker } from '../../map/markers';

export function LiveMap({ state, incidents }: { state: LiveState; incidents: UrgentIncident[] }): ReactElement {
  const navigate = useNavigate();
  const waitingBookings = state.activeBookings.filter(({ status }) => status !== 'onTrip');

  return (
    <CampusMap label="Map of cars and waiting riders" height={{ base: 400, sm: '100%' }} hasFrame={false}>
      {incidents.map(
        ({ id, title, lastPosition }) =>
          lastPosition && (
            <IncidentMarker
              key={id}
              position={lastPosition}
              title={title}
              onClick={() => void navigate(`/incidents/${id}`)}
            />
          ),
      )}
      {waitingBookings.map(({ id, pickup, passengerName, driver }) => (
        <WaypointMarker
          key={id}
          kind={driver ? 'pickup' : 'unmatchedPickup'}
          position={pickup}
          title={`${passengerName} at ${pickup.name}`}
          onClick={() => void navigate(`/rides/${id}`)}
        />
      ))}
      {state.cars.map(
        ({ driverId, driverName, plate, position, isOnline, occupiedSeatCount }) =>
          position && (
            <CarMarker
              key={driverId}
              position={position}
              headingDegrees={position.headingDegrees}
              occupiedSeatCount={occupiedSeatCount}
              isStale={!isOnline}
              title={`${driverName} · ${plate}`}
              onClick={() => void navigate(`/drivers/${driverId}`)}
            />
          ),
      )}
    </CampusMap>
  );
}
