import { Chip } from '@campus-ride/ui/components/chip';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useDriverState } from '../driver-state/use-driver-state';

export function SeatCountChip(): ReactElement {
  const { occupiedSeatCount, vehicle } = useDriverState();
  return <Chip variant="floating" icon={Users} label={`${occupiedSeatCount} of ${vehicle.seatCapacity} seats`} />;
}
