import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import { useSecondsUntil } from '@campus-ride/client/time/use-seconds-until';
import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { SlideButton } from '@campus-ride/ui/components/buttons/slide-button';
import { useState, type ReactElement } from 'react';
import { useDriverRuntime } from '../../runtime/driver-runtime';
import { useIsSendingAction } from '../driver-state/use-driver-state';
import { PickupCodeSheet } from './pickup-code-sheet';
import { ProblemDialog } from './problem-dialog';

export function WaypointActions({ waypoint }: { waypoint: DriverWaypoint }): ReactElement {
  const { serverClock } = useAppRuntime();
  const { actionQueue } = useDriverRuntime();
  const isSending = useIsSendingAction();
  const { bookingId, passengerName, location } = waypoint;

  if (waypoint.kind === 'dropOff') {
    return (
      <SlideButton
        label="Slide to drop off"
        accessibilityLabel={`Slide to drop off ${passengerName}`}
        isLoading={isSending}
        onConfirm={() => actionQueue.enqueueAction({ type: 'dropOff', bookingId })}
      />
    );
  }
  if (waypoint.arrivedAt === null) {
    return (
      <SlideButton
        label="Slide when you arrive"
        accessibilityLabel={`Slide when you arrive at ${location.name}`}
        isLoading={isSending}
        onConfirm={() =>
          actionQueue.enqueueAction({ type: 'arrive', bookingId, arrivedAt: serverClock.now().toISOString() })
        }
      />
    );
  }
  return <PickupActions waypoint={waypoint} />;
}

function PickupActions({ waypoint }: { waypoint: DriverWaypoint }): ReactElement {
  const [openDialog, setOpenDialog] = useState<'pickupCode' | 'noShow' | null>(null);
  const canReportNoShow = useSecondsUntil(waypoint.noShowAllowedAt) === 0;
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <>
      {canReportNoShow && (
        <Button variant="secondary" label="Report a no-show" onPress={() => setOpenDialog('noShow')} />
      )}
      <Button size="driver" label="Enter pickup code" onPress={() => setOpenDialog('pickupCode')} />
      {openDialog === 'pickupCode' && <PickupCodeSheet waypoint={waypoint} onClose={closeDialog} />}
      {openDialog === 'noShow' && <ProblemDialog problem="noShow" waypoint={waypoint} onClose={closeDialog} />}
    </>
  );
}
