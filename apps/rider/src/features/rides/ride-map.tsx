import { useDevicePosition } from '@campus-ride/client/device/use-device-position';
import { ConnectedMap } from '@campus-ride/client/map/connected-map';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { RideView } from '@campus-ride/domain/rides/schemas';
import { formatEta } from '@campus-ride/domain/time/format-eta';
import type { MapContentProps, MapWaypoint } from '@campus-ride/ui/map/campus-map-props';
import type { ReactElement } from 'react';
import { getBookingPhase } from '../bookings/booking-phase';
import { useNearbyCars } from '../drivers/queries';
import { useRideSelector } from './queries';
import { useIsEtaCurrent } from './use-is-eta-current';
import { useStalePositionLabel } from './use-stale-position-label';

type MapContent = Omit<MapContentProps, 'padding'>;

interface RideMapProps extends Pick<MapContentProps, 'padding'> {
  booking: Booking;
}

export function RideMap({ booking, padding }: RideMapProps): ReactElement {
  const phase = getBookingPhase(booking);
  const ride = useRideSelector(booking, (rideView) => rideView);
  const staleLabel = useStalePositionLabel(ride?.position.reportedAt);
  const isEtaCurrent = useIsEtaCurrent(booking);
  const nearbyCars = useNearbyCars(booking.pickup, { isEnabled: phase === 'matching' });
  const devicePosition = useDevicePosition();
  const isWalkingToPickup = phase !== 'onTrip' && booking.guest === null;

  function selectContent(): MapContent {
    const pickup: MapWaypoint = { ...booking.pickup, kind: 'pickup' };
    if (phase === 'matching') return { waypoints: [pickup], pulsePosition: pickup, cars: nearbyCars };
    if (ride) return buildTrackingContent(booking, isEtaCurrent ? ride : { ...ride, etaSeconds: null }, staleLabel);
    return {
      waypoints: [pickup, { ...booking.dropOff, kind: 'dropOff' }],
      routes: [{ polyline: booking.routePolyline }],
    };
  }

  return (
    <ConnectedMap
      {...selectContent()}
      padding={padding}
      cameraKey={phase}
      userPosition={isWalkingToPickup ? devicePosition : null}
    />
  );
}

function buildTrackingContent(booking: Booking, ride: RideView, staleLabel: string | null): MapContent {
  const phase = getBookingPhase(booking);
  const kind = phase === 'onTrip' ? 'dropOff' : 'pickup';
  const etaLabel = phase !== 'driverArrived' && ride.etaSeconds !== null ? formatEta(ride.etaSeconds) : null;

  return {
    waypoints: [{ ...booking[kind], kind, etaLabel }],
    cars: [
      {
        ...ride.position,
        markerId: ride.id,
        colorName: booking.driver?.vehicle.color,
        route: { polyline: ride.routePolyline },
        staleLabel,
      },
    ],
  };
}
