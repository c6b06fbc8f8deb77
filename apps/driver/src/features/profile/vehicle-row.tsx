import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { NumberPlate } from '@campus-ride/ui/components/trips/number-plate';
import { CarIllustration } from '@campus-ride/ui/illustrations/car-illustration';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import type { ReactElement } from 'react';
import { useDriverState } from '../driver-state/use-driver-state';

const CAR_WIDTH = 64;

export function VehicleRow(): ReactElement {
  const { vehicle } = useDriverState();
  const { isNarrow } = useLayout();

  return (
    <ListRow
      leading={isNarrow ? undefined : <CarIllustration width={CAR_WIDTH} colorName={vehicle.color} />}
      title={formatVehicle(vehicle)}
      subtitle={formatCount(vehicle.seatCapacity, 'seat')}
      trailing={<NumberPlate plate={vehicle.plate} />}
    />
  );
}
