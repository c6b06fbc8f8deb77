import { useSecondsUntil } from '@campus-ride/client/time/use-seconds-until';
import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { SlideButton } from '@campus-ride/ui/components/buttons/slide-button';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { useToast } from '@campus-ride/ui/components/states/toast';
import type { ReactElement } from 'react';
import { useIsSendingAction } from '../driver-state/use-driver-state';
import { useIsPickupTimedOut } from './use-is-pickup-timed-out';
import { useWaypointActions } from './use-waypoint-actions';
import { useOpenWaypointDialog } from './waypoint-dialog-context';

export function WaypointActions({ waypoint }: { waypoint: DriverWaypoint }): ReactElement | null {
  const isPickupTimedOut = useIsPickupTimedOut(waypoint);

  if (waypoint.kind === 'dropOff') return <DropOffSlider waypoint={waypoint} />;
  if (isPickupTimedOut) return null;
  return waypoint.arrivedAt === null ? <ArrivalSlider waypoint={waypoint} /> : <PickupActions waypoint={waypoint} />;
}

function DropOffSlider({ waypoint }: { waypoint: DriverWaypoint }): ReactElement {
  const { measureDistance, enqueueDropOff } = useWaypointActions(waypoint);
  const openDialog = useOpenWaypointDialog(waypoint);
  const isSending = useIsSendingAction();

  function dropOffRider(): void {
    if (measureDistance().proximity === 'far') openDialog('dropOff');
    else enqueueDropOff({ isRequestedByRider: false });
  }

  return (
    <SlideButton
      label="Slide to drop off"
      accessibilityLabel={`Slide to drop off ${waypoint.passengerName}`}
      isLoading={isSending}
      onConfirm={dropOffRider}
    />
  );
}

function ArrivalSlider({ waypoint }: { waypoint: DriverWaypoint }): ReactElement {
  const { measureDistance, enqueueArrival } = useWaypointActions(waypoint);
  const showToast = useToast();
  const isSending = useIsSendingAction();

  function reportArrival(): void {
    const { proximity, distanceText } = measureDistance();
    if (proximity === 'far') showToast(`${distanceText} Slide when you get there.`);
    else enqueueArrival();
  }

  return (
    <SlideButton
      label="Slide when you arrive"
      accessibilityLabel={`Slide when you arrive at ${waypoint.location.name}`}
      isLoading={isSending}
      onConfirm={reportArrival}
    />
  );
}

function PickupActions({ waypoint }: { waypoint: DriverWaypoint }): ReactElement {
  const openDialog = useOpenWaypointDialog(waypoint);
  const canReportNoShow = useSecondsUntil(waypoint.noShowAllowedAt) === 0 && waypoint.noShowAllowedAt !== null;

  return (
    <TapGuard>
      {canReportNoShow && <Button variant="secondary" label="Report a no-show" onPress={() => openDialog('noShow')} />}
      <Button size="driver" label="Enter pickup code" onPress={() => openDialog('pickupCode')} />
    </TapGuard>
  );
}
