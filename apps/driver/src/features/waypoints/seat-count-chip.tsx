import { Chip } from '@campus-ride/ui/components/chip';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDriverState } from '../driver-state/use-driver-state';

/** Below this width, multiplied by the font scale, the full label does not fit beside the other map controls. */
const MIN_FULL_LABEL_WINDOW_WIDTH = 350;

export function SeatCountChip(): ReactElement {
  const { occupiedSeatCount, vehicle } = useDriverState();
  const { width, fontScale } = useWindowDimensions();
  const label =
    width < MIN_FULL_LABEL_WINDOW_WIDTH * fontScale
      ? `${occupiedSeatCount}/${vehicle.seatCapacity}`
      : `${occupiedSeatCount} of ${vehicle.seatCapacity} seats`;

  return <Chip variant="floating" icon={Users} label={label} />;
}
