import { useStartCall } from '@campus-ride/client/calls/use-start-call';
import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { formatPeerName } from '../messages/format-peer-name';

interface PassengerCall {
  label: string;
  callPassenger: () => void;
}

export function usePassengerCall(waypoint: DriverWaypoint): PassengerCall {
  const startCall = useStartCall();
  const { bookingId, passengerName, isGuest } = waypoint;
  const peerName = formatPeerName(waypoint);

  return {
    label: isGuest ? 'Call the booker' : `Call ${passengerName}`,
    callPassenger: () => startCall({ bookingId, peerName, peerRole: 'rider' }),
  };
}
