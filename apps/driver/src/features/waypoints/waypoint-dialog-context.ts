import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { createContext, use } from 'react';
import type { RideProblem } from './queries';

type WaypointDialogKind = RideProblem | 'pickupCode' | 'dropOff' | 'problemMenu' | 'waypointMenu';

export interface WaypointDialogProps {
  waypoint: DriverWaypoint;
  onClose: () => void;
}

export interface WaypointDialog {
  kind: WaypointDialogKind;
  waypoint: DriverWaypoint;
}

export const OpenWaypointDialogContext = createContext<((dialog: WaypointDialog) => void) | null>(null);

export function useOpenWaypointDialog(waypoint: DriverWaypoint): (kind: WaypointDialogKind) => void {
  const openDialog = use(OpenWaypointDialogContext);
  if (!openDialog) throw new Error('useOpenWaypointDialog must be called inside WaypointDialogProvider');
  return (kind) => openDialog({ kind, waypoint });
}
