import { Chip } from '@campus-ride/ui/components/buttons/chip';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useDriverState } from '../driver-state/use-driver-state';

export function SeatCountChip(): ReactElement {
  const { occupiedSeatCount, vehicle } = useDriverState();
  const label = useLayout().isNarrow
    ? `${occupiedSeatCount}/${vehicle.seatCapacity}`
    : `${occupiedSeatCount} of ${vehicle.seatCapacity} seats`;

  return <Chip variant="floating" icon={Users} label={label} />;
}
