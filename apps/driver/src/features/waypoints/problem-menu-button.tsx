import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useOpenWaypointDialog } from './waypoint-dialog-context';

export function ProblemMenuButton({ waypoint }: { waypoint: DriverWaypoint }): ReactElement {
  const openDialog = useOpenWaypointDialog(waypoint);

  return (
    <IconButton
      icon={Ellipsis}
      variant="floating"
      accessibilityLabel="Problem with this trip"
      onPress={() => openDialog('problemMenu')}
    />
  );
}
