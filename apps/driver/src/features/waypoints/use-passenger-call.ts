import { useStartCall } from '@campus-ride/client/calls/use-start-call';
import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { useFeatures } from '@campus-ride/client/deployment/use-features';
import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { useDialer } from '@campus-ride/ui/feedback/use-dialer';
import { formatPeerName } from '../messages/format-peer-name';

interface PassengerCall {
  label: string;
  callPassenger: () => void;
}

/** A passenger without an account has no app, so the call goes to the operator. Null if no call is possible. */
export function usePassengerCall(waypoint: DriverWaypoint): PassengerCall | null {
  const { hasCalls } = useFeatures();
  const { operatorSmsNumber } = useCampus();
  const dialNumber = useDialer();
  const startCall = useStartCall();
  const { bookingId, passengerName, isGuest } = waypoint;
  const peerName = formatPeerName(waypoint);

  if (waypoint.isAccountless) return { label: 'Call the office', callPassenger: () => dialNumber(operatorSmsNumber) };
  if (!hasCalls) return null;
  return {
    label: isGuest ? 'Call the booker' : `Call ${passengerName}`,
    callPassenger: () => startCall({ bookingId, peerName, peerRole: 'rider' }),
  };
}
