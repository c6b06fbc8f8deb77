import { hasErrorCode } from '@campus-ride/client/errors/classify-error';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import type { BookedRideAction } from '@campus-ride/domain/routines/schemas';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import type { ReactElement } from 'react';

/** The pickup times, in milliseconds, that a ROUTINE_RIDE_BOOKED error names. Empty for any other error. */
export function listBookedRideTimes(error: Error | null): number[] {
  if (!hasErrorCode(error, 'ROUTINE_RIDE_BOOKED')) return [];
  const { firstRideAtMs, lastRideAtMs } = error.details;
  return [...new Set([firstRideAtMs, lastRideAtMs])].filter((rideAtMs) => rideAtMs !== undefined);
}

interface BookedRideDialogProps {
  rideTimesMs: number[];
  change: 'Pause' | 'Save';
  onSelect: (action: BookedRideAction) => void;
  /** Abandons the change. */
  onClose: () => void;
}

export function BookedRideDialog({ rideTimesMs, change, onSelect, onClose }: BookedRideDialogProps): ReactElement {
  const now = useServerTime(MINUTE_MS);
  const times = rideTimesMs.map((rideAtMs) => formatDayAndTime(rideAtMs, now)).join(' and ');
  const [rides, verb, pronoun] = rideTimesMs.length === 1 ? ['ride', 'is', 'it'] : ['rides', 'are', 'them'];
  const reason = change === 'Save' ? `, and your change can’t apply to ${pronoun}` : '';

  return (
    <ModalSheet
      title={`Keep your booked ${rides}?`}
      message={`${times} ${verb} already booked${reason}. Cancelling is free.`}
      onClose={onClose}
      footer={
        <>
          <Button label={`${change} and keep the ${rides}`} onPress={() => onSelect('keep')} />
          <Button label={`${change} and cancel the ${rides}`} variant="secondary" onPress={() => onSelect('cancel')} />
        </>
      }
    />
  );
}
