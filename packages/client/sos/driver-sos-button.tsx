import type { DriverState, DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import type { ReactElement } from 'react';
import { useProfile } from '../profile/use-profile';
import type { SosSubject } from './raise-sos';
import { SosButton } from './sos-button';

/** A rider is in the car once their pickup has left the plan. */
function listCarriedRiderNames(waypoints: DriverWaypoint[]): string[] {
  const waitingBookingIds = waypoints.filter(({ kind }) => kind === 'pickup').map(({ bookingId }) => bookingId);
  return waypoints
    .filter(({ bookingId }) => !waitingBookingIds.includes(bookingId))
    .map(({ passengerName }) => passengerName);
}

interface DriverSosButtonProps {
  state: Pick<DriverState, 'vehicle' | 'position' | 'waypoints'>;
  /** `state.position` dates from the last change of state, so the device's latest reading is preferred. */
  findLatestPosition: () => SosSubject['position'];
}

export function DriverSosButton({ state, findLatestPosition }: DriverSosButtonProps): ReactElement {
  const { name } = useProfile();
  const { vehicle, position, waypoints } = state;

  function getSubject(): SosSubject {
    const car = { driverName: name, vehicle: formatVehicle(vehicle), plate: vehicle.plate };
    return {
      actorType: 'driver',
      bookingId: null,
      position: findLatestPosition() ?? position,
      car,
      trip: null,
      riderNames: listCarriedRiderNames(waypoints),
    };
  }

  return <SosButton getSubject={getSubject} />;
}
