import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { waitForModalDismissal } from '@campus-ride/ui/layout/wait-for-modal-dismissal';
import Radio from 'lucide-react-native/icons/radio';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useShareLinkQuery, useShareRideMutation } from './queries';
import { SharingSheet } from './sharing-sheet';

export function ShareRideButton({ booking }: { booking: Booking }): ReactElement {
  const isSharing = Boolean(useShareLinkQuery(booking.id).data?.url);
  const shareMutation = useShareRideMutation(booking);
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function shareRide(): void {
    shareMutation.mutate(undefined, {
      onSuccess({ result, url }) {
        if (result === 'copied') showToast(url ? 'Link copied' : 'No connection. Car details copied without a link.');
        if (result === 'shared' && !url) showToast('No connection. Car details shared without a link.');
      },
      onError: (error) => showToast(getErrorMessage(error)),
    });
  }

  // If the ride ended while iOS showed its share sheet above ours, ours could never be dismissed.
  function shareAgain(): void {
    setIsSheetOpen(false);
    void waitForModalDismissal().then(shareRide);
  }

  return (
    <>
      <Button
        label={isSharing ? 'Sharing live' : 'Share ride'}
        icon={isSharing ? Radio : Share}
        variant="secondary"
        size="compact"
        isLoading={shareMutation.isPending}
        onPress={isSharing ? (): void => setIsSheetOpen(true) : shareRide}
      />
      {isSheetOpen && (
        <SharingSheet booking={booking} onShareAgain={shareAgain} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
