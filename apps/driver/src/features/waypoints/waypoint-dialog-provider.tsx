import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { ModalHost } from '@campus-ride/ui/layout/modal-host';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useDriverState } from '../driver-state/use-driver-state';
import { DropOffDialog } from './drop-off-dialog';
import { PickupCodeSheet } from './pickup-code-sheet';
import { ProblemDialog } from './problem-dialog';
import { OpenWaypointDialogContext, type WaypointDialog, type WaypointDialogProps } from './waypoint-dialog-context';
import { formatWaypointAction, getWaypointKey } from './waypoint-labels';
import { ProblemMenu, WaypointMenu } from './waypoint-menus';

/** A breakdown concerns the car, so its dialog outlives the waypoint that it was opened from. */
function isObsolete({ kind, waypoint }: WaypointDialog, { isOnDuty, waypoints }: DriverState): boolean {
  if (kind === 'breakdown' && isOnDuty) return false;
  return !waypoints.map(getWaypointKey).includes(getWaypointKey(waypoint));
}

/** Holds the open dialog outside the Drive screen's steps, so that an offer or a new waypoint does not close it. */
export function WaypointDialogProvider({ children }: { children: ReactNode }): ReactElement {
  const driverState = useDriverState();
  const [dialog, setDialog] = useState<WaypointDialog | null>(null);
  const closeDialog = (): void => setDialog(null);
  if (dialog && isObsolete(dialog, driverState)) closeDialog();

  return (
    <OpenWaypointDialogContext value={setDialog}>
      {children}
      {dialog && (
        <ModalHost accessibilityLabel={formatWaypointAction(dialog.waypoint)} onClose={closeDialog}>
          <TapGuard resetKey={dialog.kind}>
            <DialogContent {...dialog} onClose={closeDialog} />
          </TapGuard>
        </ModalHost>
      )}
    </OpenWaypointDialogContext>
  );
}

function DialogContent({ kind, ...props }: WaypointDialog & WaypointDialogProps): ReactElement {
  switch (kind) {
    case 'pickupCode':
      return <PickupCodeSheet {...props} />;
    case 'dropOff':
      return <DropOffDialog {...props} />;
    case 'problemMenu':
      return <ProblemMenu {...props} />;
    case 'waypointMenu':
      return <WaypointMenu {...props} />;
    case 'cancelPickup':
    case 'noShow':
    case 'breakdown':
      return <ProblemDialog problem={kind} {...props} />;
  }
}
