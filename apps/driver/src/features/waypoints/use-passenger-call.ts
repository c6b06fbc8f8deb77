import { useStartCall } from '@campus-ride/client/calls/use-start-call';
import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';

interface PassengerCall {
  label: string;
  callPassenger: () => void;
}

/** A guest has no app, so the call goes to the rider who booked for them. */
export function usePassengerCall({ bookingId, passengerName, isGuest }: DriverWaypoint): PassengerCall {
  const startCall = useStartCall();
  const peerName = isGuest ? `${passengerName}’s booker` : passengerName;

  return {
    label: isGuest ? 'Call the booker' : `Call ${passengerName}`,
    callPassenger: () => startCall({ bookingId, peerName, peerRole: 'rider' }),
  };
}
