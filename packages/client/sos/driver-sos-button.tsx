import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import type { ReactElement } from 'react';
import { useProfile } from '../profile/use-profile';
import { SosButton } from './sos-button';

export function DriverSosButton({ state }: { state: Pick<DriverState, 'vehicle' | 'position'> }): ReactElement {
  const { name } = useProfile();
  const { vehicle, position } = state;
  const car = { driverName: name, vehicle: formatVehicle(vehicle), plate: vehicle.plate };
  return <SosButton getSubject={() => ({ actorType: 'driver', bookingId: null, position, car, trip: null })} />;
}
