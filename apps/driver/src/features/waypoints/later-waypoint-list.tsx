import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { Divider } from '@campus-ride/ui/components/containers/divider';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Badge } from '@campus-ride/ui/components/symbols/badge';
import { ToneCircle } from '@campus-ride/ui/components/symbols/tone-circle';
import { Text } from '@campus-ride/ui/components/text/text';
import { size } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDriverState } from '../driver-state/use-driver-state';
import { useOpenWaypointDialog } from './waypoint-dialog-context';
import { formatPaymentInstruction, formatWaypointAction, getWaypointKey, hasLongStopName } from './waypoint-labels';

export function LaterWaypointList(): ReactElement | null {
  const laterWaypoints = useDriverState().waypoints.slice(1);

  if (laterWaypoints.length === 0) return null;
  return (
    <View>
      {laterWaypoints.map((waypoint, index) => (
        <Fragment key={getWaypointKey(waypoint)}>
          <Divider isInset={index > 0} />
          <LaterWaypointRow waypoint={waypoint} sequenceNumber={index + 2} />
        </Fragment>
      ))}
    </View>
  );
}

interface LaterWaypointRowProps {
  waypoint: DriverWaypoint;
  sequenceNumber: number;
}

function LaterWaypointRow({ waypoint, sequenceNumber }: LaterWaypointRowProps): ReactElement {
  const { kind, location, cashDuePesewas } = waypoint;
  const openDialog = useOpenWaypointDialog(waypoint);
  const { isNarrow } = useLayout();
  const payment = kind === 'dropOff' ? formatPaymentInstruction(waypoint) : null;
  const hasBadge = payment !== null && !isNarrow && !hasLongStopName(waypoint);

  return (
    <ListRow
      hasChevron
      title={location.name}
      accessibilityLabel={[sequenceNumber, location.name, formatWaypointAction(waypoint), payment]
        .filter(Boolean)
        .join(', ')}
      subtitle={[formatWaypointAction(waypoint), !hasBadge && payment].filter(Boolean).join(' · ')}
      leading={
        <ToneCircle tone="neutral" diameter={size.iconCircle}>
          <Text variant="captionStrong">{sequenceNumber}</Text>
        </ToneCircle>
      }
      trailing={hasBadge && <Badge tone={cashDuePesewas === 0 ? 'primary' : 'warning'} label={payment} />}
      onPress={() => openDialog('waypointMenu')}
    />
  );
}
