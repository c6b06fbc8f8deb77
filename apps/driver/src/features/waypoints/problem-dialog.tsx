import { MutationDialog } from '@campus-ride/client/forms/mutation-dialog';
import type { ReactElement } from 'react';
import { useRideProblemMutation, type RideProblem } from './queries';
import type { WaypointDialogProps } from './waypoint-dialog-context';

interface ProblemDialogProps extends WaypointDialogProps {
  problem: RideProblem;
}

function getDialogText(
  problem: RideProblem,
  passengerName: string,
): Record<'title' | 'message' | 'confirmLabel' | 'cancelLabel', string> {
  switch (problem) {
    case 'cancelPickup':
      return {
        title: `Cancel ${passengerName}’s pickup?`,
        message: 'We’ll look for another driver for them.',
        confirmLabel: 'Yes, cancel pickup',
        cancelLabel: 'Keep pickup',
      };
    case 'noShow':
      return {
        title: `${passengerName} didn’t come?`,
        message: 'The ride is cancelled, and nothing is charged.',
        confirmLabel: 'Yes, report no-show',
        cancelLabel: 'Keep waiting',
      };
    case 'breakdown':
      return {
        title: 'End the trip early?',
        message: 'Riders in your car pay nothing, riders who are waiting get another driver, and you go off duty.',
        confirmLabel: 'Yes, end trip',
        cancelLabel: 'Keep driving',
      };
  }
}

export function ProblemDialog({ problem, waypoint, onClose }: ProblemDialogProps): ReactElement {
  const problemMutation = useRideProblemMutation(waypoint.bookingId);

  return (
    <MutationDialog
      {...getDialogText(problem, waypoint.passengerName)}
      mutation={problemMutation}
      onConfirm={() => problemMutation.mutate(problem, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
