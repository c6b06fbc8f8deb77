import { openMessages } from '@campus-ride/client/messages/message-routes';
import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import UserX from 'lucide-react-native/icons/user-x';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findNextWaypoint } from '../driver-state/find-next-waypoint';
import { useDriverState } from '../driver-state/use-driver-state';
import { formatPeerName } from '../messages/format-peer-name';
import { ReportRiderRow } from '../reports/report-rider-row';
import { usePassengerCall } from './use-passenger-call';
import { useOpenWaypointDialog, type WaypointDialogProps } from './waypoint-dialog-context';
import { formatWaypointAction } from './waypoint-labels';

export function ProblemMenu({ waypoint, onClose }: WaypointDialogProps): ReactElement {
  const openDialog = useOpenWaypointDialog(waypoint);

  return (
    <ModalSheet title="What’s the problem?" onClose={onClose}>
      <View>
        <ReleasePassengerRow hasDivider waypoint={waypoint} />
        <ListRow
          hasChevron
          hasDivider
          icon={Wrench}
          title="My car has broken down"
          subtitle="End the trip early, at no charge"
          onPress={() => openDialog('breakdown')}
        />
        <ReportRiderRow bookingId={waypoint.bookingId} passengerName={waypoint.passengerName} onOpen={onClose} />
      </View>
    </ModalSheet>
  );
}

/** The controls of a waypoint that is not the next one. */
export function WaypointMenu({ waypoint, onClose }: WaypointDialogProps): ReactElement {
  const call = usePassengerCall(waypoint);

  function closeAndCall(): void {
    onClose();
    call?.callPassenger();
  }

  function closeAndOpenMessages(): void {
    onClose();
    openMessages(waypoint.bookingId);
  }

  return (
    <ModalSheet
      title={`${formatWaypointAction(waypoint)} at ${waypoint.location.name}`}
      message={waypoint.pickupNote === null ? undefined : `Pickup note: ${waypoint.pickupNote}`}
      onClose={onClose}
    >
      <View>
        {call && <ListRow hasDivider icon={Phone} title={call.label} onPress={closeAndCall} />}
        {!waypoint.isAccountless && (
          <ListRow
            hasDivider
            icon={MessageCircle}
            title={`Message ${formatPeerName(waypoint)}`}
            onPress={closeAndOpenMessages}
          />
        )}
        <ReleasePassengerRow waypoint={waypoint} />
      </View>
    </ModalSheet>
  );
}

function ReleasePassengerRow({
  waypoint,
  hasDivider,
}: {
  waypoint: DriverWaypoint;
  hasDivider?: boolean;
}): ReactElement {
  const openDialog = useOpenWaypointDialog(waypoint);
  const { bookingId, passengerName } = waypoint;
  const isWaiting = findNextWaypoint(useDriverState(), bookingId)?.kind === 'pickup';

  if (isWaiting) {
    return (
      <ListRow
        hasChevron
        hasDivider={hasDivider}
        icon={UserX}
        title={`I can’t pick up ${passengerName}`}
        subtitle="Pass the ride to another driver"
        onPress={() => openDialog('cancelPickup')}
      />
    );
  }
  return (
    <ListRow
      hasChevron
      hasDivider={hasDivider}
      icon={DoorOpen}
      title={`${passengerName} wants to get out here`}
      subtitle="End their trip now, at the same fare"
      onPress={() => openDialog('dropOff')}
    />
  );
}
