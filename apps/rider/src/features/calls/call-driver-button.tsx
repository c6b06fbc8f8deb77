import { useStartCall } from '@campus-ride/client/calls/use-start-call';
import { useIsOnline } from '@campus-ride/client/connection/use-is-online';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { formatDriverName } from '../bookings/format-booking';

export function CallDriverButton({ booking }: { booking: Booking }): ReactElement {
  const startCall = useStartCall();
  const isOnline = useIsOnline();

  return (
    <Button
      label="Call driver"
      icon={Phone}
      variant="secondary"
      size="compact"
      isDisabled={!isOnline}
      onPress={() => startCall({ bookingId: booking.id, peerName: formatDriverName(booking), peerRole: 'driver' })}
    />
  );
}
