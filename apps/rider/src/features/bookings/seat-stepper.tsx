import { MAX_SEAT_COUNT } from '@campus-ride/domain/fares/schemas';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { Stepper } from '@campus-ride/ui/components/inputs/stepper';
import type { ReactElement } from 'react';

interface SeatStepperProps {
  seatCount: number;
  onChange: (seatCount: number) => void;
}

export function SeatStepper({ seatCount, onChange }: SeatStepperProps): ReactElement {
  return (
    <Stepper
      label={formatCount(seatCount, 'seat')}
      value={seatCount}
      min={1}
      max={MAX_SEAT_COUNT}
      decrementLabel="Remove a seat"
      incrementLabel="Add a seat"
      onChange={onChange}
    />
  );
}
