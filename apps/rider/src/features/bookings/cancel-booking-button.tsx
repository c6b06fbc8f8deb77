import { MutationDialog } from '@campus-ride/client/forms/mutation-dialog';
import { canTransition } from '@campus-ride/domain/bookings/booking-machine';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { useState, type ReactElement } from 'react';
import { formatPhase } from './format-booking';
import { useCancelBookingMutation } from './queries';

interface CancelBookingButtonProps {
  booking: Booking;
  label: string;
}

export function canCancelBooking({ viewerRole, status }: Booking): boolean {
  return viewerRole === 'booker' && canTransition(status, 'cancel');
}

/** Renders nothing unless the viewer may cancel `booking`. */
export function CancelBookingButton({ booking, label }: CancelBookingButtonProps): ReactElement | null {
  const [isConfirming, setIsConfirming] = useState(false);

  if (!canCancelBooking(booking)) return null;
  return (
    <>
      <Button label={label} variant="text" onPress={() => setIsConfirming(true)} />
      {isConfirming && <CancelBookingDialog booking={booking} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function CancelBookingDialog({ booking, onClose }: { booking: Booking; onClose: () => void }): ReactElement {
  const cancelMutation = useCancelBookingMutation(booking.id);

  return (
    <MutationDialog
      title="Cancel this ride?"
      message={describeCancellationEffects(booking)}
      confirmLabel="Yes, cancel"
      cancelLabel="Keep ride"
      mutation={cancelMutation}
      onConfirm={() => cancelMutation.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

function describeCancellationEffects(booking: Booking): string {
  const sentences = [
    booking.driver && `${formatPhase(booking)}.`,
    'Cancelling is free, and nothing has been charged.',
    booking.guest && `We’ll text ${getFirstName(booking.guest.name)}.`,
    booking.isGroup && 'It cancels the ride for everyone in your group.',
    booking.routineId && 'The rest of your routine stays as it is.',
  ];
  return sentences.filter(Boolean).join(' ');
}
