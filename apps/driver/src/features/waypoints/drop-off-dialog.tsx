import { ConfirmDialog } from '@campus-ride/ui/layout/confirm-dialog';
import { useState, type ReactElement } from 'react';
import { useWaypointActions } from './use-waypoint-actions';
import type { WaypointDialogProps } from './waypoint-dialog-context';

/** Confirms a drop-off that is away from its destination, or ahead of its turn. */
export function DropOffDialog({ waypoint, onClose }: WaypointDialogProps): ReactElement {
  const { measureDistance, enqueueDropOff } = useWaypointActions(waypoint);
  // Measured once, so that the question does not change while the driver answers it.
  const [{ proximity, distanceText }] = useState(measureDistance);
  const isEarly = proximity !== 'near';
  const { passengerName } = waypoint;
  const consequence = `The fare stays the same. We’ll record an early drop-off and ask ${passengerName} if everything is OK.`;

  function confirmDropOff(): void {
    enqueueDropOff({ isRequestedByRider: isEarly });
    onClose();
  }

  return (
    <ConfirmDialog
      title={isEarly ? `Did ${passengerName} ask to get out here?` : `Drop off ${passengerName} here?`}
      message={isEarly ? `${distanceText} ${consequence}` : distanceText}
      confirmLabel={isEarly ? `Yes, ${passengerName} asked` : 'Yes, drop off'}
      cancelLabel="Keep driving"
      isDestructive={false}
      onConfirm={confirmDropOff}
      onCancel={onClose}
    />
  );
}
